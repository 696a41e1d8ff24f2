import {expect, test} from './support/fixtures';

/** The address that the development server's provider signs in. */
const PROVIDER_EMAIL = 'social@cloche.test';

test('leads a new member to profile setup', async ({app}) => {
    await app.launch();

    await app.getButton('Continue with Google').click();

    await app.expectScreen('Auth/ProfileSetup');
});

test('opens the existing account with the same verified email', async ({app, server}) => {
    await server.createUser({email: PROVIDER_EMAIL, displayName: 'ada_cooks'});
    await app.launch();

    await app.getButton('Continue with Apple').click();

    await app.selectTab('Profile');
    await expect(app.screen.getByRole('heading', {name: 'ada_cooks'})).toBeVisible();
});

test('explains a failed sign-in', async ({app}) => {
    await app.page.route('**/auth/provider-sessions', route => route.abort());
    await app.launch();

    await app.getButton('Continue with Google').click();

    await expect(app.screen.getByRole('alert')).toContainText("We couldn't sign you in with Google");
});
