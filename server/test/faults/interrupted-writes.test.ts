import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {ApiClient} from '../support/api-client.js';
import {startServerProcess} from '../support/server-process.js';
import {connectSocket} from '../support/socket-client.js';
import {setUpTestServer} from '../support/test-server.js';
import {
    createUpload,
    generatePhoto,
    getStoredOffset,
    postDish,
    putChunk,
    readUploadContent,
} from '../support/uploads.js';
import {castVote, getMatchup} from '../support/voting.js';
import {createFaultInjector, type FaultInjector, type TransactionPhase} from './fault-injector.js';

const server = setUpTestServer({LOG_LEVEL: 'silent'});

let injector: FaultInjector;
let user;

beforeEach(async () => {
    server.clock.resetTime();
    injector = await createFaultInjector(server);
    user = await server.factories.createUser();
});

async function prepareSigkill() {
    const {url, stopProcess} = await startServerProcess(server);
    return {url, causeFault: () => stopProcess('SIGKILL'), httpOutcome: 'fetch failed', closeCode: 1006};
}

async function prepareDisconnection() {
    const causeFault = () => injector.terminateConnections();
    return {url: server.url, causeFault, httpOutcome: 'service_unavailable', closeCode: 1011};
}

/** Resolves with the error code of the response, or with the error message when no response arrives. */
function getOutcome(response: Promise<{body: any}>) {
    return response.then(
        ({body}) => body.code,
        error => error.message,
    );
}

// PostgreSQL completes a COMMIT whose client has died, so the second case stores a write that was not acknowledged.
describe.each([
    {title: 'SIGKILL before COMMIT', prepareFault: prepareSigkill, phase: 'write', committedCount: 0},
    {title: 'SIGKILL during COMMIT', prepareFault: prepareSigkill, phase: 'commit', committedCount: 1},
    {title: 'dropped connections before COMMIT', prepareFault: prepareDisconnection, phase: 'write', committedCount: 0},
    {
        title: 'dropped connections during COMMIT',
        prepareFault: prepareDisconnection,
        phase: 'commit',
        committedCount: 0,
    },
])('after $title', ({prepareFault, phase, committedCount}) => {
    async function interruptWrite(table: string, fault, sendRequest: () => Promise<unknown>) {
        await injector.blockWrites(table, phase as TransactionPhase);
        const outcome = sendRequest();
        await injector.waitForBlockedStatement();
        await fault.causeFault();
        await injector.unblockWrites();
        return outcome;
    }

    it('a repeated vote counts once', async () => {
        await server.factories.createDish({title: 'Ramen'});
        await server.factories.createDish({title: 'Tacos'});
        const matchup = await getMatchup(server.getClient(user));
        const fault = await prepareFault();

        const outcome = await interruptWrite('votes', fault, () =>
            getOutcome(castVote(new ApiClient(fault.url, user.token), matchup, 'Ramen')),
        );
        const committedVotes = await injector.queryRows('SELECT FROM votes');
        const repetition = await castVote(server.getClient(user), matchup, 'Ramen');

        expect(outcome).toBe(fault.httpOutcome);
        expect(committedVotes).toHaveLength(committedCount);
        expect(repetition.body.result).not.toBeFalsy();
        expect(await injector.queryRows('SELECT title, rating, wins, losses FROM dishes ORDER BY title')).toEqual([
            {title: 'Ramen', rating: 1516, wins: 1, losses: 0},
            {title: 'Tacos', rating: 1484, wins: 0, losses: 1},
        ]);
    });

    it('a repeated message is stored once', async () => {
        const recipient = await server.factories.createUser();
        const frame = {type: 'message.send', clientId: randomUUID(), recipientId: recipient.id, body: 'Hello'};
        const fault = await prepareFault();
        const interruptedClient = await connectSocket(fault, user);

        const closeCode = await interruptWrite('messages', fault, () => {
            interruptedClient.socket.send(JSON.stringify(frame));
            return interruptedClient.closeCode;
        });
        const committedMessages = await injector.queryRows('SELECT FROM messages');
        const repetition = await (await connectSocket(server, user)).sendMessage(recipient, frame.body, frame.clientId);

        expect(closeCode).toBe(fault.closeCode);
        expect(committedMessages).toHaveLength(committedCount);
        expect(repetition.type).toBe('ack');
        expect(await injector.queryRows('SELECT body, sequence FROM messages')).toEqual([{body: 'Hello', sequence: 1}]);
    });

    it('an upload resumes from its stored offset', async () => {
        const api = server.getClient(user);
        const photo = await generatePhoto();
        const uploadId = await createUpload(api, photo.length);
        await putChunk(api, uploadId, 0, photo.subarray(0, 300));
        const fault = await prepareFault();

        const outcome = await interruptWrite('uploads', fault, () =>
            getOutcome(putChunk(new ApiClient(fault.url, user.token), uploadId, 300, photo.subarray(300, 600))),
        );
        const offset = await getStoredOffset(api, uploadId);
        await putChunk(api, uploadId, offset, photo.subarray(offset));

        expect(outcome).toBe(fault.httpOutcome);
        expect(await readUploadContent(server, user.id, uploadId)).toEqual(photo);
        expect((await postDish(api, uploadId)).body.status).toBe('live');
    });
});
