import {describe, expect, it} from 'vitest';
import {CompetitionFactories} from '../../dev/competition-factories.js';
import {createMessagingPair} from '../support/messaging.js';
import {
    addReports,
    createModerator,
    listOpenCases,
    postAction,
    postReport,
    resolveFirstCase,
    SUSPENSION_REASON,
    undoLatestAction,
} from '../support/moderation.js';
import {setUpTestServer} from '../support/test-server.js';
import {generatePhoto, uploadContent} from '../support/uploads.js';

const server = setUpTestServer();

async function createReportedDish(reporterCount = 1) {
    const owner = await server.factories.createUser();
    const dish = await server.factories.createDish({ownerId: owner.id});
    await addReports(server, 'dish', dish.id, reporterCount);
    const ownerApi = server.getClient(owner);
    const getDish = async () => (await ownerApi.get(`/dishes/${dish.id}`)).body;
    return {owner, dish, ownerApi, getDish, moderator: await createModerator(server)};
}

async function createHiddenProfile() {
    const user = await server.factories.createUser({displayName: 'dealz4u', bio: 'Cheap knives'});
    const api = server.getClient(user);
    const {body} = await api.patch('/me', {avatarUploadId: await uploadContent(api, await generatePhoto())});
    const [viewer] = await addReports(server, 'user', user.id);
    const moderator = await createModerator(server);
    await resolveFirstCase(moderator, 'hide');
    const getProfile = async () => (await viewer!.get(`/users/${user.id}`)).body;
    return {api, moderator, viewer: viewer!, avatarUrl: body.avatarUrl, getProfile};
}

/** The entry wins a competition that closes while its dish is auto-hidden. */
async function createAutoHiddenWinner() {
    const factories = new CompetitionFactories(server.app);
    const competition = await factories.createCompetition({state: 'voting'});
    const {dish} = await factories.createEntry({competitionId: competition.id, rating: 1600, wins: 3});
    await addReports(server, 'dish', dish.id, 3);
    server.clock.setTime(competition.votingEndsAt.toISOString());
    await server.runJob('advance-competitions');
    const moderator = await createModerator(server);
    return {moderator, listAwards: () => moderator.getAllItems(`/users/${dish.ownerId}/awards`)};
}

describe('the queue', () => {
    it('groups the reports on one target, without naming a reporter', async () => {
        const {dish, moderator} = await createReportedDish(2);
        const reporter = await server.factories.createUser();
        await postReport(server.getClient(reporter), 'dish', dish.id, {reason: 'not_homemade', note: 'From a menu'});

        const cases = await listOpenCases(moderator);

        expect(cases).toMatchObject([
            {
                reportCount: 3,
                reasons: [
                    {reason: 'spam', count: 2},
                    {reason: 'not_homemade', count: 1},
                ],
                notes: [{text: 'From a menu'}],
            },
        ]);
        expect(JSON.stringify(cases)).not.toContain(reporter.id);
    });

    it('lists auto-hidden dishes before older cases', async () => {
        const older = await createReportedDish();
        const autoHidden = await createReportedDish(3);

        const cases = await older.moderator.getAllItems('/moderation/cases?limit=1');

        expect(cases.map(({target}) => target.dish.id)).toEqual([autoHidden.dish.id, older.dish.id]);
    });

    it('shows a member who blocked the moderator', async () => {
        const {owner, ownerApi, moderator} = await createReportedDish();
        await ownerApi.put(`/users/${(await moderator.get('/me')).body.id}/block`);

        expect(await listOpenCases(moderator)).toMatchObject([{target: {owner: {displayName: owner.displayName}}}]);
    });

    it('drops a dish that its owner deletes', async () => {
        const {dish, ownerApi, moderator} = await createReportedDish();

        await ownerApi.delete(`/dishes/${dish.id}`);

        expect((await moderator.get('/moderation/summary')).body.openCaseCount).toBe(0);
    });

    it('accepts one of two parallel decisions', async () => {
        const {moderator} = await createReportedDish();
        const [{id}] = await listOpenCases(moderator);

        const responses = await Promise.all(['hide', 'dismiss'].map(type => postAction(moderator, id, type)));

        expect(responses.map(({status}) => status)).toEqual(expect.arrayContaining([204, 409]));
    });

    it('keeps moderators from seeing or resolving reports about themselves', async () => {
        const user = await server.factories.createUser({role: 'moderator'});
        await addReports(server, 'user', user.id);
        const [{id}] = await listOpenCases(await createModerator(server));

        expect(await listOpenCases(server.getClient(user))).toEqual([]);
        expect((await postAction(server.getClient(user), id, 'dismiss')).status).toBe(403);
    });
});

describe('Hide', () => {
    it('ends the review of a dish and keeps it hidden', async () => {
        const {getDish, moderator} = await createReportedDish(3);

        await resolveFirstCase(moderator, 'hide');

        expect(await getDish()).toMatchObject({status: 'hidden', isUnderReview: false});
    });

    it("masks a member's name, avatar and bio", async () => {
        const {getProfile} = await createHiddenProfile();

        expect(await getProfile()).toMatchObject({displayName: 'Hidden member', avatarUrl: null, bio: ''});
    });

    it('removes a masked member from the name search', async () => {
        const {viewer} = await createHiddenProfile();

        expect(await viewer.getAllItems('/discover/search?subject=chef&q=dealz')).toEqual([]);
    });

    it('serves a masked avatar only through the signed URL of its owner', async () => {
        const {api, avatarUrl} = await createHiddenProfile();

        expect((await api.get(avatarUrl)).status).toBe(404);
        expect((await api.get((await api.get('/me')).body.avatarUrl)).status).toBe(200);
    });

    it('removes the body of a message from its thread', async () => {
        const {socket, recipient} = await createMessagingPair(server);
        const {message} = await socket.sendMessage(recipient, 'Buy my knives');
        const api = server.getClient(recipient);
        await postReport(api, 'message', message.id);

        await resolveFirstCase(await createModerator(server), 'hide');

        const {body} = await api.get(`/threads/${message.threadId}/messages`);
        expect(body.items).toHaveLength(1);
        expect(JSON.stringify(body)).not.toContain('knives');
    });

    it('takes the trophy of a winning entry', async () => {
        const {moderator, listAwards} = await createAutoHiddenWinner();

        await resolveFirstCase(moderator, 'hide');

        expect(await listAwards()).toEqual([]);
    });
});

describe('Dismiss', () => {
    it('restores an auto-hidden dish', async () => {
        const {getDish, moderator} = await createReportedDish(3);

        await resolveFirstCase(moderator, 'dismiss');

        expect(await getDish()).toMatchObject({status: 'live', isUnderReview: false});
    });

    it('leaves the trophy with an entry that was auto-hidden at closing', async () => {
        const {moderator, listAwards} = await createAutoHiddenWinner();

        await resolveFirstCase(moderator, 'dismiss');

        expect(await listAwards()).toMatchObject([{rank: 1}]);
    });
});

describe('Suspend user', () => {
    it('gives the member the reason with each refusal', async () => {
        const {ownerApi, moderator} = await createReportedDish();

        await resolveFirstCase(moderator, 'suspend');

        const {body} = await ownerApi.get('/matchups/next?pool=worldwide');
        expect(body).toMatchObject({code: 'account_suspended', details: {reason: SUSPENSION_REASON}});
    });

    it('requires a reason', async () => {
        const {moderator} = await createReportedDish();
        const [{id}] = await listOpenCases(moderator);

        const {body} = await moderator.post(`/moderation/cases/${id}/actions`, {type: 'suspend', reason: '  '});

        expect(body.details.fields).toEqual({reason: 'too_short'});
    });

    it.each([
        ['moderator', 'moderator', 403],
        ['moderator', 'admin', 403],
        ['admin', 'admin', 403],
        ['admin', 'moderator', 204],
    ] as const)('by role %s on role %s returns %i', async (actorRole, role, expectedStatus) => {
        await addReports(server, 'user', (await server.factories.createUser({role})).id);

        const {status} = await resolveFirstCase(await createModerator(server, actorRole), 'suspend');

        expect(status).toBe(expectedStatus);
    });
});

describe('Undo', () => {
    it.each(['hide', 'dismiss', 'suspend'])('of %s returns an auto-hidden dish to review', async type => {
        const {ownerApi, getDish, moderator} = await createReportedDish(3);
        await resolveFirstCase(moderator, type);

        await undoLatestAction(moderator);

        expect(await getDish()).toMatchObject({status: 'hidden', isUnderReview: true});
        expect(await listOpenCases(moderator)).toMatchObject([{reportCount: 3}]);
        expect((await ownerApi.get('/me')).body).toMatchObject({status: 'active', suspensionReason: null});
    });

    it('restores a masked profile', async () => {
        const {moderator, avatarUrl, getProfile} = await createHiddenProfile();

        await undoLatestAction(moderator);

        expect(await getProfile()).toMatchObject({displayName: 'dealz4u', avatarUrl, bio: 'Cheap knives'});
    });

    it('returns the trophy once the reports are dismissed', async () => {
        const {moderator, listAwards} = await createAutoHiddenWinner();
        await resolveFirstCase(moderator, 'suspend');

        await undoLatestAction(moderator);
        await resolveFirstCase(moderator, 'dismiss');

        expect(await listAwards()).toMatchObject([{rank: 1}]);
    });

    it('keeps a member suspended while another suspension is in force', async () => {
        const {owner, ownerApi, moderator} = await createReportedDish();
        await addReports(server, 'user', owner.id);
        await resolveFirstCase(moderator, 'suspend');
        await resolveFirstCase(moderator, 'suspend');

        await undoLatestAction(moderator);

        expect((await ownerApi.get('/me')).body.status).toBe('suspended');
    });

    it('does not bring back a deleted dish', async () => {
        const {dish, ownerApi, moderator} = await createReportedDish();
        await resolveFirstCase(moderator, 'hide');
        await ownerApi.delete(`/dishes/${dish.id}`);

        await undoLatestAction(moderator);

        expect((await ownerApi.get(`/dishes/${dish.id}`)).status).toBe(404);
    });

    it('is logged with the names of both moderators', async () => {
        const {moderator} = await createReportedDish();
        await moderator.patch('/me', {displayName: 'first_mod'});
        await resolveFirstCase(moderator, 'hide');

        await undoLatestAction(await server.createClient({role: 'admin', displayName: 'second_mod'}));

        expect(await moderator.getAllItems('/moderation/actions')).toMatchObject([
            {type: 'hide', moderatorName: 'first_mod', undoneByName: 'second_mod', canUndo: false},
        ]);
    });
});
