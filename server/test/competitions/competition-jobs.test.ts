import {EventEmitter, once} from 'node:events';
import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {DAY_MS} from '../../src/common/time.js';
import {setUpCompetitionTests} from './competition-test-server.js';

const {server, createCompetition, createEntrants, listEvents} = setUpCompetitionTests();

async function runJobRepeatedly(name: string) {
    await Promise.all([server.runJob(name), server.runJob(name)]);
    await server.runJob(name);
}

describe('advance-competitions', () => {
    it('emits nothing before the start', async () => {
        await createCompetition({state: 'upcoming'});

        await server.runJob('advance-competitions');

        expect([...listEvents('competitionOpened'), ...listEvents('competitionClosed')]).toEqual([]);
    });

    it('emits competitionOpened once', async () => {
        const {id} = await createCompetition();

        await runJobRepeatedly('advance-competitions');

        expect(listEvents('competitionOpened')).toEqual([{competitionId: id}]);
    });

    it('closes each competition that ended during downtime once', async () => {
        const competitions = [await createCompetition(), await createCompetition({state: 'upcoming'})];
        server.clock.advanceTime(20 * DAY_MS);

        await runJobRepeatedly('advance-competitions');

        expect(listEvents('competitionClosed')).toHaveLength(2);
        expect(listEvents('competitionClosed')).toEqual(
            expect.arrayContaining(competitions.map(({id}) => ({competitionId: id}))),
        );
    });

    it('does not announce a competition that has already ended', async () => {
        await createCompetition({state: 'closed'});

        await server.runJob('advance-competitions');

        expect(listEvents('competitionOpened')).toEqual([]);
    });
});

describe('send-rank-alerts', () => {
    /** Five entries. The returned function moves the last one to a rank and runs the job. */
    async function createStandings() {
        const {id} = await createCompetition();
        const ratings = [1540, 1530, 1520, 1510, 1500];
        const entrant = (
            await createEntrants(
                id,
                ratings.map(rating => ({rating})),
            )
        ).at(-1);
        async function moveEntry(rank: number) {
            const rating = ratings[rank - 1]! + 5;
            await server.database.execute(sql`UPDATE entries SET rating = ${rating} WHERE id = ${entrant.entryId}`);
            await runJobRepeatedly('send-rank-alerts');
        }
        return {id, entrant, moveEntry};
    }

    it('ignores a move of 2 ranks', async () => {
        const {moveEntry} = await createStandings();

        await moveEntry(3);

        expect(listEvents('entryRankChanged')).toEqual([]);
    });

    it('alerts once when small moves add up to 3 ranks since entry', async () => {
        const {id, entrant, moveEntry} = await createStandings();

        await moveEntry(3);
        await moveEntry(2);

        expect(listEvents('entryRankChanged')).toEqual([
            {competitionId: id, dishId: entrant.dish.id, ownerId: entrant.user.id, previousRank: 5, rank: 2},
        ]);
    });

    it.each([
        ['sends no second alert on the same UTC day', '2030-05-15T23:59:59Z', [{rank: 1}]],
        [
            'compares with the previous alert on the next UTC day',
            '2030-05-16T00:00:00Z',
            [{rank: 1}, {previousRank: 1, rank: 4}],
        ],
    ])('%s', async (_title, time, expectedEvents) => {
        const {moveEntry} = await createStandings();
        await moveEntry(1);
        server.clock.freezeTime(time);

        await moveEntry(4);

        expect(listEvents('entryRankChanged')).toMatchObject(expectedEvents);
    });

    it('does not wait for an owner whose account is being deleted', async () => {
        const {entrant} = await createStandings();
        await server.database.execute(sql`UPDATE entries SET rating = 3000 WHERE id = ${entrant.entryId}`);
        const rowLock = new EventEmitter();
        const job = once(rowLock, 'acquired').then(() => server.runJob('send-rank-alerts'));

        await server.database.runInTransaction(async () => {
            await server.database.execute(sql`UPDATE users SET email = NULL WHERE id = ${entrant.user.id}`);
            rowLock.emit('acquired');
            await job;
        });

        expect(listEvents('entryRankChanged')).toEqual([]);
    });

    it('sends no alert after the close', async () => {
        const {moveEntry} = await createStandings();
        server.clock.advanceTime(7 * DAY_MS);

        await moveEntry(1);

        expect(listEvents('entryRankChanged')).toEqual([]);
    });
});
