import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {type AddressInfo, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {build, preview} from 'vite';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const STARTUP_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 100;

async function findFreePorts(count: number): Promise<string[]> {
    const servers = Array.from({length: count}, () => createServer().listen(0, '127.0.0.1'));
    await Promise.all(servers.map(server => once(server, 'listening')));
    const ports = servers.map(server => String((server.address() as AddressInfo).port));
    await Promise.all(servers.map(server => once(server.close(), 'close')));
    return ports;
}

function isRunning(server: ChildProcess): boolean {
    return server.exitCode === null && server.signalCode === null;
}

async function waitUntilHealthy(server: ChildProcess, healthUrl: string): Promise<void> {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (isRunning(server) && Date.now() < deadline) {
        const response = await fetch(healthUrl).catch(() => null);
        if (response?.ok) {
            return;
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`the development server exited or did not answer ${healthUrl} within ${STARTUP_TIMEOUT_MS} ms`);
}

/**
 * Starts the development server on a temporary database, and serves a build of the preview. Puts their free ports in
 * this worker's environment, and returns the function that stops them.
 */
export async function startServers(isSeeded: boolean): Promise<() => Promise<void>> {
    const [PORT, CONTROL_PORT, PREVIEW_PORT] = await findFreePorts(3);
    Object.assign(process.env, {PORT, CONTROL_PORT, PREVIEW_PORT});

    const outDir = await mkdtemp(path.join(tmpdir(), 'cloche-preview-'));
    const server = spawn(process.execPath, ['--import', '@oxc-node/core/register', 'dev/main.ts'], {
        cwd: path.join(ROOT_DIRECTORY, 'server'),
        env: {
            LOG_LEVEL: 'error',
            ...process.env,
            EPHEMERAL_DATABASE: 'true',
            SEED: String(isSeeded && process.env.SEED !== 'false'),
        },
        stdio: 'inherit',
    });

    async function releaseResources(): Promise<void> {
        if (isRunning(server)) {
            server.kill('SIGTERM');
            await once(server, 'exit');
        }
        await rm(outDir, {recursive: true});
    }

    try {
        const viteConfig = {
            configFile: path.join(ROOT_DIRECTORY, 'dev/vite.config.mts'),
            logLevel: 'warn' as const,
            build: {outDir, emptyOutDir: true},
            preview: {host: '127.0.0.1', port: Number(PREVIEW_PORT), strictPort: true},
        };
        await build(viteConfig);
        await waitUntilHealthy(server, `http://127.0.0.1:${CONTROL_PORT}/health`);
        const previewServer = await preview(viteConfig);
        return async () => {
            await previewServer.close();
            await releaseResources();
        };
    } catch (error) {
        await releaseResources();
        throw error;
    }
}
