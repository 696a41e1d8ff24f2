import {onlineManager} from '@tanstack/react-query';

import {FakeWebSocket} from '../../support/FakeWebSocket';
import {setUpAccount} from '../../support/setUpAccount';

const fixture = setUpAccount();

function measureReconnectDelay() {
    const socket = FakeWebSocket.getLatest();
    const startMs = Date.now();
    socket.close();
    while (FakeWebSocket.getLatest() === socket) {
        jest.advanceTimersToNextTimer();
    }
    return Date.now() - startMs;
}

describe('SocketClient', () => {
    test.each([
        [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
        [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
    ])('doubles its reconnection delay up to a limit, with a jitter of %d', async (jitter, expectedDelays) => {
        await fixture.startAccount();
        jest.spyOn(Math, 'random').mockReturnValue(jitter);

        expect(expectedDelays.map(measureReconnectDelay)).toEqual(expectedDelays);
    });

    test('resets the delay after a heartbeat', async () => {
        await fixture.startAccount();
        [1, 2, 3].forEach(measureReconnectDelay);

        FakeWebSocket.getLatest().accept().receiveFrame({type: 'heartbeat'});

        expect(measureReconnectDelay()).toBeLessThanOrEqual(1000);
    });

    test('replaces a socket that has been silent for a minute', async () => {
        await fixture.startAccount();
        FakeWebSocket.getLatest().accept();

        jest.advanceTimersByTime(61_000);

        expect(FakeWebSocket.instances).toHaveLength(2);
    });

    test('replaces a socket that does not answer a message, although heartbeats arrive', async () => {
        const {services} = await fixture.startAccount();
        const socket = FakeWebSocket.getLatest().accept();

        services.outbox.enqueueMessage('user-2', 'Hi');
        socket.receiveFrame({type: 'heartbeat'});
        jest.advanceTimersByTime(16_000);

        expect(FakeWebSocket.instances).toHaveLength(2);
    });

    test('waits while offline, and connects as soon as the network returns', async () => {
        await fixture.startAccount();

        onlineManager.setOnline(false);
        jest.advanceTimersByTime(120_000);
        expect(FakeWebSocket.instances).toHaveLength(1);

        onlineManager.setOnline(true);
        expect(FakeWebSocket.instances).toHaveLength(2);
    });

    test('stays closed after the session has ended', async () => {
        const account = await fixture.startAccount();

        await account.stop();
        jest.advanceTimersByTime(120_000);

        expect(FakeWebSocket.instances.map(socket => socket.readyState)).toEqual([3]);
    });
});
