import {randomUUID} from 'node:crypto';
import {mkdir, open, rename, rm, stat, writeFile} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';
import type {Readable} from 'node:stream';
import {type ByteRange, MediaStorage} from './media-storage.js';
import {runStorageOperation} from './run-storage-operation.js';

async function syncDirectory(path: string): Promise<void> {
    const handle = await open(path, 'r');
    try {
        await handle.sync();
    } finally {
        await handle.close();
    }
}

export class DirectoryMediaStorage extends MediaStorage {
    constructor(private readonly rootDirectory: string) {
        super();
    }

    writeObject(key: string, content: Buffer): Promise<void> {
        return runStorageOperation('write', async () => {
            const path = this.resolvePath(key);
            const directory = dirname(path);
            const createdDirectory = await mkdir(directory, {recursive: true});
            const temporaryPath = join(directory, `${randomUUID()}.tmp`);
            try {
                await writeFile(temporaryPath, content, {flush: true});
                await rename(temporaryPath, path);
            } finally {
                await rm(temporaryPath, {force: true});
            }
            // A directory entry survives a power failure only after its parent directory is synced.
            await syncDirectory(directory);
            if (createdDirectory !== undefined) {
                await syncDirectory(dirname(directory));
            }
        });
    }

    readObject(key: string, range?: ByteRange): Promise<Readable> {
        return runStorageOperation('read', async () => {
            const handle = await open(this.resolvePath(key), 'r');
            return handle.createReadStream(range);
        });
    }

    findObjectSize(key: string): Promise<number | null> {
        return runStorageOperation('stat', async () => {
            try {
                return (await stat(this.resolvePath(key))).size;
            } catch (error) {
                if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
                    return null;
                }
                throw error;
            }
        });
    }

    deleteObject(key: string): Promise<void> {
        return runStorageOperation('delete', () => rm(this.resolvePath(key), {force: true}));
    }

    deletePrefix(prefix: string): Promise<void> {
        return runStorageOperation('delete', () => rm(this.resolvePath(prefix), {force: true, recursive: true}));
    }

    private resolvePath(key: string): string {
        return resolve(this.rootDirectory, key);
    }
}
