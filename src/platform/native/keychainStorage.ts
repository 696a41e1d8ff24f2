import {ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

import type {SecureStorage} from '../SecureStorage';

export const keychainStorage: SecureStorage = {
    async getSecret(key) {
        const credentials = await getGenericPassword({service: key});
        return credentials ? credentials.password : null;
    },

    async setSecret(key, value) {
        const result = await setGenericPassword(key, value, {
            service: key,
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
        if (!result) {
            throw new Error(`the keychain did not store the secret for key ${key}`);
        }
    },

    async removeSecret(key) {
        await resetGenericPassword({service: key});
    },
};
