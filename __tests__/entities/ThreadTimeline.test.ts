import {DateTime} from 'luxon';

import type {OutboxMessage} from '../../src/entities/Message';
import {createTimeline} from '../../src/entities/ThreadTimeline';
import {createTestMessage} from '../support/messageFactories';

function createOutboxMessage(clientId: string): OutboxMessage {
    return {clientId, recipientId: 'user-2', body: 'Hi', createdAt: '2030-05-15T12:00:00.000Z', error: null};
}

afterEach(() => jest.useRealTimers());

describe('createTimeline', () => {
    test('labels the first message of each local day', () => {
        jest.useFakeTimers();
        const midnight = DateTime.now().startOf('day');
        const messages = [1, 0, -1].map((minutes, index) =>
            createTestMessage(3 - index, {createdAt: midnight.plus({minutes}).toISO()}),
        );

        expect(createTimeline('user-1', messages, []).map(entry => entry.dayLabel)).toEqual([
            null,
            'Today',
            'Yesterday',
        ]);
    });

    test('shows a stored message once while it is still in the outbox', () => {
        const messages = [createTestMessage(1, {senderId: 'user-1'})];

        expect(createTimeline('user-1', messages, [createOutboxMessage('client-1')])).toMatchObject([{status: 'sent'}]);
    });

    test('shows the status under the last waiting and the last sent message', () => {
        const messages = [2, 1].map(sequence => createTestMessage(sequence, {senderId: 'user-1'}));

        const entries = createTimeline('user-1', messages, ['first', 'second'].map(createOutboxMessage));

        expect(entries.filter(entry => entry.isStatusShown).map(entry => entry.key)).toEqual(['second', 'client-2']);
    });
});
