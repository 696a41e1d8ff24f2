import type {Readable} from 'node:stream';

/** Both ends are inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
    start: number;
    end: number;
}

/**
 * Object store shared by all server instances. Keys are slash-separated paths.
 * Methods reject with a `storage_unavailable` ApiException when the store is full or unreachable.
 */
export abstract class MediaStorage {
    /** Resolves once the object is durable. Readers never see a partial object. */
    abstract writeObject(key: string, content: Buffer): Promise<void>;

    abstract readObject(key: string, range?: ByteRange): Promise<Readable>;

    /** Returns the size in bytes, or null when the object does not exist. */
    abstract findObjectSize(key: string): Promise<number | null>;

    /** Succeeds when the object does not exist. */
    abstract deleteObject(key: string): Promise<void>;

    /** Deletes every object whose key starts with `${prefix}/`. */
    abstract deletePrefix(prefix: string): Promise<void>;
}
