import {openChefProfile, openFromProfile} from '../support/navigation';
import {EMPTY_PAGE} from '../support/responses';
import {test} from '../support/screenshots';

test.beforeEach(async ({app, server}) => {
    await app.signInAs(await server.createSession('cook@cloche.test'));
});

test('profile tab', async ({app, screenshots}) => {
    await screenshots.captureStates('profile-tab', {
        openScreen: () => app.selectTab('Profile'),
        requestPath: /^\/users\//,
    });
});

test('public profile', async ({app, screenshots}) => {
    await screenshots.captureStates('profile-public', {
        openScreen: () => openChefProfile(app, 'nonnas_pot'),
        requestPath: /^\/users\//,
    });
});

test('public profile without dishes', async ({app, screenshots}) => {
    await app.page.route('**/users/*/dishes*', route => route.fulfill({json: EMPTY_PAGE}));
    await openChefProfile(app, 'nonnas_pot');
    await screenshots.captureScreen('profile-public-empty');
});

for (const [direction, buttonName] of Object.entries({followers: /followers?$/, following: /following$/})) {
    test(direction, async ({app, screenshots}) => {
        await screenshots.captureStates(`profile-${direction}`, {
            openScreen: () => openFromProfile(app, buttonName),
            requestPath: new RegExp(`/${direction}$`),
            emptyResponse: EMPTY_PAGE,
        });
    });
}

test('city picker', async ({app, screenshots}) => {
    await openFromProfile(app, 'Edit profile');
    await app.getButton(/Portland/).click();
    await screenshots.captureScreen('city-picker');
    await app.screen.getByRole('searchbox').fill('port');
    await app.getButton(/^Portland, Oregon/).waitFor();
    await screenshots.captureScreen('city-picker-content');
    await app.screen.getByRole('searchbox').fill('qqqq');
    await screenshots.captureScreen('city-picker-empty');
});
