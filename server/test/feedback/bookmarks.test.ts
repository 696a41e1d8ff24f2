import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {MAX_BOOKMARK_COUNT} from '../../src/bookmarks/bookmarks.service.js';
import type {ApiClient} from '../support/api-client.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

async function createBookmark() {
    const user = await server.factories.createUser();
    const owner = await server.factories.createUser();
    const dish = await server.factories.createDish({ownerId: owner.id});
    const api = server.getClient(user);
    await api.put(`/dishes/${dish.id}/bookmark`);
    return {dish, api, ownerApi: server.getClient(owner)};
}

async function createFullList() {
    const user = await server.factories.createUser();
    const dish = await server.factories.createDish();
    await server.database.execute(sql`
        WITH copies AS (
            INSERT INTO dishes (owner_id, title, story, tags, media_key, status, season_id, created_at)
            SELECT owner_id, title, story, tags, media_key, status, season_id, created_at
            FROM dishes, generate_series(1, ${MAX_BOOKMARK_COUNT})
            RETURNING id, created_at
        )
        INSERT INTO bookmarks (dish_id, user_id, created_at) SELECT id, ${user.id}, created_at FROM copies`);
    return {api: server.getClient(user), user, ownerId: dish.ownerId, newDish: await server.factories.createDish()};
}

async function listBookmarkedIds(api: ApiClient) {
    return (await api.getAllItems('/me/bookmarks?limit=2')).map(dish => dish.id);
}

describe('bookmarks', () => {
    it('lists the whole dish with its recipe', async () => {
        const {dish, api, ownerApi} = await createBookmark();
        await ownerApi.patch(`/dishes/${dish.id}`, {recipe: {ingredients: 'Rice', method: 'Boil.'}});

        const {body} = await api.get('/me/bookmarks');

        expect(body.items).toEqual([(await api.get(`/dishes/${dish.id}`)).body]);
        expect(body.items[0].recipe).toEqual({ingredients: ['Rice'], steps: ['Boil.']});
    });

    it('pages from the newest bookmark to the oldest', async () => {
        const api = await server.createClient();
        const dishes = await Promise.all(range(5).map(() => server.factories.createDish()));
        for (const dish of dishes) {
            server.clock.advanceTime(60_000);
            await api.put(`/dishes/${dish.id}/bookmark`);
        }

        expect(await listBookmarkedIds(api)).toEqual(dishes.map(dish => dish.id).toReversed());
    });

    it('keeps one bookmark when the request is repeated', async () => {
        const {dish, api} = await createBookmark();

        expect((await api.put(`/dishes/${dish.id}/bookmark`)).status).toBe(200);
        expect(await listBookmarkedIds(api)).toEqual([dish.id]);
    });

    it('removes a bookmark', async () => {
        const {dish, api} = await createBookmark();

        await api.delete(`/dishes/${dish.id}/bookmark`);

        expect(await listBookmarkedIds(api)).toEqual([]);
    });

    it('is private to each user', async () => {
        const {ownerApi} = await createBookmark();

        expect(await listBookmarkedIds(ownerApi)).toEqual([]);
    });

    it('omits a deleted dish', async () => {
        const {dish, api, ownerApi} = await createBookmark();

        await ownerApi.delete(`/dishes/${dish.id}`);

        expect(await listBookmarkedIds(api)).toEqual([]);
    });

    it('lists a hidden dish again once it is restored', async () => {
        const {dish, api} = await createBookmark();
        await server.factories.setDishStatus(dish, 'hidden');
        expect(await listBookmarkedIds(api)).toEqual([]);

        await server.factories.setDishStatus(dish, 'live');

        expect(await listBookmarkedIds(api)).toEqual([dish.id]);
    });

    it('returns 409 and stores nothing when the list is full', async () => {
        const {api, newDish} = await createFullList();

        const {body} = await api.put(`/dishes/${newDish.id}/bookmark`);

        expect(body).toMatchObject({statusCode: 409, code: 'bookmark_limit_reached'});
        expect(await api.getAllItems('/me/bookmarks?limit=100')).toHaveLength(MAX_BOOKMARK_COUNT);
    });

    it('does not count invisible dishes toward the limit', async () => {
        const {api, user, ownerId, newDish} = await createFullList();
        await server.factories.createBlock(ownerId, user.id);

        expect((await api.put(`/dishes/${newDish.id}/bookmark`)).status).toBe(200);
    });

    it('leaves the rating unchanged', async () => {
        const {dish, api} = await createBookmark();

        expect((await api.get(`/dishes/${dish.id}`)).body).toMatchObject({rating: 1500, wins: 0, losses: 0});
    });
});
