import {expect} from '../support/fixtures';
import {openFromProfile} from '../support/navigation';
import {test} from '../support/screenshots';

test('sign in', async ({app, screenshots}) => {
    await app.launch();
    await screenshots.captureScreen('sign-in');

    await app.getField('Email address').fill('a.rather.long.address@example.com');
    await app.getButton('Email me a code').click();
    await app.getField('6-digit code').fill('481');
    await screenshots.captureScreen('code-entry');

    await app.getField('6-digit code').fill('000000');
    await expect(app.screen.getByText("That code isn't right")).toBeVisible();
    await screenshots.captureScreen('code-entry-error');
});

test('community rules', async ({app, screenshots}) => {
    await app.launch();
    await screenshots.captureStates('community-rules', {
        openScreen: () => app.screen.getByRole('link', {name: 'community rules'}).click(),
        requestPath: '/documents/community-rules',
    });
});

test('profile setup', async ({app, server, screenshots}) => {
    await app.signInAs(await server.createUser({displayName: null}));
    await screenshots.captureScreen('profile-setup');

    await app.getField('Display name').fill('The Weeknight Braising Society');
    await app.getButton('Start judging').click();
    await screenshots.captureScreen('profile-setup-error');
});

test('edit profile', async ({app, server, screenshots}) => {
    await app.signInAs(await server.createSession('cook@cloche.test'));
    await openFromProfile(app, 'Edit profile');
    await screenshots.captureScreen('edit-profile');

    await app.getField('Bio').fill('Mostly soup.');
    await app.getButton('Close').click();
    await screenshots.captureScreen('edit-profile-discard');
});

test('launch failure', async ({app, server, screenshots}) => {
    const {token} = await server.createSession('cook@cloche.test');
    await app.launch();
    await app.page.route('**/me', route => route.abort());
    // `app.launch` would wait for the launch screen to close.
    await app.page.goto(new URL(`?token=${token}`, app.page.url()).href);
    await expect(app.getButton('Retry')).toBeVisible();
    await screenshots.captureScreen('launch-error');
    await app.setOffline(true);
    await screenshots.captureScreen('launch-offline');
});
