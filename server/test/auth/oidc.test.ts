import {createHash, generateKeyPairSync} from 'node:crypto';
import {jwtVerify} from 'jose';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {LocalOidcProvider} from '../../dev/local-oidc-provider.js';
import {setUpTestServer} from '../support/test-server.js';

const CODE_VERIFIER = 'v'.repeat(43);
const signingKeys = generateKeyPairSync('ec', {namedCurve: 'P-256'});
const provider = new LocalOidcProvider();

const server = setUpTestServer(async () => {
    const issuer = await provider.start();
    const privateKey = signingKeys.privateKey.export({type: 'pkcs8', format: 'pem'});
    const signingKey = {teamId: 'TEAM', keyId: 'KEY', privateKey};
    return {
        OIDC_PROVIDERS: JSON.stringify([
            {id: 'google', name: 'Google', issuer, clientId: 'google-client', clientSecret: 'secret'},
            {
                id: 'apple',
                name: 'Apple',
                issuer,
                clientId: 'apple-client',
                clientSecret: signingKey,
                responseMode: 'form_post',
            },
        ]),
    };
});

beforeEach(() => provider.overrideClaims({}));
afterAll(() => provider.stop());

async function getRedirectUrl(url, options = {}) {
    const response = await fetch(url, {...options, redirect: 'manual'});
    return new URL(response.headers.get('location'));
}

function buildStartUrl(providerId, overrides = {}) {
    const query = new URLSearchParams({
        redirect_uri: 'app.cloche://oauth',
        state: 'app-state',
        code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
        code_challenge_method: 'S256',
        ...overrides,
    });
    return `${server.url}/auth/providers/${providerId}/authorization?${query}`;
}

async function getCallbackUrl(providerId = 'google') {
    return getRedirectUrl(await getRedirectUrl(buildStartUrl(providerId)));
}

/** Follows the redirects as a browser would, and returns the parameters that reach the app. */
async function authorizeWithQuery() {
    return Object.fromEntries((await getRedirectUrl(await getCallbackUrl())).searchParams);
}

async function authorizeWithFormPost() {
    const {origin, pathname, searchParams} = await getCallbackUrl('apple');
    return Object.fromEntries(
        (await getRedirectUrl(origin + pathname, {method: 'POST', body: searchParams})).searchParams,
    );
}

function exchangeCode(code, codeVerifier = CODE_VERIFIER) {
    return server.getClient().post('/auth/provider-sessions', {code, codeVerifier});
}

async function getSignedInUser({code}) {
    return (await server.getClient((await exchangeCode(code)).body).get('/me')).body;
}

it('lists the providers without their secrets', async () => {
    expect((await server.getClient().get('/auth/providers')).body.items).toEqual([
        {id: 'google', name: 'Google', authorizationUrl: `${server.url}/auth/providers/google/authorization`},
        {id: 'apple', name: 'Apple', authorizationUrl: `${server.url}/auth/providers/apple/authorization`},
    ]);
});

it('refuses a redirect_uri that is not configured', async () => {
    const response = await server.getClient().get(buildStartUrl('google', {redirect_uri: 'other.app://oauth'}));

    expect(response.status).toBe(400);
});

describe('the callback', () => {
    it('creates an account for a new verified email', async () => {
        expect(await getSignedInUser(await authorizeWithQuery())).toMatchObject({
            email: 'social@cloche.test',
            displayName: null,
        });
    });

    it('links to the account with the same verified email', async () => {
        const user = await server.factories.createUser({email: 'ana@example.com'});
        provider.overrideClaims({email: 'Ana@Example.com'});

        expect((await getSignedInUser(await authorizeWithQuery())).id).toBe(user.id);
    });

    it('keeps the link after the email changes at the provider', async () => {
        const user = await getSignedInUser(await authorizeWithQuery());
        provider.overrideClaims({email: 'renamed@example.com'});

        expect((await getSignedInUser(await authorizeWithQuery())).id).toBe(user.id);
    });

    it('creates a new account after the linked one was deleted', async () => {
        const user = await getSignedInUser(await authorizeWithQuery());
        await server.factories.setUserStatus(user.id, 'deleted');
        provider.overrideClaims({email: 'renamed@example.com'});

        expect((await getSignedInUser(await authorizeWithQuery())).email).toBe('renamed@example.com');
    });

    it.each([
        ['a wrong audience', {aud: 'another-client'}],
        ['a wrong issuer', {iss: 'https://issuer.invalid'}],
        ['a wrong nonce', {nonce: 'replayed'}],
        ['an expiry in the past', {exp: 1}],
        ['an unverified email', {email_verified: false}],
        ['an unverified email as a string', {email_verified: 'false'}],
    ])('gives the app no code for an ID token with %s', async (_description, claims) => {
        provider.overrideClaims(claims);

        expect(await authorizeWithQuery()).toEqual({error: 'server_error', state: 'app-state'});
    });

    it('passes a cancellation on to the app', async () => {
        const callbackUrl = await getCallbackUrl();
        callbackUrl.searchParams.set('error', 'user_cancelled_authorize');

        expect((await getRedirectUrl(callbackUrl)).href).toBe('app.cloche://oauth?error=access_denied&state=app-state');
    });

    it('works once', async () => {
        const callbackUrl = await getCallbackUrl();
        await getRedirectUrl(callbackUrl);

        expect((await server.getClient().get(callbackUrl.href)).status).toBe(400);
    });
});

describe('a form_post provider with a signing key', () => {
    it('is asked for form_post', async () => {
        expect((await getRedirectUrl(buildStartUrl('apple'))).searchParams.get('response_mode')).toBe('form_post');
    });

    it('signs in through a posted form, with email_verified as a string', async () => {
        provider.overrideClaims({email_verified: 'true'});

        expect((await getSignedInUser(await authorizeWithFormPost())).email).toBe('social@cloche.test');
    });

    it('receives a client secret signed with that key', async () => {
        await authorizeWithFormPost();

        const secret = await jwtVerify(provider.lastTokenRequestBody.client_secret, signingKeys.publicKey);

        expect(secret).toMatchObject({protectedHeader: {kid: 'KEY'}, payload: {iss: 'TEAM', sub: 'apple-client'}});
    });
});

describe("the app's code", () => {
    it('works once', async () => {
        const {code} = await authorizeWithQuery();

        expect([(await exchangeCode(code)).status, (await exchangeCode(code)).status]).toEqual([201, 400]);
    });

    it('is refused with another verifier', async () => {
        const {code} = await authorizeWithQuery();

        expect((await exchangeCode(code, 'x'.repeat(43))).status).toBe(400);
    });

    it('is refused after two minutes', async () => {
        const {code} = await authorizeWithQuery();

        server.clock.advanceTime(120_000);

        expect((await exchangeCode(code)).status).toBe(400);
    });
});
