import {once} from 'node:events';
import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {SessionsService} from '../../src/auth/sessions.service.js';
import {DomainEvents} from '../../src/common/domain-events.js';
import {DAY_MS} from '../../src/common/time.js';
import {LISTENER_APPLICATION_NAME} from '../../src/sockets/socket-event-listener.js';
import {FRAMES_PER_USER} from '../../src/sockets/socket-frames.service.js';
import {SocketHub} from '../../src/sockets/socket-hub.js';
import {createMessagingPair} from '../support/messaging.js';
import {connectSocket} from '../support/socket-client.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();
const TOKEN_LIFETIME_MS = 30 * DAY_MS;

describe('the upgrade', () => {
    it.each(['', 'not-a-token'])('gets 401 with the token "%s"', async token => {
        await expect(connectSocket(server, {token})).rejects.toThrow('401');
    });

    it('gets 401 with an expired token', async () => {
        const user = await server.factories.createUser();
        server.clock.advanceTime(TOKEN_LIFETIME_MS);

        await expect(connectSocket(server, user)).rejects.toThrow('401');
    });

    it('gets 404 on another path', async () => {
        const user = await server.factories.createUser();

        await expect(connectSocket({url: `${server.url}/other`}, user)).rejects.toThrow('404');
    });
});

describe('an open socket', () => {
    it('closes with 4401 and stores nothing when it sends with an expired token', async () => {
        const {socket, recipient} = await createMessagingPair(server);
        server.clock.advanceTime(TOKEN_LIFETIME_MS);

        socket.socket.send(
            JSON.stringify({type: 'message.send', clientId: recipient.id, recipientId: recipient.id, body: 'Hi'}),
        );

        expect(await socket.closeCode).toBe(4401);
        expect(await server.database.queryRows(sql`SELECT id FROM messages`)).toEqual([]);
    });

    it('closes at the next heartbeat when its token has expired', async () => {
        const {socket} = await createMessagingPair(server);
        server.clock.advanceTime(TOKEN_LIFETIME_MS);

        await server.app.get(SocketHub).sendHeartbeats();

        expect(await socket.closeCode).toBe(4401);
    });

    it('stays open when another device signs out', async () => {
        const {socket, sender, recipient} = await createMessagingPair(server);
        const otherDevice = await server.app.get(SessionsService).startSession(sender.id);

        await server.getClient(otherDevice).delete('/auth/sessions/current');

        expect(await socket.sendMessage(recipient, 'Hi')).toMatchObject({type: 'ack'});
    });

    it('cannot send after a suspension, and learns the reason', async () => {
        const {socket, sender, recipient} = await createMessagingPair(server);
        await server.factories.setUserStatus(sender.id, 'suspended');

        const {error} = await socket.sendMessage(recipient, 'Hi');

        expect(error).toMatchObject({code: 'account_suspended', details: {reason: 'Posting restaurant photos'}});
    });

    it('is terminated when it does not answer a ping', async () => {
        const socket = await connectSocket(server, await server.factories.createUser(), {autoPong: false});

        await server.app.get(SocketHub).sendHeartbeats();
        await server.app.get(SocketHub).sendHeartbeats();

        expect(await socket.closeCode).toBe(1006);
    });

    it('keeps receiving heartbeats while it answers pings', async () => {
        const {socket, recipient} = await createMessagingPair(server);
        await Promise.all([once(socket.socket, 'ping'), server.app.get(SocketHub).sendHeartbeats()]);
        await socket.sendMessage(recipient, 'Sent after the pong');

        await server.app.get(SocketHub).sendHeartbeats();

        expect(await socket.waitForFrames('heartbeat', 2)).toHaveLength(2);
    });
});

describe('frame limits', () => {
    it.each(['not json', 'null', '{"type":"unknown"}'])('answers %s with an error frame', async text => {
        const {socket} = await createMessagingPair(server);

        socket.socket.send(text);

        expect(await socket.waitForFrames('error')).toMatchObject([{clientId: null, error: {code: 'invalid_request'}}]);
    });

    it('closes with 1009 on a frame above 64 kB', async () => {
        const {socket} = await createMessagingPair(server);

        socket.socket.send('x'.repeat(64 * 1024 + 1));

        expect(await socket.closeCode).toBe(1009);
    });

    it('closes with 1008 when frames pile up', async () => {
        const {socket} = await createMessagingPair(server);

        for (let index = 0; index < 500; index++) {
            socket.socket.send('{}');
        }

        expect(await socket.closeCode).toBe(1008);
    });

    it('refuses the frame after the limit, with the time to wait', async () => {
        const {socket, recipient} = await createMessagingPair(server);
        server.clock.freezeTime(server.clock.getNow());
        for (let index = 0; index < FRAMES_PER_USER.maxRequestCount; index++) {
            await socket.sendMessage(recipient, 'Hi');
        }

        const {error} = await socket.sendMessage(recipient, 'Hi');

        expect(error).toMatchObject({code: 'rate_limited', details: {retryAfterSeconds: 60}});
    });
});

describe('a socket on another instance', () => {
    it('receives messages', async () => {
        const {socket, recipient} = await createMessagingPair(server);
        const recipientSocket = await connectSocket(await server.startInstance(), recipient);

        await socket.sendMessage(recipient, 'Hi');

        expect(await recipientSocket.waitForFrames('message.new')).toMatchObject([{message: {body: 'Hi'}}]);
    });

    it('closes at sign-out', async () => {
        const user = await server.factories.createUser();
        const socket = await connectSocket(await server.startInstance(), user);

        await server.getClient(user).delete('/auth/sessions/current');

        expect(await socket.closeCode).toBe(4401);
    });

    it('closes when the account is deleted', async () => {
        const user = await server.factories.createUser();
        const socket = await connectSocket(await server.startInstance(), user);

        await server.factories.setUserStatus(user.id, 'deleted');
        await server.app.get(DomainEvents).emit('userDeleted', {userId: user.id});

        expect(await socket.closeCode).toBe(4401);
    });
});

describe('after the LISTEN connection drops', () => {
    it('tells clients to catch up, and delivers again', async () => {
        const {socket, recipient} = await createMessagingPair(server);
        const recipientSocket = await connectSocket(server, recipient);

        await server.database.execute(sql`
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND application_name = ${LISTENER_APPLICATION_NAME}`);
        await recipientSocket.waitForFrames('sync', 2);
        await socket.sendMessage(recipient, 'Hi');

        expect(await recipientSocket.waitForFrames('message.new')).toHaveLength(1);
    });
});
