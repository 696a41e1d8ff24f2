import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {SessionsService} from '../../src/auth/sessions.service.js';
import {MatchupsService} from '../../src/votes/matchups.service.js';
import {setUpTestServer} from '../support/test-server.js';

const DISH_COUNT = 100;
const server = setUpTestServer();

/** The rows of `dishes` that PostgreSQL reads during `work`. Its counter belongs to one connection. */
function countDishReads(work: () => Promise<unknown>) {
    const selectReadCount = sql`
        SELECT (seq_tup_read + idx_tup_fetch)::int AS count FROM pg_stat_xact_user_tables WHERE relname = 'dishes'`;
    return server.database.runInTransaction(async () => {
        const before = await server.database.queryRow<{count: number}>(selectReadCount);
        await work();
        const after = await server.database.queryRow<{count: number}>(selectReadCount);
        return after.count - before.count;
    });
}

it('does not compare every dish with every other in a pool with one owner', async () => {
    const owner = await server.factories.createUser();
    for (let index = 0; index < DISH_COUNT; index += 1) {
        await server.factories.createDish({ownerId: owner.id});
    }
    const {token} = await server.factories.createUser();
    const voter = await server.app.get(SessionsService).authenticateToken(token);

    const readCount = await countDishReads(() => server.app.get(MatchupsService).serveNextMatchup(voter, 'worldwide'));

    expect(readCount).toBeGreaterThan(0);
    expect(readCount).toBeLessThan(DISH_COUNT ** 2 / 2);
});
