import {expect} from '../support/fixtures';
import {test} from '../support/screenshots';

const DAILY_LIMIT = {answeredCount: 200, maxCount: 200, isReached: true, resetsAt: '2027-01-12T00:00:00Z'};

test.beforeEach(async ({app, server}) => {
    await app.signInAs(await server.createUser());
});

test('vote', async ({app, screenshots}) => {
    await screenshots.captureStates('vote', {
        openScreen: () => app.expectScreen('Vote/Vote'),
        requestPath: '/matchups/next',
        emptyResponse: {matchup: null, dailyLimit: {...DAILY_LIMIT, isReached: false}},
    });
});

test('reveal', async ({app, screenshots}) => {
    await app
        .getButton(/^Vote for/)
        .first()
        .click();
    // Holding the card pauses the reveal.
    await app.page.mouse.down();
    await expect(app.screen.getByText('Lids off!')).toBeVisible();
    await screenshots.captureScreen('vote-reveal');
});

test('full-screen dish', async ({app, screenshots}) => {
    await app
        .getButton(/in full screen$/)
        .first()
        .click();
    await screenshots.captureScreen('vote-full-screen');
});

test('region without a location', async ({app, screenshots}) => {
    await app.screen.getByRole('radio', {name: 'My region'}).click();
    await screenshots.captureScreen('vote-location-required');
});

test('daily limit', async ({app, screenshots}) => {
    await app.page.route('**/matchups/next?*', route =>
        route.fulfill({json: {matchup: null, dailyLimit: DAILY_LIMIT}}),
    );
    await app.launch();
    await screenshots.captureScreen('vote-daily-limit');
});
