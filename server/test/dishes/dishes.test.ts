import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {beforeEach, describe, expect, it} from 'vitest';
import type {TestUser} from '../../dev/factories.js';
import {DAY_MS} from '../../src/common/time.js';
import type {ApiClient} from '../support/api-client.js';
import {PORTLAND_OREGON} from '../support/cities.js';
import {setUpTestServer} from '../support/test-server.js';
import {createUpload, generatePhoto, postDish, postPhotoDish, uploadContent} from '../support/uploads.js';

const server = setUpTestServer();
let owner: TestUser;
let api: ApiClient;

beforeEach(async () => {
    owner = await server.factories.createUser({cityId: PORTLAND_OREGON});
    api = server.getClient(owner);
});

function createOwnDish(overrides = {}) {
    return server.factories.createDish({ownerId: owner.id, ...overrides});
}

function findChefRatings() {
    return server.database.queryRows(sql`SELECT DISTINCT rating FROM chef_ratings WHERE user_id = ${owner.id}`);
}

describe('POST /dishes', () => {
    it('publishes a photo dish with an empty record and rating 1500', async () => {
        const {status, body} = await postPhotoDish(api, undefined, {story: 'Braised overnight.', tags: ['japanese']});

        expect(status).toBe(201);
        expect(body).toMatchObject({
            title: 'Miso Short Rib',
            story: 'Braised overnight.',
            tags: ['japanese'],
            status: 'live',
            wins: 0,
            losses: 0,
            rating: 1500,
            regionName: 'Oregon',
            owner: {id: owner.id},
        });
    });

    it('gives the chef a rating', async () => {
        await postPhotoDish(api);

        expect(await findChefRatings()).toEqual([{rating: 1500}]);
    });

    it('creates one dish from parallel copies of a request', async () => {
        const uploadId = await uploadContent(api, await generatePhoto());

        const responses = await Promise.all(range(8).map(() => postDish(api, uploadId)));

        const {items} = (await api.get(`/users/${owner.id}/dishes`)).body;
        expect(items).toHaveLength(1);
        expect(responses.map(({body}) => body.media?.url)).toEqual(Array(8).fill(items[0].media.url));
    });

    it('returns the same dish for a repeated request, also after the upload has expired', async () => {
        const uploadId = await uploadContent(api, await generatePhoto());
        const first = await postDish(api, uploadId);
        server.clock.advanceTime(8 * DAY_MS);
        await server.runJob('clean-up-media');

        expect((await postDish(api, uploadId, {title: 'Another title'})).body).toEqual(first.body);
    });

    it('normalizes text and tags as people type them', async () => {
        const {body} = await postPhotoDish(api, undefined, {
            title: ' Phở ',
            story: 'One\r\nTwo\n',
            tags: ['Middle Eastern', 'thai', 'Thai'],
        });

        expect(body).toMatchObject({title: 'Phở', story: 'One\nTwo', tags: ['middle_eastern', 'thai']});
    });

    it('counts graphemes in the title', async () => {
        expect((await postPhotoDish(api, undefined, {title: '👩‍🍳'.repeat(60)})).status).toBe(201);
    });

    it.each([
        ['a blank title', {title: '  '}, {title: 'too_short'}],
        ['a title of invisible characters', {title: '\u200b \u3164'}, {title: 'too_short'}],
        ['a title of 61 characters', {title: 'a'.repeat(61)}, {title: 'too_long'}],
        ['a story of 501 characters', {story: 'a'.repeat(501)}, {story: 'too_long'}],
        ['4 tags', {tags: ['thai', 'vegan', 'baking', 'brunch']}, {tags: 'too_long'}],
        ['an unknown tag', {tags: ['martian']}, {tags: 'invalid'}],
    ])('refuses %s and keeps the upload', async (_name, overrides, expectedFields) => {
        const uploadId = await uploadContent(api, await generatePhoto());

        expect((await postDish(api, uploadId, overrides)).body.details.fields).toEqual(expectedFields);
        expect((await postDish(api, uploadId)).status).toBe(201);
    });

    it('returns 409 for an incomplete upload', async () => {
        expect((await postDish(api, await createUpload(api, 10))).body).toMatchObject({
            statusCode: 409,
            code: 'upload_incomplete',
        });
    });

    it('refuses a suspended user', async () => {
        const uploadId = await uploadContent(api, await generatePhoto());
        await server.factories.setUserStatus(owner.id, 'suspended');

        expect((await postDish(api, uploadId)).body.code).toBe('account_suspended');
    });

    it('refuses a user without a profile', async () => {
        const newUser = await server.factories.createUser({displayName: null});

        expect((await postPhotoDish(server.getClient(newUser))).body.code).toBe('profile_incomplete');
    });
});

describe('GET /dishes/:id', () => {
    it('shows another member a live dish with its rating rounded', async () => {
        const dish = await createOwnDish({rating: 1516.6});

        expect((await (await server.createClient()).get(`/dishes/${dish.id}`)).body.rating).toBe(1517);
    });

    it('returns 404 for a hidden dish of another member', async () => {
        const dish = await createOwnDish({status: 'hidden'});

        expect((await (await server.createClient()).get(`/dishes/${dish.id}`)).status).toBe(404);
    });

    it('shows a suspended owner their own dish', async () => {
        const dish = await createOwnDish();
        await server.factories.setUserStatus(owner.id, 'suspended');

        expect((await api.get(`/dishes/${dish.id}`)).status).toBe(200);
    });
});

describe.each(['owner', 'viewer'])('when the %s has blocked the other', blocker => {
    it.each([
        ['dish', dish => `/dishes/${dish.id}`],
        ['list', dish => `/users/${dish.ownerId}/dishes`],
    ])('returns 404 for the %s', async (_subject, getPath) => {
        const dish = await createOwnDish();
        const viewer = await server.factories.createUser();
        await (blocker === 'owner'
            ? server.factories.createBlock(owner.id, viewer.id)
            : server.factories.createBlock(viewer.id, owner.id));

        expect((await server.getClient(viewer).get(getPath(dish))).status).toBe(404);
    });
});

describe('PATCH /dishes/:id', () => {
    it('changes the story and nothing else', async () => {
        const dish = await createOwnDish({title: 'Ramen'});

        const {body} = await api.patch(`/dishes/${dish.id}`, {story: 'A new story.', title: 'Udon', rating: 3000});

        expect(body).toMatchObject({story: 'A new story.', title: 'Ramen', rating: 1500});
    });

    it("returns 403 for another member's dish", async () => {
        const dish = await server.factories.createDish();

        expect((await api.patch(`/dishes/${dish.id}`, {story: 'Mine now.'})).status).toBe(403);
    });
});

describe('DELETE /dishes/:id', () => {
    it('removes the dish for its owner too', async () => {
        const dish = await createOwnDish();

        await api.delete(`/dishes/${dish.id}`);

        expect((await api.get(`/dishes/${dish.id}`)).status).toBe(404);
    });

    it("recalculates the chef's rating", async () => {
        await createOwnDish({rating: 1400});
        const dish = await createOwnDish({rating: 1800});

        await api.delete(`/dishes/${dish.id}`);

        expect(await findChefRatings()).toEqual([{rating: 1400}]);
    });

    it("returns 403 for another member's dish", async () => {
        const dish = await server.factories.createDish();

        expect((await api.delete(`/dishes/${dish.id}`)).status).toBe(403);
    });
});

describe('GET /users/:id/dishes', () => {
    async function listStatuses(viewerApi: ApiClient) {
        for (const status of ['live', 'processing', 'hidden', 'failed', 'deleted']) {
            await createOwnDish({status});
            server.clock.advanceTime(1000);
        }
        return (await viewerApi.get(`/users/${owner.id}/dishes`)).body.items.map(dish => dish.status);
    }

    it('lists the newest first for the owner, with hidden and processing dishes', async () => {
        expect(await listStatuses(api)).toEqual(['hidden', 'processing', 'live']);
    });

    it('lists only live dishes for other members', async () => {
        expect(await listStatuses(await server.createClient())).toEqual(['live']);
    });

    it('pages through dishes that were posted at the same instant', async () => {
        server.clock.freezeTime(server.clock.getNow());
        const dishes = await Promise.all(range(3).map(() => createOwnDish()));

        const {body: firstPage} = await api.get(`/users/${owner.id}/dishes?limit=2`);
        const {body: lastPage} = await api.get(`/users/${owner.id}/dishes?limit=2&cursor=${firstPage.nextCursor}`);

        expect([...firstPage.items, ...lastPage.items].map(dish => dish.id)).toEqual(
            dishes
                .map(dish => dish.id)
                .sort()
                .reverse(),
        );
        expect(lastPage.nextCursor).toBeNull();
    });
});
