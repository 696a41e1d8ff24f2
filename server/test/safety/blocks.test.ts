import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createMessagingPair} from '../support/messaging.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

async function createPair() {
    const blocker = await server.factories.createUser();
    const blocked = await server.factories.createUser();
    const [blockerApi, blockedApi] = [server.getClient(blocker), server.getClient(blocked)];
    return {blocker, blocked, blockerApi, blockedApi, blockPath: `/users/${blocked.id}/block`};
}

describe('PUT /users/:id/block', () => {
    it('lists the blocked user once, however often it is repeated', async () => {
        const {blocked, blockerApi, blockPath} = await createPair();

        await blockerApi.put(blockPath);
        const repeated = await blockerApi.put(blockPath);

        expect(repeated.status).toBe(204);
        expect(await blockerApi.getAllItems('/me/blocks')).toEqual([
            {id: blocked.id, displayName: blocked.displayName, avatarUrl: null},
        ]);
    });

    it('answers for a user who blocked the caller as for an unknown id', async () => {
        const {blocker, blockerApi, blockedApi, blockPath} = await createPair();
        await blockerApi.put(blockPath);

        const known = await blockedApi.put(`/users/${blocker.id}/block`);
        const unknown = await blockedApi.put(`/users/${randomUUID()}/block`);

        expect([known.status, unknown.status]).toEqual([404, 404]);
    });

    it('returns 400 for the own account', async () => {
        const {blockedApi, blockPath} = await createPair();

        expect((await blockedApi.put(blockPath)).status).toBe(400);
    });
});

describe('DELETE /users/:id/block', () => {
    it('restores the profile but neither follow', async () => {
        const {blocker, blocked, blockerApi, blockedApi, blockPath} = await createPair();
        await blockerApi.put(`/users/${blocked.id}/follow`);
        await blockedApi.put(`/users/${blocker.id}/follow`);
        await blockerApi.put(blockPath);

        await blockerApi.delete(blockPath);

        expect((await blockerApi.get(`/users/${blocked.id}`)).body).toMatchObject({
            followerCount: 0,
            followingCount: 0,
        });
    });

    it("does not lift the other user's block", async () => {
        const {blocker, blockerApi, blockedApi, blockPath} = await createPair();
        await blockerApi.put(blockPath);

        await blockedApi.delete(`/users/${blocker.id}/block`);

        expect((await blockedApi.get(`/users/${blocker.id}`)).status).toBe(404);
    });
});

describe('GET /me/blocks', () => {
    it('pages through every blocked user', async () => {
        const {blockerApi, blockPath} = await createPair();
        await blockerApi.put(blockPath);
        await blockerApi.put(`/users/${(await server.factories.createUser()).id}/block`);

        expect(await blockerApi.getAllItems('/me/blocks?limit=1')).toHaveLength(2);
    });
});

describe('GET /me/blocks/:id/messages', () => {
    it('pages through the messages that the blocked user sent, newest first', async () => {
        const {socket, sender, recipient, recipientApi} = await createMessagingPair(server);
        await socket.sendMessage(recipient, 'First');
        await socket.sendMessage(recipient, 'Second');
        await recipientApi.put(`/users/${sender.id}/block`);

        const messages = await recipientApi.getAllItems(`/me/blocks/${sender.id}/messages?limit=1`);

        expect(messages).toMatchObject([{body: 'Second'}, {body: 'First'}]);
    });
});
