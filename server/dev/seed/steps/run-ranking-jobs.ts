import {Jobs} from '../../../src/jobs/jobs.js';
import {TAKE_SNAPSHOT_JOB} from '../../../src/rankings/snapshots.service.js';
import {FINALIZE_SEASONS_JOB} from '../../../src/seasons/seasons.service.js';
import type {SeedContext} from '../seed-context.js';

export function takeSnapshot({app}: SeedContext): Promise<void> {
    return app.get(Jobs).runJob(TAKE_SNAPSHOT_JOB);
}

export function finalizeSeasons({app}: SeedContext): Promise<void> {
    return app.get(Jobs).runJob(FINALIZE_SEASONS_JOB);
}
