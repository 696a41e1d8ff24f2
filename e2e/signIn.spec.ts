import {expect, test} from './support/fixtures';
import type {TestApp} from './support/TestApp';

const EMAIL = 'ada@example.com';

async function requestCode(app: TestApp, email = EMAIL) {
    await app.launch();
    await app.getField('Email address').fill(email);
    await app.getButton('Email me a code').click();
    await app.expectScreen('Auth/CodeEntry');
}

function createIncorrectCode(code: string) {
    return code === '000000' ? '111111' : '000000';
}

test.describe('Sign in', () => {
    test('leads a new address to profile setup', async ({app, server}) => {
        await requestCode(app);

        await app.getField('6-digit code').pressSequentially(await server.getLatestCode(EMAIL));

        await app.expectScreen('Auth/ProfileSetup');
    });

    test('finds the account whatever the case and spaces of the address', async ({app, server}) => {
        await server.createUser({email: EMAIL, displayName: 'ada_cooks'});
        await requestCode(app, '  Ada@Example.COM ');

        await app.getField('6-digit code').fill(await server.getLatestCode(EMAIL));

        await app.selectTab('Profile');
        await expect(app.screen.getByRole('heading', {name: 'ada_cooks'})).toBeVisible();
    });

    test('accepts a pasted code that contains spaces', async ({app, server}) => {
        await requestCode(app);
        const code = await server.getLatestCode(EMAIL);

        await app.getField('6-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);

        await app.expectScreen('Auth/ProfileSetup');
    });

    test('explains an incomplete address and keeps it', async ({app}) => {
        await app.launch();
        await app.getField('Email address').fill('ada@example');

        await app.getButton('Email me a code').click();

        await expect(app.screen.getByText('Enter your full email address')).toBeVisible();
        await expect(app.getField('Email address')).toHaveValue('ada@example');
    });

    test('accepts the right code after a wrong one', async ({app, server}) => {
        await requestCode(app);
        const code = await server.getLatestCode(EMAIL);
        await app.getField('6-digit code').fill(createIncorrectCode(code));
        await expect(app.screen.getByText("That code isn't right")).toBeVisible();

        await app.getField('6-digit code').pressSequentially(code);

        await app.expectScreen('Auth/ProfileSetup');
    });

    test('replaces an expired code with a new one', async ({app, server}) => {
        await requestCode(app);
        await server.setClock(new Date(Date.now() + 11 * 60_000));
        await app.getField('6-digit code').fill(await server.getLatestCode(EMAIL));
        await expect(app.screen.getByText('That code no longer works')).toBeVisible();

        await app.getButton('Send a new code').click();
        await expect(app.screen.getByText('A new code is on its way')).toBeVisible();
        await app.getField('6-digit code').fill(await server.getLatestCode(EMAIL));

        await app.expectScreen('Auth/ProfileSetup');
    });

    test('keeps the code when the connection fails', async ({app, server}) => {
        await requestCode(app);
        await app.setOffline(true);
        await app.getField('6-digit code').fill(await server.getLatestCode(EMAIL));
        await expect(app.screen.getByText("We couldn't reach Cloche")).toBeVisible();

        await app.setOffline(false);
        await app.getButton('Sign in').click();

        await app.expectScreen('Auth/ProfileSetup');
    });

    test('links to the community rules', async ({app}) => {
        await app.launch();

        await app.screen.getByRole('link', {name: 'community rules'}).click();

        await expect(app.screen.getByRole('heading', {name: 'Community rules'})).toBeVisible();
    });
});

test.describe('Session', () => {
    test('survives a restart while offline', async ({app, server}) => {
        await app.signInAs(await server.createUser({displayName: 'ada_cooks'}));

        await app.setOffline(true);
        await app.launch();

        await app.selectTab('Profile');
        await expect(app.screen.getByRole('heading', {name: 'ada_cooks'})).toBeVisible();
    });

    test('returns to Sign in when the server has ended it', async ({app, server}) => {
        const user = await server.createUser();
        await app.signInAs(user);

        await user.api.DELETE('/auth/sessions/current');
        await app.launch();

        await app.expectScreen('Auth/SignIn');
    });

    test('ends on the server at sign-out', async ({app, server}) => {
        const user = await server.createUser({displayName: null});
        await app.signInAs(user);

        await app.getButton('Sign out').click();
        await app.overlay.getByRole('button', {name: 'Sign out'}).click();

        await app.expectScreen('Auth/SignIn');
        await expect.poll(() => user.api.GET('/me').catch(error => error)).toMatchObject({statusCode: 401});
    });

    test('leaves no data of the account on the device after sign-out', async ({app, server}) => {
        const user = await server.createUser({displayName: null});
        await app.signInAs(user);
        await app.waitUntilStored(user.email);

        await app.getButton('Sign out').click();
        await app.overlay.getByRole('button', {name: 'Sign out'}).click();

        const isAccountKey = (key: string) => key.includes(user.id) || key.startsWith('keychain:');
        await expect.poll(async () => (await app.getStoredKeys()).filter(isAccountKey)).toEqual([]);
    });
});
