/**
 * Files in the documents directory. Persist file names, never URIs: the path of the iOS container changes when the
 * app is updated.
 */
export interface FileStore {
    /** Moves a temporary file into the store and resolves to its new, unique file name. */
    importFile(temporaryUri: string): Promise<string>;
    /** Returns a URI for an image or video view. */
    resolveUri(fileName: string): string;
    /** Rejects when the file does not exist. */
    getByteLength(fileName: string): Promise<number>;
    /** `offset + byteLength` must not exceed the length of the file. */
    readChunk(fileName: string, offset: number, byteLength: number): Promise<Uint8Array>;
    /** Does nothing when the file does not exist. */
    deleteFile(fileName: string): Promise<void>;
}
