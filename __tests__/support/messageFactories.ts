import type {Message} from '../../src/entities/Message';

/** By default, a message from `user-2` to the signed-in `user-1`. */
export function createTestMessage(sequence: number, overrides: Partial<Message> = {}): Message {
    return {
        id: `message-${sequence}`,
        threadId: 'thread-1',
        sequence,
        senderId: 'user-2',
        recipientId: 'user-1',
        clientId: `client-${sequence}`,
        body: `Message ${sequence}`,
        createdAt: '2030-05-15T12:00:00.000Z',
        ...overrides,
    };
}
