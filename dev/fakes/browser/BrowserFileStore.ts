import type {FileStore} from '../../../src/platform/FileStore';
import {readBlob} from './blobs';

/** Keeps files in the origin private file system, so that they survive a page reload. */
export class BrowserFileStore implements FileStore {
    private readonly objectUrls = new Map<string, string>();

    private constructor(private readonly directory: FileSystemDirectoryHandle) {}

    static async open(): Promise<BrowserFileStore> {
        const store = new BrowserFileStore(await navigator.storage.getDirectory());
        for await (const fileName of store.directory.keys()) {
            await store.createObjectUrl(fileName);
        }
        return store;
    }

    async importFile(temporaryUri: string): Promise<string> {
        const blob = await readBlob(temporaryUri);
        const fileName = crypto.randomUUID();
        const handle = await this.directory.getFileHandle(fileName, {create: true});
        await blob.stream().pipeTo(await handle.createWritable());
        await this.createObjectUrl(fileName);
        // The phone moves the file, so its temporary URI stops working there too.
        URL.revokeObjectURL(temporaryUri);
        return fileName;
    }

    resolveUri(fileName: string): string {
        return this.objectUrls.get(fileName) ?? 'about:blank';
    }

    async getByteLength(fileName: string): Promise<number> {
        return (await this.openFile(fileName)).size;
    }

    async readChunk(fileName: string, offset: number, byteLength: number): Promise<Uint8Array> {
        const file = await this.openFile(fileName);
        return new Uint8Array(await file.slice(offset, offset + byteLength).arrayBuffer());
    }

    async deleteFile(fileName: string): Promise<void> {
        if (this.objectUrls.delete(fileName)) {
            await this.directory.removeEntry(fileName);
        }
    }

    private async openFile(fileName: string): Promise<File> {
        return (await this.directory.getFileHandle(fileName)).getFile();
    }

    private async createObjectUrl(fileName: string): Promise<void> {
        this.objectUrls.set(fileName, URL.createObjectURL(await this.openFile(fileName)));
    }
}
