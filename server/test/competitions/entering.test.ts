import {rm} from 'node:fs/promises';
import {describe, expect, test} from 'vitest';
import {generateVideo} from '../media/generate-media.js';
import {postDish, postPhotoDish, uploadContent} from '../media/upload-media.js';
import {BURLINGTON_VERMONT, PORTLAND_OREGON} from '../support/cities.js';
import {DAY_MS, setUpCompetitionTests} from './competition-test-server.js';

const {server, createCompetition, createClient, createCook, createEntrants, listEntries} = setUpCompetitionTests();

function enterDish({api, dish}, competitionId: string) {
    return api.post(`/competitions/${competitionId}/entries`, {dishId: dish.id});
}

async function addDish(cook) {
    return {...cook, dish: await server.factories.createDish({ownerId: cook.user.id})};
}

describe('POST /competitions/:id/entries', () => {
    test('starts the entry at 1500, whatever the rating of the dish', async () => {
        const {id} = await createCompetition();

        const response = await enterDish(await createCook({}, {rating: 1700, wins: 9}), id);

        expect(response).toMatchObject({status: 201, body: {rating: 1500, wins: 0, losses: 0, rank: 1}});
    });

    test('returns 409 when the user already has an entry', async () => {
        const {id} = await createCompetition();
        const [cook] = await createEntrants(id, [{}]);

        expect(await enterDish(await addDish(cook), id)).toMatchObject({status: 409, body: {code: 'entry_exists'}});
    });

    test('accepts one of two parallel entries by one user', async () => {
        const {id} = await createCompetition();
        const cook = await createCook();
        const candidates = [cook, await addDish(cook)];

        const responses = await Promise.all(candidates.map(candidate => enterDish(candidate, id)));

        expect(responses.map(({status}) => status).sort((first, second) => first - second)).toEqual([201, 409]);
    });

    test.each([
        ['1 second before the start', -1000, 'competition_not_open'],
        ['at the start', 0, undefined],
        ['1 second before the last 48 hours', 5 * DAY_MS - 1000, undefined],
        ['48 hours before the end', 5 * DAY_MS, 'competition_entries_closed'],
        ['at the end', 7 * DAY_MS, 'competition_entries_closed'],
    ])('applies the entry period %s', async (_title, offsetMs, expectedCode) => {
        const {id, opensAt} = await createCompetition();
        server.clock.freezeTime(new Date(opensAt.getTime() + offsetMs));

        const {status, body} = await enterDish(await createCook(), id);

        expect([status, body.code]).toEqual([expectedCode ? 409 : 201, expectedCode]);
    });

    test('refuses a dish posted 1 second before the start', async () => {
        const cook = await createCook();
        server.clock.advanceTime(1000);
        const {id} = await createCompetition({opensAt: server.clock.getNow()});

        expect((await enterDish(cook, id)).body.code).toBe('entry_dish_too_old');
    });

    test.each([
        ['in a listed region', PORTLAND_OREGON, 201, undefined],
        ['in another region', BURLINGTON_VERMONT, 409, 'entry_region_ineligible'],
        ['without a location', null, 409, 'entry_location_required'],
    ])('applies a region list to a user %s', async (_title, cityId, expectedStatus, expectedCode) => {
        const {id} = await createCompetition({regionIds: ['US.OR', 'US.WA']});

        const {status, body} = await enterDish(await createCook({cityId}), id);

        expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
    });

    test('refuses a hidden dish', async () => {
        const {id} = await createCompetition();

        expect((await enterDish(await createCook({}, {status: 'hidden'}), id)).body.code).toBe(
            'entry_dish_unavailable',
        );
    });

    test('refuses a suspended user', async () => {
        const {id} = await createCompetition();

        expect((await enterDish(await createCook({status: 'suspended'}), id)).body.code).toBe('account_suspended');
    });

    test("returns 404 for another user's dish", async () => {
        const {id} = await createCompetition();
        const {dish} = await createCook();

        expect((await enterDish({api: await createClient(), dish}, id)).status).toBe(404);
    });

    test('keeps the entry of a user who moves out of the region', async () => {
        const {id} = await createCompetition({regionIds: ['US.OR']});
        const cook = await createCook({cityId: PORTLAND_OREGON});
        await enterDish(cook, id);

        await cook.api.patch('/me', {cityId: BURLINGTON_VERMONT});

        expect(await listEntries(id)).toMatchObject([{dish: {id: cook.dish.id}}]);
    });
});

test('lists the reason for each dish that cannot enter', async () => {
    const cook = await createCook();
    server.clock.advanceTime(2 * DAY_MS);
    const {id} = await createCompetition();
    const {dish: newDish} = await addDish(cook);

    const {body} = await cook.api.get(`/competitions/${id}/candidates`);

    expect(body.items).toMatchObject([
        {dish: {id: newDish.id}, refusalCode: null},
        {dish: {id: cook.dish.id}, refusalCode: 'entry_dish_too_old'},
    ]);
});

describe.each([
    ['withdrawing', cook => cook.api.delete(`/entries/${cook.entryId}`)],
    ['deleting the dish', cook => cook.api.delete(`/dishes/${cook.dish.id}`)],
])('%s', (_title, removeEntry) => {
    test('removes the entry from the ranks and the count', async () => {
        const {id} = await createCompetition();
        const [leader, runnerUp] = await createEntrants(id, [{rating: 1600}, {}]);

        await removeEntry(leader);

        expect((await runnerUp.api.get(`/competitions/${id}`)).body).toMatchObject({
            entryCount: 1,
            ownEntry: {rank: 1},
        });
    });

    test('lets the user enter another dish if the entry was not judged', async () => {
        const {id} = await createCompetition();
        const [cook] = await createEntrants(id, [{}]);

        await removeEntry(cook);

        expect((await enterDish(await addDish(cook), id)).status).toBe(201);
    });

    test('does not let the user enter another dish if the entry was judged', async () => {
        const {id} = await createCompetition();
        const [cook] = await createEntrants(id, [{losses: 1}]);

        await removeEntry(cook);

        expect((await enterDish(await addDish(cook), id)).body.code).toBe('entry_record_locked');
    });
});

describe('DELETE /entries/:id', () => {
    test('keeps the record for when the same dish enters again', async () => {
        const {id} = await createCompetition();
        const [cook] = await createEntrants(id, [{rating: 1470, losses: 2}]);

        await cook.api.delete(`/entries/${cook.entryId}`);

        expect((await enterDish(cook, id)).body).toMatchObject({rating: 1470, losses: 2});
    });

    test('returns 409 once the competition is closed', async () => {
        const {id} = await createCompetition({state: 'closed'});
        const [{api, entryId}] = await createEntrants(id, [{}]);

        expect((await api.delete(`/entries/${entryId}`)).body.code).toBe('competition_closed');
    });

    test("returns 404 for another user's entry", async () => {
        const {id} = await createCompetition();
        const [{entryId}, {api}] = await createEntrants(id, [{}, {}]);

        expect((await api.delete(`/entries/${entryId}`)).status).toBe(404);
    });
});

describe('POST /dishes with competitionIds', () => {
    async function postVideo(api, competitionId: string, video: Buffer) {
        return postDish(api, await uploadContent(api, video, 'video'), {competitionIds: [competitionId]});
    }

    test('enters the open competitions, and stores why the others refused the live dish', async () => {
        const open = await createCompetition();
        const voting = await createCompetition({state: 'voting', title: 'Soup Week'});
        const api = await createClient();

        const {body: dish} = await postPhotoDish(api, undefined, {competitionIds: [voting.id, open.id]});

        expect(dish.status).toBe('live');
        expect((await api.get(`/dishes/${dish.id}/entries`)).body).toMatchObject({
            entries: [{competition: {id: open.id}, rank: 1}],
            refusals: [{competitionTitle: 'Soup Week', code: 'competition_entries_closed'}],
        });
    });

    test('tells only the owner that a competition was canceled', async () => {
        const api = await createClient();

        const {body: dish} = await postPhotoDish(api, undefined, {competitionIds: [crypto.randomUUID()]});

        expect((await api.get(`/dishes/${dish.id}/entries`)).body.refusals).toMatchObject([
            {code: 'competition_unavailable'},
        ]);
        expect((await (await createClient()).get(`/dishes/${dish.id}/entries`)).body.refusals).toEqual([]);
    });

    test('stores no refusal when the request is repeated', async () => {
        const competitionIds = [(await createCompetition()).id];
        const api = await createClient();
        const {body: dish} = await postPhotoDish(api, undefined, {competitionIds});

        await postDish(api, dish.id, {competitionIds});

        expect((await api.get(`/dishes/${dish.id}/entries`)).body).toMatchObject({entries: [{rank: 1}], refusals: []});
    });

    test('lets the user enter another dish after a video failed', async () => {
        const {id} = await createCompetition();
        const cook = await createCook();
        const {body: video} = await postVideo(cook.api, id, await generateVideo());
        await rm(server.variables.MEDIA_DIRECTORY, {recursive: true});
        server.clock.advanceTime(DAY_MS);

        await server.runQueuedJobs();

        expect((await cook.api.get(`/dishes/${video.id}`)).body.status).toBe('failed');
        expect((await enterDish(cook, id)).status).toBe(201);
    });

    test('ranks a video once it is live, even if entries closed during processing', async () => {
        const {id} = await createCompetition();
        await postVideo(await createClient(), id, await generateVideo());
        expect(await listEntries(id)).toEqual([]);
        server.clock.advanceTime(5 * DAY_MS);

        await server.runQueuedJobs();

        expect(await listEntries(id)).toMatchObject([{rank: 1}]);
    });
});
