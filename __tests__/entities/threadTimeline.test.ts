import {DateTime} from 'luxon';

import {isMessageTooLong, type OutboxMessage} from '../../src/entities/Message';
import {createTimeline} from '../../src/entities/threadTimeline';
import {createTestMessage} from '../support/messageFactories';

function createOutboxMessage(clientId: string): OutboxMessage {
    return {clientId, recipientId: 'user-2', body: 'Hi', createdAt: '2030-05-15T12:00:00.000Z', error: null};
}

describe('createTimeline', () => {
    it('labels the first message of each local day', () => {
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

    it('shows a stored message once while it is still in the outbox', () => {
        const messages = [createTestMessage(1, {senderId: 'user-1'})];

        expect(createTimeline('user-1', messages, [createOutboxMessage('client-1')])).toMatchObject([{status: 'sent'}]);
    });

    it('shows the status under the last waiting and the last sent message', () => {
        const messages = [2, 1].map(sequence => createTestMessage(sequence, {senderId: 'user-1'}));

        const entries = createTimeline('user-1', messages, ['first', 'second'].map(createOutboxMessage));

        expect(entries.filter(entry => entry.isStatusShown).map(entry => entry.key)).toEqual(['second', 'client-2']);
    });
});

describe('isMessageTooLong', () => {
    it.each([
        ['1000 emoji', '👩‍👩‍👧‍👦'.repeat(1000), false],
        ['1001 letters', 'x'.repeat(1001), true],
        ['one letter whose marks exceed a frame', `x${'\u0301'.repeat(40_000)}`, true],
    ])('checks %s', (_description, body, expectedResult) => {
        expect(isMessageTooLong(body)).toBe(expectedResult);
    });
});
