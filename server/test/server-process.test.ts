import {beforeEach, expect, it} from 'vitest';
import {ApiClient} from './support/api-client.js';
import {startServerProcess} from './support/server-process.js';
import {setUpTestServer} from './support/test-server.js';
import sql from 'sql-template-tag';

const server = setUpTestServer();

beforeEach(() => server.clock.resetTime());

it('logs requests without their tokens, codes or query strings', async () => {
    const {url, getOutput} = await startServerProcess(server, {LOG_LEVEL: 'info'});
    const email = 'ana@example.com';
    await new ApiClient(url).post('/auth/email-codes', {email});
    const {code} = server.mail.findLatestCode(email);
    const {token} = (await new ApiClient(url).post('/auth/sessions', {email, code})).body;

    await new ApiClient(url, token).get(`/me?token=${token}`);

    await expect.poll(getOutput).toContain('"path":"/me"');
    expect(getOutput()).not.toContain(token);
    expect(getOutput()).not.toMatch(new RegExp(`\\b${code}\\b`));
});

it('finishes a running request after SIGTERM', async () => {
    const {url, stopProcess} = await startServerProcess(server);
    const user = await server.factories.createUser();

    const {response, exit} = await server.database.runInTransaction(async () => {
        await server.database.acquireLocks([`chef:${user.id}`]);
        const blockedResponse = new ApiClient(url, user.token).patch('/me', {bio: 'Still saved'});
        const waitingLocks = sql`
            SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database WHERE NOT granted AND datname = current_database()`;
        await expect.poll(() => server.database.execute(waitingLocks)).toBe(1);
        const processExit = stopProcess('SIGTERM');
        await expect
            .poll(() =>
                fetch(`${url}/health`).then(
                    ({ok}) => ok,
                    () => false,
                ),
            )
            .toBe(false);
        return {response: blockedResponse, exit: processExit};
    });

    expect((await response).body.bio).toBe('Still saved');
    await exit;
});
