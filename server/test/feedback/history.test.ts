import {describe, expect, it} from 'vitest';
import {setUpTestServer} from '../support/test-server.js';
import {getMatchup, skipMatchup, voteOnNextMatchup} from '../support/voting.js';
import {createDecidedMatchup, createVoter} from './decided-matchup.js';

const server = setUpTestServer();

describe('GET /me/votes', () => {
    it('reveals both chefs and the picked dish', async () => {
        const {winner, loser, winnerOwner, loserOwner, voterApi} = await createDecidedMatchup(server);

        expect((await voterApi.get('/me/votes')).body.items).toMatchObject([
            {
                winner: {id: winner.id, owner: {displayName: winnerOwner.displayName}},
                loser: {id: loser.id, owner: {displayName: loserOwner.displayName}},
                ownReaction: null,
            },
        ]);
    });

    it("includes the voter's reaction", async () => {
        const {winner, voterApi} = await createDecidedMatchup(server);
        await voterApi.put(`/dishes/${winner.id}/reaction`, {type: 'great_story'});

        expect((await voterApi.get('/me/votes')).body.items[0].ownReaction).toBe('great_story');
    });

    it("omits skipped and pending matchups, and other users' votes", async () => {
        await createDecidedMatchup(server);
        await server.factories.createDish();
        const api = await server.createClient();
        await skipMatchup(api, await getMatchup(api));
        await getMatchup(api);

        expect((await api.get('/me/votes')).body.items).toEqual([]);
    });

    it('pages from the newest vote to the oldest', async () => {
        const {voterApi} = await createDecidedMatchup(server);
        await server.factories.createDish();
        for (const durationMs of [60_000, 120_000]) {
            server.clock.advanceTime(durationMs);
            await voteOnNextMatchup(voterApi);
        }

        const times = (await voterApi.getAllItems('/me/votes?limit=1')).map(item => Date.parse(item.votedAt));

        expect(new Set(times).size).toBe(3);
        expect(times).toEqual(times.toSorted((first, second) => second - first));
    });

    it.each(['winner', 'loser'] as const)('omits a matchup whose %s is deleted', async role => {
        const matchup = await createDecidedMatchup(server);

        await matchup[`${role}Api`].delete(`/dishes/${matchup[role].id}`);

        expect((await matchup.voterApi.get('/me/votes')).body.items).toEqual([]);
    });
});

describe('GET /dishes/:id/matchups', () => {
    it('pages through wins and losses with their rating changes, newest first', async () => {
        const {winner, loser, winnerApi} = await createDecidedMatchup(server);
        for (const {title} of [winner, loser]) {
            server.clock.advanceTime(60_000);
            await createVoter(server, title);
        }

        expect(await winnerApi.getAllItems(`/dishes/${winner.id}/matchups?limit=1`)).toMatchObject([
            {opponent: {id: loser.id}, isWin: false, ratingChange: -19},
            {opponent: {id: loser.id}, isWin: true, ratingChange: 15},
            {opponent: {id: loser.id}, isWin: true, ratingChange: 16},
        ]);
    });

    it('gives the day of a vote, and neither its voter nor its time', async () => {
        const {winner, winnerApi} = await createDecidedMatchup(server);
        await createVoter(server, winner.title);

        const {body} = await winnerApi.get(`/dishes/${winner.id}/matchups?limit=1`);

        const [item] = body.items;
        expect(Object.keys(item)).toEqual(['matchupId', 'decidedOn', 'opponent', 'isWin', 'ratingChange']);
        expect(item.decidedOn).toBe(server.clock.getNow().toISOString().slice(0, 10));
        expect(JSON.parse(Buffer.from(body.nextCursor, 'base64url').toString())).toEqual([item.matchupId]);
    });

    it('keeps a matchup when the owner blocks its voter', async () => {
        const {winner, winnerApi, voter} = await createDecidedMatchup(server);

        await server.factories.createBlock(winner.ownerId, voter.id);

        expect((await winnerApi.get(`/dishes/${winner.id}/matchups`)).body.items).toHaveLength(1);
    });

    it.each([
        ['winner', 'loser'],
        ['loser', 'winner'],
    ] as const)('omits a matchup of the %s once the %s is hidden', async (ownRole, opponentRole) => {
        const matchup = await createDecidedMatchup(server);

        await server.factories.setDishStatus(matchup[opponentRole], 'hidden');

        expect((await matchup[`${ownRole}Api`].get(`/dishes/${matchup[ownRole].id}/matchups`)).body.items).toEqual([]);
    });

    it('returns 403 to anyone but the owner', async () => {
        const {winner, voterApi} = await createDecidedMatchup(server);

        expect((await voterApi.get(`/dishes/${winner.id}/matchups`)).status).toBe(403);
    });
});
