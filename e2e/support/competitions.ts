import type {CompetitionInput} from '../../src/entities/Competition';
import {unwrapData} from '../../src/services/api/apiClient';
import {openFromProfile} from './navigation';
import type {TestApp} from './TestApp';
import type {TestServer, TestUser} from './TestServer';
import {getTimeInDays} from './time';

/** By default, a worldwide competition that opened a day ago. */
export async function createCompetition(
    server: TestServer,
    overrides: Partial<CompetitionInput> = {},
): Promise<{id: string}> {
    const admin = await server.createUser({role: 'admin'});
    const body: CompetitionInput = {
        title: 'Soup Week',
        theme: 'Anything in a bowl.',
        prizeText: 'A ladle',
        scope: 'worldwide',
        opensAt: getTimeInDays(-1).toISOString(),
        votingEndsAt: getTimeInDays(6).toISOString(),
        ...overrides,
    };
    return unwrapData(admin.api.POST('/admin/competitions', {body}));
}

/** Creates a user who has entered a new dish. */
export async function createEntrant(
    server: TestServer,
    competitionId: string,
    title: string,
    displayName?: string,
): Promise<TestUser> {
    const user = await server.createUser({displayName});
    const dish = await server.createDish(user, {title});
    await user.api.POST('/competitions/{id}/entries', {params: {path: {id: competitionId}}, body: {dishId: dish.id}});
    return user;
}

export async function openCompetition(app: TestApp, title = 'Soup Week', segment = 'Open'): Promise<void> {
    await app.selectTab('Competitions');
    await app.screen.getByRole('tab', {name: segment}).click();
    await app.getButton(new RegExp(`^${title}, `)).click();
}

export async function openCompetitionEditor(app: TestApp): Promise<void> {
    await openFromProfile(app, /Competition editor/);
}
