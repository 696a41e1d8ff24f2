import {describe, expect, it} from 'vitest';
import {createModerator, postReport, resolveFirstCase} from '../support/moderation.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

async function createThreadPeers() {
    const [member, peer] = [await server.createUserWithClient(), await server.createUserWithClient()];
    await member.api.post('/threads', {peerId: peer.id});
    return {member, peer};
}

async function getCacheVersion({api}) {
    return (await api.get('/me')).body.cacheVersion;
}

describe('cacheVersion', () => {
    it('changes on both sides of a block, and for nobody else', async () => {
        const [blocker, blocked, bystander] = [
            await server.createUserWithClient(),
            await server.createUserWithClient(),
            await server.createUserWithClient(),
        ];

        await blocker.api.put(`/users/${blocked.id}/block`);

        expect(await Promise.all([blocker, blocked, bystander].map(getCacheVersion))).toEqual([1, 1, 0]);
    });

    it('changes when a thread peer deletes their account', async () => {
        const {member, peer} = await createThreadPeers();

        await peer.api.delete('/me');

        expect(await getCacheVersion(member)).toBe(1);
    });

    it('changes when a thread peer is suspended', async () => {
        const {member, peer} = await createThreadPeers();
        await postReport(member.api, 'user', peer.id);

        await resolveFirstCase(await createModerator(server), 'suspend');

        expect(await getCacheVersion(member)).toBe(1);
    });
});
