import {decodeJwt, SignJWT} from 'jose';
import {expect, it} from 'vitest';
import {DAY_MS} from '../../src/common/time.js';
import {signInByEmail} from '../support/sign-in.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

async function getMeStatus(session) {
    return (await server.getClient(session).get('/me')).status;
}

it('returns 401 without a token', async () => {
    expect((await server.getClient().get('/me')).body).toMatchObject({statusCode: 401, code: 'unauthenticated'});
});

it('returns 401 for a token signed with another secret', async () => {
    const user = await server.factories.createUser();

    const token = await new SignJWT(decodeJwt(user.token)).setProtectedHeader({alg: 'HS256'}).sign(Buffer.alloc(32));

    expect(await getMeStatus({token})).toBe(401);
});

it.each([
    [29, 200],
    [30, 401],
])('after %i days returns %i', async (dayCount, expectedStatus) => {
    const user = await server.factories.createUser();

    server.clock.advanceTime(dayCount * DAY_MS);

    expect(await getMeStatus(user)).toBe(expectedStatus);
});

it('keeps a renewed session beyond its first expiry', async () => {
    const user = await server.factories.createUser();
    server.clock.advanceTime(20 * DAY_MS);
    const {body: renewedSession} = await server.getClient(user).post('/auth/sessions/renewal');

    server.clock.advanceTime(20 * DAY_MS);
    await server.runJob('delete-expired-sessions');

    expect(await getMeStatus(renewedSession)).toBe(200);
});

it('revokes the token at sign-out', async () => {
    const user = await server.factories.createUser();

    await server.getClient(user).delete('/auth/sessions/current');

    expect(await getMeStatus(user)).toBe(401);
});

it('keeps other devices signed in at sign-out', async () => {
    const user = await server.factories.createUser();
    const otherDevice = await signInByEmail(server, user.email);

    await otherDevice.delete('/auth/sessions/current');

    expect(await getMeStatus(user)).toBe(200);
});

it('lets a suspended user sign in and read the reason', async () => {
    const user = await server.factories.createUser({status: 'suspended'});

    const api = await signInByEmail(server, user.email);

    expect((await api.get('/me')).body).toMatchObject({
        status: 'suspended',
        suspensionReason: 'Posting restaurant photos',
    });
});
