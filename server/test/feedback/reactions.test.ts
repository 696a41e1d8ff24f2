import {range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';
import type {ApiClient} from '../support/api-client.js';
import {setUpTestServer} from '../support/test-server.js';
import {createDecidedMatchup, createVoter} from './decided-matchup.js';

const server = setUpTestServer();

function putReaction(api: ApiClient, dish, type = 'bold_idea') {
    return api.put(`/dishes/${dish.id}/reaction`, {type});
}

async function getNonzeroTotals(api: ApiClient, dish) {
    const {body} = await api.get(`/dishes/${dish.id}/reactions`);
    return body.totals.filter(total => total.count !== 0);
}

describe('reactions', () => {
    it('gives the owner totals and nothing about the voters', async () => {
        const {winner, winnerApi, voterApi} = await createDecidedMatchup(server);
        await putReaction(voterApi, winner);
        await putReaction((await createVoter(server, winner.title)).voterApi, winner);

        expect((await winnerApi.get(`/dishes/${winner.id}/reactions`)).body).toEqual({
            totals: [
                {type: 'beautiful_plating', count: 0},
                {type: 'great_story', count: 0},
                {type: 'bold_idea', count: 2},
                {type: 'would_cook', count: 0},
            ],
            ownReaction: null,
            isPickedByViewer: false,
        });
    });

    it("replaces the voter's earlier reaction", async () => {
        const {winner, voterApi} = await createDecidedMatchup(server);
        await putReaction(voterApi, winner, 'great_story');

        const {body} = await putReaction(voterApi, winner, 'would_cook');

        expect(body.ownReaction).toBe('would_cook');
        expect(await getNonzeroTotals(voterApi, winner)).toEqual([{type: 'would_cook', count: 1}]);
    });

    it('counts a voter once under parallel requests', async () => {
        const {winner, voterApi} = await createDecidedMatchup(server);

        await Promise.all(range(8).map(() => putReaction(voterApi, winner)));

        expect(await getNonzeroTotals(voterApi, winner)).toEqual([{type: 'bold_idea', count: 1}]);
    });

    it('lowers the total when the reaction is removed', async () => {
        const {winner, voterApi} = await createDecidedMatchup(server);
        await putReaction(voterApi, winner);

        await voterApi.delete(`/dishes/${winner.id}/reaction`);

        expect(await getNonzeroTotals(voterApi, winner)).toEqual([]);
    });

    it('returns 403 for the dish that the voter did not pick', async () => {
        const {loser, voterApi} = await createDecidedMatchup(server);

        expect((await putReaction(voterApi, loser)).status).toBe(403);
    });

    it('returns 403 to a user who has not voted', async () => {
        const {winner, loserApi} = await createDecidedMatchup(server);

        expect((await putReaction(loserApi, winner)).status).toBe(403);
    });

    it('returns 400 for a type that is not a preset', async () => {
        const {winner, voterApi} = await createDecidedMatchup(server);

        expect((await putReaction(voterApi, winner, 'too_salty')).status).toBe(400);
    });

    it('keeps the totals when the owner blocks the voter', async () => {
        const {winner, winnerApi, voter, voterApi} = await createDecidedMatchup(server);
        await putReaction(voterApi, winner);

        await server.factories.createBlock(winner.ownerId, voter.id);

        expect(await getNonzeroTotals(winnerApi, winner)).toEqual([{type: 'bold_idea', count: 1}]);
    });

    it('leaves the rating unchanged', async () => {
        const {winner, voterApi} = await createDecidedMatchup(server);

        await putReaction(voterApi, winner);

        expect((await voterApi.get(`/dishes/${winner.id}`)).body).toMatchObject({rating: 1516, wins: 1, losses: 0});
    });
});
