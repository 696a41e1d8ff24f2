import fc from 'fast-check';
import {expect, it} from 'vitest';
import {setUpTestServer} from '../support/test-server.js';
import {getMatchup, getTitles, skipMatchup} from '../support/voting.js';

const server = setUpTestServer();

const OWNER_RELATIONS = ['unrelated', 'unrelated', 'unrelated', 'voter', 'blockedByVoter', 'blocksVoter', 'suspended'];
const RUN_OPTIONS = {seed: 20_300_515, numRuns: 25};

const poolArbitrary = fc.array(
    fc.record({
        ownerIndex: fc.nat(OWNER_RELATIONS.length - 1),
        rating: fc.constantFrom(900, 1200, 1500, 1500, 1516.25, 1800, 1800.5, 2400),
        serveCount: fc.nat(3),
        status: fc.constantFrom('live', 'live', 'live', 'hidden'),
    }),
    {minLength: 2, maxLength: 10, size: 'max'},
);

async function createOwner(relation, voter) {
    if (relation === 'voter') {
        return voter;
    }
    const owner = await server.factories.createUser({status: relation === 'suspended' ? 'suspended' : 'active'});
    if (relation === 'blockedByVoter') {
        await server.factories.createBlock(voter.id, owner.id);
    }
    if (relation === 'blocksVoter') {
        await server.factories.createBlock(owner.id, voter.id);
    }
    return owner;
}

/** Skips matchups until none is left, and returns the served pairs as indexes into `dishes`. */
async function exhaustPool(dishes) {
    await server.reset();
    const voter = await server.factories.createUser();
    const owners = await Promise.all(OWNER_RELATIONS.map(relation => createOwner(relation, voter)));
    for (const [index, {ownerIndex, ...dish}] of dishes.entries()) {
        await server.factories.createDish({...dish, title: String(index), ownerId: owners[ownerIndex].id});
    }
    const api = server.getClient(voter);
    const pairs = [];
    for (let matchup = await getMatchup(api); matchup; matchup = await getMatchup(api)) {
        pairs.push(getTitles(matchup).map(Number));
        await skipMatchup(api, matchup);
    }
    return pairs;
}

function findPairsByBruteForce(dishes) {
    const indexes = [...dishes.keys()].filter(
        index => dishes[index].status === 'live' && OWNER_RELATIONS[dishes[index].ownerIndex] === 'unrelated',
    );
    return indexes.flatMap(first =>
        indexes
            .filter(second => first < second && dishes[first].ownerIndex !== dishes[second].ownerIndex)
            .map(second => [first, second]),
    );
}

it('serves exactly the pairs that brute force finds, each once', async () => {
    const property = fc.asyncProperty(poolArbitrary, async dishes => {
        const servedPairs = await exhaustPool(dishes);

        servedPairs.sort((first, second) => first[0] - second[0] || first[1] - second[1]);
        expect(servedPairs).toEqual(findPairsByBruteForce(dishes));
    });
    await fc.assert(property, RUN_OPTIONS);
});

it('serves every pair within 300 points before any wider pair', async () => {
    const property = fc.asyncProperty(poolArbitrary, async dishes => {
        const servedPairs = await exhaustPool(dishes);

        const isWide = servedPairs.map(
            ([first, second]) => Math.abs(dishes[first].rating - dishes[second].rating) > 300,
        );
        expect(isWide).toEqual(isWide.toSorted((first, second) => Number(first) - Number(second)));
    });
    await fc.assert(property, RUN_OPTIONS);
});
