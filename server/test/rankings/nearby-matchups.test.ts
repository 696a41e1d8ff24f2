import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {CompetitionFactories} from '../../dev/competition-factories.js';
import {BURLINGTON_VERMONT, PORTLAND_OREGON} from '../support/cities.js';
import {setUpTestServer} from '../support/test-server.js';
import {castVote, getMatchup, getTitles, skipMatchup, voteOnNextMatchup} from '../support/voting.js';

const server = setUpTestServer();

function createOregonUser(overrides = {}) {
    return server.factories.createUser({cityId: PORTLAND_OREGON, ...overrides});
}

async function createOregonDish(title?: string) {
    const owner = await createOregonUser();
    return {...(await server.factories.createDish({ownerId: owner.id, title})), owner};
}

async function voteAsNewUser(winnerTitle?: string) {
    await voteOnNextMatchup(server.getClient(await createOregonUser()), winnerTitle);
}

/** Another member has preferred Soup to Stew. */
async function createDecidedPair() {
    const soup = await createOregonDish('Soup');
    const stew = await createOregonDish('Stew');
    await voteAsNewUser('Soup');
    const viewer = await createOregonUser();
    return {soup, stew, viewer, api: server.getClient(viewer)};
}

async function listNearbyMatchups(api) {
    return (await api.get('/matchups/nearby')).body.items;
}

async function serveNearbyMatchup(api) {
    const [item] = await listNearbyMatchups(api);
    return api.post(`/matchups/nearby/${item.id}/serve`);
}

async function enterRunningCompetition(dishes) {
    const factories = new CompetitionFactories(server.app);
    const {id: competitionId} = await factories.createCompetition();
    for (const dish of dishes) {
        await factories.createEntry({competitionId, dish});
    }
}

describe('GET /matchups/nearby', () => {
    it('names no dish id, owner or result of an unjudged pair', async () => {
        const {soup, stew, api} = await createDecidedPair();

        const items = await listNearbyMatchups(api);

        expect(items).toMatchObject([{result: null}]);
        for (const secret of [soup, stew].flatMap(({id, owner}) => [id, owner.id, owner.displayName])) {
            expect(JSON.stringify(items)).not.toContain(secret);
        }
    });

    it('lists a pair once, with the same sides whichever dish won last', async () => {
        const {api} = await createDecidedPair();
        const [{left}] = await listNearbyMatchups(api);

        await voteAsNewUser('Stew');

        expect(await listNearbyMatchups(api)).toMatchObject([{left: {title: left.title}}]);
    });

    it('reveals the result to the owner of a dish', async () => {
        const {soup, stew} = await createDecidedPair();

        const [{result}] = await listNearbyMatchups(server.getClient(stew.owner));

        expect(result[result.winner]).toMatchObject({dishId: soup.id, owner: {id: soup.ownerId}});
    });

    it('lists the latest 20 pairs, newest first', async () => {
        await Promise.all(range(7).map(() => createOregonDish()));
        const api = server.getClient(await createOregonUser());
        const pairs: string[][] = [];
        for (let index = 0; index < 21; index++) {
            const matchup = await getMatchup(api);
            await castVote(api, matchup);
            server.clock.advanceTime(1000);
            pairs.unshift(getTitles(matchup));
        }

        expect((await listNearbyMatchups(api)).map(getTitles)).toEqual(pairs.slice(0, 20));
    });

    it('omits a pair that the viewer skipped', async () => {
        const {api} = await createDecidedPair();

        await skipMatchup(api, await getMatchup(api));

        expect(await listNearbyMatchups(api)).toEqual([]);
    });

    it('omits an unjudged pair within one running competition', async () => {
        const {soup, stew, api} = await createDecidedPair();

        await enterRunningCompetition([soup, stew]);

        expect(await listNearbyMatchups(api)).toEqual([]);
    });

    it('omits a pair with a blocked chef', async () => {
        const {stew, viewer, api} = await createDecidedPair();

        await server.factories.createBlock(stew.ownerId, viewer.id);

        expect(await listNearbyMatchups(api)).toEqual([]);
    });

    it("omits another region's pairs", async () => {
        await createDecidedPair();

        expect(
            await listNearbyMatchups(server.getClient(await createOregonUser({cityId: BURLINGTON_VERMONT}))),
        ).toEqual([]);
    });

    it('returns 409 without a saved location', async () => {
        const api = await server.createClient();

        expect((await api.get('/matchups/nearby')).body.code).toBe('location_required');
    });
});

describe('voting to reveal', () => {
    it("reveals the result beside the viewer's choice, without moving the pair up", async () => {
        const {soup, stew, api} = await createDecidedPair();
        const [{decidedAt}] = await listNearbyMatchups(api);
        server.clock.advanceTime(60_000);

        await castVote(api, (await serveNearbyMatchup(api)).body.matchup, 'Stew');

        const [{result, ...item}] = await listNearbyMatchups(api);
        expect(item.decidedAt).toBe(decidedAt);
        expect([result[result.winner].dishId, result[result.viewerChoice].dishId]).toEqual([soup.id, stew.id]);
    });

    it('does not move up a pair that was already pending in a pool', async () => {
        const {api} = await createDecidedPair();
        const [{id}] = await listNearbyMatchups(api);
        await getMatchup(api);

        await castVote(api, (await serveNearbyMatchup(api)).body.matchup);

        expect(await listNearbyMatchups(api)).toMatchObject([{id}]);
    });

    it('leaves a pair that was opened and not answered to a pool that has no other', async () => {
        const {api} = await createDecidedPair();

        const {matchup} = (await serveNearbyMatchup(api)).body;

        expect(await getMatchup(api)).toEqual(matchup);
    });

    it('counts toward the daily limit', async () => {
        const {api} = await createDecidedPair();

        await castVote(api, (await serveNearbyMatchup(api)).body.matchup);

        expect((await api.get('/matchups/next')).body.dailyLimit.answeredCount).toBe(1);
    });

    it('serves nothing at the daily limit', async () => {
        const {viewer, api} = await createDecidedPair();
        await server.database.execute(sql`
            INSERT INTO matchups (voter_id, left_dish_id, right_dish_id, status, created_at)
            SELECT ${viewer.id}, gen_random_uuid(), gen_random_uuid(), 'answered', ${server.clock.getNow()}
            FROM generate_series(1, 200)`);

        expect((await serveNearbyMatchup(api)).body).toMatchObject({matchup: null, dailyLimit: {isReached: true}});
    });

    it('returns the pending matchup again', async () => {
        const {api} = await createDecidedPair();
        const {matchup} = (await serveNearbyMatchup(api)).body;

        expect((await serveNearbyMatchup(api)).body.matchup).toEqual(matchup);
    });

    it('never updates entries', async () => {
        const {soup, stew, api} = await createDecidedPair();
        const {matchup} = (await serveNearbyMatchup(api)).body;
        await enterRunningCompetition([soup, stew]);

        await castVote(api, matchup);

        expect(await server.database.queryRows(sql`SELECT DISTINCT rating FROM entries`)).toEqual([{rating: 1500}]);
    });

    it('returns 409 for a pair that the viewer has judged', async () => {
        const {api} = await createDecidedPair();
        await voteOnNextMatchup(api);

        expect((await serveNearbyMatchup(api)).body.code).toBe('matchup_unavailable');
    });

    it('returns 403 to a suspended user', async () => {
        const {viewer, api} = await createDecidedPair();
        await server.factories.setUserStatus(viewer.id, 'suspended');

        expect((await serveNearbyMatchup(api)).body.code).toBe('account_suspended');
    });
});
