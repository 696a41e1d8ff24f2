import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {TAKE_SNAPSHOT_JOB} from '../../src/rankings/snapshots.service.js';
import {FINALIZE_SEASONS_JOB} from '../../src/seasons/seasons.service.js';
import {setUpTestServer} from '../support/test-server.js';
import {voteOnNextMatchup} from '../support/voting.js';
import {getRanks, getStandings} from './ranking-requests.js';

const server = setUpTestServer();

/** Q4 2030 ends with Soup ahead of Stew, and the clock is at the start of Q1 2031. */
async function endSeason() {
    server.clock.freezeTime('2030-12-31T23:59:59.999Z');
    const soupOwner = await server.factories.createUser();
    const soup = await server.factories.createDish({ownerId: soupOwner.id, title: 'Soup', rating: 1510, wins: 1});
    const stew = await server.factories.createDish({title: 'Stew', rating: 1500});
    server.clock.freezeTime('2031-01-01T00:00:00Z');
    await server.runJob(FINALIZE_SEASONS_JOB);
    const viewer = await server.factories.createUser();
    const api = server.getClient(viewer);
    const {pastSeasons} = (await api.get('/leagues')).body;
    return {soup, soupOwner, stew, viewer, api, query: `league=season&seasonId=${pastSeasons[0].id}`};
}

describe('a season', () => {
    it('is a calendar quarter that is created automatically', async () => {
        const {api} = await endSeason();

        expect((await api.get('/leagues')).body).toMatchObject({
            currentSeason: {name: 'Q1 2031', endsAt: '2031-04-01T00:00:00.000Z', isFinal: false},
            pastSeasons: [{name: 'Q4 2030', isFinal: true}],
        });
    });

    it('ranks only the dishes posted during it', async () => {
        const {api} = await endSeason();
        await server.factories.createDish({title: 'Pie', rating: 1400});

        expect(await getRanks(api, 'league=season')).toEqual([[1, 'Pie']]);
    });

    it('rates a chef by the dishes posted during it', async () => {
        const {soup, api} = await endSeason();
        await server.factories.createDish({ownerId: soup.ownerId, rating: 1400});

        expect(await getStandings(api, 'league=season&subject=chef')).toMatchObject([{rating: 1400}]);
    });

    it('returns 404 for an unknown id', async () => {
        const {soup, api} = await endSeason();

        expect((await api.get(`/rankings?league=season&seasonId=${soup.id}`)).status).toBe(404);
    });
});

describe('final standings', () => {
    it('ignore later votes, also when the job runs again', async () => {
        const {api, query} = await endSeason();

        await voteOnNextMatchup(api, 'Stew');
        await server.runJob(FINALIZE_SEASONS_JOB);

        expect(await getStandings(api, query)).toMatchObject([
            {rank: 1, rating: 1510, isFinal: true, dish: {title: 'Soup', wins: 1, losses: 0}},
            {rank: 2, rating: 1500},
        ]);
    });

    it('hide a deleted dish without renumbering', async () => {
        const {soup, api, query} = await endSeason();

        await server.factories.setDishStatus(soup, 'deleted');

        expect(await getRanks(api, query)).toEqual([[2, 'Stew']]);
    });

    describe.each(['dish', 'chef'])('of subject %s', subject => {
        it('hide a blocked member without renumbering', async () => {
            const {soup, viewer, api, query} = await endSeason();

            await server.factories.createBlock(soup.ownerId, viewer.id);

            expect(await getStandings(api, `${query}&subject=${subject}`)).toMatchObject([{rank: 2}]);
        });

        it('hide a suspended member without renumbering', async () => {
            const {soup, api, query} = await endSeason();

            await server.factories.setUserStatus(soup.ownerId, 'suspended');

            expect(await getStandings(api, `${query}&subject=${subject}`)).toMatchObject([{rank: 2}]);
        });

        it('hide a deleted account without renumbering', async () => {
            const {soupOwner, api, query} = await endSeason();

            await server.getClient(soupOwner).delete('/me');

            expect(await getStandings(api, `${query}&subject=${subject}`)).toMatchObject([{rank: 2}]);
        });
    });

    it("appear among a dish's rankings", async () => {
        const {stew, api} = await endSeason();

        const {body} = await api.get(`/dishes/${stew.id}/rankings`);

        expect(body.leagues.at(-1)).toMatchObject({name: 'Q4 2030', rank: 2, isFinal: true});
    });
});

describe('deleting an account', () => {
    it('removes the stored standings of the user and their dishes', async () => {
        const {soupOwner, stew} = await endSeason();
        await server.runJob(TAKE_SNAPSHOT_JOB);

        await server.getClient(soupOwner).delete('/me');

        const rows = await server.database.queryRows<{subjectId: string}>(sql`
            SELECT subject_id FROM weekly_standings UNION SELECT subject_id FROM season_standings`);
        expect(new Set(rows.map(row => row.subjectId))).toEqual(new Set([stew.id, stew.ownerId]));
    });
});
