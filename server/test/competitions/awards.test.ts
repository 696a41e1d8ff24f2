import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {DomainEvents} from '../../src/common/domain-events.js';
import {EntryStatusService} from '../../src/entries/entry-status.service.js';
import {addReports, resolveFirstCase} from '../support/moderation.js';
import {getMatchup} from '../support/voting.js';
import {setUpCompetitionTests} from './competition-test-server.js';

const {server, createCompetition, createEntrants, listEntries, listRanks, listEvents} = setUpCompetitionTests();

const RECORDS = [1600, 1550, 1500, 1450].map(rating => ({rating, wins: 2, losses: 1}));
const ORIGINAL_RANKS = [
    ['Dish 1', 1],
    ['Dish 2', 2],
    ['Dish 3', 3],
    ['Dish 4', 4],
];

async function createStandings(state: 'open' | 'closed' = 'closed', records: object[] = RECORDS) {
    const {id} = await createCompetition({state});
    const entrants = await createEntrants(id, records);
    await server.runJob('advance-competitions');
    return {id, entrants, winner: entrants[0]};
}

async function listAwardRanks(entrants) {
    const api = await server.createClient();
    const responses = await Promise.all(entrants.map(({user}) => api.get(`/users/${user.id}/awards`)));
    return responses.map(({body}) => body.items?.[0]?.awardRank);
}

function syncEntries({user}) {
    return server.app.get(EntryStatusService).syncEntriesOfOwner(user.id);
}

async function disqualifyEntry({entryId}) {
    const admin = await server.createClient({role: 'admin'});
    await admin.put(`/admin/entries/${entryId}/disqualification`, {reason: 'A restaurant photo'});
}

describe('awards', () => {
    it('go to the top three', async () => {
        const {entrants} = await createStandings();

        expect(await listAwardRanks(entrants)).toEqual([1, 2, 3, undefined]);
    });

    it('need a win', async () => {
        const {id, entrants, winner} = await createStandings('closed', [{rating: 1516, wins: 1}, {}]);

        expect(await listAwardRanks(entrants)).toEqual([1, undefined]);
        expect((await winner.api.get(`/competitions/${id}`)).body.podium).toMatchObject([{id: winner.entryId}]);
    });

    it('do not exist before the close', async () => {
        const {id, winner} = await createStandings('open');

        expect(await listAwardRanks([winner])).toEqual([undefined]);
        expect((await winner.api.get(`/competitions/${id}`)).body).toMatchObject({
            podium: [],
            ownEntry: {awardRank: null},
        });
    });

    it('show on the dish', async () => {
        const {entrants, winner} = await createStandings();

        const {body} = await winner.api.get(`/dishes/${entrants[1].dish.id}/entries`);

        expect(body.entries).toMatchObject([{awardRank: 2, competition: {state: 'closed'}}]);
    });
});

it("a dish's entries return 404 to a moderator whom its owner has blocked", async () => {
    const {winner} = await createStandings();
    const moderator = await server.factories.createUser({role: 'moderator'});
    await server.factories.createBlock(winner.user.id, moderator.id);

    const {status} = await server.getClient(moderator).get(`/dishes/${winner.dish.id}/entries`);

    expect(status).toBe(404);
});

it('an auto-hidden entry keeps its rank and award, and hides its dish', async () => {
    const {id, winner} = await createStandings();
    await server.factories.setDishStatus(winner.dish, 'hidden');
    await server.database.execute(sql`UPDATE dishes SET is_under_review = true WHERE id = ${winner.dish.id}`);

    await syncEntries(winner);

    expect((await listEntries(id))[0]).toMatchObject({rank: 1, isUnderReview: true, dish: null});
    expect(await listAwardRanks([winner])).toEqual([1]);
});

describe.each([
    ['Hide', ({dish}, isApplied) => server.factories.setDishStatus(dish, isApplied ? 'hidden' : 'live')],
    ['Suspend', ({user}, isApplied) => server.factories.setUserStatus(user.id, isApplied ? 'suspended' : 'active')],
])("a moderator's %s", (_action, applyAction) => {
    async function moderateEntrant(entrant, isApplied = true) {
        await applyAction(entrant, isApplied);
        await syncEntries(entrant);
    }

    it('passes the awards on', async () => {
        const {entrants, winner} = await createStandings();

        await moderateEntrant(winner);

        expect(await listAwardRanks(entrants)).toEqual([undefined, 1, 2, 3]);
    });

    it('emits entryDisqualified once', async () => {
        const {id, winner} = await createStandings();

        await moderateEntrant(winner);
        await syncEntries(winner);

        expect(listEvents('entryDisqualified')).toEqual([
            {competitionId: id, dishId: winner.dish.id, ownerId: winner.user.id},
        ]);
    });

    it('restores the ranks when undone', async () => {
        const {id, winner} = await createStandings();
        await moderateEntrant(winner);

        await moderateEntrant(winner, false);

        expect(await listRanks(id)).toEqual(ORIGINAL_RANKS);
    });

    it("does not revert an admin's disqualification when undone", async () => {
        const {id, winner} = await createStandings();
        await moderateEntrant(winner);
        await disqualifyEntry(winner);

        await moderateEntrant(winner, false);

        expect((await listRanks(id))[0]).toEqual(['Dish 2', 1]);
    });
});

describe("an admin's disqualification", () => {
    it('passes the awards on', async () => {
        const {entrants, winner} = await createStandings();

        await disqualifyEntry(winner);

        expect(await listAwardRanks(entrants)).toEqual([undefined, 1, 2, 3]);
    });

    it('shows its reason to the owner only', async () => {
        const {entrants, winner} = await createStandings();
        const path = `/dishes/${winner.dish.id}/entries`;

        await disqualifyEntry(winner);

        expect((await winner.api.get(path)).body.entries).toMatchObject([
            {status: 'disqualified', disqualificationReason: 'A restaurant photo'},
        ]);
        expect((await entrants[1].api.get(path)).body.entries).toEqual([]);
    });

    it('emits entryDisqualified once when repeated', async () => {
        const {winner} = await createStandings();

        await Promise.all([disqualifyEntry(winner), disqualifyEntry(winner)]);

        expect(listEvents('entryDisqualified')).toHaveLength(1);
    });

    it('takes the entry out of the pool', async () => {
        const {id, winner} = await createStandings('open', [{}, {}]);

        await disqualifyEntry(winner);

        expect(await getMatchup(await server.createClient(), id)).toBeNull();
    });

    it('cannot be avoided by withdrawing and entering again', async () => {
        const {id, winner} = await createStandings('open', [{}]);
        await disqualifyEntry(winner);

        await winner.api.delete(`/entries/${winner.entryId}`);
        const {body} = await winner.api.post(`/competitions/${id}/entries`, {dishId: winner.dish.id});

        expect(body.code).toBe('entry_disqualified');
    });

    it('can be reverted', async () => {
        const {id, winner} = await createStandings();
        await disqualifyEntry(winner);
        const admin = await server.createClient({role: 'admin'});
        const {body} = await admin.get(`/admin/competitions/${id}/entries?status=disqualified`);

        await admin.delete(`/admin/entries/${body.items[0].id}/disqualification`);

        expect(await listRanks(id)).toEqual(ORIGINAL_RANKS);
    });

    it('restores the final ranks when reverted after the dish was deleted', async () => {
        const {id, winner} = await createStandings();
        await disqualifyEntry(winner);
        await winner.api.delete(`/dishes/${winner.dish.id}`);
        const admin = await server.createClient({role: 'admin'});

        await admin.delete(`/admin/entries/${winner.entryId}/disqualification`);

        expect(await listRanks(id)).toEqual(ORIGINAL_RANKS.slice(1));
    });

    it('lets the member enter another dish when reverted after the unjudged dish was deleted', async () => {
        const {id, winner} = await createStandings('open', [{}]);
        await disqualifyEntry(winner);
        await winner.api.delete(`/dishes/${winner.dish.id}`);
        const admin = await server.createClient({role: 'admin'});

        await admin.delete(`/admin/entries/${winner.entryId}/disqualification`);

        expect((await winner.api.get(`/competitions/${id}`)).body.refusalCode).toBeNull();
    });

    it('is possible for a member who blocked the admin', async () => {
        const {id, winner} = await createStandings();
        const admin = await server.factories.createUser({role: 'admin'});
        await server.factories.createBlock(winner.user.id, admin.id);

        const {body} = await server.getClient(admin).get(`/admin/competitions/${id}/entries`);

        expect(body.items[0].id).toBe(winner.entryId);
    });

    it('is possible for a suspended member whose deleted dish still holds a rank', async () => {
        const {id, winner} = await createStandings();
        const admin = await server.createClient({role: 'admin'});
        await winner.api.delete(`/dishes/${winner.dish.id}`);
        await addReports(server, 'user', winner.user.id);
        await resolveFirstCase(admin, 'suspend');

        const {body} = await admin.get(`/admin/competitions/${id}/entries`);

        expect(body.items[0]).toMatchObject({id: winner.entryId, rank: 1});
    });
});

describe('deletion', () => {
    async function markAccountDeleted({user}) {
        await server.factories.setUserStatus(user.id, 'deleted');
        await server.app.get(DomainEvents).emit('userDeleted', {userId: user.id});
    }

    it.each([
        ['a dish', ({api, dish}) => api.delete(`/dishes/${dish.id}`)],
        ['an account', markAccountDeleted],
        ["an account's rows", ({user}) => server.database.execute(sql`DELETE FROM users WHERE id = ${user.id}`)],
    ])('of %s leaves the final ranks and awards of others', async (_title, deleteWinner) => {
        const {id, entrants, winner} = await createStandings();

        await deleteWinner(winner);

        expect(await listRanks(id)).toEqual(ORIGINAL_RANKS.slice(1));
        expect(await listAwardRanks(entrants)).toEqual([undefined, 2, 3, undefined]);
    });

    it('of an account withdraws its running entries', async () => {
        const {id, winner} = await createStandings('open');

        await markAccountDeleted(winner);

        expect((await listRanks(id))[0]).toEqual(['Dish 2', 1]);
    });
});
