import type {Locator} from '@playwright/test';

import {unwrapData} from '../../src/services/api/apiClient';
import {PORTLAND_CITY_ID} from './cities';
import type {TestApp} from './TestApp';
import type {TestServer, TestUser} from './TestServer';

export async function createDishOfNewChef(server: TestServer, displayName: string, title: string) {
    const chef = await server.createUser({displayName, cityId: PORTLAND_CITY_ID});
    await server.createDish(chef, {title});
    return chef;
}

export async function voteForDish({api}: TestUser, title: string) {
    const matchup = (await unwrapData(api.GET('/matchups/next'))).matchup!;
    await api.POST('/votes', {body: {matchupId: matchup.id, choice: matchup.left.title === title ? 'left' : 'right'}});
}

/** In Oregon, Soup by ada_cooks has beaten Stew by bo_bakes. */
export async function createDecidedPair(server: TestServer) {
    const ada = await createDishOfNewChef(server, 'ada_cooks', 'Soup');
    const bo = await createDishOfNewChef(server, 'bo_bakes', 'Stew');
    await voteForDish(await server.createUser(), 'Soup');
    return {ada, bo};
}

export function getStanding(app: TestApp, rank: number, name: string): Locator {
    return app.getButton(new RegExp(`^Rank ${rank}, ${name}`));
}

export function selectLeague(app: TestApp, name: string): Promise<void> {
    return app.screen.getByRole('tab', {name, exact: true}).click();
}

export function selectView(app: TestApp, name: 'Dishes' | 'Chefs' | 'Nearby matchups'): Promise<void> {
    return app.screen.getByRole('radio', {name}).click();
}
