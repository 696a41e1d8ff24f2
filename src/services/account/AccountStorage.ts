import type {KeyValueStorage} from '../../platform/KeyValueStorage';

/** One account's part of the key-value storage. It also serves as the storage of zustand's `persist` middleware. */
export class AccountStorage {
    private readonly keyPrefix: string;
    private isClosed = false;

    constructor(
        private readonly storage: KeyValueStorage,
        userId: string,
    ) {
        this.keyPrefix = `account.${userId}.`;
    }

    getItem(key: string): Promise<string | null> {
        return this.storage.getItem(this.keyPrefix + key);
    }

    async setItem(key: string, value: string): Promise<void> {
        if (!this.isClosed) {
            await this.storage.setItem(this.keyPrefix + key, value);
        }
    }

    removeItem(key: string): Promise<void> {
        return this.storage.removeItem(this.keyPrefix + key);
    }

    /** Ignores later writes, so that a request still in flight cannot store data after the session has ended. */
    close(): void {
        this.isClosed = true;
    }

    async clear(): Promise<void> {
        const keys = await this.storage.getAllKeys();
        await Promise.all(keys.filter(key => key.startsWith(this.keyPrefix)).map(key => this.storage.removeItem(key)));
    }
}
