import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buffer, text} from 'node:stream/consumers';
import {CreateBucketCommand, DeleteBucketCommand, S3Client} from '@aws-sdk/client-s3';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {DirectoryMediaStorage} from '../../src/media/storage/directory-media-storage.js';
import type {MediaStorage} from '../../src/media/storage/media-storage.js';
import {S3MediaStorage} from '../../src/media/storage/s3-media-storage.js';

async function openDirectoryStorage() {
    const directory = await mkdtemp(join(tmpdir(), 'cloche-storage-'));
    return {storage: new DirectoryMediaStorage(directory), closeStorage: () => rm(directory, {recursive: true})};
}

/** `TEST_S3_URL` has the form `http://<access key id>:<secret access key>@<host>:<port>`. */
async function openS3Storage() {
    const {origin, username, password} = new URL(process.env.TEST_S3_URL!);
    const options = {
        endpoint: origin,
        region: 'us-east-1',
        credentials: {accessKeyId: username, secretAccessKey: password},
    };
    const bucket = `cloche-test-${randomUUID()}`;
    const client = new S3Client({...options, forcePathStyle: true});
    await client.send(new CreateBucketCommand({Bucket: bucket}));
    const storage = new S3MediaStorage({...options, bucket});
    const closeStorage = async () => {
        await storage.deletePrefix('test');
        await client.send(new DeleteBucketCommand({Bucket: bucket}));
    };
    return {storage, closeStorage};
}

const adapters = [
    {name: 'directory', openStorage: openDirectoryStorage},
    ...(process.env.TEST_S3_URL ? [{name: 'S3', openStorage: openS3Storage}] : []),
];

describe.each(adapters)('$name storage', ({openStorage}) => {
    let storage: MediaStorage;
    let closeStorage: () => Promise<void>;
    let prefix: string;
    let key: string;

    beforeAll(async () => {
        ({storage, closeStorage} = await openStorage());
    });
    beforeEach(() => {
        prefix = `test/${randomUUID()}`;
        key = `${prefix}/object`;
    });
    afterAll(() => closeStorage());

    it('reads the bytes that were written', async () => {
        const content = Buffer.from(Array.from({length: 256}, (_, index) => index));
        await storage.writeObject(key, content);

        expect(await buffer(await storage.readObject(key))).toEqual(content);
    });

    it('reads an inclusive byte range', async () => {
        await storage.writeObject(key, Buffer.from('0123456789'));

        expect(await text(await storage.readObject(key, {start: 2, end: 5}))).toBe('2345');
    });

    it('replaces an object that is written again', async () => {
        await storage.writeObject(key, Buffer.from('first version'));
        await storage.writeObject(key, Buffer.from('second'));

        expect(await text(await storage.readObject(key))).toBe('second');
    });

    it('reports the size of an object', async () => {
        await storage.writeObject(key, Buffer.alloc(7));

        expect(await storage.findObjectSize(key)).toBe(7);
    });

    it('rejects a read of a missing object with storage_unavailable', async () => {
        await expect(storage.readObject(key)).rejects.toMatchObject({code: 'storage_unavailable'});
    });

    it('deletes an object, also twice', async () => {
        await storage.writeObject(key, Buffer.alloc(1));

        await storage.deleteObject(key);
        await storage.deleteObject(key);

        expect(await storage.findObjectSize(key)).toBeNull();
    });

    it('deletes the objects under a prefix and no others', async () => {
        const keys = [`${prefix}/first`, `${prefix}/second`, `${prefix}-other/first`];
        await Promise.all(keys.map(objectKey => storage.writeObject(objectKey, Buffer.alloc(1))));

        await storage.deletePrefix(prefix);

        expect(await Promise.all(keys.map(objectKey => storage.findObjectSize(objectKey)))).toEqual([null, null, 1]);
    });

    it('accepts the deletion of an unused prefix', async () => {
        await expect(storage.deletePrefix(prefix)).resolves.toBeUndefined();
    });
});
