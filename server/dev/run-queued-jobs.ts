import type {INestApplicationContext} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../src/database/database.js';
import {Jobs} from '../src/jobs/jobs.js';

/** Runs the queued jobs in order, and those that they enqueue, without waiting for a worker to poll. */
export async function runQueuedJobs(app: INestApplicationContext): Promise<void> {
    for (;;) {
        const job = await app.get(Database).queryOptionalRow<{name: string; data: unknown}>(sql`
            DELETE FROM pgboss.job
            WHERE id = (
                SELECT id FROM pgboss.job WHERE state < 'active' AND NOT starts_with(name, '__pgboss')
                ORDER BY created_on LIMIT 1 FOR UPDATE SKIP LOCKED
            )
            RETURNING name, data`);
        if (!job) {
            return;
        }
        await app.get(Jobs).runJob(job.name, job.data);
    }
}
