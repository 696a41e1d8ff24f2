import {randomBytes} from 'node:crypto';
import sql from 'sql-template-tag';
import {beforeEach, describe, expect, it} from 'vitest';
import type {TestUser} from '../../dev/factories.js';
import {DAY_MS, MINUTE_MS} from '../../src/common/time.js';
import {MediaCleanupService} from '../../src/media/media-cleanup.service.js';
import type {ApiClient} from '../support/api-client.js';
import {setUpTestServer} from '../support/test-server.js';
import {
    downloadFile,
    generatePhoto,
    getMediaKey,
    listStoredFiles,
    postPhotoDish,
    uploadContent,
} from '../support/uploads.js';

const WEEK_MS = 7 * DAY_MS;

const server = setUpTestServer();
let owner: TestUser;
let api: ApiClient;
let dish;

beforeEach(async () => {
    owner = await server.factories.createUser();
    api = server.getClient(owner);
    dish = (await postPhotoDish(api)).body;
});

async function getStatus(url: string) {
    return (await server.getClient().get(url)).status;
}

async function hideDish(viewerApi = api) {
    await server.factories.setDishStatus({id: dish.id, ownerId: owner.id}, 'hidden');
    return (await viewerApi.get(`/dishes/${dish.id}`)).body.media.url;
}

describe('GET /media/:key/:name', () => {
    it('has a URL that names neither the dish nor its owner', () => {
        expect(dish.media.url).toMatch(/\/media\/[0-9a-f]{32}\/detail\.jpg$/);
    });

    it('is cached privately for an hour', async () => {
        const {headers} = await fetch(dish.media.url);

        expect(Object.fromEntries(headers)).toMatchObject({
            'cache-control': 'private, max-age=3600',
            'content-type': 'image/jpeg',
        });
    });

    it('returns 304 for a matching ETag', async () => {
        const {headers} = await fetch(dish.media.url);

        expect((await fetch(dish.media.url, {headers: {'if-none-match': headers.get('etag')!}})).status).toBe(304);
    });

    it.each([
        ['bytes=0-1', 0, 2],
        ['bytes=100-', 100, undefined],
        ['bytes=-50', -50, undefined],
    ])('returns 206 for Range %s', async (range, start, end) => {
        const response = await fetch(dish.media.url, {headers: {range}});

        expect(response.status).toBe(206);
        expect(Buffer.from(await response.arrayBuffer())).toEqual(
            (await downloadFile(dish.media.url)).subarray(start, end),
        );
    });

    it('returns 416 for a range after the end', async () => {
        expect((await fetch(dish.media.url, {headers: {range: 'bytes=9999999-'}})).status).toBe(416);
    });

    it('returns 404 for the video of a photo', async () => {
        expect(await getStatus(dish.media.url.replace('detail.jpg', 'video.mp4'))).toBe(404);
    });

    it('stops when the dish is deleted', async () => {
        await api.delete(`/dishes/${dish.id}`);

        expect(await getStatus(dish.media.url)).toBe(404);
    });

    it('stops when the dish is hidden', async () => {
        await hideDish();

        expect(await getStatus(dish.media.url)).toBe(404);
    });

    it('stops when the owner is suspended', async () => {
        await server.factories.setUserStatus(owner.id, 'suspended');

        expect(await getStatus(dish.media.url)).toBe(404);
    });
});

describe('signed URLs of a hidden dish', () => {
    it('work for the owner', async () => {
        expect(await getStatus(await hideDish())).toBe(200);
    });

    it('work for a moderator', async () => {
        const moderator = await server.factories.createUser({role: 'moderator'});

        expect(await getStatus(await hideDish(server.getClient(moderator)))).toBe(200);
    });

    it('expire within 20 minutes', async () => {
        const signedUrl = await hideDish();

        server.clock.advanceTime(20 * MINUTE_MS);

        expect(await getStatus(signedUrl)).toBe(404);
    });

    it('do not work with another signature', async () => {
        expect(await getStatus(`${await hideDish()}x`)).toBe(404);
    });

    it('stop when the dish is deleted', async () => {
        const signedUrl = await hideDish();

        await api.delete(`/dishes/${dish.id}`);

        expect(await getStatus(signedUrl)).toBe(404);
    });
});

describe('clean-up', () => {
    async function setAvatar() {
        const {body} = await api.patch('/me', {avatarUploadId: await uploadContent(api, await generatePhoto())});
        return getMediaKey(body.avatarUrl);
    }

    it('deletes the files of a deleted dish', async () => {
        await api.delete(`/dishes/${dish.id}`);
        await server.runQueuedJobs();

        expect(await listStoredFiles(server, getMediaKey(dish.media.url))).toEqual([]);
    });

    it('deletes expired uploads and keeps the others', async () => {
        const expiredId = await uploadContent(api, randomBytes(10));
        server.clock.advanceTime(WEEK_MS);
        const recentId = await uploadContent(api, randomBytes(10));

        await server.runJob('clean-up-media');

        expect(await listStoredFiles(server, expiredId)).toEqual([]);
        expect(await listStoredFiles(server, recentId)).toHaveLength(1);
    });

    it('deletes unreferenced media and keeps that of dishes and avatars', async () => {
        const keys = [await setAvatar(), await setAvatar(), getMediaKey(dish.media.url)];
        server.clock.advanceTime(WEEK_MS);

        await server.runJob('clean-up-media');

        const fileCounts = await Promise.all(keys.map(async key => (await listStoredFiles(server, key)).length));
        expect(fileCounts).toEqual([0, 3, 3]);
    });

    it("deletes all of a user's files on request", async () => {
        const ids = [await setAvatar(), await uploadContent(api, randomBytes(10)), getMediaKey(dish.media.url)];
        await server.database.execute(sql`DELETE FROM dishes WHERE owner_id = ${owner.id}`);

        await server.app.get(MediaCleanupService).deleteFilesOfOwner(owner.id);

        expect(await Promise.all(ids.map(id => listStoredFiles(server, id)))).toEqual([[], [], []]);
    });
});

describe('the avatar of a suspended member', () => {
    async function createSuspendedUser() {
        const user = await server.createUserWithClient();
        const avatarUploadId = await uploadContent(user.api, await generatePhoto());
        const {body} = await user.api.patch('/me', {avatarUploadId});
        await server.factories.setUserStatus(user.id, 'suspended');
        return {...user, earlierUrl: body.avatarUrl};
    }

    it('is not served at its earlier URL', async () => {
        const {earlierUrl} = await createSuspendedUser();

        expect((await fetch(earlierUrl)).status).toBe(404);
    });

    it('still shows on their own profile', async () => {
        const user = await createSuspendedUser();

        const {body} = await user.api.get(`/users/${user.id}`);

        expect((await fetch(body.avatarUrl)).status).toBe(200);
    });
});
