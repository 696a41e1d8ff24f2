import {waitFor} from '@testing-library/react-native';

import {createTestPlatform, type TestPlatform} from '../../../dev/fakes/memory/createTestPlatform';
import {createServices} from '../../../src/services/Services';
import type {Session} from '../../../src/services/session/Session';
import {SESSION_TOKEN_KEY} from '../../../src/services/session/sessionToken';
import {createTestToken, createTestUser} from '../../support/factories';
import {FakeApi} from '../../support/FakeApi';

let api: FakeApi;
let platform: TestPlatform;
let sessions: Session[];

async function launchSession(token?: string) {
    await sessions.at(-1)?.store.getState().account?.stop();
    if (token !== undefined) {
        await platform.secureStorage.setSecret(SESSION_TOKEN_KEY, token);
    }
    const {session} = createServices(platform);
    sessions.push(session);
    await session.restore();
    return session;
}

function getStatus(session: Session) {
    return session.store.getState().status;
}

function getAccount(session: Session) {
    return session.store.getState().account!;
}

async function rejectToken(session: Session) {
    api.setError('GET /me', 401, 'unauthenticated');
    await getAccount(session)
        .api.GET('/me')
        .catch(() => undefined);
    api.setResponse('GET /me', createTestUser());
}

beforeEach(() => {
    api = new FakeApi();
    api.setResponse('GET /me', createTestUser());
    platform = createTestPlatform();
    sessions = [];
});

afterEach(() => sessions.at(-1)?.store.getState().account?.stop());

describe('restore', () => {
    test('signs in with a stored token', async () => {
        expect(getStatus(await launchSession(createTestToken()))).toBe('signedIn');
    });

    test.each([
        ['an expired', createTestToken({remainingDays: -1})],
        ['a malformed', 'not-a-token'],
    ])('discards %s token', async (_description, token) => {
        const session = await launchSession(token);

        expect(getStatus(session)).toBe('signedOut');
        expect(await platform.secureStorage.getSecret(SESSION_TOKEN_KEY)).toBeNull();
    });

    test('uses the stored user while the server is unreachable', async () => {
        await launchSession(createTestToken());
        api.removeHandlers();

        const session = await launchSession();

        expect(getAccount(session).services.currentUser.getUser()).toEqual(createTestUser());
    });

    test('keeps the token when the user is neither stored nor reachable', async () => {
        api.removeHandlers();

        const session = await launchSession(createTestToken());

        expect(getStatus(session)).toBe('restoreFailed');
        expect(await platform.secureStorage.getSecret(SESSION_TOKEN_KEY)).not.toBeNull();
    });

    test('signs out when the server rejects the stored token', async () => {
        await launchSession(createTestToken());
        api.setError('GET /me', 401, 'unauthenticated');

        const session = await launchSession();

        await waitFor(() => expect(getStatus(session)).toBe('signedOut'));
    });

    test('tags crash reports with the user id', async () => {
        await launchSession(createTestToken({userId: 'user-1'}));

        expect(platform.crashReporter.userId).toBe('user-1');
    });
});

describe('token renewal', () => {
    const renewedToken = createTestToken();

    test('stores a new token when the current one is more than a week old', async () => {
        api.setResponse('POST /auth/sessions/renewal', {token: renewedToken});

        await launchSession(createTestToken({remainingDays: 20}));

        await waitFor(async () => expect(await platform.secureStorage.getSecret(SESSION_TOKEN_KEY)).toBe(renewedToken));
    });

    test('makes no request for a recent token', async () => {
        await launchSession(createTestToken({remainingDays: 29}));

        expect(api.getRequests('POST /auth/sessions/renewal')).toEqual([]);
    });

    test('tries again after reconnecting', async () => {
        platform.network.setOnline(false);
        const session = await launchSession(createTestToken({remainingDays: 2}));
        await waitFor(() => expect(api.getRequests('POST /auth/sessions/renewal')).toHaveLength(1));
        api.setResponse('POST /auth/sessions/renewal', {token: renewedToken});

        platform.network.setOnline(true);

        await waitFor(() => expect(getAccount(session).getToken()).toBe(renewedToken));
    });
});

describe('signOut', () => {
    test('ends the session on the server with its token', async () => {
        const token = createTestToken();
        const session = await launchSession(token);

        await session.signOut();

        const [request] = api.getRequests('DELETE /auth/sessions/current');
        expect(request.headers.get('Authorization')).toBe(`Bearer ${token}`);
    });

    test("deletes the token and the account's data while the server is unreachable", async () => {
        const session = await launchSession(createTestToken());
        const {storage} = getAccount(session);
        await storage.setItem('note', 'text');

        await session.signOut();

        expect(await storage.getItem('note')).toBeNull();
        expect(await platform.secureStorage.getSecret(SESSION_TOKEN_KEY)).toBeNull();
    });

    test('ignores a write that arrives afterwards', async () => {
        const session = await launchSession(createTestToken());
        const {storage} = getAccount(session);
        await session.signOut();

        await storage.setItem('note', 'text');

        expect(await storage.getItem('note')).toBeNull();
    });

    test('removes the user id from crash reports', async () => {
        const session = await launchSession(createTestToken());

        await session.signOut();

        expect(platform.crashReporter.userId).toBeNull();
    });
});

describe('after a rejected token', () => {
    let session: Session;

    beforeEach(async () => {
        session = await launchSession(createTestToken({userId: 'user-1'}));
        await getAccount(session).storage.setItem('note', 'text');
        await rejectToken(session);
    });

    test('the same user finds their stored data', async () => {
        await session.signIn(createTestToken({userId: 'user-1'}));

        expect(await getAccount(session).storage.getItem('note')).toBe('text');
    });

    test('another user finds none of it', async () => {
        await session.signIn(createTestToken({userId: 'user-2'}));

        expect(await getAccount(session).storage.getItem('note')).toBeNull();
    });
});

test('removes the data of an account that was deleted elsewhere', async () => {
    const session = await launchSession(createTestToken());
    const account = getAccount(session);
    await account.storage.setItem('note', 'text');
    api.setError('GET /me', 401, 'unauthenticated', {isAccountDeleted: true});

    await account.api.GET('/me').catch(() => undefined);

    await waitFor(async () => expect(await account.storage.getItem('note')).toBeNull());
});
