import sql from 'sql-template-tag';
import {describe, expect, it, vi} from 'vitest';
import {SessionsService} from '../../src/auth/sessions.service.js';
import {addMilliseconds} from '../../src/common/time.js';
import {MatchupsService} from '../../src/votes/matchups.service.js';
import {VotesService} from '../../src/votes/votes.service.js';
import {PORTLAND_OREGON} from '../support/cities.js';
import {castVote, getMatchup, getTitles, skipMatchup, voteOnNextMatchup} from '../support/voting.js';
import {setUpCompetitionTests} from './competition-test-server.js';

const {server, createCompetition, createEntry, createOwnerWithDish, createEntrants, listEntries, listEvents} =
    setUpCompetitionTests();

const AFTER_ONE_VOTE = [
    {dish: {title: 'Dish 1'}, rating: 1516, wins: 1, losses: 0},
    {rating: 1484, wins: 0, losses: 1},
];
const UNCHANGED = [
    {rating: 1500, wins: 0, losses: 0},
    {rating: 1500, wins: 0, losses: 0},
];

async function createContestedCompetition(overrides = {}) {
    const competition = await createCompetition(overrides);
    const entrants = await createEntrants(competition.id, [{}, {}]);
    return {...competition, entrants, voter: await server.createClient()};
}

describe('the pool of a competition', () => {
    it.each([
        ['upcoming', false],
        ['open', true],
        ['voting', true],
        ['closed', false],
    ])('while %s, has a pair: %s', async (state, hasPair) => {
        const {id, voter} = await createContestedCompetition({state});

        expect((await getMatchup(voter, id)) !== null).toBe(hasPair);
    });

    it("has neither other dishes nor the voter's own entry", async () => {
        const {id, entrants} = await createContestedCompetition();
        await server.factories.createDish();

        expect(await getMatchup(entrants[0].api, id)).toBeNull();
    });

    it('pairs the least-served entry with the nearest entry rating', async () => {
        const {id} = await createCompetition();
        await createEntrants(id, [
            {serveCount: 9, rating: 1700},
            {serveCount: 9, rating: 1520},
            {serveCount: 5, rating: 1300},
            {},
        ]);

        expect(getTitles(await getMatchup(await server.createClient(), id))).toEqual(['Dish 2', 'Dish 4']);
    });

    it('counts exposure when a pair is served', async () => {
        const {id} = await createCompetition();
        await createEntrants(id, [{rating: 1600}, {rating: 1600}, {}, {}]);

        const first = await getMatchup(await server.createClient(), id);
        const second = await getMatchup(await server.createClient(), id);

        expect(new Set([...getTitles(first), ...getTitles(second)]).size).toBe(4);
    });

    it('does not repeat a pair from another pool', async () => {
        const {id, voter} = await createContestedCompetition();
        await voteOnNextMatchup(voter);

        expect(await getMatchup(voter, id)).toBeNull();
    });
});

describe('a vote between two entries', () => {
    it('rates dishes and entries separately', async () => {
        const {id} = await createCompetition();
        await createEntrants(id, [{rating: 1400}, {rating: 1600}]);

        const {body} = await voteOnNextMatchup(await server.createClient(), 'Dish 1', id);

        expect(body.result[body.result.winner].rating).toBe(1516);
        expect(await listEntries(id)).toMatchObject([{rating: 1576}, {rating: 1424}]);
    });

    it('updates them from the worldwide pool', async () => {
        const {id, voter} = await createContestedCompetition();

        await voteOnNextMatchup(voter, 'Dish 1');

        expect(await listEntries(id)).toMatchObject(AFTER_ONE_VOTE);
    });

    it('updates every running competition that has both dishes', async () => {
        const {id, entrants, voter} = await createContestedCompetition();
        const other = await createCompetition();
        for (const {dish} of entrants) {
            await createEntry({competitionId: other.id, dish});
        }

        await voteOnNextMatchup(voter, 'Dish 1', id);

        expect(await listEntries(other.id)).toMatchObject(AFTER_ONE_VOTE);
    });

    it('counts once when repeated', async () => {
        const {id, voter} = await createContestedCompetition();
        const matchup = await getMatchup(voter, id);

        await Promise.all([castVote(voter, matchup, 'Dish 1'), castVote(voter, matchup, 'Dish 1')]);

        expect(await listEntries(id)).toMatchObject(AFTER_ONE_VOTE);
    });

    it('returns 409 when an entry was withdrawn after the pair was served', async () => {
        const {id, entrants, voter} = await createContestedCompetition();
        const matchup = await getMatchup(voter, id);

        await entrants[0].api.delete(`/entries/${entrants[0].entryId}`);

        expect(await castVote(voter, matchup)).toMatchObject({status: 409, body: {code: 'matchup_unavailable'}});
    });

    it.each([
        ['1 second before the end', -1000, 201],
        ['at the end', 0, 409],
    ])('applies the deadline %s', async (_title, offsetMs, expectedStatus) => {
        const {id, votingEndsAt, voter} = await createContestedCompetition();
        const matchup = await getMatchup(voter, id);

        server.clock.freezeTime(addMilliseconds(votingEndsAt, offsetMs));

        expect((await castVote(voter, matchup)).status).toBe(expectedStatus);
    });
});

describe('entries are unchanged by', () => {
    it('a skip', async () => {
        const {id, voter} = await createContestedCompetition();

        await skipMatchup(voter, await getMatchup(voter, id));

        expect(await listEntries(id)).toMatchObject(UNCHANGED);
    });

    it('a vote against a dish outside the competition', async () => {
        const {id} = await createCompetition();
        await createEntrants(id, [{}]);
        await server.factories.createDish();

        expect((await voteOnNextMatchup(await server.createClient())).status).toBe(201);
        expect(await listEntries(id)).toMatchObject([UNCHANGED[0]]);
    });

    it('a worldwide vote after the close', async () => {
        const {id, voter} = await createContestedCompetition({state: 'closed'});

        expect((await voteOnNextMatchup(voter)).status).toBe(201);
        expect(await listEntries(id)).toMatchObject(UNCHANGED);
    });

    it('a vote on a pair that the voter chose', async () => {
        const {id} = await createCompetition();
        const createOregonOwner = () => createOwnerWithDish({cityId: PORTLAND_OREGON});
        const [first, second, voter] = [
            await createOregonOwner(),
            await createOregonOwner(),
            await createOregonOwner(),
        ];
        await createEntry({competitionId: id, dish: first.dish});
        await createEntry({competitionId: id, dish: second.dish});
        const user = await server.app.get(SessionsService).authenticateToken(voter.user.token);
        const {matchup} = await server.app
            .get(MatchupsService)
            .serveChosenMatchup(user, [first.dish.id, second.dish.id]);

        expect((await castVote(voter.api, matchup)).status).toBe(201);
        expect(await listEntries(id)).toMatchObject(UNCHANGED);
    });
});

describe('a vote racing the close', () => {
    /** Holds the locks of `work` until `startBlockedWork` has begun and waits for one of them. Returns its result. */
    async function runWhileLocked<Result>(work: () => Promise<unknown>, startBlockedWork: () => Promise<Result>) {
        let markLocked = () => {};
        const blockedWork = new Promise<void>(resolve => (markLocked = resolve)).then(startBlockedWork);
        await server.database.runInTransaction(async () => {
            await work();
            markLocked();
            await vi.waitUntil(
                () =>
                    server.database.execute(
                        sql`SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`,
                    ),
                {timeout: 10_000},
            );
        });
        return blockedWork;
    }

    it('counts when it takes the lock first', async () => {
        const {id, votingEndsAt} = await createContestedCompetition();
        const voter = await server.factories.createUser();
        const matchup = await getMatchup(server.getClient(voter), id);
        const choice = matchup.left.title === 'Dish 1' ? 'left' : 'right';

        await runWhileLocked(
            () => server.app.get(VotesService).castVote(voter.id, {matchupId: matchup.id, choice}),
            () => {
                server.clock.freezeTime(votingEndsAt);
                return server.runJob('advance-competitions');
            },
        );

        expect(listEvents('competitionClosed')).toHaveLength(1);
        expect(await listEntries(id)).toMatchObject(AFTER_ONE_VOTE);
    });

    it('gets 409 when the close takes the lock first', async () => {
        const {id, votingEndsAt, voter} = await createContestedCompetition();
        const matchup = await getMatchup(voter, id);
        server.clock.freezeTime(votingEndsAt);

        const response = await runWhileLocked(
            () => server.runJob('advance-competitions'),
            () => {
                server.clock.advanceTime(-1000);
                return castVote(voter, matchup);
            },
        );

        expect(response.status).toBe(409);
        expect(await listEntries(id)).toMatchObject(UNCHANGED);
    });
});
