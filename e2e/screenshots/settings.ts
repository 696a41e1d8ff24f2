import {expect} from '../support/fixtures';
import {openFromProfile, openSettingsRow} from '../support/navigation';
import {NEWER_RELEASE} from '../support/responses';
import {test} from '../support/screenshots';

test.beforeEach(async ({app, server}) => {
    await app.signInAs(await server.createSession('cook@cloche.test'));
});

test('settings', async ({app, screenshots}) => {
    await screenshots.captureStates('settings', {
        async openScreen() {
            await openFromProfile(app, 'Settings');
        },
        requestPath: '/me/notification-preferences',
    });
});

test('about and licenses', async ({app, screenshots}) => {
    await openSettingsRow(app, 'About');
    await screenshots.captureScreen('settings-about');
    await app.getButton(/^Open-source licenses/).click();
    await app.getButton(/^Lucide/).click();
    await screenshots.captureScreen('settings-licenses');
});

test('update reminder', async ({app, screenshots}) => {
    await app.page.route('**/app-release', route => route.fulfill({json: NEWER_RELEASE}));
    await app.page.clock.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
    await app.launch();
    await expect(app.getButton('Update')).toBeVisible();
    await screenshots.captureScreen('vote-update-reminder');
});
