import {describe, expect, it} from 'vitest';
import {addMilliseconds, DAY_MS, HOUR_MS} from '../../src/common/time.js';
import {PORTLAND_OREGON} from '../support/cities.js';
import {voteOnNextMatchup} from '../support/voting.js';
import {setUpCompetitionTests} from './competition-test-server.js';

const {server, createCompetition, createEntry, createOwnerWithDish, createEntrants} = setUpCompetitionTests();

const INPUT = {
    title: 'Soup Week',
    theme: 'Anything in a bowl.',
    prizeText: 'A ladle',
    scope: 'worldwide',
    opensAt: '2030-05-20T00:00:00.000Z',
    votingEndsAt: '2030-05-27T00:00:00.000Z',
};

const createAdmin = () => server.createClient({role: 'admin'});
const getTimeIn = (durationMs: number) => addMilliseconds(server.clock.getNow(), durationMs);

describe.each(['member', 'moderator'])('a %s', role => {
    it.each([
        ['GET', '/admin/regions'],
        ['POST', '/admin/competitions'],
        ['PUT', '/admin/competitions/:id'],
        ['DELETE', '/admin/competitions/:id'],
        ['GET', '/admin/competitions/:id/entries'],
        ['PUT', '/admin/entries/:id/disqualification'],
        ['DELETE', '/admin/entries/:id/disqualification'],
    ])('gets 403 for %s %s', async (method, path) => {
        const api = await server.createClient({role});

        expect((await api.sendRequest(method, path.replace(':id', crypto.randomUUID()))).status).toBe(403);
    });
});

describe('POST /admin/competitions', () => {
    it('creates a regional competition', async () => {
        const response = await (
            await createAdmin()
        ).post('/admin/competitions', {...INPUT, scope: 'regional', regionIds: ['US.OR']});

        expect(response).toMatchObject({
            status: 201,
            body: {
                ...INPUT,
                scope: 'regional',
                state: 'upcoming',
                regions: [{name: 'Oregon'}],
                entriesCloseAt: '2030-05-25T00:00:00.000Z',
            },
        });
    });

    it.each([
        ['exactly 48 hours', {votingEndsAt: '2030-05-22T00:00:00Z'}, 'competition_too_short'],
        [
            '49 local hours that daylight saving time shortens to 48',
            {opensAt: '2031-03-08T12:00:00-08:00', votingEndsAt: '2031-03-10T13:00:00-07:00'},
            'competition_too_short',
        ],
        [
            'an end in the past',
            {opensAt: '2030-05-01T00:00:00Z', votingEndsAt: '2030-05-08T00:00:00Z'},
            'competition_end_in_past',
        ],
        ['an empty region list', {scope: 'regional', regionIds: []}, 'invalid_request'],
        ['an unknown region', {scope: 'regional', regionIds: ['XX.00']}, 'invalid_request'],
        ['a blank title', {title: '  '}, 'invalid_request'],
    ])('returns 400 for %s', async (_title, overrides, code) => {
        const response = await (await createAdmin()).post('/admin/competitions', {...INPUT, ...overrides});

        expect(response).toMatchObject({status: 400, body: {code}});
    });

    it('accepts 48 hours and 1 second', async () => {
        const {status} = await (
            await createAdmin()
        ).post('/admin/competitions', {...INPUT, votingEndsAt: '2030-05-22T00:00:01Z'});

        expect(status).toBe(201);
    });
});

describe('PUT /admin/competitions/:id', () => {
    async function editEnteredCompetition(changes: object) {
        const competition = await createCompetition();
        const {dish} = await createOwnerWithDish({cityId: PORTLAND_OREGON});
        await createEntry({competitionId: competition.id, dish});
        return (await createAdmin()).put(`/admin/competitions/${competition.id}`, {...competition, ...changes});
    }

    it('accepts changes that keep the entries valid', async () => {
        const changes = {title: 'Oregon Pans', scope: 'regional', regionIds: ['US.OR'], opensAt: getTimeIn(-HOUR_MS)};

        expect(await editEnteredCompetition(changes)).toMatchObject({status: 200, body: {title: 'Oregon Pans'}});
    });

    it.each([
        ['a start after an entered dish was posted', () => ({opensAt: getTimeIn(1000)}), 'competition_start_conflict'],
        [
            'an entry deadline before an entry',
            () => ({votingEndsAt: getTimeIn(2 * DAY_MS - 1000)}),
            'competition_end_conflict',
        ],
        [
            "regions without an entrant's",
            () => ({scope: 'regional', regionIds: ['US.VT']}),
            'competition_region_conflict',
        ],
    ])('refuses %s', async (_title, getChanges, code) => {
        expect(await editEnteredCompetition(getChanges())).toMatchObject({status: 409, body: {code}});
    });

    it('refuses to reopen a closed competition', async () => {
        const {id} = await createCompetition({state: 'closed'});

        expect((await (await createAdmin()).put(`/admin/competitions/${id}`, INPUT)).body.code).toBe(
            'competition_closed',
        );
    });
});

describe('DELETE /admin/competitions/:id', () => {
    it.each([
        ['cancels 1 second before the start', -1000, 204, 0],
        ['returns 409 at the start', 0, 409, 1],
    ])('%s', async (_title, offsetMs, expectedStatus, expectedCount) => {
        const {id, opensAt} = await createCompetition({state: 'upcoming'});
        const admin = await createAdmin();
        server.clock.freezeTime(addMilliseconds(opensAt, offsetMs));

        expect((await admin.delete(`/admin/competitions/${id}`)).status).toBe(expectedStatus);
        expect((await admin.get('/competitions')).body.items).toHaveLength(expectedCount);
    });

    it('cancels a competition that was judged, emptied by withdrawals and postponed', async () => {
        const {id} = await createCompetition();
        const entrants = await createEntrants(id, [{}, {}]);
        await voteOnNextMatchup(await server.createClient(), undefined, id);
        await Promise.all(entrants.map(({api, entryId}) => api.delete(`/entries/${entryId}`)));
        const admin = await createAdmin();
        await admin.put(`/admin/competitions/${id}`, INPUT);

        expect((await admin.delete(`/admin/competitions/${id}`)).status).toBe(204);
    });
});
