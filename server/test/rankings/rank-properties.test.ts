import {mean, range} from 'es-toolkit';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {TAKE_SNAPSHOT_JOB} from '../../src/rankings/snapshots.service.js';
import {BURLINGTON_VERMONT, PORTLAND_OREGON} from '../support/cities.js';
import {setUpTestServer} from '../support/test-server.js';
import {castVote, getMatchup} from '../support/voting.js';
import {getStandings} from './ranking-requests.js';

const server = setUpTestServer();

const CHEF_COUNT = 4;
const chefIndex = fc.nat(CHEF_COUNT - 1);
const operationArbitrary = fc.oneof(
    {
        weight: 5,
        // Quarter points in a narrow range, so that ties and rounding boundaries are frequent.
        arbitrary: fc.record({type: fc.constant('post'), chefIndex, quarterPoints: fc.integer({min: 5980, max: 6020})}),
    },
    {weight: 4, arbitrary: fc.record({type: fc.constant('vote'), chefIndex})},
    {weight: 1, arbitrary: fc.record({type: fc.constant('delete'), chefIndex})},
    {
        weight: 2,
        arbitrary: fc.record({
            type: fc.constant('move'),
            chefIndex,
            cityId: fc.constantFrom(PORTLAND_OREGON, BURLINGTON_VERMONT, null),
        }),
    },
);

interface RatedDish {
    id: string;
    ownerId: string;
    rating: number;
    regionId: string | null;
}

async function applyOperation(operation, chefs) {
    const chef = chefs[operation.chefIndex];
    const api = server.getClient(chef);
    if (operation.type === 'post') {
        await server.factories.createDish({ownerId: chef.id, rating: operation.quarterPoints / 4});
    } else if (operation.type === 'vote') {
        const matchup = await getMatchup(api);
        await (matchup && castVote(api, matchup));
    } else if (operation.type === 'delete') {
        const [dish] = (await api.get(`/users/${chef.id}/dishes`)).body.items;
        await (dish && api.delete(`/dishes/${dish.id}`));
    } else {
        await api.patch('/me', {cityId: operation.cityId});
    }
}

function calculateChefRatings(dishes: RatedDish[]) {
    return [...new Set(dishes.map(dish => dish.ownerId))].map(id => {
        const ratings = dishes.filter(dish => dish.ownerId === id).map(dish => dish.rating);
        return {id, rating: mean(ratings.sort((first, second) => second - first).slice(0, 5))};
    });
}

function calculateRanks(subjects: {id: string; rating: number}[]) {
    return Object.fromEntries(
        subjects.map(({id, rating}) => {
            const higherCount = subjects.filter(other => Math.round(other.rating) > Math.round(rating)).length;
            return [id, {rank: higherCount + 1, rating: Math.round(rating), movement: 0}];
        }),
    );
}

async function fetchRanks(api, query: string) {
    const standings = await getStandings(api, `${query}&limit=100`);
    return Object.fromEntries(
        standings.map(({dish, chef, rank, rating, movement}) => [(dish ?? chef).id, {rank, rating, movement}]),
    );
}

it('matches a brute-force calculation of live and snapshot ranks in every league', {timeout: 120_000}, async () => {
    await server.database.execute(sql`UPDATE regions SET min_members = 1`);
    const operationsArbitrary = fc.array(operationArbitrary, {minLength: 20, maxLength: 70, size: 'max'});
    const property = fc.asyncProperty(operationsArbitrary, async operations => {
        await server.reset();
        const chefs = await Promise.all(range(CHEF_COUNT).map(() => server.factories.createUser()));
        for (const operation of operations) {
            await applyOperation(operation, chefs);
        }
        await server.runJob(TAKE_SNAPSHOT_JOB);

        const api = await server.createClient({cityId: PORTLAND_OREGON});
        const dishes = await server.database.queryRows<RatedDish>(sql`
            SELECT dishes.id, owner_id, rating, users.region_id
            FROM dishes JOIN users ON users.id = owner_id WHERE dishes.status = 'live'`);
        const dishesByLeague = {
            worldwide: dishes,
            regional: dishes.filter(dish => dish.regionId === 'US.OR'),
            season: dishes,
        };
        for (const [league, leagueDishes] of Object.entries(dishesByLeague)) {
            expect(await fetchRanks(api, `league=${league}&subject=dish`)).toEqual(calculateRanks(leagueDishes));
            expect(await fetchRanks(api, `league=${league}&subject=chef`)).toEqual(
                calculateRanks(calculateChefRatings(leagueDishes)),
            );
        }
    });

    await fc.assert(property, {seed: 20300515, numRuns: 12, endOnFailure: true});
});
