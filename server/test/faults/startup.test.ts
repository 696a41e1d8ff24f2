import {describe, expect, it, onTestFinished} from 'vitest';
import {createTemporaryDatabase, dropDatabase} from '../../dev/database-admin.js';
import {spawnEntryPoint, startServerProcess} from '../support/server-process.js';
import {setUpTestServer} from '../support/test-server.js';
import {startTcpProxy} from './tcp-proxy.js';

const server = setUpTestServer();

async function createEmptyDatabase() {
    const url = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(url));
    return url;
}

async function expectRefusal(variables: Record<string, string>, expectedCause: string) {
    const {exitCode, getOutput} = spawnEntryPoint(server, 'src/main.ts', variables);

    expect(await exitCode).toBe(1);
    expect(getOutput()).toMatch(/^Cannot start the server: /);
    expect(getOutput()).toContain(expectedCause);
    expect(getOutput()).not.toMatch(/^\s+at /m);
}

describe('the server exits with one message and no stack trace', () => {
    it('when a variable is missing', () => expectRefusal({JWT_SECRET: ''}, 'JWT_SECRET'));

    it('when migrations are pending', async () =>
        expectRefusal({DATABASE_URL: await createEmptyDatabase()}, 'npm run migration:run'));

    it('when the database is unreachable', async () => {
        const proxy = await startTcpProxy(server.variables.DATABASE_URL);
        proxy.startOutage();

        await expectRefusal({DATABASE_URL: proxy.url}, 'cannot connect to the database at DATABASE_URL');
    });
});

it('starts after two migration runs at once', {timeout: 120_000}, async () => {
    const variables = {DATABASE_URL: await createEmptyDatabase()};
    const runMigrations = () => spawnEntryPoint(server, 'src/cli/run-migrations.ts', variables).exitCode;

    expect(await Promise.all([runMigrations(), runMigrations()])).toEqual([0, 0]);

    const {url} = await startServerProcess(server, variables);
    expect((await fetch(`${url}/health`)).status).toBe(200);
});
