import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import type {ApiClient} from '../support/api-client.js';
import {setUpTestServer} from '../support/test-server.js';
import {createDecidedMatchup} from './decided-matchup.js';

const server = setUpTestServer();

async function createFeedback() {
    const matchup = await createDecidedMatchup(server);
    const path = `/dishes/${matchup.winner.id}`;
    await matchup.winnerApi.patch(path, {recipe: {ingredients: 'Noodles', method: 'Boil.'}});
    await matchup.voterApi.put(`${path}/bookmark`);
    await matchup.voterApi.put(`${path}/reaction`, {type: 'bold_idea'});
    expect(await countFeedbackRows()).toEqual({recipes: 1, bookmarks: 1, reactions: 1, reactionTotal: 1});
    return matchup;
}

function countFeedbackRows() {
    return server.database.queryRow(sql`
        SELECT (SELECT count(*)::int FROM recipes) AS recipes,
            (SELECT count(*)::int FROM bookmarks) AS bookmarks,
            (SELECT count(*)::int FROM reactions) AS reactions,
            (SELECT sum(count)::int FROM reaction_counts) AS reaction_total`);
}

async function purgeAccount(api: ApiClient) {
    await api.delete('/me');
    await server.runQueuedJobs();
}

describe('purging a voter', () => {
    it('removes their bookmarks and reactions, and lowers the totals', async () => {
        const {voterApi} = await createFeedback();

        await purgeAccount(voterApi);

        expect(await countFeedbackRows()).toEqual({recipes: 1, bookmarks: 0, reactions: 0, reactionTotal: 0});
    });

    it("keeps their vote in the owner's matchup history", async () => {
        const {winner, winnerApi, voterApi} = await createFeedback();

        await purgeAccount(voterApi);

        expect((await winnerApi.get(`/dishes/${winner.id}/matchups`)).body.items).toMatchObject([{ratingChange: 16}]);
    });
});

describe('purging an owner', () => {
    it('removes the recipe, bookmarks, reactions and totals of their dish', async () => {
        const {winnerApi} = await createFeedback();

        await purgeAccount(winnerApi);

        expect(await countFeedbackRows()).toEqual({recipes: 0, bookmarks: 0, reactions: 0, reactionTotal: null});
    });

    it('removes their matchups from both histories', async () => {
        const {loser, winnerApi, loserApi, voterApi} = await createFeedback();

        await purgeAccount(winnerApi);

        expect((await voterApi.get('/me/votes')).body.items).toEqual([]);
        expect((await loserApi.get(`/dishes/${loser.id}/matchups`)).body.items).toEqual([]);
    });
});
