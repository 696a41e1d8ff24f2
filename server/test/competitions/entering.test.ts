import {rm} from 'node:fs/promises';
import {describe, expect, it} from 'vitest';
import {addMilliseconds, DAY_MS} from '../../src/common/time.js';
import {BURLINGTON_VERMONT, PORTLAND_OREGON} from '../support/cities.js';
import {generateVideo} from '../support/generate-media.js';
import {postDish, postPhotoDish, uploadContent} from '../support/uploads.js';
import {setUpCompetitionTests} from './competition-test-server.js';

const {server, createCompetition, createOwnerWithDish, createEntrants, listEntries} = setUpCompetitionTests();

function enterDish({api, dish}, competitionId: string) {
    return api.post(`/competitions/${competitionId}/entries`, {dishId: dish.id});
}

async function addDish(owner) {
    return {...owner, dish: await server.factories.createDish({ownerId: owner.user.id})};
}

describe('POST /competitions/:id/entries', () => {
    it('starts the entry at 1500, whatever the rating of the dish', async () => {
        const {id} = await createCompetition();

        const response = await enterDish(await createOwnerWithDish({}, {rating: 1700, wins: 9}), id);

        expect(response).toMatchObject({status: 201, body: {rating: 1500, wins: 0, losses: 0, rank: 1}});
    });

    it('returns 409 when the user already has an entry', async () => {
        const {id} = await createCompetition();
        const [owner] = await createEntrants(id, [{}]);

        expect(await enterDish(await addDish(owner), id)).toMatchObject({status: 409, body: {code: 'entry_exists'}});
    });

    it('accepts one of two parallel entries by one user', async () => {
        const {id} = await createCompetition();
        const owner = await createOwnerWithDish();
        const candidates = [owner, await addDish(owner)];

        const responses = await Promise.all(candidates.map(candidate => enterDish(candidate, id)));

        expect(responses.map(({status}) => status).sort((first, second) => first - second)).toEqual([201, 409]);
    });

    it.each([
        ['1 second before the start', -1000, 'competition_not_open'],
        ['at the start', 0, undefined],
        ['1 second before the last 48 hours', 5 * DAY_MS - 1000, undefined],
        ['48 hours before the end', 5 * DAY_MS, 'competition_entries_closed'],
        ['at the end', 7 * DAY_MS, 'competition_entries_closed'],
    ])('applies the entry period %s', async (_title, offsetMs, expectedCode) => {
        const {id, opensAt} = await createCompetition();
        server.clock.freezeTime(addMilliseconds(opensAt, offsetMs));

        const {status, body} = await enterDish(await createOwnerWithDish(), id);

        expect([status, body.code]).toEqual([expectedCode ? 409 : 201, expectedCode]);
    });

    it('refuses a dish posted 1 second before the start', async () => {
        const owner = await createOwnerWithDish();
        server.clock.advanceTime(1000);
        const {id} = await createCompetition({opensAt: server.clock.getNow()});

        expect((await enterDish(owner, id)).body.code).toBe('entry_dish_too_old');
    });

    it.each([
        ['in a listed region', PORTLAND_OREGON, 201, undefined],
        ['in another region', BURLINGTON_VERMONT, 409, 'entry_region_ineligible'],
        ['without a location', null, 409, 'entry_location_required'],
    ])('applies a region list to a user %s', async (_title, cityId, expectedStatus, expectedCode) => {
        const {id} = await createCompetition({regionIds: ['US.OR', 'US.WA']});

        const {status, body} = await enterDish(await createOwnerWithDish({cityId}), id);

        expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
    });

    it('refuses a hidden dish', async () => {
        const {id} = await createCompetition();

        expect((await enterDish(await createOwnerWithDish({}, {status: 'hidden'}), id)).body.code).toBe(
            'entry_dish_unavailable',
        );
    });

    it('refuses a suspended user', async () => {
        const {id} = await createCompetition();

        expect((await enterDish(await createOwnerWithDish({status: 'suspended'}), id)).body.code).toBe(
            'account_suspended',
        );
    });

    it("returns 404 for another user's dish", async () => {
        const {id} = await createCompetition();
        const {dish} = await createOwnerWithDish();

        expect((await enterDish({api: await server.createClient(), dish}, id)).status).toBe(404);
    });

    it('keeps the entry of a user who moves out of the region', async () => {
        const {id} = await createCompetition({regionIds: ['US.OR']});
        const owner = await createOwnerWithDish({cityId: PORTLAND_OREGON});
        await enterDish(owner, id);

        await owner.api.patch('/me', {cityId: BURLINGTON_VERMONT});

        expect(await listEntries(id)).toMatchObject([{dish: {id: owner.dish.id}}]);
    });
});

it('lists the reason for each dish that cannot enter', async () => {
    const owner = await createOwnerWithDish();
    server.clock.advanceTime(2 * DAY_MS);
    const {id} = await createCompetition();
    const {dish: newDish} = await addDish(owner);

    const {body} = await owner.api.get(`/competitions/${id}/candidates`);

    expect(body.items).toMatchObject([
        {dish: {id: newDish.id}, refusalCode: null},
        {dish: {id: owner.dish.id}, refusalCode: 'entry_dish_too_old'},
    ]);
});

describe.each([
    ['withdrawing', owner => owner.api.delete(`/entries/${owner.entryId}`)],
    ['deleting the dish', owner => owner.api.delete(`/dishes/${owner.dish.id}`)],
])('%s', (_title, removeEntry) => {
    it('removes the entry from the ranks and the count', async () => {
        const {id} = await createCompetition();
        const [leader, runnerUp] = await createEntrants(id, [{rating: 1600}, {}]);

        await removeEntry(leader);

        expect((await runnerUp.api.get(`/competitions/${id}`)).body).toMatchObject({
            entryCount: 1,
            ownEntry: {rank: 1},
        });
    });

    it('lets the user enter another dish if the entry was not judged', async () => {
        const {id} = await createCompetition();
        const [owner] = await createEntrants(id, [{}]);

        await removeEntry(owner);

        expect((await enterDish(await addDish(owner), id)).status).toBe(201);
    });

    it('does not let the user enter another dish if the entry was judged', async () => {
        const {id} = await createCompetition();
        const [owner] = await createEntrants(id, [{losses: 1}]);

        await removeEntry(owner);

        expect((await enterDish(await addDish(owner), id)).body.code).toBe('entry_record_locked');
    });
});

describe('DELETE /entries/:id', () => {
    it('keeps the record for when the same dish enters again', async () => {
        const {id} = await createCompetition();
        const [owner] = await createEntrants(id, [{rating: 1470, losses: 2}]);

        await owner.api.delete(`/entries/${owner.entryId}`);

        expect((await enterDish(owner, id)).body).toMatchObject({rating: 1470, losses: 2});
    });

    it('returns 409 once the competition is closed', async () => {
        const {id} = await createCompetition({state: 'closed'});
        const [{api, entryId}] = await createEntrants(id, [{}]);

        expect((await api.delete(`/entries/${entryId}`)).body.code).toBe('competition_closed');
    });

    it("returns 404 for another user's entry", async () => {
        const {id} = await createCompetition();
        const [{entryId}, {api}] = await createEntrants(id, [{}, {}]);

        expect((await api.delete(`/entries/${entryId}`)).status).toBe(404);
    });
});

describe('POST /dishes with competitionIds', () => {
    async function postVideo(api, competitionId: string, video: Buffer) {
        return postDish(api, await uploadContent(api, video, 'video'), {competitionIds: [competitionId]});
    }

    it('enters the open competitions, and stores why the others refused the live dish', async () => {
        const open = await createCompetition();
        const voting = await createCompetition({state: 'voting', title: 'Soup Week'});
        const api = await server.createClient();

        const {body: dish} = await postPhotoDish(api, undefined, {competitionIds: [voting.id, open.id]});

        expect(dish.status).toBe('live');
        expect((await api.get(`/dishes/${dish.id}/entries`)).body).toMatchObject({
            entries: [{competition: {id: open.id}, rank: 1}],
            refusals: [{competitionTitle: 'Soup Week', code: 'competition_entries_closed'}],
        });
    });

    it('tells only the owner that a competition was canceled', async () => {
        const api = await server.createClient();

        const {body: dish} = await postPhotoDish(api, undefined, {competitionIds: [crypto.randomUUID()]});

        expect((await api.get(`/dishes/${dish.id}/entries`)).body.refusals).toMatchObject([
            {code: 'competition_unavailable'},
        ]);
        expect((await (await server.createClient()).get(`/dishes/${dish.id}/entries`)).body.refusals).toEqual([]);
    });

    it('stores no refusal when the request is repeated', async () => {
        const competitionIds = [(await createCompetition()).id];
        const api = await server.createClient();
        const {body: dish} = await postPhotoDish(api, undefined, {competitionIds});

        await postDish(api, dish.id, {competitionIds});

        expect((await api.get(`/dishes/${dish.id}/entries`)).body).toMatchObject({entries: [{rank: 1}], refusals: []});
    });

    it('lets the user enter another dish after a video failed', async () => {
        const {id} = await createCompetition();
        const owner = await createOwnerWithDish();
        const {body: video} = await postVideo(owner.api, id, await generateVideo());
        await rm(server.variables.MEDIA_DIRECTORY, {recursive: true});
        server.clock.advanceTime(DAY_MS);

        await server.runQueuedJobs();

        expect((await owner.api.get(`/dishes/${video.id}`)).body.status).toBe('failed');
        expect((await enterDish(owner, id)).status).toBe(201);
    });

    it('ranks a video once it is live, even if entries closed during processing', async () => {
        const {id} = await createCompetition();
        await postVideo(await server.createClient(), id, await generateVideo());
        expect(await listEntries(id)).toEqual([]);
        server.clock.advanceTime(5 * DAY_MS);

        await server.runQueuedJobs();

        expect(await listEntries(id)).toMatchObject([{rank: 1}]);
    });
});
