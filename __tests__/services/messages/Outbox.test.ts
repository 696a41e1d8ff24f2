import type {ApiErrorBody} from '../../../src/entities/ApiError';
import {FakeWebSocket} from '../../support/FakeWebSocket';
import {createTestMessage} from '../../support/messageFactories';
import {setUpAccount} from '../../support/setUpAccount';

const fixture = setUpAccount();
const NOT_FOUND: ApiErrorBody = {statusCode: 404, code: 'not_found', message: ''};

async function enqueueMessages(...bodies: string[]) {
    const {outbox} = (await fixture.startAccount()).services;
    bodies.forEach(body => outbox.enqueueMessage('user-2', body));
    return {outbox, socket: FakeWebSocket.getLatest().accept()};
}

function getSentBodies(socket: FakeWebSocket) {
    return socket.sentFrames.map(frame => frame.body);
}

function acknowledgeFrame(socket: FakeWebSocket, index = -1) {
    socket.receiveFrame({type: 'ack', clientId: socket.sentFrames.at(index)!.clientId, message: createTestMessage(1)});
}

function refuseLastFrame(socket: FakeWebSocket, error: ApiErrorBody) {
    socket.receiveFrame({type: 'error', clientId: socket.sentFrames.at(-1)!.clientId, error});
}

describe('Outbox', () => {
    test('sends one message at a time', async () => {
        const {outbox, socket} = await enqueueMessages('One', 'Two');

        outbox.enqueueMessage('user-3', 'Three');

        expect(getSentBodies(socket)).toEqual(['One']);
    });

    test('puts a new message at the end of the queue', async () => {
        const {outbox, socket} = await enqueueMessages('One', 'Two');

        outbox.enqueueMessage('user-3', 'Three');

        acknowledgeFrame(socket);
        acknowledgeFrame(socket);

        expect(getSentBodies(socket)).toEqual(['One', 'Two', 'Three']);
    });

    test('repeats an unacknowledged message with the same client id after a restart', async () => {
        const {socket} = await enqueueMessages('One');

        await fixture.startAccount();

        expect(FakeWebSocket.getLatest().accept().sentFrames).toEqual(socket.sentFrames);
    });

    test('ignores a repeated ack', async () => {
        const {socket} = await enqueueMessages('One', 'Two', 'Three');

        acknowledgeFrame(socket, 0);
        acknowledgeFrame(socket, 0);

        expect(getSentBodies(socket)).toEqual(['One', 'Two']);
    });

    test('marks a refused message and continues with the next', async () => {
        const {outbox, socket} = await enqueueMessages('One', 'Two');

        refuseLastFrame(socket, NOT_FOUND);
        acknowledgeFrame(socket);

        expect(outbox.store.getState().messages).toMatchObject([{body: 'One', error: NOT_FOUND}]);
    });

    test('retries a failed message after those that are waiting', async () => {
        const {outbox, socket} = await enqueueMessages('One', 'Two', 'Three');
        refuseLastFrame(socket, NOT_FOUND);

        outbox.retryMessage(outbox.store.getState().messages[0]);
        acknowledgeFrame(socket);
        acknowledgeFrame(socket);

        expect(getSentBodies(socket)).toEqual(['One', 'Two', 'Three', 'One']);
    });

    test('waits out a rate limit without changing the order', async () => {
        const {socket} = await enqueueMessages('One', 'Two');

        refuseLastFrame(socket, {statusCode: 429, code: 'rate_limited', message: '', details: {retryAfterSeconds: 20}});
        jest.advanceTimersByTime(19_999);
        expect(getSentBodies(socket)).toEqual(['One']);

        jest.advanceTimersByTime(1);
        expect(getSentBodies(socket)).toEqual(['One', 'One']);
    });

    test('waits out a server outage without changing the order', async () => {
        const {socket} = await enqueueMessages('One', 'Two');

        refuseLastFrame(socket, {statusCode: 503, code: 'service_unavailable', message: ''});
        jest.advanceTimersByTime(5_000);

        expect(getSentBodies(socket)).toEqual(['One', 'One']);
    });

    test('is empty after a sign-out', async () => {
        await enqueueMessages('One');

        await fixture.account.stop();
        await fixture.account.clearDeviceData();

        expect((await fixture.startAccount()).services.outbox.store.getState().messages).toEqual([]);
    });
});
