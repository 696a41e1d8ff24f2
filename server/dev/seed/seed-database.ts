import type {INestApplicationContext} from '@nestjs/common';
import {DateTime} from 'luxon';
import sql from 'sql-template-tag';
import {createApp} from '../../src/create-app.js';
import {Database, SESSION_OPTIONS} from '../../src/database/database.js';
import {AdjustableClock} from '../adjustable-clock.js';
import {deleteAllRows} from '../database-admin.js';
import {createDevelopmentConfig} from '../development-config.js';
import {runQueuedJobs} from '../run-queued-jobs.js';
import {SeededRandom} from '../seeded-random.js';
import {ILLUSTRATED_DISHES, listPhotoDishes, preloadPictures} from './dish-catalog.js';
import type {SeedContext} from './seed-context.js';
import {TIMELINE} from './timeline.js';

async function runTimeline(
    app: INestApplicationContext,
    clock: AdjustableClock,
    photoDirectory?: string,
): Promise<void> {
    const context: SeedContext = {
        app,
        random: new SeededRandom('cloche'),
        endsAt: DateTime.utc(),
        catalog: photoDirectory ? await listPhotoDishes(photoDirectory) : await preloadPictures(ILLUSTRATED_DISHES),
        users: [],
        dishes: [],
    };
    const occurrences = TIMELINE.flatMap(({schedule, run}) => schedule(context.endsAt).map(time => ({time, run})));
    for (const {time, run} of occurrences.sort((first, second) => first.time.toMillis() - second.time.toMillis())) {
        clock.setTime(time.toJSDate());
        await run(context);
        await runQueuedJobs(app);
    }
}

/** An empty schema marks a seed in progress, so that the start after an interrupted seed begins again. */
async function isSeedNeeded(database: Database): Promise<boolean> {
    const {isNeeded} = await database.queryRow<{isNeeded: boolean}>(sql`
        SELECT NOT EXISTS (SELECT FROM users) OR to_regnamespace('seed_in_progress') IS NOT NULL AS is_needed`);
    return isNeeded;
}

/** The seed commits thousands of small transactions, and none needs to wait for the disk. */
function disableSynchronousCommit(databaseUrl: string): string {
    const url = new URL(databaseUrl);
    url.searchParams.set('options', `${SESSION_OPTIONS} -c synchronous_commit=off`);
    return url.href;
}

/** Uses an application of its own, without job workers, so that no scheduled job sees the clock in the past. */
export async function seedDatabaseIfEmpty(variables: NodeJS.ProcessEnv, photoDirectory?: string): Promise<void> {
    const clock = new AdjustableClock();
    const DATABASE_URL = disableSynchronousCommit(createDevelopmentConfig(variables).env.DATABASE_URL);
    const app = await createApp({
        config: createDevelopmentConfig({...variables, DATABASE_URL, RUN_JOBS: 'false'}),
        clock,
    });
    try {
        await app.init();
        const database = app.get(Database);
        if (await isSeedNeeded(database)) {
            console.log('Seeding eight weeks of sample data…');
            const startMs = performance.now();
            await database.execute(sql`CREATE SCHEMA IF NOT EXISTS seed_in_progress`);
            await deleteAllRows(database);
            await runTimeline(app, clock, photoDirectory);
            await database.execute(sql`DROP SCHEMA seed_in_progress`);
            console.log(`Seeded in ${Math.round((performance.now() - startMs) / 1000)} s`);
        }
    } finally {
        await app.close();
    }
}
