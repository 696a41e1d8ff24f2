import {EMPTY_PAGE} from '../support/responses';
import {test} from '../support/screenshots';

test.beforeEach(async ({app, server}) => {
    await app.signInAs(await server.createSession('cook@cloche.test'));
});

test('discover', async ({app, screenshots}) => {
    await screenshots.captureStates('discover', {
        openScreen: () => app.selectTab('Discover'),
        requestPath: /^\/discover/,
        emptyResponse: EMPTY_PAGE,
    });
});

test('search', async ({app, screenshots}) => {
    await screenshots.captureStates('discover-search', {
        async openScreen() {
            await app.selectTab('Discover');
            await app.screen.getByRole('searchbox').fill('c');
            await app.screen.getByText('Dishes', {exact: true}).click();
        },
        requestPath: '/discover/search',
        emptyResponse: EMPTY_PAGE,
    });
});

test('all chefs', async ({app, screenshots}) => {
    await app.selectTab('Discover');
    await app.getButton(/^See all: Chefs/).click();
    await screenshots.captureScreen('discover-all-chefs');
});

test('without a location', async ({app, server, screenshots}) => {
    await app.signInAs(await server.createUser());
    await app.selectTab('Discover');
    await screenshots.captureScreen('discover-location-required');
});
