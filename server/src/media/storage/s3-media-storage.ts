import type {Readable} from 'node:stream';
import {
    DeleteObjectCommand,
    DeleteObjectsCommand,
    GetObjectCommand,
    HeadObjectCommand,
    NotFound,
    paginateListObjectsV2,
    PutObjectCommand,
    S3Client,
} from '@aws-sdk/client-s3';
import {type ByteRange, MediaStorage} from './media-storage.js';
import {runStorageOperation} from './run-storage-operation.js';

const CONNECTION_TIMEOUT_MS = 3_000;
const SOCKET_TIMEOUT_MS = 30_000;

export interface S3Options {
    bucket: string;
    region: string;
    /** Address of an S3-compatible store. Amazon S3 is used when it is undefined. */
    endpoint?: string;
    /** The SDK's default provider chain is used when it is undefined. */
    credentials?: {accessKeyId: string; secretAccessKey: string};
}

export class S3MediaStorage extends MediaStorage {
    private readonly client: S3Client;
    private readonly bucket: string;

    constructor({bucket, region, endpoint, credentials}: S3Options) {
        super();
        this.bucket = bucket;
        this.client = new S3Client({
            region,
            endpoint,
            credentials,
            forcePathStyle: endpoint !== undefined,
            // Each response in flight holds a socket, so a bounded pool would let slow downloads block uploads.
            requestHandler: {
                connectionTimeout: CONNECTION_TIMEOUT_MS,
                socketTimeout: SOCKET_TIMEOUT_MS,
                httpAgent: {maxSockets: Infinity},
                httpsAgent: {maxSockets: Infinity},
            },
        });
    }

    writeObject(key: string, content: Buffer): Promise<void> {
        return runStorageOperation('write', async () => {
            await this.client.send(new PutObjectCommand({Bucket: this.bucket, Key: key, Body: content}));
        });
    }

    readObject(key: string, range?: ByteRange): Promise<Readable> {
        return runStorageOperation('read', async () => {
            const response = await this.client.send(
                new GetObjectCommand({
                    Bucket: this.bucket,
                    Key: key,
                    Range: range && `bytes=${range.start}-${range.end}`,
                }),
            );
            return response.Body as Readable;
        });
    }

    findObjectSize(key: string): Promise<number | null> {
        return runStorageOperation('stat', async () => {
            try {
                const response = await this.client.send(new HeadObjectCommand({Bucket: this.bucket, Key: key}));
                return response.ContentLength ?? null;
            } catch (error) {
                if (error instanceof NotFound) {
                    return null;
                }
                throw error;
            }
        });
    }

    deleteObject(key: string): Promise<void> {
        return runStorageOperation('delete', async () => {
            await this.client.send(new DeleteObjectCommand({Bucket: this.bucket, Key: key}));
        });
    }

    deletePrefix(prefix: string): Promise<void> {
        return runStorageOperation('delete', async () => {
            const pages = paginateListObjectsV2({client: this.client}, {Bucket: this.bucket, Prefix: `${prefix}/`});
            for await (const {Contents: objects = []} of pages) {
                if (objects.length > 0) {
                    await this.deleteObjects(objects.map(({Key}) => ({Key})));
                }
            }
        });
    }

    private async deleteObjects(objects: {Key: string | undefined}[]): Promise<void> {
        const {Errors: errors = []} = await this.client.send(
            new DeleteObjectsCommand({Bucket: this.bucket, Delete: {Objects: objects, Quiet: true}}),
        );
        if (errors.length > 0) {
            throw new Error(`DeleteObjects failed for ${errors.length} of ${objects.length} keys`);
        }
    }
}
