import {expect} from '../support/fixtures';
import {openThread, sendMessage} from '../support/messaging';
import {EMPTY_PAGE} from '../support/responses';
import {test} from '../support/screenshots';

test.beforeEach(async ({app, server}) => {
    await app.signInAs(await server.createSession('cook@cloche.test'));
});

test('notifications', async ({app, screenshots}) => {
    await screenshots.captureStates('notifications', {
        openScreen: () => app.getButton(/^Notifications/).click(),
        requestPath: '/notifications',
        emptyResponse: EMPTY_PAGE,
    });
});

test('thread list', async ({app, screenshots}) => {
    await screenshots.captureStates('messages', {
        openScreen: () => app.getButton(/^Messages/).click(),
        requestPath: '/threads',
        emptyResponse: EMPTY_PAGE,
    });
});

test('thread', async ({app, screenshots}) => {
    await screenshots.captureStates('thread', {
        openScreen: () => openThread(app, 'nonnas_pot'),
        requestPath: /^\/threads\/.+\/messages$/,
        emptyResponse: EMPTY_PAGE,
    });
});

test('queued message and a long draft', async ({app, screenshots}) => {
    await openThread(app, 'nonnas_pot');
    await expect(app.screen.getByText('Trying it tonight.')).toBeVisible();
    await app.setOffline(true);
    await sendMessage(app, `It worked! https://example.com/${'glossy'.repeat(12)}`);
    await screenshots.captureScreen('thread-queued');
    await app.getField('Message').fill('Salt the water properly. '.repeat(41));
    await screenshots.captureScreen('thread-too-long');
});

test('alert banner', async ({app, server, screenshots}) => {
    const {api} = await server.createSession('cook@cloche.test');
    const {data: cook} = await api.GET('/me');
    await server.sendMessages(await server.createUser({displayName: 'Wolfgang Wiesenmüller-Ng'}), cook!, ['Hello']);
    await expect(app.screen.getByRole('alert')).toBeVisible();
    await screenshots.captureScreen('alert-banner');
});
