import {spawn} from 'node:child_process';
import {once} from 'node:events';
import getPort from 'get-port';
import {onTestFinished, vi} from 'vitest';
import {createDevelopmentConfig} from '../../dev/development-config.js';
import type {TestServer} from './test-server.js';

const START_TIMEOUT_MS = 50_000;

type Variables = Record<string, string>;

/** Runs a file of `src/` as a child process with the test server's variables, until it exits or the test ends. */
export function spawnEntryPoint(server: TestServer, path: string, variables: Variables = {}) {
    const {JWT_SECRET, MAIL_FROM, SUPPORT_EMAIL, HOST, PUBLIC_URL} = createDevelopmentConfig().env;
    const defaults = {PATH: process.env.PATH, JWT_SECRET, MAIL_FROM, SUPPORT_EMAIL, HOST, PUBLIC_URL, PORT: '0'};
    const child = spawn(process.execPath, ['--no-warnings', '--import', '@oxc-node/core/register', path], {
        env: {...defaults, ...server.variables, ...variables},
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    let output = '';
    child.stdout.on('data', chunk => (output += chunk));
    child.stderr.on('data', chunk => (output += chunk));
    const exitCode = once(child, 'close').then(([code]) => code);

    async function stopProcess(signal: NodeJS.Signals) {
        child.kill(signal);
        await exitCode;
    }

    onTestFinished(() => stopProcess('SIGKILL'));
    return {exitCode, stopProcess, getOutput: () => output};
}

/**
 * Runs `src/main.ts` on the test server's database, and resolves when it listens.
 * The process uses the real time, so call `server.clock.resetTime()` before creating users.
 */
export async function startServerProcess(server: TestServer, variables: Variables = {}) {
    const port = String(await getPort({host: '127.0.0.1'}));
    const url = `http://127.0.0.1:${port}`;
    const child = spawnEntryPoint(server, 'src/main.ts', {PORT: port, PUBLIC_URL: url, ...variables});
    await Promise.race([
        vi.waitFor(() => fetch(`${url}/health`), {timeout: START_TIMEOUT_MS, interval: 100}),
        child.exitCode.then(code => {
            throw new Error(`the server exited with code ${code}: ${child.getOutput()}`);
        }),
    ]);
    return {url, ...child};
}
