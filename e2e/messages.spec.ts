import {expect, test} from './support/fixtures';
import {getMessageBodies, openThread, sendMessage, signInAndConnect} from './support/messaging';
import {openChefProfile} from './support/navigation';
import {blockUser} from './support/safety';
import type {TestServer} from './support/TestServer';

function createBodies(count: number) {
    return Array.from({length: count}, (_, index) => `Message ${index + 1}`);
}

/** Ben has written to Ada. */
async function createThread(server: TestServer, bodies = ['Hello']) {
    const ada = await server.createUser({displayName: 'Ada'});
    const ben = await server.createUser({displayName: 'Ben'});
    await server.sendMessages(ben, ada, bodies);
    return {ada, ben};
}

test('two members hold a live conversation', async ({app, secondApp, server}) => {
    const {ada, ben} = await createThread(server);
    await app.signInAs(ada);
    await secondApp.signInAs(ben);
    await openThread(app, 'Ben');
    await openThread(secondApp, 'Ada');

    await sendMessage(app, 'How do you get that crust?');
    await expect(getMessageBodies(secondApp).first()).toHaveText('How do you get that crust?');
    await sendMessage(secondApp, 'Stop stirring.');

    for (const device of [app, secondApp]) {
        await expect(getMessageBodies(device)).toHaveText(['Stop stirring.', 'How do you get that crust?', 'Hello']);
        await expect(device.screen.getByRole('alert')).toBeHidden();
    }
    await expect(secondApp.screen.getByText('Sent', {exact: true})).toBeVisible();
});

test('ten messages queued offline arrive once and in order after a restart and a lost ack', async ({
    app,
    secondApp,
    server,
}) => {
    const {ada, ben} = await createThread(server);
    const bodies = createBodies(10);
    const sentBodies: string[] = [];
    let ackCount = 0;
    await app.signInAs(ada);
    await secondApp.signInAs(ben);
    await openThread(app, 'Ben');
    await openThread(secondApp, 'Ada');
    await app.waitUntilStored('"sequence":1');

    await app.setOffline(true);
    for (const body of bodies) {
        await sendMessage(app, body);
    }
    await app.page.routeWebSocket(/\/ws\?/, appSocket => {
        const serverSocket = appSocket.connectToServer();
        appSocket.onMessage(text => {
            sentBodies.push(JSON.parse(String(text)).body);
            serverSocket.send(text);
        });
        serverSocket.onMessage(text =>
            JSON.parse(String(text)).type === 'ack' && ++ackCount === 4 ? appSocket.close() : appSocket.send(text),
        );
    });
    await app.launch();
    await openThread(app, 'Ben');
    await expect(app.screen.getByText('Waiting to send')).toBeVisible();
    await app.setOffline(false);

    for (const device of [secondApp, app]) {
        await expect(getMessageBodies(device)).toHaveText(['Hello', ...bodies].reverse());
    }
    await expect(app.screen.getByText('Waiting to send')).toBeHidden();
    expect(sentBodies).toEqual([...bodies.slice(0, 4), ...bodies.slice(3)]);
});

test('an open thread loads what it missed while offline', async ({app, server}) => {
    const {ada, ben} = await createThread(server);
    await app.signInAs(ada);
    await openThread(app, 'Ben');
    await expect(getMessageBodies(app)).toHaveText(['Hello']);

    await app.setOffline(true);
    await server.sendMessages(ben, ada, ['One', 'Two']);
    await app.setOffline(false);

    await expect(getMessageBodies(app)).toHaveText(['Two', 'One', 'Hello']);
});

test('scrolling up loads earlier messages, to the start of the thread', async ({app, server}) => {
    const {ada} = await createThread(server, createBodies(70));
    await app.signInAs(ada);
    await openThread(app, 'Ben');
    await getMessageBodies(app).first().hover();

    await expect(async () => {
        await app.page.mouse.wheel(0, -1000);
        expect(await getMessageBodies(app).last().textContent()).toBe('Message 1');
    }).toPass({intervals: [100]});

    await expect(app.getButton('View profile')).toBeAttached();
});

test('a thread is unread until it is opened', async ({app, server}) => {
    const {ada} = await createThread(server, ['One', 'Two']);
    await app.signInAs(ada);

    await app.getButton('Messages, unread').click();
    await app.getButton(/^Ben, 2 unread, Two,/).click();
    await expect(getMessageBodies(app)).toHaveCount(2);
    await app.getButton('Back').click();

    await expect(app.getButton(/^Ben, Two,/)).toBeVisible();
    await app.getButton('Back').click();
    await expect(app.getButton('Messages')).toBeVisible();
    await expect(app.getButton('Notifications')).toBeVisible();
});

test("a first message starts from the member's profile", async ({app, server}) => {
    const ada = await server.createUser({displayName: 'Ada'});
    const ben = await server.createUser({displayName: 'Ben'});
    await ben.api.PUT('/users/{id}/follow', {params: {path: {id: ada.id}}});
    await app.signInAs(ada);
    await app.getButton('Notifications, unread').click();
    await app.getButton(/Ben started following you/).click();

    await app.getButton('Message Ben').click();
    await sendMessage(app, '<b>Thanks</b> for the follow');

    await expect(app.screen.getByText('Sent', {exact: true})).toBeVisible();
    await expect(getMessageBodies(app)).toHaveText(['<b>Thanks</b> for the follow']);
    expect((await ben.api.GET('/threads')).data?.items).toMatchObject([{peer: {id: ada.id}, unreadCount: 1}]);
});

test('typed text survives a restart', async ({app, server}) => {
    await app.signInAs((await createThread(server)).ada);
    await openThread(app, 'Ben');
    await app.getField('Message').fill('Half a thought');

    await app.launch();
    await openThread(app, 'Ben');

    await expect(app.getField('Message')).toHaveValue('Half a thought');
});

test('a message above 1000 characters cannot be sent', async ({app, server}) => {
    await app.signInAs((await createThread(server)).ada);
    await openThread(app, 'Ben');

    await app.getField('Message').fill('x'.repeat(1001));

    await expect(app.screen.getByText('Too long to send · 1001/1000')).toBeVisible();
    await expect(app.getButton('Send')).toBeDisabled();
});

test('a message queued before a block is refused, and can be deleted', async ({app, server}) => {
    const {ada, ben} = await createThread(server);
    await app.signInAs(ada);
    await openThread(app, 'Ben');
    await expect(getMessageBodies(app)).toHaveText(['Hello']);
    await app.setOffline(true);
    await sendMessage(app, 'Hi');

    await blockUser(ben, ada);
    await app.setOffline(false);

    await expect(getMessageBodies(app)).toHaveText(['Hi']);
    await app.screen.getByText('Not sent. Tap to try again.').click();
    await expect(app.overlay.getByText("You can't message this member.")).toBeVisible();
    await app.getButton('Delete message').click();
    await expect(getMessageBodies(app)).toHaveCount(0);
});

test('an open thread becomes unavailable as soon as its member is blocked', async ({app, server}) => {
    const {ada, ben} = await createThread(server);
    await app.signInAs(ada);
    await openThread(app, 'Ben');
    await expect(getMessageBodies(app)).toHaveText(['Hello']);

    await blockUser(ben, ada);

    await expect(app.screen.getByText('Conversation unavailable')).toBeVisible();
    await expect(app.screen.getByText(/Ben|Hello/)).toHaveCount(0);
    await expect(app.getField('Message')).toBeHidden();
});

test('an idle app returns to Sign in when its session is revoked', async ({app, server}) => {
    const {ada} = await createThread(server);
    await signInAndConnect(app, ada);

    await ada.api.DELETE('/auth/sessions/current');

    await app.expectScreen('Auth/SignIn');
});

test('a first message that waits offline is in the thread list', async ({app, server}) => {
    await server.createUser({displayName: 'Ben'});
    await app.signInAs(await server.createUser());
    await openChefProfile(app, 'Ben');
    await app.getButton('Message Ben').click();
    await app.waitUntilStored('"displayName":"Ben"');
    await app.setOffline(true);
    await sendMessage(app, 'Hello');
    await app.launch();

    await app.getButton(/^Messages/).click();

    await expect(app.getButton(/^Ben, Waiting to send: Hello/)).toBeVisible();
});

test("the thread's title opens the member's profile", async ({app, server}) => {
    const {ada} = await createThread(server);
    await app.signInAs(ada);
    await openThread(app, 'Ben');

    await app.getButton("View Ben's profile").click();

    await app.expectScreen('Profile/PublicProfile');
});
