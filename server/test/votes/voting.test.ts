import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {setUpTestServer} from '../support/test-server.js';
import {castVote, getMatchup, skipMatchup, voteOnNextMatchup} from '../support/voting.js';

const server = setUpTestServer();

async function serveMatchup({soupRating = 1500, stewRating = 1500} = {}) {
    const soup = await server.factories.createDish({title: 'Soup', rating: soupRating});
    const stew = await server.factories.createDish({title: 'Stew', rating: stewRating});
    const voter = await server.factories.createUser();
    const api = server.getClient(voter);
    return {soup, stew, voter, api, matchup: await getMatchup(api)};
}

function getDishRow(dish) {
    return server.database.queryRow<any>(
        sql`SELECT rating, wins, losses, first_vote_at FROM dishes WHERE id = ${dish.id}`,
    );
}

async function getChefRating(userId) {
    const row = await server.database.queryOptionalRow<any>(sql`
        SELECT rating FROM chef_ratings WHERE user_id = ${userId} AND league_key = 'worldwide'`);
    return row?.rating;
}

describe('a vote', () => {
    it('moves equal ratings to 1516 and 1484', async () => {
        const {api, matchup} = await serveMatchup();

        const {body} = await api.post('/votes', {matchupId: matchup.id, choice: 'right'});

        expect(body.result).toMatchObject({
            winner: 'right',
            right: {rating: 1516, ratingChange: 16, wins: 1, losses: 0, winRate: 1},
            left: {rating: 1484, ratingChange: -16, wins: 0, losses: 1, winRate: 0},
        });
    });

    it('reveals the owner of each side', async () => {
        const {api, matchup, soup, stew} = await serveMatchup();

        const {result} = (await castVote(api, matchup, 'Soup')).body;

        const loser = result.winner === 'left' ? result.right : result.left;
        expect([result[result.winner].owner.id, loser.owner.id]).toEqual([soup.ownerId, stew.ownerId]);
    });

    it('stores the rating unrounded', async () => {
        const {api, matchup, soup} = await serveMatchup({stewRating: 1700});

        await castVote(api, matchup, 'Soup');

        expect((await getDishRow(soup)).rating).toBeCloseTo(1524.3119, 4);
    });

    it('uses the ratings at the time of the vote, not of serving', async () => {
        const {api, matchup, soup} = await serveMatchup();
        await voteOnNextMatchup(await server.createClient(), 'Soup');

        await castVote(api, matchup, 'Soup');

        expect((await getDishRow(soup)).rating).toBeCloseTo(1530.5305, 4);
    });

    it('sets firstVoteAt on the winner and the loser', async () => {
        const {api, matchup, soup, stew} = await serveMatchup();
        server.clock.freezeTime('2030-05-15T13:00:00Z');

        await castVote(api, matchup);

        const firstVoteTimes = [(await getDishRow(soup)).firstVoteAt, (await getDishRow(stew)).firstVoteAt];
        expect(firstVoteTimes).toEqual([server.clock.getNow(), server.clock.getNow()]);
    });

    it('returns the first result when repeated with another choice after later votes', async () => {
        const {api, matchup} = await serveMatchup();
        const first = await castVote(api, matchup, 'Soup');
        await voteOnNextMatchup(await server.createClient());

        const repeated = await castVote(api, matchup, 'Stew');

        expect(repeated.body).toEqual(first.body);
    });

    it("returns 404 for another voter's matchup", async () => {
        const {matchup} = await serveMatchup();

        const response = await castVote(await server.createClient(), matchup);

        expect(response.status).toBe(404);
    });

    it.each([
        ['hidden', ({soup}) => server.factories.setDishStatus(soup, 'hidden')],
        ['deleted', ({soup}) => server.factories.setDishStatus(soup, 'deleted')],
        ['blocked by the voter', ({soup, voter}) => server.factories.createBlock(voter.id, soup.ownerId)],
        ['blocked by its owner', ({soup, voter}) => server.factories.createBlock(soup.ownerId, voter.id)],
        ['suspended with its owner', ({soup}) => server.factories.setUserStatus(soup.ownerId, 'suspended')],
    ])('returns 409 when a dish was %s after serving', async (_description, removeDish) => {
        const served = await serveMatchup();
        await removeDish(served);

        const response = await castVote(served.api, served.matchup);

        expect(response).toMatchObject({status: 409, body: {code: 'matchup_unavailable'}});
    });

    it('returns 403 with the reason to a suspended voter', async () => {
        const {api, matchup, voter} = await serveMatchup();
        await server.factories.setUserStatus(voter.id, 'suspended');

        const {body} = await castVote(api, matchup);

        expect(body).toMatchObject({
            statusCode: 403,
            code: 'account_suspended',
            details: {reason: 'Posting restaurant photos'},
        });
    });
});

describe('a skip', () => {
    it('reveals nothing', async () => {
        const {api, matchup} = await serveMatchup();

        expect((await skipMatchup(api, matchup)).body).toEqual({result: null});
    });

    it('changes no dish', async () => {
        const {api, matchup, soup} = await serveMatchup();

        await skipMatchup(api, matchup);

        expect(await getDishRow(soup)).toEqual({rating: 1500, wins: 0, losses: 0, firstVoteAt: null});
    });

    it('cannot be turned into a vote', async () => {
        const {api, matchup} = await serveMatchup();
        await skipMatchup(api, matchup);

        expect((await castVote(api, matchup)).body).toEqual({result: null});
    });
});

describe('the chef rating', () => {
    it('is the mean of the five best live dishes', async () => {
        const {id: ownerId} = await server.factories.createUser();
        for (const rating of [1000, 1400, 1500, 1600, 1700, 1800]) {
            await server.factories.createDish({ownerId, rating});
        }
        await server.factories.createDish({ownerId, rating: 2500, status: 'hidden'});

        expect(await getChefRating(ownerId)).toBe(1600);
    });

    it('follows a vote', async () => {
        const {api, matchup, soup} = await serveMatchup();

        await castVote(api, matchup, 'Soup');

        expect(await getChefRating(soup.ownerId)).toBe(1516);
    });

    it('is absent once the last live dish is deleted', async () => {
        const dish = await server.factories.createDish();

        await server.factories.setDishStatus(dish, 'deleted');

        expect(await getChefRating(dish.ownerId)).toBeUndefined();
    });
});

describe('parallel votes', () => {
    it('count 20 copies of one vote once', async () => {
        const {api, matchup, soup} = await serveMatchup();

        const responses = await Promise.all(Array.from({length: 20}, () => castVote(api, matchup, 'Soup')));

        expect(new Set(responses.map(response => response.status))).toEqual(new Set([201]));
        expect(await getDishRow(soup)).toMatchObject({rating: 1516, wins: 1});
    });

    it('lose no update when 200 land in a pool of 20 dishes', async () => {
        const owners = await Promise.all(Array.from({length: 5}, () => server.factories.createUser()));
        await Promise.all(
            Array.from({length: 20}, (_, index) => server.factories.createDish({ownerId: owners[index % 5].id})),
        );
        const voters = await Promise.all(Array.from({length: 200}, () => server.factories.createUser()));

        const responses = await Promise.all(voters.map(voter => voteOnNextMatchup(server.getClient(voter))));

        expect(new Set(responses.map(response => response.status))).toEqual(new Set([201]));
        const totals = await server.database.queryRow(sql`
            SELECT sum(wins)::int AS wins, sum(losses)::int AS losses,
                max(abs(rating - 1500 - (
                    SELECT coalesce(sum(CASE WHEN winner_dish_id = dishes.id THEN rating_delta ELSE -rating_delta END), 0)
                    FROM votes WHERE dishes.id IN (winner_dish_id, loser_dish_id)
                ))) AS max_rating_error
            FROM dishes`);
        expect(totals).toEqual({wins: 200, losses: 200, maxRatingError: expect.closeTo(0, 6)});
    });
});
