import {beforeEach, expect, it} from 'vitest';
import {ApiClient} from '../support/api-client.js';
import {generateVideo} from '../support/generate-media.js';
import {startServerProcess} from '../support/server-process.js';
import {setUpTestServer} from '../support/test-server.js';
import {postVideoDish} from '../support/uploads.js';
import {createFaultInjector, type FaultInjector} from './fault-injector.js';
import {startTcpProxy} from './tcp-proxy.js';

const JOB_NAME = 'transcode-dish-video';
const TEST_OPTIONS = {timeout: 180_000};

const server = setUpTestServer();

let injector: FaultInjector;

beforeEach(async () => {
    server.clock.resetTime();
    injector = await createFaultInjector(server);
});

/** Starts a worker process, and resolves when its transcoding job is about to publish the dish. */
async function startBlockedJob(variables = {}) {
    await postVideoDish(await server.createClient(), await generateVideo());
    await injector.blockWrites('dishes');
    const worker = await startServerProcess(server, {RUN_JOBS: 'true', ...variables});
    await injector.waitForBlockedStatement();
    return worker;
}

/** pg-boss reads the time from PostgreSQL, so the job's timeout and retry delay are skipped in its row. */
async function expectJobToRunAgain() {
    await injector.queryRows(`UPDATE pgboss.job SET started_on = started_on - expire_in WHERE name = $1`, [JOB_NAME]);
    const skipRetryDelay = () =>
        injector.queryRows(
            `UPDATE pgboss.job SET start_after = created_on WHERE name = $1 RETURNING state, retry_count`,
            [JOB_NAME],
        );
    await expect.poll(skipRetryDelay, {timeout: 60_000, interval: 250}).toEqual([{state: 'completed', retry_count: 1}]);
    expect(await injector.queryRows('SELECT status FROM dishes')).toEqual([{status: 'live'}]);
}

it('runs a job again on another instance after SIGKILL of the first', TEST_OPTIONS, async () => {
    const worker = await startBlockedJob();

    await worker.stopProcess('SIGKILL');
    await injector.unblockWrites();
    await startServerProcess(server, {RUN_JOBS: 'true'});

    await expectJobToRunAgain();
});

it('keeps the process alive and runs a job again when it fails during a database outage', TEST_OPTIONS, async () => {
    const proxy = await startTcpProxy(server.variables.DATABASE_URL);
    const worker = await startBlockedJob({DATABASE_URL: proxy.url});

    proxy.startOutage();
    await expect.poll(worker.getOutput).toContain('"context":"Process"');
    await injector.unblockWrites();
    proxy.endOutage();

    await expectJobToRunAgain();
    expect((await new ApiClient(worker.url).get('/health')).status).toBe(200);
});
