import {authorize, type AuthorizeResult} from 'react-native-app-auth';

import {nativeOidcClient} from '../../../src/platform/native/nativeOidcClient';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));

const AUTHORIZATION_URL = 'https://api.cloche.test/authorize';

function rejectAuthorization(code: string, message: string) {
    jest.mocked(authorize).mockRejectedValue(Object.assign(new Error(message), {code}));
}

describe('nativeOidcClient', () => {
    beforeEach(() => {
        jest.mocked(authorize).mockResolvedValue({authorizationCode: 'c1', codeVerifier: 'v1'} as AuthorizeResult);
    });

    test('returns the code and its verifier', async () => {
        expect(await nativeOidcClient.authorize(AUTHORIZATION_URL)).toEqual({code: 'c1', codeVerifier: 'v1'});
    });

    test('uses PKCE and leaves the code exchange to the caller', async () => {
        await nativeOidcClient.authorize(AUTHORIZATION_URL);

        expect(authorize).toHaveBeenLastCalledWith(expect.objectContaining({usePKCE: true, skipCodeExchange: true}));
    });

    test.each([
        ['closes the browser on iOS', 'authentication_failed', '(org.openid.appauth.general error -3.)'],
        ['closes the browser on French iOS', 'authentication_failed', '(org.openid.appauth.general erreur -3.)'],
        ['closes the browser on Android', 'authentication_error', 'User cancelled flow'],
        ['declines at the provider', 'access_denied', 'access_denied'],
    ])('returns null when the user %s', async (_action, code, message) => {
        rejectAuthorization(code, message);

        expect(await nativeOidcClient.authorize(AUTHORIZATION_URL)).toBeNull();
    });

    test('rejects on a network error', async () => {
        rejectAuthorization('authentication_failed', '(org.openid.appauth.general error -5.)');

        await expect(nativeOidcClient.authorize(AUTHORIZATION_URL)).rejects.toThrow('error -5');
    });
});
