import {describe, expect, it} from 'vitest';
import {addMilliseconds, DAY_MS, HOUR_MS} from '../../src/common/time.js';
import {setUpCompetitionTests} from './competition-test-server.js';

const {server, createCompetition, createOwnerWithDish, createEntrants, listEntries, listRanks} =
    setUpCompetitionTests();

describe('state', () => {
    it.each([
        ['1 second before the start', -1000, 'upcoming', 'open'],
        ['at the start', 0, 'open', 'open'],
        ['1 second before the last 48 hours', 5 * DAY_MS - 1000, 'open', 'open'],
        ['48 hours before the end', 5 * DAY_MS, 'voting', 'voting'],
        ['1 second before the end', 7 * DAY_MS - 1000, 'voting', 'voting'],
        ['at the end', 7 * DAY_MS, 'closed', 'closed'],
    ])('follows the clock without a job %s', async (_title, offsetMs, expectedState, expectedFilter) => {
        const {opensAt} = await createCompetition();
        const api = await server.createClient();
        server.clock.freezeTime(addMilliseconds(opensAt, offsetMs));

        const statesByFilter = {};
        for (const filter of ['open', 'voting', 'closed']) {
            statesByFilter[filter] = (await api.get(`/competitions?filter=${filter}`)).body.items.map(
                ({state}) => state,
            );
        }

        expect(statesByFilter).toEqual({open: [], voting: [], closed: [], [expectedFilter]: [expectedState]});
    });
});

describe('GET /competitions', () => {
    it('pages open competitions by deadline, then upcoming ones', async () => {
        const getTimeInDays = (dayCount: number) => addMilliseconds(server.clock.getNow(), dayCount * DAY_MS);
        await createCompetition({title: 'Upcoming', state: 'upcoming', votingEndsAt: getTimeInDays(4)});
        await createCompetition({title: 'Later', votingEndsAt: getTimeInDays(6)});
        await createCompetition({title: 'Sooner', votingEndsAt: getTimeInDays(5)});

        const items = await (await server.createClient()).getAllItems('/competitions?filter=open&limit=2');

        expect(items.map(({title}) => title)).toEqual(['Sooner', 'Later', 'Upcoming']);
    });

    it('pages closed competitions from the latest', async () => {
        for (const title of ['First', 'Second', 'Third']) {
            await createCompetition({title, state: 'closed'});
            server.clock.advanceTime(HOUR_MS);
        }

        const items = await (await server.createClient()).getAllItems('/competitions?filter=closed&limit=2');

        expect(items.map(({title}) => title)).toEqual(['Third', 'Second', 'First']);
    });

    it('lists open and voting competitions as running', async () => {
        for (const state of ['upcoming', 'open', 'voting', 'closed'] as const) {
            await createCompetition({state});
        }

        const {body} = await (await server.createClient()).get('/competitions?filter=running');

        expect(body.items.map(({state}) => state)).toEqual(['voting', 'open']);
    });

    it('has no cover without an entry', async () => {
        await createCompetition();

        const {body} = await (await server.createClient()).get('/competitions');

        expect(body.items).toMatchObject([{cover: null, entryCount: 0}]);
    });

    it('takes the cover from the best entry that the viewer may see', async () => {
        const {id} = await createCompetition();
        const [leader, runnerUp] = await createEntrants(id, [{rating: 1600}, {rating: 1550}, {}]);
        const viewer = await createOwnerWithDish();
        await server.factories.createBlock(leader.user.id, viewer.user.id);

        const {body} = await viewer.api.get('/competitions');

        expect(body.items[0].cover.cardUrl).toContain(runnerUp.dish.mediaKey);
    });
});

describe('GET /competitions/:id/entries', () => {
    it('breaks rating ties by wins, then by the earlier entry', async () => {
        const {id, opensAt} = await createCompetition();
        await createEntrants(id, [{wins: 1}, {wins: 1, createdAt: opensAt}, {wins: 2}, {rating: 1500.2}]);

        expect(await listRanks(id)).toEqual([
            ['Dish 4', 1],
            ['Dish 3', 2],
            ['Dish 2', 3],
            ['Dish 1', 4],
        ]);
    });

    it.each([
        ['rank', [1, 2, 3, 4, 5]],
        ['newest', [3, 5, 1, 4, 2]],
        ['votes', [4, 1, 5, 3, 2]],
    ])('pages by %s, with the rank of each entry', async (sort, expectedRanks) => {
        const {id, opensAt} = await createCompetition();
        const records = [
            {rating: 1516.4, wins: 1, losses: 0},
            {rating: 1499.5, wins: 4, losses: 5},
            {rating: 1516.5, wins: 5, losses: 2},
            {rating: 1499.4, wins: 2, losses: 3},
            {rating: 1500.1, wins: 1, losses: 1},
        ];
        await createEntrants(
            id,
            records.map((record, index) => ({...record, createdAt: addMilliseconds(opensAt, index)})),
        );

        const items = await (
            await server.createClient()
        ).getAllItems(`/competitions/${id}/entries?sort=${sort}&limit=2`);

        expect(items.map(({rank}) => rank)).toEqual(expectedRanks);
    });

    it('names the chef of each entry', async () => {
        const {id} = await createCompetition();
        const [{user}] = await createEntrants(id, [{}]);

        expect(await listEntries(id)).toMatchObject([{owner: {id: user.id, displayName: user.displayName}}]);
    });

    it('omits a blocked member without renumbering the others', async () => {
        const {id} = await createCompetition();
        const [leader, viewer] = await createEntrants(id, [{rating: 1600}, {}]);
        await server.factories.createBlock(viewer.user.id, leader.user.id);

        const {body} = await viewer.api.get(`/competitions/${id}/entries`);

        expect(body.items).toMatchObject([{id: viewer.entryId, rank: 2}]);
    });

    it('returns 400 for a malformed cursor', async () => {
        const {id} = await createCompetition();

        const {status} = await (await server.createClient()).get(`/competitions/${id}/entries?cursor=W10`);

        expect(status).toBe(400);
    });

    it('returns 404 for an unknown competition', async () => {
        const {status} = await (await server.createClient()).get(`/competitions/${crypto.randomUUID()}/entries`);

        expect(status).toBe(404);
    });
});

describe('own entries', () => {
    it('show their rank, record and entry count', async () => {
        const {id, title} = await createCompetition();
        const [, {api}] = await createEntrants(id, [{rating: 1600}, {wins: 3, losses: 2}]);

        const {body} = await api.get('/me/entries');

        expect(body.items).toMatchObject([{rank: 2, wins: 3, losses: 2, competition: {id, title, entryCount: 2}}]);
    });

    it('leave the list 7 days after the end', async () => {
        const {id, votingEndsAt} = await createCompetition();
        const [{api}] = await createEntrants(id, [{}]);
        server.clock.freezeTime(addMilliseconds(votingEndsAt, 7 * DAY_MS));

        expect((await api.get('/me/entries')).body.items).toEqual([]);
    });
});

it.each([
    ['entries', ({dish}) => `/dishes/${dish.id}/entries`],
    ['awards', ({user}) => `/users/${user.id}/awards`],
])('returns 404 for the %s of a member who blocked the viewer', async (_subject, getPath) => {
    const {id} = await createCompetition();
    const [blocker, viewer] = await createEntrants(id, [{}, {}]);
    await server.factories.createBlock(blocker.user.id, viewer.user.id);

    expect((await viewer.api.get(getPath(blocker))).status).toBe(404);
});
