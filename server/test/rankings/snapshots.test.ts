import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {Jobs} from '../../src/jobs/jobs.js';
import {TAKE_SNAPSHOT_JOB} from '../../src/rankings/snapshots.service.js';
import {setUpTestServer} from '../support/test-server.js';
import {getStandings} from './ranking-requests.js';

const server = setUpTestServer();

async function takeSnapshotAt(instant: string) {
    server.clock.freezeTime(instant);
    await server.runJob(TAKE_SNAPSHOT_JOB);
}

async function getStoredWeeks() {
    const rows = await server.database.queryRows<{weekOf: Date}>(sql`SELECT week_of FROM weekly_standings
        GROUP BY week_of ORDER BY week_of`);
    return rows.map(({weekOf}) => weekOf.toISOString().slice(0, 10));
}

describe('movement', () => {
    it.each(['subject=dish', 'subject=chef', 'league=season&subject=dish', 'league=season&subject=chef'])(
        'is the previous rank minus the rank, or null for a new row, for %s',
        async query => {
            await server.factories.createDish({rating: 1500});
            await server.runJob(TAKE_SNAPSHOT_JOB);
            await server.factories.createDish({rating: 1600});

            expect(await getStandings(await server.createClient(), query)).toMatchObject([
                {movement: null},
                {movement: -1},
            ]);
        },
    );

    it('is null for a dish that was hidden during the latest snapshot', async () => {
        const dish = await server.factories.createDish();
        await takeSnapshotAt('2030-05-20T00:00:00Z');
        await server.factories.setDishStatus(dish, 'hidden');
        await takeSnapshotAt('2030-05-27T00:00:00Z');
        await server.factories.setDishStatus(dish, 'live');

        expect(await getStandings(await server.createClient())).toMatchObject([{movement: null}]);
    });
});

describe('the snapshot job', () => {
    it('keeps the first snapshot when it runs again in the same week', async () => {
        await server.factories.createDish({rating: 1500});
        await takeSnapshotAt('2030-05-20T00:00:00Z');
        await server.factories.createDish({rating: 1600});

        await takeSnapshotAt('2030-05-26T23:59:59.999Z');

        expect(await getStandings(await server.createClient())).toMatchObject([{movement: null}, {movement: -1}]);
    });

    it('stores one snapshot when two instances run it at once', async () => {
        await server.factories.createDish();
        const {app} = await server.startInstance();

        await Promise.all([server.runJob(TAKE_SNAPSHOT_JOB), app.get(Jobs).runJob(TAKE_SNAPSHOT_JOB)]);

        expect(await server.database.queryRows(sql`SELECT FROM weekly_standings`)).toHaveLength(2);
    });

    it('keys a run after a missed Monday by that Monday', async () => {
        await server.factories.createDish();
        await takeSnapshotAt('2030-05-20T00:00:00Z');

        await takeSnapshotAt('2030-05-29T15:00:00Z');

        expect(await getStoredWeeks()).toEqual(['2030-05-20', '2030-05-27']);
    });

    it('treats the week that spans a year boundary as one week', async () => {
        await server.factories.createDish();

        for (const instant of ['2030-12-30T00:00:00Z', '2031-01-01T00:00:00Z', '2031-01-06T00:00:00Z']) {
            await takeSnapshotAt(instant);
        }

        expect(await getStoredWeeks()).toEqual(['2030-12-30', '2031-01-06']);
    });

    it('deletes the weeks that the chart no longer shows', async () => {
        await server.factories.createDish();

        for (const day of ['2030-05-20', '2030-05-27', '2030-07-15']) {
            await takeSnapshotAt(`${day}T00:00:00Z`);
        }

        expect(await getStoredWeeks()).toEqual(['2030-05-27', '2030-07-15']);
    });
});

describe('the rank history', () => {
    it('has eight weeks, with null for those without a rank', async () => {
        const dish = await server.factories.createDish({rating: 1500});
        await takeSnapshotAt('2030-05-20T00:00:00Z');
        await server.factories.createDish({rating: 1600});
        await takeSnapshotAt('2030-06-03T00:00:00Z');

        const {body} = await (await server.createClient()).get(`/dishes/${dish.id}/rankings`);

        expect(body.leagues[0].history.map(({rank}) => rank)).toEqual([null, null, null, null, null, 1, null, 2]);
    });
});

// Last, because the workers of the started instance run until the file ends.
describe('an instance that starts after a missed Monday', () => {
    it('takes the snapshot', async () => {
        await server.factories.createDish();

        await server.startInstance({RUN_JOBS: 'true'});

        await expect.poll(getStoredWeeks, {timeout: 15_000}).toEqual(['2030-05-13']);
    });
});
