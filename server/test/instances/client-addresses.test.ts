import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {EMAIL_CODES_PER_IP_ADDRESS} from '../../src/auth/email-codes.service.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

async function requestCode(url: string, email: string, forwardedFor: string) {
    const response = await fetch(`${url}/auth/email-codes`, {
        method: 'POST',
        headers: {'content-type': 'application/json', 'x-forwarded-for': forwardedFor},
        body: JSON.stringify({email}),
    });
    return response.status;
}

async function exhaustLimit(url: string, forwardedFor: string) {
    await requestCode(url, 'ana@example.com', forwardedFor);
    await server.database.execute(
        sql`UPDATE rate_limit_windows SET request_count = ${EMAIL_CODES_PER_IP_ADDRESS.maxRequestCount}`,
    );
}

it('ignores X-Forwarded-For without TRUSTED_PROXIES', async () => {
    await exhaustLimit(server.url, '192.0.2.1');

    expect(await requestCode(server.url, 'ben@example.com', '192.0.2.2')).toBe(429);
});

it('limits each client by the address that a trusted proxy appended', async () => {
    const {url} = await server.startInstance({TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1'});
    await exhaustLimit(url, '192.0.2.1');

    expect(await requestCode(url, 'ben@example.com', '192.0.2.2, 192.0.2.1')).toBe(429);
    expect(await requestCode(url, 'ben@example.com', '192.0.2.2')).toBe(202);
});
