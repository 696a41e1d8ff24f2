import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {ApiClient} from '../support/api-client.js';
import {requestEmailCode} from '../support/sign-in.js';
import {setUpTestServer} from '../support/test-server.js';
import {startTcpProxy} from './tcp-proxy.js';

const email = 'ana@example.com';

const server = setUpTestServer({LOG_LEVEL: 'silent'});

function postEmail(api = server.getClient()) {
    return api.post('/auth/email-codes', {email});
}

it('returns mail_unavailable until the SMTP server is reachable again', async () => {
    const proxy = await startTcpProxy(server.variables.SMTP_URL);
    const api = new ApiClient((await server.startInstance({SMTP_URL: proxy.url})).url);

    proxy.startOutage();
    const failure = await postEmail(api);
    proxy.endOutage();
    const success = await postEmail(api);

    expect(failure.body).toMatchObject({statusCode: 503, code: 'mail_unavailable'});
    expect(success.status).toBe(202);
    expect(server.mail.mails).toHaveLength(1);
});

it('keeps the previous code valid when a newer one cannot be sent', async () => {
    const code = await requestEmailCode(server, email);
    server.mail.isRejecting = true;

    await postEmail();

    expect((await server.getClient().post('/auth/sessions', {email, code})).status).toBe(201);
});

it('does not count failed mails toward the limit of the address', async () => {
    server.mail.isRejecting = true;
    await Promise.all(range(5).map(() => postEmail()));
    server.mail.isRejecting = false;

    expect((await postEmail()).status).toBe(202);
});

it('grants no further guesses for a mail that failed', async () => {
    server.mail.isRejecting = true;
    await postEmail();

    const {body} = await server.getClient().post('/auth/sessions', {email, code: '000000'});

    expect(body.code).toBe('email_code_expired');
});
