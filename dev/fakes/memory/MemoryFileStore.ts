import type {FileStore} from '../../../src/platform/FileStore';
import {createRandomId} from '../../../src/utils/createRandomId';

export class MemoryFileStore implements FileStore {
    private readonly contentsByUri = new Map<string, Uint8Array>();

    /** Returns the URI of a new file, as the picker or the camera would. */
    createTemporaryFile(content: Uint8Array): string {
        const uri = `file:///cache/${createRandomId()}`;
        this.contentsByUri.set(uri, content);
        return uri;
    }

    hasFile(fileName: string): boolean {
        return this.contentsByUri.has(this.resolveUri(fileName));
    }

    async importFile(temporaryUri: string): Promise<string> {
        const fileName = createRandomId();
        this.contentsByUri.set(this.resolveUri(fileName), this.getContent(temporaryUri));
        this.contentsByUri.delete(temporaryUri);
        return fileName;
    }

    resolveUri(fileName: string): string {
        return `file:///documents/${fileName}`;
    }

    async getByteLength(fileName: string): Promise<number> {
        return this.getContent(this.resolveUri(fileName)).byteLength;
    }

    async readChunk(fileName: string, offset: number, byteLength: number): Promise<Uint8Array> {
        const content = this.getContent(this.resolveUri(fileName));
        if (offset >= content.byteLength) {
            throw new Error(`offset ${offset} is outside ${fileName}, which has ${content.byteLength} bytes`);
        }
        return content.slice(offset, offset + byteLength);
    }

    async deleteFile(fileName: string): Promise<void> {
        this.contentsByUri.delete(this.resolveUri(fileName));
    }

    private getContent(uri: string): Uint8Array {
        const content = this.contentsByUri.get(uri);
        if (content === undefined) {
            throw new Error(`file ${uri} does not exist`);
        }
        return content;
    }
}
