import {test as baseTest, expect} from '@playwright/test';

import {startServers, STARTUP_TIMEOUT_MS} from './startServers';
import {TestApp} from './TestApp';
import {TestServer} from './TestServer';

interface Fixtures {
    server: TestServer;
    app: TestApp;
    /** Another phone, with storage of its own. */
    secondApp: TestApp;
}

export const test = baseTest.extend<Fixtures, {workerServers: void}>({
    workerServers: [
        async ({}, use, {config}) => {
            const stopServers = await startServers(config.metadata.isSeeded === true);
            await use();
            await stopServers();
        },
        {scope: 'worker', auto: true, timeout: STARTUP_TIMEOUT_MS},
    ],
    server: [
        async ({}, use, {config}) => {
            const server = new TestServer();
            if (!config.metadata.isSeeded) {
                await server.resetState();
            }
            await use(server);
        },
        {auto: true},
    ],
    app: async ({page}, use) => {
        const app = new TestApp(page);
        await use(app);
        expect(app.uncaughtErrors).toEqual([]);
    },
    secondApp: async ({browser}, use) => {
        const context = await browser.newContext();
        const app = new TestApp(await context.newPage());
        await use(app);
        await context.close();
        expect(app.uncaughtErrors).toEqual([]);
    },
});

export {expect};
