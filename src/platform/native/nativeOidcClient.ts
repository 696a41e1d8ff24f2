import {type AppAuthError, authorize} from 'react-native-app-auth';

import {OIDC_CLIENT_ID, type OidcClient} from '../OidcClient';

const REDIRECT_URL = 'app.cloche://oauth';

/** AppAuth reports a closed browser only in the message: general error -3 on iOS, and this sentence on Android. */
const CLOSED_BROWSER_PATTERN = /org\.openid\.appauth\.general.*-3\b|User cancelled flow/;

function isCancellation(error: AppAuthError): boolean {
    return error.code === 'access_denied' || CLOSED_BROWSER_PATTERN.test(error.message);
}

export const nativeOidcClient: OidcClient = {
    async authorize(authorizationUrl) {
        try {
            const {authorizationCode, codeVerifier} = await authorize({
                clientId: OIDC_CLIENT_ID,
                redirectUrl: REDIRECT_URL,
                scopes: [],
                // The library requires tokenEndpoint, but does not call it with skipCodeExchange.
                serviceConfiguration: {authorizationEndpoint: authorizationUrl, tokenEndpoint: authorizationUrl},
                skipCodeExchange: true,
                usePKCE: true,
                useNonce: false,
            });
            return {code: authorizationCode, codeVerifier: codeVerifier!};
        } catch (error) {
            if (isCancellation(error as AppAuthError)) {
                return null;
            }
            throw error;
        }
    },
};
