import {chooseMenuAction, openChefProfile, openSettingsRow} from '../support/navigation';
import {EMPTY_PAGE} from '../support/responses';
import {openModerationQueue} from '../support/safety';
import {test} from '../support/screenshots';

test('moderation queue', async ({app, server, screenshots}) => {
    await app.signInAs(await server.createSession('moderator@cloche.test'));
    await screenshots.captureStates('moderation-queue', {
        openScreen: () => openModerationQueue(app),
        requestPath: '/moderation/cases',
        emptyResponse: EMPTY_PAGE,
    });
});

test('moderation decisions', async ({app, server, screenshots}) => {
    await app.signInAs(await server.createSession('moderator@cloche.test'));
    await openModerationQueue(app);
    await app
        .getButton(/^Posted earlier/)
        .first()
        .scrollIntoViewIfNeeded();
    await screenshots.captureScreen('moderation-matching-photo');
    await app.screen.getByRole('tab', {name: 'Resolved'}).click();
    await screenshots.captureScreen('moderation-resolved');
    await app.screen.getByRole('tab', {name: /^Open/}).click();
    await app.getButton('Suspend user').first().click();
    await screenshots.captureScreen('moderation-suspend');
});

test('report', async ({app, server, screenshots}) => {
    await app.signInAs(await server.createSession('cook@cloche.test'));
    await app
        .getButton(/in full screen$/)
        .first()
        .click();
    await app.getButton('Report').click();
    await app.screen.getByRole('radio').first().click();
    await screenshots.captureScreen('report');
});

test('block', async ({app, server, screenshots}) => {
    await app.signInAs(await server.createSession('cook@cloche.test'));
    await openChefProfile(app, 'dealz4u');
    await chooseMenuAction(app, 'Block');
    await screenshots.captureScreen('block-confirmation');
});

for (const [name, title] of Object.entries({
    'delete-account': 'Delete account',
    'privacy-notice': 'Privacy notice',
})) {
    test(name, async ({app, server, screenshots}) => {
        await app.signInAs(await server.createSession('cook@cloche.test'));
        await openSettingsRow(app, title);
        await screenshots.captureScreen(name);
    });
}

test('blocked members', async ({app, server, screenshots}) => {
    await app.signInAs(await server.createSession('cook@cloche.test'));
    await screenshots.captureStates('blocked-members', {
        openScreen: () => openSettingsRow(app, 'Blocked members'),
        requestPath: '/me/blocks',
        emptyResponse: EMPTY_PAGE,
    });
});

test('report a blocked member', async ({app, server, screenshots}) => {
    await app.signInAs(await server.createSession('cook@cloche.test'));
    await screenshots.captureStates('report-blocked-member', {
        async openScreen() {
            await openSettingsRow(app, 'Blocked members');
            await app.getButton(/^votes4votes/).click();
        },
        requestPath: /^\/me\/blocks\/.+\/messages$/,
        emptyResponse: EMPTY_PAGE,
    });
});

test('suspended', async ({app, server, screenshots}) => {
    await app.signInAs(await server.createSession('suspended@cloche.test'));
    await app.selectTab('Profile');
    await screenshots.captureScreen('suspended-profile');
    await app
        .getButton(/^Post (a )?dish$/)
        .first()
        .click();
    await screenshots.captureScreen('suspended-post');
});
