import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {DomainEvents} from '../../src/common/domain-events.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

async function createFollow() {
    const follower = await server.factories.createUser();
    const chef = await server.factories.createUser();
    const api = server.getClient(follower);
    await api.put(`/users/${chef.id}/follow`);
    return {follower, chef, api};
}

function getUserIds(page) {
    return page.items.map(item => item.user.id);
}

describe('following', () => {
    it('shows on both profiles', async () => {
        const {follower, chef, api} = await createFollow();

        expect((await api.get(`/users/${chef.id}`)).body).toMatchObject({followerCount: 1, isFollowing: true});
        expect((await api.get(`/users/${follower.id}`)).body).toMatchObject({followerCount: 0, followingCount: 1});
    });

    it('emits userFollowed once when the request is repeated', async () => {
        const events: unknown[] = [];
        server.app.get(DomainEvents).addListener('userFollowed', async event => void events.push(event));
        const {follower, chef, api} = await createFollow();

        const {status} = await api.put(`/users/${chef.id}/follow`);

        expect(status).toBe(204);
        expect(events).toEqual([{followerId: follower.id, followeeId: chef.id}]);
    });

    it('ends with DELETE', async () => {
        const {chef, api} = await createFollow();

        await api.delete(`/users/${chef.id}/follow`);

        expect((await api.get(`/users/${chef.id}`)).body).toMatchObject({followerCount: 0, isFollowing: false});
    });

    it('returns 400 for the own account', async () => {
        const user = await server.factories.createUser();

        expect((await server.getClient(user).put(`/users/${user.id}/follow`)).status).toBe(400);
    });

    it('returns 404 when the followee has blocked the follower', async () => {
        const [follower, chef] = [await server.factories.createUser(), await server.factories.createUser()];
        await server.factories.createBlock(chef.id, follower.id);

        expect((await server.getClient(follower).put(`/users/${chef.id}/follow`)).status).toBe(404);
    });

    it('returns 403 to a suspended user', async () => {
        const chef = await server.factories.createUser();
        const api = await server.createClient({status: 'suspended'});

        expect((await api.put(`/users/${chef.id}/follow`)).body.code).toBe('account_suspended');
    });

    it('is removed in both directions by a block', async () => {
        const {follower, chef} = await createFollow();
        await server.getClient(chef).put(`/users/${follower.id}/follow`);
        await server.factories.createBlock(chef.id, follower.id);

        await server.app.get(DomainEvents).emit('blockChanged', {blockerId: chef.id, blockedId: follower.id});

        expect(await server.database.queryRows(sql`SELECT FROM follows`)).toEqual([]);
    });
});

describe('follow lists', () => {
    it('page through followers without gaps', async () => {
        const {follower, chef, api} = await createFollow();
        const others = [await server.factories.createUser(), await server.factories.createUser()];
        await Promise.all(others.map(user => server.getClient(user).put(`/users/${chef.id}/follow`)));

        const first = (await api.get(`/users/${chef.id}/followers?limit=2`)).body;
        const second = (await api.get(`/users/${chef.id}/followers?limit=2&cursor=${first.nextCursor}`)).body;

        expect(new Set([...getUserIds(first), ...getUserIds(second)])).toEqual(
            new Set([follower, ...others].map(user => user.id)),
        );
        expect(second.nextCursor).toBeNull();
    });

    it('mark the users whom the viewer follows', async () => {
        const {follower, chef, api} = await createFollow();

        const {body} = await api.get(`/users/${follower.id}/following`);

        expect(body.items).toMatchObject([{user: {id: chef.id}, isFollowing: true}]);
    });

    it('omit a blocked follower from the list and the count', async () => {
        const {follower, chef} = await createFollow();
        const viewer = await server.factories.createUser();
        await server.factories.createBlock(follower.id, viewer.id);
        const api = server.getClient(viewer);

        expect((await api.get(`/users/${chef.id}/followers`)).body.items).toEqual([]);
        expect((await api.get(`/users/${chef.id}`)).body.followerCount).toBe(0);
    });

    it('omit a suspended follower', async () => {
        const {follower, chef} = await createFollow();
        await server.factories.setUserStatus(follower.id, 'suspended');

        expect((await server.getClient(chef).get(`/users/${chef.id}/followers`)).body.items).toEqual([]);
    });
});
