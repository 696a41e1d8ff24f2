import sql from 'sql-template-tag';
import {describe, expect, it, vi} from 'vitest';
import {PairingRepository} from '../../src/votes/pairing.repository.js';
import {BURLINGTON_VERMONT, PORTLAND_OREGON, SALEM_OREGON} from '../support/cities.js';
import {setUpTestServer} from '../support/test-server.js';
import {castVote, getMatchup, getTitles, skipMatchup, voteOnNextMatchup} from '../support/voting.js';

const server = setUpTestServer();

async function createDishInCity(title, cityId) {
    const owner = await server.factories.createUser({cityId});
    return server.factories.createDish({title, ownerId: owner.id});
}

function createDishes(count, overrides = {}) {
    return Promise.all(Array.from({length: count}, () => server.factories.createDish(overrides)));
}

describe('a served matchup', () => {
    it('has only a title, a story and media on each side', async () => {
        await createDishes(2);
        const api = await server.createClient();

        const matchup = await getMatchup(api);

        expect(Object.keys(matchup)).toEqual(['id', 'left', 'right']);
        expect(Object.keys(matchup.left)).toEqual(['title', 'story', 'media']);
    });

    it('contains no id of a dish or an owner', async () => {
        const dishes = await createDishes(2);
        const api = await server.createClient();

        const json = JSON.stringify(await getMatchup(api));

        expect(dishes.flatMap(dish => [dish.id, dish.ownerId]).filter(id => json.includes(id))).toEqual([]);
    });

    it('puts the least-served dish on either side', async () => {
        await server.factories.createDish({title: 'New'});
        await server.factories.createDish({title: 'Old', serveCount: 1000});
        const clients = await Promise.all(Array.from({length: 30}, () => server.createClient()));

        const matchups = await Promise.all(clients.map(api => getMatchup(api)));

        expect(new Set(matchups.map(matchup => matchup.left.title))).toEqual(new Set(['New', 'Old']));
    });

    it('counts as exposure before it is answered', async () => {
        await createDishes(2);

        await getMatchup(await server.createClient());

        expect(await server.database.queryRows(sql`SELECT serve_count FROM dishes`)).toEqual([
            {serveCount: 1},
            {serveCount: 1},
        ]);
    });
});

describe('pair selection', () => {
    it('serves nothing from an empty pool', async () => {
        expect(await getMatchup(await server.createClient())).toBeNull();
    });

    it("excludes the voter's own dishes", async () => {
        const {id: voterId, api} = await server.createUserWithClient();
        await server.factories.createDish({ownerId: voterId});
        await server.factories.createDish();

        expect(await getMatchup(api)).toBeNull();
    });

    it('never pairs two dishes of one owner', async () => {
        await createDishes(2, {ownerId: (await server.factories.createUser()).id});

        expect(await getMatchup(await server.createClient())).toBeNull();
    });

    it('pairs the least-served dish with the nearest rating', async () => {
        await server.factories.createDish({title: 'Anchor', rating: 1500});
        await server.factories.createDish({title: 'Below', rating: 1460, serveCount: 9});
        await server.factories.createDish({title: 'Above', rating: 1550, serveCount: 5});

        expect(getTitles(await getMatchup(await server.createClient()))).toEqual(['Anchor', 'Below']);
    });

    it('prefers a pair within 300 points to the least-served dish', async () => {
        await server.factories.createDish({title: 'Outlier', rating: 1801});
        await server.factories.createDish({title: 'Soup', rating: 1500, serveCount: 9});
        await server.factories.createDish({title: 'Stew', rating: 1200, serveCount: 9});

        expect(getTitles(await getMatchup(await server.createClient()))).toEqual(['Soup', 'Stew']);
    });

    it('avoids dishes whose chefs were just revealed', async () => {
        await createDishes(2);
        const api = await server.createClient();
        await voteOnNextMatchup(api);
        await server.factories.createDish({title: 'Soup', serveCount: 50});
        await server.factories.createDish({title: 'Stew', serveCount: 50});

        expect(getTitles(await getMatchup(api))).toEqual(['Soup', 'Stew']);
    });

    it('reuses a just-revealed dish rather than exceed 300 points', async () => {
        await createDishes(2);
        const api = await server.createClient();
        await voteOnNextMatchup(api);
        await server.factories.createDish({title: 'Near', rating: 1500});
        await server.factories.createDish({title: 'Far', rating: 2500});

        expect(getTitles(await getMatchup(api))).not.toContain('Far');
    });

    it('does not repeat a skipped pair in another pool', async () => {
        await createDishInCity('Soup', PORTLAND_OREGON);
        await createDishInCity('Stew', PORTLAND_OREGON);
        const api = await server.createClient({cityId: PORTLAND_OREGON});

        await skipMatchup(api, await getMatchup(api, 'worldwide'));

        expect(await getMatchup(api, 'regional')).toBeNull();
    });

    it('returns 404 for an unknown competition', async () => {
        const api = await server.createClient();

        expect((await api.get(`/matchups/next?pool=${crypto.randomUUID()}`)).status).toBe(404);
    });
});

describe('the regional pool', () => {
    it("contains only dishes from the voter's region", async () => {
        await createDishInCity('Chowder', BURLINGTON_VERMONT);
        await createDishInCity('Soup', PORTLAND_OREGON);
        const api = await server.createClient({cityId: SALEM_OREGON});

        expect(await getMatchup(api, 'regional')).toBeNull();
    });

    it('gains the dishes of a member who moves in', async () => {
        const mover = await server.factories.createUser({cityId: BURLINGTON_VERMONT});
        await server.factories.createDish({title: 'Chowder', ownerId: mover.id});
        await createDishInCity('Soup', PORTLAND_OREGON);

        await server.getClient(mover).patch('/me', {cityId: SALEM_OREGON});

        const api = await server.createClient({cityId: PORTLAND_OREGON});
        expect(getTitles(await getMatchup(api, 'regional'))).toEqual(['Chowder', 'Soup']);
    });

    it('returns 409 to a voter without a location', async () => {
        const api = await server.createClient();

        expect((await api.get('/matchups/next?pool=regional')).body).toMatchObject({
            statusCode: 409,
            code: 'location_required',
        });
    });
});

describe('a pending matchup', () => {
    it('is returned to every parallel request', async () => {
        await createDishes(6);
        const api = await server.createClient();

        const matchups = await Promise.all(Array.from({length: 10}, () => getMatchup(api)));

        expect(matchups).toEqual(Array(10).fill(matchups[0]));
    });

    it('is replaced when one of its dishes is hidden', async () => {
        const dishes = await createDishes(3);
        const api = await server.createClient();
        const {left} = await getMatchup(api);

        await server.factories.setDishStatus(
            dishes.find(dish => dish.title === left.title),
            'hidden',
        );

        expect(getTitles(await getMatchup(api))).not.toContain(left.title);
    });

    it('cannot be voted on once it was voided, even after its dish returns', async () => {
        const [dish] = await createDishes(2);
        const api = await server.createClient();
        const matchup = await getMatchup(api);
        await server.factories.setDishStatus(dish, 'hidden');
        await getMatchup(api);
        await server.factories.setDishStatus(dish, 'live');

        expect((await castVote(api, matchup)).status).toBe(409);
    });

    it('is offered in another pool that has no other pair', async () => {
        await createDishInCity('Soup', PORTLAND_OREGON);
        await createDishInCity('Stew', PORTLAND_OREGON);
        const api = await server.createClient({cityId: PORTLAND_OREGON});

        const matchup = await getMatchup(api, 'worldwide');

        expect(await getMatchup(api, 'regional')).toEqual(matchup);
    });
});

describe('the daily limit', () => {
    async function createVoterWithAnsweredMatchups(count) {
        const {id: voterId, api} = await server.createUserWithClient({cityId: PORTLAND_OREGON});
        await server.database.execute(sql`
            INSERT INTO matchups (voter_id, pool_key, left_dish_id, right_dish_id, status, created_at)
            SELECT ${voterId}, 'worldwide', gen_random_uuid(), gen_random_uuid(), 'answered', ${server.clock.getNow()}
            FROM generate_series(1, ${count})`);
        const dishes = await Promise.all(['A', 'B', 'C', 'D'].map(title => createDishInCity(title, PORTLAND_OREGON)));
        return {api, dishes};
    }

    it('is reached with a skip as the 200th matchup', async () => {
        const {api} = await createVoterWithAnsweredMatchups(199);

        await skipMatchup(api, await getMatchup(api));

        expect((await api.get('/matchups/next')).body).toEqual({
            matchup: null,
            dailyLimit: {answeredCount: 200, maxCount: 200, isReached: true, resetsAt: '2030-05-16T00:00:00.000Z'},
        });
    });

    it('holds for parallel requests to two pools', async () => {
        const {api} = await createVoterWithAnsweredMatchups(199);

        const matchups = await Promise.all([getMatchup(api, 'worldwide'), getMatchup(api, 'regional')]);

        expect(new Set(matchups.map(matchup => matchup.id)).size).toBe(1);
    });

    it('does not count a voided matchup', async () => {
        const {api, dishes} = await createVoterWithAnsweredMatchups(199);
        const {left} = await getMatchup(api);

        await server.factories.setDishStatus(
            dishes.find(dish => dish.title === left.title),
            'deleted',
        );

        expect(await getMatchup(api)).not.toBeNull();
    });

    it.each([
        ['2030-05-15T23:59:59.999Z', true],
        ['2030-05-16T00:00:00.000Z', false],
    ])('at %s has isReached %s', async (time, isReached) => {
        const {api} = await createVoterWithAnsweredMatchups(200);

        server.clock.freezeTime(time);

        expect((await api.get('/matchups/next')).body.dailyLimit.isReached).toBe(isReached);
    });
});

it('serves another pair when a dish is deleted between its selection and the response', async () => {
    const owner = await server.factories.createUser();
    const deletedDish = await server.factories.createDish({ownerId: owner.id});
    const soup = await server.factories.createDish({title: 'Soup'});
    await server.factories.createDish({title: 'Stew'});
    const api = await server.createClient();
    vi.spyOn(server.app.get(PairingRepository), 'findPair').mockImplementationOnce(async () => {
        await server.getClient(owner).delete(`/dishes/${deletedDish.id}`);
        return [deletedDish.id, soup.id];
    });

    expect(getTitles(await getMatchup(api))).toEqual(['Soup', 'Stew']);
});
