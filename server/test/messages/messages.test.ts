import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {DomainEvents} from '../../src/common/domain-events.js';
import {createMessagingPair} from '../support/messaging.js';
import {connectSocket} from '../support/socket-client.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

async function createThread(messageCount = 1) {
    const pair = await createMessagingPair(server);
    let threadId = '';
    for (const number of range(1, messageCount + 1)) {
        ({threadId} = (await pair.socket.sendMessage(pair.recipient, `Message ${number}`)).message);
    }
    return {...pair, threadPath: `/threads/${threadId}`};
}

function getSequences(response) {
    return response.body.items.map(message => message.sequence);
}

describe('message.send', () => {
    it('is acknowledged with the stored message, trimmed and with LF line breaks', async () => {
        const {socket, sender, recipient} = await createMessagingPair(server);

        const {message} = await socket.sendMessage(recipient, ' One\r\nTwo ');

        expect(message).toMatchObject({sequence: 1, senderId: sender.id, recipientId: recipient.id, body: 'One\nTwo'});
    });

    it("reaches the sender's other devices", async () => {
        const {socket, sender, recipient} = await createMessagingPair(server);
        const otherSocket = await connectSocket(server, sender);

        const {message} = await socket.sendMessage(recipient, 'Hi');

        expect(await otherSocket.waitForFrames('message.new')).toEqual([{type: 'message.new', message}]);
    });

    it('stores one message when two sockets send the same client id', async () => {
        const {socket, sender, recipient} = await createMessagingPair(server);
        const sockets = [socket, await connectSocket(server, sender)];
        const clientId = randomUUID();

        const [first, second] = await Promise.all(sockets.map(each => each.sendMessage(recipient, 'Hi', clientId)));

        expect(first).toMatchObject({type: 'ack', message: {sequence: 1}});
        expect(second).toEqual(first);
    });

    it('numbers parallel messages from both sides without gaps, and delivers them in that order', async () => {
        const {socket, sender, recipient} = await createMessagingPair(server);
        const recipientSocket = await connectSocket(server, recipient);

        await Promise.all(
            range(10).flatMap(() => [socket.sendMessage(recipient, 'Hi'), recipientSocket.sendMessage(sender, 'Hey')]),
        );

        const frames = await socket.waitForFrames('message.new', 20);
        expect(frames.map(frame => frame.message.sequence)).toEqual(range(1, 21));
    });

    it('accepts 1000 graphemes', async () => {
        const {socket, recipient} = await createMessagingPair(server);

        expect(await socket.sendMessage(recipient, '👩‍👩‍👧‍👦'.repeat(1000))).toMatchObject({type: 'ack'});
    });

    it.each([
        ['too_short', ' \n '],
        ['too_long', 'x'.repeat(1001)],
        ['invalid', 'a\0b'],
    ])('refuses a body that is %s', async (expectedFieldError, body) => {
        const {socket, recipient} = await createMessagingPair(server);

        const {error} = await socket.sendMessage(recipient, body);

        expect(error.details.fields).toEqual({body: expectedFieldError});
    });

    it('refuses the sender as recipient', async () => {
        const {socket, sender} = await createMessagingPair(server);

        expect((await socket.sendMessage(sender, 'Hi')).error.code).toBe('not_found');
    });

    it('refuses a sender without a profile', async () => {
        const socket = await connectSocket(server, await server.factories.createUser({displayName: null}));

        const {error} = await socket.sendMessage(await server.factories.createUser(), 'Hi');

        expect(error.code).toBe('profile_incomplete');
    });
});

describe('GET /threads/:id/messages', () => {
    it('pages backward 30 at a time', async () => {
        const {recipientApi, threadPath} = await createThread(35);

        const firstPage = await recipientApi.get(`${threadPath}/messages`);
        const secondPage = await recipientApi.get(`${threadPath}/messages?before=${firstPage.body.nextCursor}`);

        expect(getSequences(firstPage)).toEqual(range(35, 5, -1));
        expect(getSequences(secondPage)).toEqual([5, 4, 3, 2, 1]);
        expect(secondPage.body.nextCursor).toBeNull();
    });

    it.each(['before=', 'after=', 'before=&after='])('returns the newest messages for %s', async query => {
        const {recipientApi, threadPath} = await createThread(3);

        const response = await recipientApi.get(`${threadPath}/messages?${query}&limit=30`);

        expect(getSequences(response)).toEqual([3, 2, 1]);
    });

    it('pages forward with after', async () => {
        const {recipientApi, threadPath} = await createThread(5);

        const response = await recipientApi.get(`${threadPath}/messages?after=1&limit=2`);

        expect(getSequences(response)).toEqual([2, 3]);
        expect(response.body.nextCursor).toBe('3');
    });

    it.each(['before=x', 'after=-1', 'after=99999999999', 'before=3&after=1'])('returns 400 for %s', async query => {
        const {recipientApi, threadPath} = await createThread();

        expect((await recipientApi.get(`${threadPath}/messages?${query}`)).status).toBe(400);
    });

    it('returns 404 to a non-member, even a moderator', async () => {
        const {threadPath} = await createThread();
        const moderator = await server.factories.createUser({role: 'moderator'});

        expect((await server.getClient(moderator).get(`${threadPath}/messages`)).status).toBe(404);
    });

    it('omits the body of a hidden message, as does the thread list', async () => {
        const {recipientApi, threadPath} = await createThread();
        await server.database.execute(sql`UPDATE messages SET is_hidden = true`);

        expect((await recipientApi.get(`${threadPath}/messages`)).body.items[0].body).toBeNull();
        expect((await recipientApi.get('/threads')).body.items[0].lastMessage.body).toBeNull();
    });
});

describe('GET /threads', () => {
    it('shows the peer, the last message and the unread count', async () => {
        const {recipientApi} = await createThread(3);

        expect((await recipientApi.get('/threads')).body.items).toMatchObject([
            {peer: {displayName: 'Ada'}, lastMessage: {body: 'Message 3'}, unreadCount: 3},
        ]);
    });

    it('does not count own messages as unread', async () => {
        const {senderApi} = await createThread();

        expect((await senderApi.get('/threads')).body.items[0].unreadCount).toBe(0);
    });

    it('pages from the most recent thread', async () => {
        const {socket, senderApi} = await createThread();
        await socket.sendMessage(await server.factories.createUser({displayName: 'Cleo'}), 'Hi');

        const {body: firstPage} = await senderApi.get('/threads?limit=1');
        const {body: secondPage} = await senderApi.get(`/threads?limit=1&cursor=${firstPage.nextCursor}`);

        expect([...firstPage.items, ...secondPage.items].map(({peer}) => peer.displayName)).toEqual(['Cleo', 'Ben']);
    });

    it('omits a thread that was opened without a message', async () => {
        const {senderApi, recipientApi, recipient} = await createMessagingPair(server);

        expect((await senderApi.post('/threads', {peerId: recipient.id})).status).toBe(200);
        expect((await recipientApi.get('/threads')).body.items).toEqual([]);
    });
});

describe('PUT /threads/:id/read', () => {
    it('leaves later messages unread, and never moves backward', async () => {
        const {recipientApi, threadPath} = await createThread(3);

        await recipientApi.put(`${threadPath}/read`, {sequence: 2});
        await recipientApi.put(`${threadPath}/read`, {sequence: 1});

        expect((await recipientApi.get('/threads')).body.items[0].unreadCount).toBe(1);
    });

    it('does not cover messages that arrive later', async () => {
        const {socket, recipient, recipientApi, threadPath} = await createThread();

        await recipientApi.put(`${threadPath}/read`, {sequence: 50});
        await socket.sendMessage(recipient, 'Later');

        expect((await recipientApi.get('/threads/unread-count')).body.unreadCount).toBe(1);
    });

    it("marks the thread's notification read", async () => {
        const {recipientApi, threadPath} = await createThread();

        await recipientApi.put(`${threadPath}/read`, {sequence: 1});

        expect((await recipientApi.get('/notifications')).body.items).toMatchObject([{isRead: true}]);
    });

    it('returns 404 to a non-member', async () => {
        const {threadPath} = await createThread();
        const api = await server.createClient();

        expect((await api.put(`${threadPath}/read`, {sequence: 1})).status).toBe(404);
    });
});

describe.each([
    ['has blocked the viewer', (peerId, viewerId) => server.factories.createBlock(peerId, viewerId)],
    ['is blocked by the viewer', (peerId, viewerId) => server.factories.createBlock(viewerId, peerId)],
    ['is suspended', peerId => server.factories.setUserStatus(peerId, 'suspended')],
    ['is deleted', peerId => server.factories.setUserStatus(peerId, 'deleted')],
])('a peer who %s', (_description, hidePeer: (peerId: string, viewerId: string) => Promise<void>) => {
    it('leaves no trace in threads, notifications and unread counts', async () => {
        const {sender, recipient, recipientApi, threadPath} = await createThread();

        await hidePeer(sender.id, recipient.id);

        expect((await recipientApi.get(`${threadPath}/messages`)).status).toBe(404);
        for (const path of ['/threads', '/notifications']) {
            expect((await recipientApi.get(path)).body.items).toEqual([]);
            expect((await recipientApi.get(`${path}/unread-count`)).body.unreadCount).toBe(0);
        }
    });

    it('cannot be messaged, with the error of a user who does not exist', async () => {
        const {socket, sender, recipient} = await createMessagingPair(server);

        await hidePeer(recipient.id, sender.id);

        const {error} = await socket.sendMessage(recipient, 'Hi');
        expect(error).toEqual({statusCode: 404, code: 'not_found', message: `user ${recipient.id} does not exist`});
    });
});

describe('a thread', () => {
    it('returns after an unblock', async () => {
        const {sender, recipient, recipientApi} = await createThread();
        await server.factories.createBlock(recipient.id, sender.id);

        await server.database.execute(sql`DELETE FROM blocks`);

        expect((await recipientApi.get('/threads')).body.items).toHaveLength(1);
    });

    it("is reloaded on the peer's devices when a member is suspended", async () => {
        const {socket, recipient} = await createThread();

        await server.app.get(DomainEvents).emit('userModerated', {userId: recipient.id});

        expect(await socket.waitForFrames('sync', 2)).toHaveLength(2);
    });

    it("is removed with its messages and notifications when a member's row is deleted", async () => {
        const {sender} = await createThread();

        await server.database.execute(sql`DELETE FROM users WHERE id = ${sender.id}`);

        const rows = await server.database.queryRows(sql`
            SELECT id FROM threads UNION SELECT id FROM messages UNION SELECT id FROM notifications`);
        expect(rows).toEqual([]);
    });
});
