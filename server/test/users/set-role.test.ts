import {spawnSync} from 'node:child_process';
import {expect, it} from 'vitest';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

function runCommand(...commandArguments: string[]) {
    return spawnSync(
        process.execPath,
        ['--import', '@oxc-node/core/register', 'src/cli/set-role.ts', ...commandArguments],
        {
            env: {...process.env, DATABASE_URL: server.variables.DATABASE_URL},
            encoding: 'utf8',
        },
    );
}

it.each([
    ['grants a role', 'member', 'admin'],
    ['revokes a role', 'moderator', 'member'],
] as const)('%s by the address, ignoring case', async (_title, role, expectedRole) => {
    const user = await server.factories.createUser({email: 'ada@cloche.test', role});

    runCommand('Ada@Cloche.test', expectedRole);

    expect((await server.getClient(user).get('/me')).body.role).toBe(expectedRole);
});

it.each([
    ['an unknown address', 'admin', 'No user has the email'],
    ['an unknown role', 'owner', 'Usage'],
])('fails for %s', (_title, role, message) => {
    expect(runCommand('nobody@cloche.test', role)).toMatchObject({status: 1, stderr: expect.stringContaining(message)});
});
