import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {PORTLAND_OREGON} from '../support/cities.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

async function createChefAndViewer(overrides = {}) {
    const chef = await server.factories.createUser(overrides);
    const viewer = await server.factories.createUser();
    return {chef, viewer, api: server.getClient(viewer)};
}

describe('GET /users/:id', () => {
    it('names the region but not the city or the email', async () => {
        const {chef, api} = await createChefAndViewer({cityId: PORTLAND_OREGON});

        const {body} = await api.get(`/users/${chef.id}`);

        expect(body.region).toEqual({id: 'US.OR', name: 'Oregon', country: 'United States'});
        expect(JSON.stringify(body)).not.toMatch(/Portland|@/);
    });

    it('leaves a chef without live dishes unranked', async () => {
        const {chef, api} = await createChefAndViewer();

        expect((await api.get(`/users/${chef.id}`)).body).toMatchObject({chefRating: null, worldwideRank: null});
    });

    it('ranks a chef by the mean of the five best dishes', async () => {
        const {chef, api} = await createChefAndViewer();
        await server.factories.createDish({rating: 1700});
        for (const rating of [1000, 1500, 1550, 1600, 1650, 1700]) {
            await server.factories.createDish({ownerId: chef.id, rating});
        }

        expect((await api.get(`/users/${chef.id}`)).body).toMatchObject({chefRating: 1600, worldwideRank: 2});
    });

    it('has no regional rank while the region has no league', async () => {
        const {chef, api} = await createChefAndViewer({cityId: PORTLAND_OREGON});
        await server.factories.createDish({ownerId: chef.id});

        expect((await api.get(`/users/${chef.id}`)).body).toMatchObject({worldwideRank: 1, regionalRank: null});
    });

    it('masks the name and bio of a hidden profile', async () => {
        const {chef, api} = await createChefAndViewer({bio: 'Buy knives here'});
        await server.database.execute(sql`UPDATE users SET is_profile_hidden = true WHERE id = ${chef.id}`);

        expect((await api.get(`/users/${chef.id}`)).body).toMatchObject({displayName: 'Hidden member', bio: ''});
    });

    it.each(['', '/followers', '/following'])('returns 404 across a block for "%s"', async path => {
        const {chef, viewer, api} = await createChefAndViewer();
        await server.factories.createBlock(chef.id, viewer.id);

        expect((await api.get(`/users/${chef.id}${path}`)).status).toBe(404);
        expect((await server.getClient(chef).get(`/users/${viewer.id}${path}`)).status).toBe(404);
    });

    it('shows a suspended user only to that user', async () => {
        const {chef, api} = await createChefAndViewer({status: 'suspended'});

        expect((await api.get(`/users/${chef.id}`)).status).toBe(404);
        expect((await server.getClient(chef).get(`/users/${chef.id}`)).status).toBe(200);
    });
});
