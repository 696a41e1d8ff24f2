import {describe, expect, it} from 'vitest';
import {Config} from '../../src/config/config.js';
import {createFaultInjector} from '../faults/fault-injector.js';
import {createModerator, undoLatestAction} from '../support/moderation.js';
import {requestEmailCode, signInByEmail} from '../support/sign-in.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

async function submitForm(path: string, fields: Record<string, string>) {
    const response = await fetch(`${server.url}${path}`, {method: 'POST', body: new URLSearchParams(fields)});
    return {status: response.status, html: await response.text()};
}

async function signUpAgain(status: 'active' | 'suspended') {
    const user = await server.factories.createUser({displayName: 'ada_cooks', status});
    await server.getClient(user).delete('/me');
    return {user, api: await signInByEmail(server, user.email)};
}

describe('DELETE /me', () => {
    it('signs out every device', async () => {
        const user = await server.factories.createUser();
        const otherDevice = await signInByEmail(server, user.email);

        await server.getClient(user).delete('/me');

        expect((await otherDevice.get('/me')).status).toBe(401);
    });

    it('tells another device that the account is deleted, also after the purge', async () => {
        const user = await server.factories.createUser();
        const otherDevice = await signInByEmail(server, user.email);

        await server.getClient(user).delete('/me');
        await server.runQueuedJobs();

        expect((await otherDevice.get('/me')).body.details).toEqual({isAccountDeleted: true});
    });

    it('returns 401 with isAccountDeleted to a request that was in flight during the purge', async () => {
        const api = await server.createClient();
        const faults = await createFaultInjector(server);
        const unlockTable = await faults.lockTable('regions');
        const response = api.get('/me');
        await faults.waitForBlockedStatement();

        await api.delete('/me');
        await server.runQueuedJobs();
        await unlockTable();

        expect(await response).toMatchObject({status: 401, body: {details: {isAccountDeleted: true}}});
    });

    it('is not implied by the 401 after a sign-out', async () => {
        const api = await server.createClient();

        await api.delete('/auth/sessions/current');

        expect((await api.get('/me')).body.details).toBeUndefined();
    });

    it('frees the address and the name at once, for an account that the purge leaves alone', async () => {
        const {user, api} = await signUpAgain('active');

        await api.patch('/me', {displayName: 'ada_cooks'});
        await server.runQueuedJobs();

        const {body} = await api.get('/me');
        expect(body).toMatchObject({displayName: 'ada_cooks', status: 'active'});
        expect(body.id).not.toBe(user.id);
    });

    it('carries a suspension over to the next account of the address', async () => {
        const {api} = await signUpAgain('suspended');

        expect((await api.get('/me')).body).toMatchObject({status: 'suspended', suspensionReason: expect.any(String)});
    });

    it('carries a suspension over after JWT_SECRET is rotated', async () => {
        const user = await server.factories.createUser({status: 'suspended'});
        await server.getClient(user).delete('/me');
        const ADDRESS_HASH_SECRET = server.app.get(Config).env.JWT_SECRET;
        const {url} = await server.startInstance({
            JWT_SECRET: 'a-new-secret-of-at-least-32-characters',
            ADDRESS_HASH_SECRET,
        });

        const api = await signInByEmail(server, user.email, url);

        expect((await api.get('/me')).body.status).toBe('suspended');
    });

    it('lets a moderator undo a suspension that was carried over', async () => {
        const {api} = await signUpAgain('suspended');

        await undoLatestAction(await createModerator(server));

        expect((await api.get('/me')).body).toMatchObject({status: 'active', isProfileHidden: false});
    });
});

describe('the deletion page', () => {
    it('deletes the account for its emailed code', async () => {
        const user = await server.factories.createUser();
        const code = await requestEmailCode(server, user.email);

        const {html} = await submitForm('/delete-account', {email: ` ${user.email.toUpperCase()}`, code});

        expect(html).toContain('Your account is deleted');
        expect((await server.getClient(user).get('/me')).status).toBe(401);
    });

    it('explains a wrong code and keeps the account', async () => {
        const user = await server.factories.createUser();
        const code = (await requestEmailCode(server, user.email)) === '000000' ? '000001' : '000000';

        const page = await submitForm('/delete-account', {email: user.email, code});

        expect(page).toEqual({status: 400, html: expect.stringContaining('Check the latest email')});
        expect((await server.getClient(user).get('/me')).status).toBe(200);
    });

    it('asks for a code in the same way for known and unknown addresses', async () => {
        await server.factories.createUser({email: 'known@cloche.test'});

        const known = await submitForm('/delete-account/code', {email: 'known@cloche.test'});
        const unknown = await submitForm('/delete-account/code', {email: 'other@cloche.test'});

        expect(known.html).toContain('6-digit code');
        expect(unknown.html).toBe(known.html.replaceAll('known@', 'other@'));
    });

    it('shows an invalid address again as text', async () => {
        const {status, html} = await submitForm('/delete-account/code', {email: '"><b>'});

        expect(status).toBe(400);
        expect(html).toContain('value="&quot;&gt;&lt;b&gt;"');
    });
});
