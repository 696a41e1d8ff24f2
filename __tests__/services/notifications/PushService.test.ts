import {focusManager} from '@tanstack/react-query';

import type {Notification} from '../../../src/entities/Notification';
import {createTestUser} from '../../support/factories';
import {FakeWebSocket} from '../../support/FakeWebSocket';
import {setUpAccount} from '../../support/setUpAccount';

const fixture = setUpAccount();
const PREFERENCES_ROUTE = 'PATCH /me/notification-preferences';
const notification: Notification = {
    id: 'notification-1',
    type: 'new_message',
    isRead: false,
    createdAt: '2030-05-15T12:00:00.000Z',
    actor: {id: 'user-2', displayName: 'Ben', avatarUrl: null},
};

async function startPush() {
    const {push} = (await fixture.startAccount()).services;
    const onAlert = jest.fn();
    push.alerts.subscribe(onAlert);
    await jest.advanceTimersByTimeAsync(0);
    return {push, onAlert};
}

describe('PushService', () => {
    test('does not ask for the permission before profile setup', async () => {
        fixture.api.setResponse('GET /me', createTestUser({displayName: null}));
        const requestPermission = jest.spyOn(fixture.platform.permissions, 'requestPermission');

        await startPush();

        expect(requestPermission).not.toHaveBeenCalled();
    });

    test('saves the token at the next connection if the first request fails', async () => {
        await startPush();

        FakeWebSocket.getLatest().accept();
        await jest.advanceTimersByTimeAsync(0);

        expect(fixture.api.getRequests(PREFERENCES_ROUTE)).toHaveLength(2);
    });

    test('alerts after the permission was granted in the system settings', async () => {
        fixture.platform.permissions.setStatus('notifications', 'blocked');
        const {onAlert} = await startPush();

        focusManager.setFocused(false);
        fixture.platform.permissions.setStatus('notifications', 'granted');
        focusManager.setFocused(true);
        await jest.advanceTimersByTimeAsync(0);
        fixture.platform.push.emitMessage(notification);

        expect(onAlert).toHaveBeenCalledWith(notification);
    });

    test('suppresses message alerts only while their thread is on screen', async () => {
        const {push, onAlert} = await startPush();

        const endSuppression = push.suppressMessageAlerts('user-2');
        fixture.platform.push.emitMessage(notification);
        endSuppression();
        fixture.platform.push.emitMessage(notification);

        expect(onAlert).toHaveBeenCalledTimes(1);
    });
});
