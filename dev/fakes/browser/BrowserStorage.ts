import type {KeyValueStorage} from '../../../src/platform/KeyValueStorage';

export class BrowserStorage implements KeyValueStorage {
    constructor(private readonly keyPrefix: string) {}

    async getItem(key: string): Promise<string | null> {
        return localStorage.getItem(this.keyPrefix + key);
    }

    async setItem(key: string, value: string): Promise<void> {
        localStorage.setItem(this.keyPrefix + key, value);
    }

    async removeItem(key: string): Promise<void> {
        localStorage.removeItem(this.keyPrefix + key);
    }

    async getAllKeys(): Promise<string[]> {
        return Object.keys(localStorage)
            .filter(key => key.startsWith(this.keyPrefix))
            .map(key => key.slice(this.keyPrefix.length));
    }
}
