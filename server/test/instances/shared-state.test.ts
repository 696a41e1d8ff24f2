import {countBy, range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {beforeAll, beforeEach, expect, it} from 'vitest';
import {ApiClient, type ApiResponse} from '../support/api-client.js';
import {connectSocket} from '../support/socket-client.js';
import {setUpTestServer} from '../support/test-server.js';
import {createUpload, generatePhoto, postDish, putChunk} from '../support/uploads.js';
import {castVote, getMatchup} from '../support/voting.js';

const server = setUpTestServer();

let instances: {url: string}[];
let user;

beforeAll(async () => {
    instances = [server, await server.startInstance()];
});

beforeEach(async () => {
    user = await server.factories.createUser();
});

/** Consecutive indexes reach different instances. */
function getClient(index: number) {
    return new ApiClient(instances[index % instances.length].url, user.token);
}

function sendInParallel<Result>(requestCount: number, sendRequest: (api: ApiClient) => Promise<Result>) {
    return Promise.all(range(requestCount).map(index => sendRequest(getClient(index))));
}

function countStatuses(responses: ApiResponse[]) {
    return countBy(responses, ({status}) => status);
}

it('assembles an upload whose chunks alternate between the instances', async () => {
    const photo = await generatePhoto();
    const uploadId = await createUpload(getClient(1), photo.length);
    for (const [index, offset] of range(0, photo.length, 200).entries()) {
        await putChunk(getClient(index), uploadId, offset, photo.subarray(offset, offset + 200));
    }

    const dishes = await sendInParallel(2, api => postDish(api, uploadId));

    expect(dishes.map(({body}) => [body.id, body.status])).toEqual(range(2).map(() => [uploadId, 'live']));
    const path = new URL(dishes[0].body.media.url).pathname;
    expect(countStatuses(await sendInParallel(2, api => api.get(path)))).toEqual({200: 2});
});

it('keeps one of the chunks that both instances receive for one offset', async () => {
    const uploadId = await createUpload(getClient(0), 100);

    const responses = await sendInParallel(6, api => putChunk(api, uploadId, 0, Buffer.alloc(10)));

    expect(countStatuses(responses)).toEqual({204: 1, 409: 5});
});

it("delivers each message once and in order to the recipient's device on each instance", async () => {
    const recipient = await server.factories.createUser();
    const recipientSockets = await Promise.all(instances.map(instance => connectSocket(instance, recipient)));
    const senderSockets = await Promise.all(instances.map(instance => connectSocket(instance, user)));
    const bodies = ['One', 'Two', 'Three', 'Four'];

    for (const [index, body] of bodies.entries()) {
        await senderSockets[index % 2].sendMessage(recipient, body);
    }

    for (const socket of recipientSockets) {
        const frames = await socket.waitForFrames('message.new', bodies.length);
        expect(frames.map(({message}) => message.body)).toEqual(bodies);
    }
});

it('stores a message once when both instances receive it', async () => {
    const recipient = await server.factories.createUser();
    const sockets = await Promise.all(instances.map(instance => connectSocket(instance, user)));
    const clientId = crypto.randomUUID();

    const [first, second] = await Promise.all(sockets.map(socket => socket.sendMessage(recipient, 'Hello', clientId)));

    expect(first).toMatchObject({type: 'ack', message: {sequence: 1}});
    expect(second).toEqual(first);
});

it('serves one pending matchup and counts its vote once', async () => {
    await Promise.all(range(4).map(() => server.factories.createDish()));

    const matchups = await sendInParallel(6, api => getMatchup(api));
    await sendInParallel(6, api => castVote(api, matchups[0]));

    expect(new Set(matchups.map(({id}) => id)).size).toBe(1);
    expect(
        await server.database.queryRow(sql`SELECT sum(wins)::int AS wins, sum(losses)::int AS losses FROM dishes`),
    ).toEqual({wins: 1, losses: 1});
});

it('allows 5 email codes in total', async () => {
    const responses = await sendInParallel(10, api => api.post('/auth/email-codes', {email: user.email}));

    expect(countStatuses(responses)).toEqual({202: 5, 429: 5});
});

it('allows 10 unfinished uploads in total', async () => {
    const responses = await sendInParallel(16, api => api.post('/media/uploads', {byteLength: 1, mediaType: 'photo'}));

    expect(countStatuses(responses)).toEqual({201: 10, 429: 6});
});

it('applies a sign-out to the next request on the other instance', async () => {
    await getClient(1).get('/me');

    await getClient(0).delete('/auth/sessions/current');

    expect((await getClient(1).get('/me')).status).toBe(401);
});
