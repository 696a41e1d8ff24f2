import {spawn} from 'node:child_process';
import {once} from 'node:events';
import getPort from 'get-port';
import {onTestFinished, vi} from 'vitest';
import {createDevelopmentConfig} from '../../dev/development-config.js';
import type {TestServer} from './test-server.js';

const START_TIMEOUT_MS = 50_000;

/**
 * Runs `src/main.ts` as a child process on the test server's database, until the test ends.
 * The process uses the real time, so call `server.clock.resetTime()` before creating users.
 */
export async function startServerProcess(server: TestServer, variables: Record<string, string> = {}) {
    const port = variables.PORT ?? String(await getPort({host: '127.0.0.1'}));
    const url = `http://127.0.0.1:${port}`;
    const {env} = createDevelopmentConfig({...server.variables, PORT: port, PUBLIC_URL: url});
    const {JWT_SECRET, MAIL_FROM, SUPPORT_EMAIL, HOST, PUBLIC_URL} = env;
    const child = spawn(process.execPath, ['--import', '@oxc-node/core/register', 'src/main.ts'], {
        env: {
            PATH: process.env.PATH,
            JWT_SECRET,
            MAIL_FROM,
            SUPPORT_EMAIL,
            HOST,
            PUBLIC_URL,
            PORT: port,
            ...server.variables,
            ...variables,
        },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    let output = '';
    child.stdout.on('data', chunk => (output += chunk));
    const exit = once(child, 'close');

    async function stopProcess(signal: NodeJS.Signals) {
        child.kill(signal);
        await exit;
    }

    onTestFinished(() => stopProcess('SIGKILL'));
    await vi.waitFor(() => fetch(`${url}/health`), {timeout: START_TIMEOUT_MS, interval: 100});
    return {url, port, stopProcess, getOutput: () => output};
}
