import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {HOUR_MS} from '../../src/common/time.js';
import {ApiClient} from '../support/api-client.js';
import {requestEmailCode, signInByEmail} from '../support/sign-in.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer({LOG_LEVEL: 'silent'});
const EMAIL = 'ana@example.com';

function postEmail(email = EMAIL) {
    return server.getClient().post('/auth/email-codes', {email});
}

function postCode(code, email = EMAIL) {
    return server.getClient().post('/auth/sessions', {email, code});
}

function getIncorrectCode(code) {
    return code === '000000' ? '000001' : '000000';
}

async function repeatRequest(count, sendRequest) {
    return Promise.all(Array.from({length: count}, (_, index) => sendRequest(index)));
}

describe('requesting a code', () => {
    it('gives known and unknown addresses the same response', async () => {
        await server.factories.createUser({email: EMAIL});

        const responses = [await postEmail(EMAIL), await postEmail('unknown@example.com')];

        expect(responses).toMatchObject(Array(2).fill({status: 202, body: ''}));
    });

    it('does not store the code', async () => {
        const code = await requestEmailCode(server, EMAIL);

        const rows = await server.database.queryRows(sql`SELECT * FROM email_codes`);

        expect(rows).toEqual([expect.objectContaining({codeHash: expect.not.stringContaining(code)})]);
    });

    it.each(['ana', 'ana@example.com, eve@example.com', 'ana@example.com\r\nBcc: eve@example.com'])(
        'refuses the address %j',
        async email => {
            expect((await postEmail(email)).body).toMatchObject({
                statusCode: 400,
                details: {fields: {email: 'invalid'}},
            });
        },
    );

    it('reports an SMTP failure', async () => {
        server.mail.isRejecting = true;

        expect((await postEmail()).body).toMatchObject({statusCode: 503, code: 'mail_unavailable'});
    });

    it('refuses the sixth code in an hour for one address, on any instance', async () => {
        const {url} = await server.startInstance();
        await repeatRequest(5, () => postEmail());

        const {body} = await new ApiClient(url).post('/auth/email-codes', {email: EMAIL.toUpperCase()});

        expect(body).toMatchObject({
            statusCode: 429,
            code: 'rate_limited',
            details: {retryAfterSeconds: expect.any(Number)},
        });
    });

    it('allows the address again after an hour', async () => {
        await repeatRequest(6, () => postEmail());

        server.clock.advanceTime(HOUR_MS);

        expect((await postEmail()).status).toBe(202);
    });

    it('refuses the 101st code in an hour for one IP address', async () => {
        const responses = await repeatRequest(101, index => postEmail(`cook${index}@example.com`));

        expect(responses.filter(response => response.status === 429)).toHaveLength(1);
    });
});

describe('signing in with a code', () => {
    it('creates an account without a profile', async () => {
        const api = await signInByEmail(server, EMAIL);

        expect((await api.get('/me')).body).toMatchObject({email: EMAIL, displayName: null, role: 'member'});
    });

    it('records the acceptance of the community rules', async () => {
        server.clock.freezeTime('2030-05-15T13:00:00Z');

        await signInByEmail(server, EMAIL);

        const row = await server.database.queryRow(sql`SELECT rules_accepted_at FROM users`);
        expect(row).toEqual({rulesAcceptedAt: server.clock.getNow()});
    });

    it('finds the account whatever the case and padding of the address', async () => {
        const user = await server.factories.createUser({email: EMAIL});

        const api = await signInByEmail(server, '  Ana@Example.COM ');

        expect((await api.get('/me')).body.id).toBe(user.id);
    });

    it('ignores whitespace in a pasted code', async () => {
        const code = await requestEmailCode(server, EMAIL);

        expect((await postCode(` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`)).status).toBe(201);
    });

    it('refuses an incorrect code', async () => {
        const code = await requestEmailCode(server, EMAIL);

        expect((await postCode(getIncorrectCode(code))).body.code).toBe('email_code_incorrect');
    });

    it('accepts a code once among parallel requests', async () => {
        const code = await requestEmailCode(server, EMAIL);

        const responses = await repeatRequest(4, () => postCode(code));

        expect(responses.filter(response => response.status === 201)).toHaveLength(1);
    });

    it('refuses a code that a newer one replaced', async () => {
        const olderCode = await requestEmailCode(server, EMAIL);
        await requestEmailCode(server, EMAIL);

        expect((await postCode(olderCode)).status).toBe(400);
    });

    it.each([
        [599_999, 201],
        [600_000, 400],
    ])('after %i ms returns %i', async (elapsedMs, expectedStatus) => {
        server.clock.freezeTime('2030-05-15T13:00:00Z');
        const code = await requestEmailCode(server, EMAIL);

        server.clock.advanceTime(elapsedMs);

        expect((await postCode(code)).status).toBe(expectedStatus);
    });

    it('checks only 5 of 20 parallel guesses', async () => {
        const code = await requestEmailCode(server, EMAIL);

        const responses = await repeatRequest(20, () => postCode(getIncorrectCode(code)));

        expect(responses.filter(response => response.body.code === 'email_code_incorrect')).toHaveLength(5);
    });

    it('refuses the correct code after 5 guesses', async () => {
        const code = await requestEmailCode(server, EMAIL);
        await repeatRequest(5, () => postCode(getIncorrectCode(code)));

        expect((await postCode(code)).body.code).toBe('email_code_expired');
    });
});
