import {BURLINGTON_CITY_ID} from '../support/cities';
import {selectLeague, selectView} from '../support/rankings';
import {EMPTY_PAGE} from '../support/responses';
import {test} from '../support/screenshots';

test.describe('as the test cook', () => {
    test.beforeEach(async ({app, server}) => {
        await app.signInAs(await server.createSession('cook@cloche.test'));
    });

    test('rankings', async ({app, screenshots}) => {
        await screenshots.captureStates('rankings', {
            openScreen: () => app.selectTab('Rankings'),
            requestPath: '/rankings',
            emptyResponse: {...EMPTY_PAGE, ownStanding: null},
        });
    });

    test('leagues', async ({app, screenshots}) => {
        await app.selectTab('Rankings');
        await selectLeague(app, 'Season');
        await screenshots.captureScreen('rankings-season');
        await selectLeague(app, 'Oregon');
        await selectView(app, 'Chefs');
        await screenshots.captureScreen('rankings-chefs');
        await selectView(app, 'Nearby matchups');
        await app
            .getButton(/^Vote to reveal/)
            .first()
            .click();
        await screenshots.captureScreen('rankings-vote-to-reveal');
    });

    test('rank chart', async ({app, screenshots}) => {
        await app.selectTab('Rankings');
        await app.getButton(/^Your best dish/).click();
        await app.screen.getByLabel(/^Worldwide League/).evaluate(row => row.scrollIntoView({block: 'center'}));
        await screenshots.captureScreen('rankings-chart');
    });

    test('nearby matchups', async ({app, screenshots}) => {
        await screenshots.captureStates('rankings-nearby', {
            async openScreen() {
                await app.selectTab('Rankings');
                await selectView(app, 'Nearby matchups');
            },
            requestPath: '/matchups/nearby',
            emptyResponse: EMPTY_PAGE,
        });
    });
});

test('new member of a small region', async ({app, server, screenshots}) => {
    const bio = 'Maple on everything, from the sugarhouse down the road. '.repeat(3).slice(0, 160);
    await app.signInAs(await server.createUser({displayName: 'W'.repeat(24), bio, cityId: BURLINGTON_CITY_ID}));
    await app.selectTab('Rankings');
    await selectLeague(app, 'Vermont');
    await screenshots.captureScreen('rankings-league-progress');
    await app.selectTab('Profile');
    await screenshots.captureScreen('profile-unranked');
});
