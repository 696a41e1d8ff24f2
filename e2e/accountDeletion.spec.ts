import {expect, test} from './support/fixtures';
import {confirmDialog, openSettingsRow} from './support/navigation';
import type {TestApp} from './support/TestApp';
import type {TestUser} from './support/TestServer';

let ada: TestUser;

async function openConfirmation(app: TestApp) {
    await app.signInAs(ada);
    await openSettingsRow(app, 'Delete account');
    await app.getButton('Delete my account').click();
}

async function deleteAccount(app: TestApp) {
    await openConfirmation(app);
    await confirmDialog(app, /Delete your account\?/, 'Delete forever');
    await expect(app.overlay.getByText('Your account is deleted.')).toBeVisible();
}

test.beforeEach(async ({server}) => {
    ada = await server.createUser({displayName: 'ada_cooks'});
    await server.createDish(ada, {title: 'Laksa'});
    await server.createDish(await server.createUser(), {title: 'Paella'});
});

test.describe('Acceptance check 11: Account deletion', () => {
    test('the member is signed out', async ({app}) => {
        await deleteAccount(app);

        await app.expectScreen('Auth/SignIn');
    });

    test('their dishes vanish from profiles', async ({app, secondApp, server}) => {
        await secondApp.signInAs(await server.createUser());
        await secondApp.selectTab('Discover');
        await secondApp.screen.getByRole('searchbox').fill('ada_cooks');
        await expect(secondApp.getButton(/^ada_cooks/)).toBeVisible();

        await deleteAccount(app);

        await secondApp.getButton(/^ada_cooks/).click();
        await expect(secondApp.screen.getByText("This profile isn't available")).toBeVisible();
        await expect(secondApp.screen.getByText('Laksa')).toBeHidden();
    });

    test('their dishes vanish from rankings', async ({app, secondApp, server}) => {
        await deleteAccount(app);

        await secondApp.signInAs(await server.createUser());
        await secondApp.selectTab('Rankings');

        await expect(secondApp.screen.getByText('Paella')).toBeVisible();
        await expect(secondApp.screen.getByText('Laksa')).toBeHidden();
    });

    test('their dishes vanish from vote pools', async ({app, secondApp, server}) => {
        await secondApp.signInAs(await server.createUser());
        await expect(secondApp.getButton('Vote for Laksa')).toBeVisible();

        await deleteAccount(app);

        await secondApp.launch();
        await expect(secondApp.screen.getByText("You've judged everything for now")).toBeVisible();
    });
});

test('leaves nothing of the account on the phone', async ({app}) => {
    await deleteAccount(app);

    expect((await app.getStoredKeys()).join()).not.toContain(ada.id);
});

test('keeps the account when the confirmation is canceled', async ({app}) => {
    await openConfirmation(app);

    await confirmDialog(app, /Delete your account\?/, 'Cancel');

    expect((await ada.api.GET('/me')).data).toMatchObject({status: 'active'});
});

test('deletes an account on the web with an emailed code', async ({page, server}) => {
    await page.goto(`${server.apiUrl}/delete-account`);
    await page.getByLabel('Email address').fill(ada.email);
    await page.getByRole('button', {name: 'Email me a code'}).click();
    await page.getByLabel('6-digit code').waitFor();

    await page.getByLabel('6-digit code').fill(await server.getLatestCode(ada.email));
    await page.getByRole('button', {name: 'Delete my account'}).click();

    await expect(page.getByRole('heading', {name: 'Your account is deleted'})).toBeVisible();
    await expect(ada.api.GET('/me')).rejects.toMatchObject({code: 'unauthenticated'});
});
