import {OIDC_CLIENT_ID, type OidcClient} from '../../../src/platform/OidcClient';

const POLL_INTERVAL_MS = 100;

/** A browser cannot follow the app's custom scheme, so the development server also accepts this redirect URL. */
const REDIRECT_URL = `${location.origin}/oauth.html`;

function encodeBase64Url(bytes: Uint8Array): string {
    return btoa(String.fromCharCode(...bytes))
        .replaceAll('+', '-')
        .replaceAll('/', '_')
        .replaceAll('=', '');
}

function readRedirectParameters(popup: Window): URLSearchParams | null {
    try {
        return popup.location.href.startsWith(REDIRECT_URL) ? new URLSearchParams(popup.location.search) : null;
    } catch {
        // The location is unreadable while the popup shows another origin.
        return null;
    }
}

function waitForRedirect(popup: Window): Promise<URLSearchParams | null> {
    return new Promise(resolve => {
        const intervalId = setInterval(() => {
            const parameters = readRedirectParameters(popup);
            if (parameters !== null || popup.closed) {
                clearInterval(intervalId);
                popup.close();
                resolve(parameters);
            }
        }, POLL_INTERVAL_MS);
    });
}

export const popupOidcClient: OidcClient = {
    async authorize(authorizationUrl) {
        const state = crypto.randomUUID();
        const codeVerifier = encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
        const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
        const url = new URL(authorizationUrl);
        Object.entries({
            response_type: 'code',
            client_id: OIDC_CLIENT_ID,
            redirect_uri: REDIRECT_URL,
            state,
            code_challenge: encodeBase64Url(new Uint8Array(digest)),
            code_challenge_method: 'S256',
        }).forEach(([name, value]) => url.searchParams.set(name, value));

        const popup = window.open(url, 'oidc', 'width=420,height=640');
        if (popup === null) {
            throw new Error(`the browser blocked the popup for ${authorizationUrl}`);
        }
        const parameters = await waitForRedirect(popup);
        if (parameters === null || parameters.get('error') === 'access_denied') {
            return null;
        }
        const code = parameters.get('code');
        if (code === null || parameters.get('state') !== state) {
            throw new Error(`authorization failed with error ${parameters.get('error')}`);
        }
        return {code, codeVerifier};
    },
};
