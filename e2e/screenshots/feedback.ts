import {openFromProfile} from '../support/navigation';
import {EMPTY_PAGE} from '../support/responses';
import {test} from '../support/screenshots';
import type {TestApp} from '../support/TestApp';

/** The first dishes are the newest, which have few duels. */
async function openOwnDish(app: TestApp): Promise<void> {
    await app.selectTab('Profile');
    await app.screen
        .getByRole('button', {name: /\d+-\d+/})
        .nth(2)
        .click();
}

test.beforeEach(async ({app, server}) => {
    await app.signInAs(await server.createSession('cook@cloche.test'));
});

test('want to cook', async ({app, screenshots}) => {
    await app.page.addInitScript(() =>
        Object.keys(localStorage)
            .filter(key => key.includes('bookmarks'))
            .forEach(key => localStorage.removeItem(key)),
    );
    await screenshots.captureStates('bookmarks', {
        openScreen: () => openFromProfile(app, 'Want to cook'),
        requestPath: '/me/bookmarks',
        emptyResponse: EMPTY_PAGE,
    });
});

test('recipe', async ({app, screenshots}) => {
    await openFromProfile(app, 'Want to cook');
    await app
        .getButton(/, Recipe, /)
        .first()
        .click();
    await screenshots.captureScreen('bookmarked-dish');
    await screenshots.captureScreen('recipe', app.screen.getByRole('heading', {name: 'Method', exact: true}));
});

test('recipe in Post dish', async ({app, screenshots}) => {
    await app.getButton('Post dish').click();
    await app.getButton(/^Add a recipe/).click();
    await app.getField('Ingredients').fill('• 4 eggs\n• 2 lb ripe tomatoes');
    await screenshots.captureScreen('recipe-fields');
});

test('judging history', async ({app, screenshots}) => {
    await screenshots.captureStates('vote-history', {
        openScreen: () => openFromProfile(app, 'Judging history'),
        requestPath: '/me/votes',
        emptyResponse: EMPTY_PAGE,
    });
});

test('compliments', async ({app, screenshots}) => {
    await openFromProfile(app, 'Judging history');
    await app
        .getButton(/^Your compliment/)
        .first()
        .click();
    await screenshots.captureScreen('reaction-presets');
    await app.getButton('Cancel').click();
    await app
        .getButton(/, your pick$/)
        .first()
        .click();
    await app.screen.getByRole('checkbox', {checked: false}).first().click();
    await screenshots.captureScreen('reactions');
});

test('duels', async ({app, screenshots}) => {
    await openOwnDish(app);
    await app.getButton('See all duels').click();
    await screenshots.captureScreen('matchup-history');
});

test('duel states', async ({app, screenshots}) => {
    await screenshots.captureStates('matchup-history-section', {
        openScreen: () => openOwnDish(app),
        scrollTarget: app.screen.getByRole('heading', {name: 'Duels', exact: true}),
        requestPath: /^\/dishes\/.+\/matchups$/,
        emptyResponse: EMPTY_PAGE,
    });
});
