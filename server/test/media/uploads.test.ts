import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import {request} from 'node:http';
import {join} from 'node:path';
import {noop, range} from 'es-toolkit';
import fc from 'fast-check';
import {beforeEach, describe, expect, it} from 'vitest';
import type {TestUser} from '../../dev/factories.js';
import {DAY_MS, HOUR_MS} from '../../src/common/time.js';
import {ApiClient} from '../support/api-client.js';
import {setUpTestServer} from '../support/test-server.js';
import {
    createUpload,
    generatePhoto,
    getStoredOffset,
    listStoredFiles,
    postDish,
    postPhotoDish,
    putChunk,
    readUploadContent,
} from '../support/uploads.js';

const MEGABYTE = 1024 * 1024;

const server = setUpTestServer({LOG_LEVEL: 'silent'});
let user: TestUser;
let api: ApiClient;

beforeEach(async () => {
    user = await server.factories.createUser();
    api = server.getClient(user);
});

function requestUpload(byteLength: unknown = 10, mediaType = 'photo') {
    return api.post('/media/uploads', {byteLength, mediaType});
}

describe('POST /media/uploads', () => {
    it.each([
        ['photo', 25 * MEGABYTE],
        ['video', 300 * MEGABYTE],
    ])('accepts a %s of at most %i bytes', async (mediaType, limit) => {
        expect((await requestUpload(limit, mediaType)).status).toBe(201);
        expect((await requestUpload(limit + 1, mediaType)).body).toMatchObject({
            statusCode: 413,
            code: `${mediaType}_too_large`,
        });
    });

    it.each([0, -1, 1.5, '10', 1e30])('returns 400 for byteLength %j', async byteLength => {
        expect((await requestUpload(byteLength)).status).toBe(400);
    });

    it('allows 10 unfinished uploads, also when they are requested in parallel', async () => {
        const responses = await Promise.all(range(14).map(() => requestUpload()));

        expect(responses.filter(({status}) => status === 201)).toHaveLength(10);
        expect(responses.filter(({body}) => body.code === 'upload_limit_reached')).toHaveLength(4);
    });

    it('replaces the oldest of 10 unfinished uploads once it is an hour old', async () => {
        const uploadIds = [await createUpload(api, 10)];
        server.clock.advanceTime(HOUR_MS);
        uploadIds.push(...(await Promise.all(range(9).map(() => createUpload(api, 10)))));

        uploadIds.push(await createUpload(api, 10));

        const responses = await Promise.all(uploadIds.map(id => api.head(`/media/uploads/${id}`)));
        expect(responses.map(({status}) => status)).toEqual([404, ...range(10).map(() => 200)]);
    });

    it('does not count posted, refused and canceled uploads as unfinished', async () => {
        await Promise.all(range(9).map(() => requestUpload()));
        await postPhotoDish(api);
        await postPhotoDish(api, Buffer.from('not a photo'));
        await api.delete(`/media/uploads/${await createUpload(api, 10)}`);

        expect((await requestUpload()).status).toBe(201);
    });
});

describe('PUT /media/uploads/:id', () => {
    it('returns the new offset', async () => {
        const response = await putChunk(api, await createUpload(api, 10), 0, randomBytes(4));

        expect(response.headers.get('upload-offset')).toBe('4');
    });

    it('answers a chunk that is repeated after a lost response with 409 and the stored offset', async () => {
        const uploadId = await createUpload(api, 10);
        await putChunk(api, uploadId, 0, Buffer.from('abcd'));

        const response = await putChunk(api, uploadId, 0, Buffer.from('abcd'));

        expect([response.status, response.headers.get('upload-offset')]).toEqual([409, '4']);
        expect(await readUploadContent(server, user.id, uploadId)).toEqual(Buffer.from('abcd'));
    });

    it('stores nothing of a body that is cut off mid-chunk', async () => {
        const uploadId = await createUpload(api, 100);
        const serverReceipt = once(server.app.getHttpServer(), 'request');
        const clientRequest = request(`${server.url}/media/uploads/${uploadId}?offset=0`, {
            method: 'PUT',
            headers: {
                authorization: `Bearer ${user.token}`,
                'content-type': 'application/octet-stream',
                'content-length': 100,
            },
        }).on('error', noop);
        clientRequest.write(Buffer.alloc(40, 'x'));
        const [, serverResponse] = await serverReceipt;
        clientRequest.destroy();
        await expect.poll(() => serverResponse.statusCode).toBe(400);

        expect(await getStoredOffset(api, uploadId)).toBe(0);
        expect(await listStoredFiles(server, uploadId)).toEqual([]);
    });

    it('keeps exactly one chunk of parallel writers', async () => {
        const uploadId = await createUpload(api, 1000);
        const chunks = range(8).map(index => randomBytes(100 + index));

        const statuses = (await Promise.all(chunks.map(chunk => putChunk(api, uploadId, 0, chunk)))).map(
            ({status}) => status,
        );

        expect(statuses.filter(status => status === 409)).toHaveLength(7);
        expect(await readUploadContent(server, user.id, uploadId)).toEqual(chunks[statuses.indexOf(204)]);
        expect(await listStoredFiles(server, uploadId)).toHaveLength(1);
    });

    it('continues on another instance after the first has stopped', async () => {
        const photo = await generatePhoto();
        const instance = await server.startInstance();
        const firstApi = new ApiClient(instance.url, user.token);
        const uploadId = await createUpload(firstApi, photo.length);
        await putChunk(firstApi, uploadId, 0, photo.subarray(0, 300));
        await instance.app.close();

        const offset = await getStoredOffset(api, uploadId);
        await putChunk(api, uploadId, offset, photo.subarray(offset));

        expect(offset).toBe(300);
        expect((await postDish(api, uploadId)).body.status).toBe('live');
    });

    it('returns 503 and keeps the offset while the store cannot be written', async () => {
        const uploadId = await createUpload(api, 10);
        const uploadsDirectory = join(server.variables.MEDIA_DIRECTORY, 'uploads');
        await mkdir(uploadsDirectory, {recursive: true});
        // A file in place of the upload's directory makes every write fail.
        await writeFile(join(uploadsDirectory, uploadId), '');

        const failure = await putChunk(api, uploadId, 0, randomBytes(10));
        await rm(join(uploadsDirectory, uploadId));
        const retry = await putChunk(api, uploadId, 0, randomBytes(10));

        expect(failure.body).toMatchObject({statusCode: 503, code: 'storage_unavailable'});
        expect(retry.status).toBe(204);
    });

    it('accepts a chunk of at most 4 MB', async () => {
        const uploadId = await createUpload(api, 10 * MEGABYTE);

        expect((await putChunk(api, uploadId, 0, Buffer.alloc(4 * MEGABYTE + 1))).status).toBe(413);
        expect((await putChunk(api, uploadId, 0, Buffer.alloc(4 * MEGABYTE))).status).toBe(204);
    });

    it('returns 413 for a chunk that ends after byteLength', async () => {
        expect((await putChunk(api, await createUpload(api, 10), 0, randomBytes(11))).status).toBe(413);
    });

    it('returns 400 for an empty chunk', async () => {
        expect((await putChunk(api, await createUpload(api, 10), 0, Buffer.alloc(0))).status).toBe(400);
    });

    it('returns 415 for a JSON body', async () => {
        expect((await api.put(`/media/uploads/${await createUpload(api, 10)}?offset=0`, {})).status).toBe(415);
    });

    it('always stores a prefix of the file, whatever offsets and lengths arrive', async () => {
        const content = randomBytes(200);
        const writes = fc.array(
            fc.record({offsetError: fc.constantFrom(0, 0, -1, 1, -20, 20), length: fc.integer({min: 1, max: 60})}),
        );

        await fc.assert(
            fc.asyncProperty(writes, async chunks => {
                const uploadId = await createUpload(api, content.length);
                let expectedOffset = 0;
                for (const {offsetError, length} of chunks) {
                    const offset = expectedOffset + offsetError;
                    const chunk = content.subarray(offset, offset + length);
                    await putChunk(api, uploadId, offset, chunk);
                    expectedOffset += offsetError === 0 ? chunk.length : 0;
                }

                expect(await getStoredOffset(api, uploadId)).toBe(expectedOffset);
                expect(await readUploadContent(server, user.id, uploadId)).toEqual(content.subarray(0, expectedOffset));
                await api.delete(`/media/uploads/${uploadId}`);
            }),
            {seed: 1, numRuns: 25},
        );
    });
});

describe('access to an upload', () => {
    it("treats another user's upload id as unknown on every route", async () => {
        const uploadId = await createUpload(api, 10);
        const otherApi = await server.createClient();

        const responses = [
            await otherApi.head(`/media/uploads/${uploadId}`),
            await putChunk(otherApi, uploadId, 0, randomBytes(10)),
            await otherApi.delete(`/media/uploads/${uploadId}`),
            await postDish(otherApi, uploadId),
            await otherApi.patch('/me', {avatarUploadId: uploadId}),
        ];

        expect(responses.map(({status}) => status)).toEqual([404, 404, 404, 404, 404]);
    });

    it('expires after 7 days', async () => {
        const uploadId = await createUpload(api, 10);

        server.clock.advanceTime(7 * DAY_MS - HOUR_MS);
        expect(await getStoredOffset(api, uploadId)).toBe(0);
        server.clock.advanceTime(HOUR_MS);
        expect((await putChunk(api, uploadId, 0, randomBytes(10))).body.code).toBe('upload_not_found');
    });

    it('deletes the chunks of a canceled upload', async () => {
        const uploadId = await createUpload(api, 10);
        await putChunk(api, uploadId, 0, randomBytes(4));

        await api.delete(`/media/uploads/${uploadId}`);

        expect(await listStoredFiles(server, uploadId)).toEqual([]);
    });
});
