import sql from 'sql-template-tag';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {seedDatabaseIfEmpty} from '../../dev/seed/seed-database.js';
import {TestServer} from '../support/test-server.js';

const SEED_TIMEOUT_MS = 300_000;
const server = new TestServer();

beforeAll(async () => {
    await server.start({});
    await seedDatabaseIfEmpty(server.variables);
}, SEED_TIMEOUT_MS);

afterAll(() => server.stop());

function listDishIds() {
    return server.database.queryRows(sql`SELECT id FROM dishes ORDER BY id`);
}

it('creates the four test logins', async () => {
    const users = await server.database.queryRows(sql`
        SELECT email, role, display_name IS NOT NULL AS has_profile FROM users
        WHERE split_part(email, '@', 1) IN ('admin', 'cook', 'moderator', 'new') ORDER BY email`);

    expect(users).toEqual([
        {email: 'admin@cloche.test', role: 'admin', hasProfile: true},
        {email: 'cook@cloche.test', role: 'member', hasProfile: true},
        {email: 'moderator@cloche.test', role: 'moderator', hasProfile: true},
        {email: 'new@cloche.test', role: 'member', hasProfile: false},
    ]);
});

it('fills one region above the league minimum and one below it', async () => {
    const regions = await server.database.queryRows(sql`
        SELECT region_id, count(*) >= 20 AS has_league FROM users
        WHERE region_id IS NOT NULL AND status = 'active' GROUP BY region_id ORDER BY region_id`);

    expect(regions).toEqual([
        {regionId: 'US.OR', hasLeague: true},
        {regionId: 'US.VT', hasLeague: false},
    ]);
});

it('posts 100 dishes with distinct titles and stories', async () => {
    const counts = await server.database.queryRow(sql`
        SELECT count(DISTINCT title)::int AS title_count, count(DISTINCT story)::int AS story_count FROM dishes`);

    expect(counts).toEqual({titleCount: 100, storyCount: 100});
});

it('casts votes in each of the past eight weeks', async () => {
    const weeks = await server.database.queryRows<{weeksAgo: number}>(sql`
        SELECT DISTINCT extract(day FROM now() - created_at)::int / 7 AS weeks_ago FROM votes ORDER BY weeks_ago`);

    expect(weeks.map(week => week.weeksAgo)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

it('leaves a database that has users unchanged', async () => {
    const expectedIds = await listDishIds();

    await seedDatabaseIfEmpty(server.variables);

    expect(await listDishIds()).toEqual(expectedIds);
});
