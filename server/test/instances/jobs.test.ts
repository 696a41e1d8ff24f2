import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {beforeEach, describe, expect, inject, it, onTestFinished, vi} from 'vitest';
import {createTemporaryDatabase, dropDatabase} from '../../dev/database-admin.js';
import {Database} from '../../src/database/database.js';
import {Jobs} from '../../src/jobs/jobs.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

describe('two instances with workers that start together on a new database', () => {
    const runJob = vi.spyOn(Jobs.prototype, 'runJob');
    let database: Database;
    let jobs: Jobs[];

    beforeEach(async () => {
        runJob.mockClear();
        const variables = {
            DATABASE_URL: await createTemporaryDatabase(inject('templateDatabaseUrl')),
            RUN_JOBS: 'true',
        };
        const instances = await Promise.all(range(2).map(() => server.startInstance(variables)));
        onTestFinished(async () => {
            await Promise.all(instances.map(({app}) => app.close()));
            await dropDatabase(variables.DATABASE_URL);
        });
        database = instances[0].app.get(Database);
        jobs = instances.map(({app}) => app.get(Jobs));
    });

    function waitForEmptyQueues() {
        const unfinishedJobs = sql`SELECT name, state FROM pgboss.job WHERE state <> 'completed'`;
        return expect.poll(() => database.queryRows(unfinishedJobs), {timeout: 40_000}).toEqual([]);
    }

    it('run each enqueued job once', async () => {
        const mediaKeys = range(8).map(index => String(index).repeat(32));

        await Promise.all(mediaKeys.map((mediaKey, index) => jobs[index % 2].enqueueJob('delete-media', {mediaKey})));
        await waitForEmptyQueues();

        const handledKeys = runJob.mock.calls
            .filter(([name]) => name === 'delete-media')
            .map(([, data]) => (data as {mediaKey: string}).mediaKey);
        expect(handledKeys.sort()).toEqual(mediaKeys);
    });

    it('complete every scheduled job without a retry', async () => {
        await waitForEmptyQueues();

        const schedules = await database.queryRows<{name: string; retryCount: number | null}>(sql`
            SELECT name, max(retry_count) AS retry_count FROM pgboss.schedule LEFT JOIN pgboss.job USING (name) GROUP BY name`);
        expect(schedules.map(({name}) => name)).toContain('take-snapshot');
        expect(schedules.filter(({retryCount}) => retryCount !== 0)).toEqual([]);
    });
});
