import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {CompetitionFactories} from '../dev/competition-factories.js';
import type {ApiResponse} from './support/api-client.js';
import {PORTLAND_OREGON, SALEM_OREGON} from './support/cities.js';
import {createModerator, listOpenCases, postAction, postReport} from './support/moderation.js';
import {setUpTestServer} from './support/test-server.js';

const CHEF_COUNT = 12;
const FIRST_DELETED_INDEX = 8;
const ROUND_COUNT = 12;

const server = setUpTestServer();

/** Each chef has one dish, entered in every competition. */
async function createChefs(competitionIds: string[]) {
    const factories = new CompetitionFactories(server.app);
    return Promise.all(
        range(CHEF_COUNT).map(async () => {
            const user = await server.factories.createUser({cityId: PORTLAND_OREGON});
            const dish = await server.factories.createDish({ownerId: user.id});
            const entries = await Promise.all(
                competitionIds.map(competitionId => factories.createEntry({competitionId, dish})),
            );
            return {id: user.id, api: server.getClient(user), dishId: dish.id, entryId: entries[0]!.id};
        }),
    );
}

/** Runs votes, reports, moderation, withdrawals, blocks, moves and deletions at once, and returns every response. */
async function runMixedRequests(): Promise<ApiResponse[]> {
    const factories = new CompetitionFactories(server.app);
    const competitionIds = [(await factories.createCompetition()).id, (await factories.createCompetition()).id];
    const pools = ['worldwide', 'regional', ...competitionIds];
    const chefs = await createChefs(competitionIds);
    const moderator = await createModerator(server);
    const responses: ApiResponse[] = [];

    async function recordResponse(request: Promise<ApiResponse>) {
        const response = await request;
        responses.push(response);
        return response.body;
    }

    async function castVotes({api}: (typeof chefs)[number]) {
        for (const round of range(ROUND_COUNT)) {
            const {matchup} = await recordResponse(api.get(`/matchups/next?pool=${pools[round % pools.length]}`));
            if (matchup) {
                await recordResponse(api.post('/votes', {matchupId: matchup.id, choice: 'left'}));
            }
        }
    }

    async function changeAccount({api, dishId, entryId}: (typeof chefs)[number], index: number) {
        const peer = chefs[index % 2 === 0 ? index + 1 : index - 1]!;
        await recordResponse(api.post('/threads', {peerId: peer.id}));
        await recordResponse(api.put(`/users/${peer.id}/follow`));
        await recordResponse(postReport(api, 'dish', chefs[index % 3]!.dishId));
        await recordResponse(api.delete(`/entries/${entryId}`));
        await recordResponse(api.post(`/competitions/${competitionIds[0]}/entries`, {dishId}));
        await recordResponse(api.patch('/me', {displayName: `renamed_${index}`, cityId: SALEM_OREGON}));
        await recordResponse(api.put(`/users/${peer.id}/block`));
        await recordResponse(api.delete(`/users/${peer.id}/block`));
        if (index >= FIRST_DELETED_INDEX) {
            await recordResponse(api.delete('/me'));
        }
    }

    async function moderateCases() {
        for (const type of ['hide', 'suspend', 'dismiss', 'suspend', 'hide', 'dismiss']) {
            const cases = await listOpenCases(moderator);
            await Promise.all(cases.map(({id}) => recordResponse(postAction(moderator, id, type))));
            const actions = await moderator.getAllItems('/moderation/actions');
            await Promise.all(actions.map(({id}) => recordResponse(moderator.post(`/moderation/actions/${id}/undo`))));
            await server.runJob('send-rank-alerts');
        }
    }

    const activities = chefs.map((chef, index) => Promise.all([castVotes(chef), changeAccount(chef, index)]));

    async function purgeDeletedChefs() {
        await Promise.all(activities.slice(FIRST_DELETED_INDEX));
        await Promise.all(chefs.slice(FIRST_DELETED_INDEX).map(({id}) => server.runJob('purge-user', {userId: id})));
    }

    await Promise.all([...activities, moderateCases(), purgeDeletedChefs()]);
    return responses;
}

it('answers concurrent requests of different features without a deadlock', {timeout: 120_000}, async () => {
    const responses = await runMixedRequests();

    expect(responses.filter(({status}) => status >= 500)).toEqual([]);
});

it('keeps the rating counts equal to the ranked rows under those requests', {timeout: 120_000}, async () => {
    await runMixedRequests();

    const differences = await server.database.queryRows(sql`
        SELECT subject_type, league_key, rounded_rating FROM (
            SELECT subject_type::text, league_key, rounded_rating, count FROM rating_counts
            UNION ALL
            SELECT 'dish', unnest(get_league_keys(region_id, season_id)), round_rating(rating), -1
            FROM dishes WHERE status = 'live' AND is_owner_active
            UNION ALL
            SELECT 'chef', league_key, round_rating(rating), -1 FROM chef_ratings
            UNION ALL
            SELECT 'entry', 'competition:' || competition_id, round_rating(rating), -1
            FROM entries WHERE status = 'active'
            UNION ALL
            SELECT 'entry_total', 'competition:' || competition_id, 0, -1 FROM entries WHERE status = 'active'
        ) counts
        GROUP BY subject_type, league_key, rounded_rating HAVING sum(count) <> 0`);
    expect(differences).toEqual([]);
});
