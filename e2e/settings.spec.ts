import {unwrapData} from '../src/services/api/apiClient';
import {PORTLAND_CITY_ID} from './support/cities';
import {expect, test} from './support/fixtures';
import {openFromProfile} from './support/navigation';
import {NEWER_RELEASE} from './support/responses';
import type {TestApp} from './support/TestApp';
import {getTimeInDays} from './support/time';

async function openSettings(app: TestApp, user: {token: string}) {
    await app.signInAs(user);
    await openFromProfile(app, 'Settings');
}

test('saves a notification toggle', async ({app, server}) => {
    const user = await server.createUser();
    await openSettings(app, user);

    await app.screen.getByRole('switch', {name: 'New follower'}).click();

    await expect.poll(() => unwrapData(user.api.GET('/me/notification-preferences'))).toMatchObject({follower: false});
});

test('restores a toggle that could not be saved', async ({app, server}) => {
    await openSettings(app, await server.createUser());
    await app.page.route('**/me/notification-preferences', route =>
        route.request().method() === 'PATCH' ? route.abort() : route.continue(),
    );

    await app.screen.getByRole('switch', {name: 'New follower'}).click();

    await expect(app.overlay).toContainText(/connection/);
    await expect(app.screen.getByRole('switch', {name: 'New follower'})).toBeChecked();
});

test('removes the saved location', async ({app, server}) => {
    await openSettings(app, await server.createUser({cityId: PORTLAND_CITY_ID}));

    await app.getButton(/^Saved location/).click();
    await app.getButton('Remove location').click();
    await expect(app.overlay.getByText('Remove your location?')).toBeVisible();
    await app.getButton('Remove location').click();

    await expect(app.getButton(/^Saved location/)).toContainText('Not set');
});

test('shows the text of a license', async ({app, server}) => {
    await openSettings(app, await server.createUser());

    await app.getButton('About').click();
    await app.getButton(/^Open-source licenses/).click();
    await app.getButton(/^Fraunces/).click();

    await expect(app.screen.getByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
});

test.describe('update reminder', () => {
    const BANNER_TEXT = 'A new version of Cloche is ready.';

    test.beforeEach(async ({app}) => {
        await app.page.route('**/app-release', route => route.fulfill({json: NEWER_RELEASE}));
    });

    async function launchAndWaitForVoteTab(app: TestApp, token?: string) {
        const preferencesResponse = app.page.waitForResponse('**/me/notification-preferences');
        await app.launch(token ? {token} : {});
        await preferencesResponse;
        await expect(app.screen.getByText("You've judged everything for now")).toBeVisible();
    }

    test('opens the store on Update', async ({app, server}) => {
        await app.signInAs(await server.createUser());

        await app.getButton('Update').click();

        await expect
            .poll(() => app.page.evaluate(() => window.previewControls!.platform.links.openedUrls))
            .toEqual([NEWER_RELEASE.androidStoreUrl]);
    });

    test('can be dismissed', async ({app, server}) => {
        await app.signInAs(await server.createUser());

        await app.getButton('Dismiss').click();

        await expect(app.screen.getByText(BANNER_TEXT)).toBeHidden();
    });

    for (const [dayCount, isVisible] of [
        [6, false],
        [7, true],
    ] as const) {
        test(`is ${isVisible ? 'shown' : 'not shown'} again after ${dayCount} days`, async ({app, server}) => {
            await app.signInAs(await server.createUser());
            await expect(app.screen.getByText(BANNER_TEXT)).toBeVisible();

            await app.page.clock.setSystemTime(getTimeInDays(dayCount));
            await launchAndWaitForVoteTab(app);

            await expect(app.screen.getByText(BANNER_TEXT)).toBeVisible({visible: isVisible});
        });
    }

    test('is not shown when its toggle is off', async ({app, server}) => {
        const user = await server.createUser();
        await user.api.PATCH('/me/notification-preferences', {body: {updateReminder: false}});

        await launchAndWaitForVoteTab(app, user.token);

        await expect(app.screen.getByText(BANNER_TEXT)).toBeHidden();
    });
});
