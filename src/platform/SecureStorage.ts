/** Secrets in the Keychain or the Android Keystore. `getSecret` resolves to null for a missing key. */
export interface SecureStorage {
    getSecret(key: string): Promise<string | null>;
    setSecret(key: string, value: string): Promise<void>;
    removeSecret(key: string): Promise<void>;
}
