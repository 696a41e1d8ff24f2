import {rename, rm, writeFile} from 'node:fs/promises';
import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import type {ApiClient} from '../support/api-client.js';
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
    uploadContent,
} from '../support/uploads.js';

// A test cannot fill a real disk, so `writeFile` fails as it would on one.
vi.mock('node:fs/promises', async importOriginal => {
    const original = await importOriginal<typeof import('node:fs/promises')>();
    return {...original, writeFile: vi.fn(original.writeFile)};
});

const STORAGE_ERROR = {statusCode: 503, code: 'storage_unavailable'};

const server = setUpTestServer({LOG_LEVEL: 'silent'});

let user;
let api: ApiClient;
let photo: Buffer;

beforeEach(async () => {
    user = await server.factories.createUser();
    api = server.getClient(user);
    photo = await generatePhoto();
});

afterEach(() => void vi.mocked(writeFile).mockReset());

/** The next write stores half of its bytes and fails with ENOSPC. */
function failNextWrite() {
    vi.mocked(writeFile).mockImplementationOnce(async (path, content: Buffer) => {
        await writeFile(path, content.subarray(0, content.length / 2));
        throw Object.assign(new Error('ENOSPC: no space left on device, write'), {code: 'ENOSPC'});
    });
}

/** Puts a file at the path of the media directory while `work` runs, so that every access fails. */
async function runWithoutStore<Result>(work: () => Promise<Result>) {
    const directory = server.variables.MEDIA_DIRECTORY;
    await rename(directory, `${directory}.moved`);
    await writeFile(directory, '');
    try {
        return await work();
    } finally {
        await rm(directory);
        await rename(`${directory}.moved`, directory);
    }
}

describe('a full store', () => {
    it('keeps nothing of a partly written chunk, and accepts its repetition', async () => {
        const uploadId = await createUpload(api, photo.length);
        failNextWrite();

        expect((await putChunk(api, uploadId, 0, photo)).body).toMatchObject(STORAGE_ERROR);
        expect(await getStoredOffset(api, uploadId)).toBe(0);
        expect(await listStoredFiles(server, uploadId)).toEqual([]);

        await putChunk(api, uploadId, 0, photo);
        expect(await readUploadContent(server, user.id, uploadId)).toEqual(photo);
    });

    it('posts no dish without its renditions, and keeps the upload for a repetition', async () => {
        const uploadId = await uploadContent(api, photo);
        failNextWrite();

        expect((await postDish(api, uploadId)).body).toMatchObject(STORAGE_ERROR);
        expect((await api.get(`/dishes/${uploadId}`)).status).toBe(404);

        const {body: dish} = await postDish(api, uploadId);
        expect((await api.get(dish.media.url)).status).toBe(200);
    });
});

describe('an unavailable store', () => {
    it('does not make the server refuse an upload as corrupt', async () => {
        const uploadId = await uploadContent(api, photo);

        const failure = await runWithoutStore(() => postDish(api, uploadId));

        expect(failure.body).toMatchObject(STORAGE_ERROR);
        expect((await postDish(api, uploadId)).body.status).toBe('live');
    });

    it('answers a picture with a 503 that no cache keeps', async () => {
        const {body: dish} = await postPhotoDish(api);

        const {body, headers} = await runWithoutStore(() => api.get(dish.media.url));

        expect(body).toMatchObject(STORAGE_ERROR);
        expect(headers.get('cache-control')).toBeNull();
    });

    it('does not prevent the deletion of a dish', async () => {
        const {body: dish} = await postPhotoDish(api);

        await runWithoutStore(() => api.delete(`/dishes/${dish.id}`));

        expect((await api.get(dish.media.url)).status).toBe(404);
    });
});
