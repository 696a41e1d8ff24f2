import {unwrapData} from '../src/services/api/apiClient';
import {createCompetition, createEntrant, openCompetition, openCompetitionEditor} from './support/competitions';
import {expect, test} from './support/fixtures';
import type {TestApp} from './support/TestApp';
import {getTimeInDays} from './support/time';

async function fillNewCompetition(app: TestApp) {
    await openCompetitionEditor(app);
    await app.getButton('New competition').click();
    await app.getField('Title').fill('Soup Week');
    await app.getField('Theme').fill('Anything in a bowl.');
    await app.getField('Prize').fill('A ladle');
}

async function chooseAdminAction(app: TestApp, action: string) {
    await openCompetitionEditor(app);
    await app.screen.getByRole('button', {name: 'Soup Week'}).click();
    await app.overlay.getByRole('button', {name: action}).click();
}

function getDateField(app: TestApp, label: 'Start' | 'End') {
    return app.screen.getByLabel(label, {exact: true});
}

test('runs a whole competition, from the editor to the trophy', async ({app, server}) => {
    test.slow();
    const titles = ['Pho', 'Borscht', 'Ramen'];
    await app.signInAs(await server.createUser({role: 'admin'}));
    await fillNewCompetition(app);
    await app.getButton('Create competition').click();
    await expect(app.overlay.getByText('Competition created.')).toBeVisible();

    await server.setClock(getTimeInDays(2));
    for (const title of titles.toReversed()) {
        const entrant = await server.createUser({displayName: `${title} cook`});
        await server.createDish(entrant, {title});
        await app.signInAs(entrant);
        await openCompetition(app);
        await app.getButton('Enter a dish').click();
        await app.getButton(`Enter ${title}`).click();
        await app.getButton('Enter dish').click();
        await expect(app.screen.getByText(/^Your entry · #/)).toBeVisible();
    }

    for (const voter of [await server.createUser(), await server.createUser()]) {
        await app.signInAs(voter);
        await openCompetition(app);
        await app.getButton('Judge').click();
        await expect(app.screen.getByRole('radio', {name: 'Soup Week'})).toBeChecked();
        for (let voteCount = 0; voteCount < 3; voteCount++) {
            await expect(app.getButton(/^Vote for /)).toHaveCount(2);
            await app
                .getButton(`Vote for ${(await app.getButton('Vote for Pho').count()) > 0 ? 'Pho' : 'Borscht'}`)
                .click();
            await expect(app.screen.getByText('Lids off!')).toBeVisible();
        }
    }

    await server.setClock(getTimeInDays(9));
    await server.runJob('advance-competitions');
    await app.launch();
    await openCompetition(app, 'Soup Week', 'Closed');
    await expect(app.getButton('Podium, rank 2, Borscht by Borscht cook')).toBeVisible();
    await app.getButton('Podium, rank 1, Pho by Pho cook').click();
    await expect(app.getButton('Won Soup Week')).toBeVisible();
    await app.screen.getByText('Pho cook').click();
    await app.expectScreen('Profile/PublicProfile');
    await expect(app.getButton('Won Soup Week')).toBeVisible();
});

test('hides the editor from a moderator', async ({app, server}) => {
    await app.signInAs(await server.createUser({role: 'moderator'}));

    await app.selectTab('Profile');

    await expect(app.getButton('Edit profile')).toBeVisible();
    await expect(app.screen.getByText('Competition editor')).toHaveCount(0);
});

test('creates a regional competition from a searched region', async ({app, server}) => {
    await app.signInAs(await server.createUser({role: 'admin'}));
    await fillNewCompetition(app);

    await app.screen.getByRole('tab', {name: 'Regions'}).click();
    await app.getButton(/Choose regions/).click();
    await app.screen.getByLabel('Search for a region').fill('sao paulo');
    await app.screen.getByRole('checkbox', {name: 'São Paulo'}).click();
    await app.getButton('Done (1)').click();
    await app.getButton('Create competition').click();

    await expect(app.screen.getByText('· São Paulo')).toBeVisible();
});

test('gives the reason when a change would invalidate an entry', async ({app, server}) => {
    const {id} = await createCompetition(server);
    await createEntrant(server, id, 'Pho');
    await app.signInAs(await server.createUser({role: 'admin'}));
    await chooseAdminAction(app, 'Edit');

    await getDateField(app, 'Start').fill(getTimeInDays(2).toISOString().slice(0, 16));
    await app.getButton('Save').click();

    await expect(app.screen.getByText('An entered dish was posted before that start.')).toBeVisible();
});

test('cancels a competition before it opens', async ({app, server}) => {
    await createCompetition(server, {opensAt: getTimeInDays(1).toISOString()});
    await app.signInAs(await server.createUser({role: 'admin'}));

    await chooseAdminAction(app, 'Cancel competition');
    await expect(app.getButton('Keep it')).toBeVisible();
    await app.getButton('Cancel competition').click();

    await expect(app.screen.getByText('No competitions yet')).toBeVisible();
});

test("shows the admin's reason to the owner of a disqualified entry", async ({app, secondApp, server}) => {
    const {id} = await createCompetition(server);
    const entrant = await createEntrant(server, id, 'Pho', 'ada');
    await app.signInAs(await server.createUser({role: 'admin'}));
    await chooseAdminAction(app, 'Manage entries');

    await app.getButton('Disqualify Pho by ada').click();
    await app.getField('Reason').fill('This is a restaurant photo.');
    await app.getButton('Disqualify').click();

    await expect(app.screen.getByText('No entries')).toBeVisible();
    await secondApp.signInAs(entrant);
    await openCompetition(secondApp);
    await expect(secondApp.screen.getByText('This is a restaurant photo.')).toBeVisible();
});

test.describe('across the start of daylight saving time', () => {
    test.use({timezoneId: 'America/Los_Angeles'});

    test('keeps the local time of day when repeating next week', async ({app, server}) => {
        await createCompetition(server, {
            opensAt: '2099-03-02T09:00:00-08:00',
            votingEndsAt: '2099-03-06T21:00:00-08:00',
        });
        const admin = await server.createUser({role: 'admin'});
        await app.signInAs(admin);

        await chooseAdminAction(app, 'Repeat next week');
        await expect(getDateField(app, 'Start')).toHaveValue('2099-03-09T09:00');
        await app.getButton('Create competition').click();

        await expect(app.overlay.getByText('Competition created.')).toBeVisible();
        const {items} = await unwrapData(admin.api.GET('/competitions'));
        expect(items[0].opensAt).toBe('2099-03-09T16:00:00.000Z');
    });

    test('refuses 49 local hours that last only 48', async ({app, server}) => {
        await app.signInAs(await server.createUser({role: 'admin'}));
        await fillNewCompetition(app);

        await getDateField(app, 'Start').fill('2099-03-07T12:00');
        await getDateField(app, 'End').fill('2099-03-09T13:00');
        await app.getButton('Create competition').click();

        await expect(app.screen.getByText('The end must be more than 48 hours after the start.')).toBeVisible();
    });
});
