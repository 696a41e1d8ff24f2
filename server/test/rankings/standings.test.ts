import {range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';
import {BURLINGTON_VERMONT, PORTLAND_OREGON, SALEM_OREGON} from '../support/cities.js';
import {setUpTestServer} from '../support/test-server.js';
import {getRanks, getStandings} from './ranking-requests.js';

const server = setUpTestServer();

function createOregonUsers(count: number) {
    return Promise.all(range(count).map(() => server.factories.createUser({cityId: PORTLAND_OREGON})));
}

describe('GET /rankings', () => {
    it('gives equal rounded ratings one rank, and skips the next', async () => {
        const api = await server.createClient();
        await server.factories.createDish({title: 'Soup', rating: 1600.4});
        await server.factories.createDish({title: 'Stew', rating: 1599.5});
        await server.factories.createDish({title: 'Pie', rating: 1599.4});

        expect(await getRanks(api)).toEqual([
            [1, 'Soup'],
            [1, 'Stew'],
            [3, 'Pie'],
        ]);
    });

    it('keeps ranks across a page boundary inside a tie', async () => {
        const api = await server.createClient();
        await Promise.all([1600, 1600, 1600, 1500].map(rating => server.factories.createDish({rating})));

        const first = (await api.get('/rankings?limit=2')).body;
        const second = await getStandings(api, `limit=2&cursor=${first.nextCursor}`);

        const standings = [...first.items, ...second];
        expect(standings.map(({rank}) => rank)).toEqual([1, 1, 1, 4]);
        expect(new Set(standings.map(({dish}) => dish.id)).size).toBe(4);
    });

    it.each(['dish', 'chef'])('hides a blocked %s without renumbering', async subject => {
        const {id: viewerId, api} = await server.createUserWithClient();
        const {ownerId} = await server.factories.createDish({rating: 1600});
        await server.factories.createDish({rating: 1500});
        await server.factories.createBlock(ownerId, viewerId);

        expect(await getStandings(api, `subject=${subject}`)).toMatchObject([{rank: 2}]);
    });

    it.each(['dish', 'chef'])('renumbers after a suspension removes a %s', async subject => {
        const api = await server.createClient();
        const {ownerId} = await server.factories.createDish({rating: 1600});
        await server.factories.createDish({rating: 1500});
        await server.factories.setUserStatus(ownerId, 'suspended');

        expect(await getStandings(api, `subject=${subject}`)).toMatchObject([{rank: 1, rating: 1500}]);
    });

    it('marks a dish with fewer than 5 decided matchups as provisional', async () => {
        const api = await server.createClient();
        await server.factories.createDish({rating: 1600, wins: 4});
        await server.factories.createDish({rating: 1500, wins: 3, losses: 2});

        expect(await getStandings(api)).toMatchObject([{isProvisional: true}, {isProvisional: false}]);
    });

    it("returns the viewer's best dish although it is not on the page", async () => {
        const {id: viewerId, api} = await server.createUserWithClient();
        await server.factories.createDish({rating: 1700});
        await server.factories.createDish({ownerId: viewerId, title: 'Soup', rating: 1600});
        await server.factories.createDish({ownerId: viewerId, title: 'Stew', rating: 1500});

        expect((await api.get('/rankings?limit=1')).body.ownStanding).toMatchObject({rank: 2, dish: {title: 'Soup'}});
    });

    it.each(['league=galaxy', 'subject=pan', 'cursor=abc', 'limit=0', 'seasonId=1'])(
        'returns 400 for %s',
        async query => {
            const api = await server.createClient();

            expect((await api.get(`/rankings?${query}`)).status).toBe(400);
        },
    );
});

describe('a regional league', () => {
    it('reports progress and no standings at 19 members', async () => {
        const [member] = await createOregonUsers(19);
        await server.factories.createDish({ownerId: member!.id});
        const api = server.getClient(member);

        expect((await api.get('/leagues')).body.regional).toMatchObject({memberCount: 19, isActive: false});
        expect(await getStandings(api, 'league=regional')).toEqual([]);
    });

    it("appears with the 20th member, and ranks only the region's dishes", async () => {
        const [member] = await createOregonUsers(19);
        await server.factories.createDish({ownerId: member!.id, title: 'Soup'});
        await server.factories.createDish({rating: 1700});
        const api = await server.createClient();

        await api.patch('/me', {cityId: SALEM_OREGON});

        expect(await getRanks(api, 'league=regional')).toEqual([[1, 'Soup']]);
    });

    it("gives a chef's profile a regional rank", async () => {
        const [member] = await createOregonUsers(20);
        await server.factories.createDish({ownerId: member!.id});
        await server.factories.createDish({rating: 1700});
        const api = await server.createClient();

        expect((await api.get(`/users/${member!.id}`)).body).toMatchObject({worldwideRank: 2, regionalRank: 1});
    });

    it('does not count a suspended member', async () => {
        const [member, suspended] = await createOregonUsers(20);
        await server.factories.setUserStatus(suspended!.id, 'suspended');

        expect((await server.getClient(member).get('/leagues')).body.regional.isActive).toBe(false);
    });

    it('loses the dishes of a member who moves away', async () => {
        const [member, mover] = await createOregonUsers(21);
        await server.factories.createDish({ownerId: mover!.id});

        await server.getClient(mover).patch('/me', {cityId: BURLINGTON_VERMONT});

        expect(await getStandings(server.getClient(member), 'league=regional')).toEqual([]);
    });

    it('returns 409 to a member without a location', async () => {
        const api = await server.createClient();

        expect((await api.get('/rankings?league=regional')).body.code).toBe('location_required');
    });
});

describe('GET /dishes/:id/rankings', () => {
    it('returns the rank in each league of the dish', async () => {
        const [member] = await createOregonUsers(20);
        const dish = await server.factories.createDish({ownerId: member!.id});
        await server.factories.createDish({rating: 1700});
        const api = await server.createClient();

        expect((await api.get(`/dishes/${dish.id}/rankings`)).body.leagues).toMatchObject([
            {league: 'worldwide', rank: 2},
            {league: 'regional', name: 'Oregon', rank: 1},
            {league: 'season', name: 'Q2 2030', rank: 2},
        ]);
    });

    it('returns 404 for the dish of a blocked member', async () => {
        const {id: viewerId, api} = await server.createUserWithClient();
        const dish = await server.factories.createDish();
        await server.factories.createBlock(viewerId, dish.ownerId);

        expect((await api.get(`/dishes/${dish.id}/rankings`)).status).toBe(404);
    });
});
