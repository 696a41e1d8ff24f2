import {getGenericPassword, setGenericPassword, type UserCredentials} from 'react-native-keychain';

import {keychainStorage} from '../../../src/platform/native/keychainStorage';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
}));

describe('keychainStorage', () => {
    test('returns the stored password', async () => {
        jest.mocked(getGenericPassword).mockResolvedValue({password: 'secret'} as UserCredentials);

        expect(await keychainStorage.getSecret('token')).toBe('secret');
    });

    test('returns null for a missing key', async () => {
        jest.mocked(getGenericPassword).mockResolvedValue(false);

        expect(await keychainStorage.getSecret('token')).toBeNull();
    });

    test('rejects when the keychain does not store the secret', async () => {
        jest.mocked(setGenericPassword).mockResolvedValue(false);

        await expect(keychainStorage.setSecret('token', 'secret')).rejects.toThrow('key token');
    });
});
