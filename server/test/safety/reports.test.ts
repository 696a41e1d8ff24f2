import {range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';
import {createMessagingPair} from '../support/messaging.js';
import {addReports, createModerator, listOpenCases, postReport, resolveFirstCase} from '../support/moderation.js';
import {setUpTestServer} from '../support/test-server.js';
import {getMatchup} from '../support/voting.js';

const server = setUpTestServer();

async function createOwnedDish() {
    const owner = await server.factories.createUser();
    const dish = await server.factories.createDish({ownerId: owner.id});
    const ownerApi = server.getClient(owner);
    return {dish, ownerApi, getDish: async () => (await ownerApi.get(`/dishes/${dish.id}`)).body};
}

async function serveMatchup() {
    const dishes = [await server.factories.createDish(), await server.factories.createDish()];
    const api = await server.createClient();
    const matchup = await getMatchup(api);
    return {api, matchup, rightDish: dishes.find(dish => dish.title === matchup.right.title)!};
}

describe('auto-hide', () => {
    it('leaves a dish with two reports live', async () => {
        const {dish, getDish} = await createOwnedDish();

        await addReports(server, 'dish', dish.id, 2);

        expect(await getDish()).toMatchObject({status: 'live', isUnderReview: false});
    });

    it('hides a dish on three parallel reports and tells its owner once', async () => {
        const {dish, ownerApi, getDish} = await createOwnedDish();
        const reporters = await Promise.all(range(3).map(() => server.createClient()));

        await Promise.all(reporters.map(api => postReport(api, 'dish', dish.id)));

        expect(await getDish()).toMatchObject({status: 'hidden', isUnderReview: true});
        expect(await ownerApi.getAllItems('/notifications')).toMatchObject([{type: 'dish_under_review'}]);
    });

    it('counts three reports from one member as one', async () => {
        const {dish, getDish} = await createOwnedDish();
        const api = await server.createClient();

        await Promise.all(range(3).map(() => postReport(api, 'dish', dish.id)));

        expect(await getDish()).toMatchObject({status: 'live'});
        expect(await listOpenCases(await createModerator(server))).toMatchObject([{reportCount: 1}]);
    });

    it('ignores reporters whose reports were dismissed', async () => {
        const {dish, getDish} = await createOwnedDish();
        const reporters = await addReports(server, 'dish', dish.id, 3);
        await resolveFirstCase(await createModerator(server), 'dismiss');

        await Promise.all(reporters.map(api => postReport(api, 'dish', dish.id)));

        expect(await getDish()).toMatchObject({status: 'live'});
    });

    it('does not count reporters who deleted their account', async () => {
        const {dish, getDish} = await createOwnedDish();
        const reporters = await addReports(server, 'dish', dish.id, 2);
        await reporters[0]!.delete('/me');

        await addReports(server, 'dish', dish.id);

        expect(await getDish()).toMatchObject({status: 'live'});
    });

    it('does not apply to a user', async () => {
        const user = await server.factories.createUser();

        await addReports(server, 'user', user.id, 3);

        expect((await server.getClient(user).get('/me')).body).toMatchObject({
            status: 'active',
            isProfileHidden: false,
        });
    });
});

describe('a report from a blind card', () => {
    it('reaches the dish on the named side', async () => {
        const {api, matchup, rightDish} = await serveMatchup();

        await postReport(api, 'matchup', matchup.id, {side: 'right'});

        expect(await listOpenCases(await createModerator(server))).toMatchObject([
            {target: {dish: {id: rightDish.id}}},
        ]);
    });

    it('gets the same empty response after the dish was reported by id and its chef blocked', async () => {
        const {api, matchup, rightDish} = await serveMatchup();
        await postReport(api, 'dish', rightDish.id);
        await api.put(`/users/${rightDish.ownerId}/block`);

        expect(await postReport(api, 'matchup', matchup.id, {side: 'right'})).toMatchObject({status: 204, body: ''});
    });

    it("returns 404 for another voter's matchup", async () => {
        const {matchup} = await serveMatchup();

        expect((await postReport(await server.createClient(), 'matchup', matchup.id, {side: 'left'})).status).toBe(404);
    });
});

describe('a report on a message', () => {
    it('shows moderators that message only, even after its sender blocked the reporter', async () => {
        const {socket, sender, recipient} = await createMessagingPair(server);
        await socket.sendMessage(recipient, 'A private remark');
        const {message} = await socket.sendMessage(recipient, 'Buy my knives');
        await server.factories.createBlock(sender.id, recipient.id);

        await postReport(server.getClient(recipient), 'message', message.id);

        expect(await listOpenCases(await createModerator(server))).toMatchObject([
            {target: {type: 'message', text: 'Buy my knives', owner: {id: sender.id}}},
        ]);
    });

    it('returns 404 to a user outside the thread', async () => {
        const {socket, recipient} = await createMessagingPair(server);
        const {message} = await socket.sendMessage(recipient, 'Hi');

        expect((await postReport(await server.createClient(), 'message', message.id)).status).toBe(404);
    });
});

describe('POST /reports', () => {
    it('returns 400 for the own dish', async () => {
        const {dish, ownerApi} = await createOwnedDish();

        expect((await postReport(ownerApi, 'dish', dish.id)).status).toBe(400);
    });

    it.each([
        ['note', 'x'.repeat(501)],
        ['reason', 'abusive_text'],
        ['targetId', 'no-uuid'],
    ])('returns 400 for an invalid %s', async (field, value) => {
        const {dish} = await createOwnedDish();

        const {body} = await postReport(await server.createClient(), 'dish', dish.id, {[field]: value});

        expect(Object.keys(body.details.fields)).toEqual([field]);
    });
});
