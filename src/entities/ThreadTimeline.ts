import {formatDay} from '../utils/dates';
import type {Message, OutboxMessage} from './Message';

export type TimelineEntry = {
    /** Stays the same when a waiting message becomes a sent one. */
    key: string;
    /** Set on the first message of each day. */
    dayLabel: string | null;
    /** True for every failed message, the last waiting one, and the last sent one until the peer replies. */
    isStatusShown: boolean;
} & ({status: 'received' | 'sent'; message: Message} | {status: 'waiting' | 'failed'; message: OutboxMessage});

/** The rows of a thread, newest first: the outbox, which is oldest first, comes after the stored messages. */
export function createTimeline(userId: string, messages: Message[], outboxMessages: OutboxMessage[]): TimelineEntry[] {
    // A message whose `ack` was lost is in both lists until it is sent again.
    const sentClientIds = new Set(messages.filter(({senderId}) => senderId === userId).map(({clientId}) => clientId));
    const entries = [
        ...outboxMessages
            .filter(message => !sentClientIds.has(message.clientId))
            .map(message => ({status: message.error ? ('failed' as const) : ('waiting' as const), message}))
            .reverse(),
        ...messages.map(message => ({
            status: message.senderId === userId ? ('sent' as const) : ('received' as const),
            message,
        })),
    ];
    const days = entries.map(({message}) => formatDay(message.createdAt));
    const lastWaitingIndex = entries.findIndex(({status}) => status === 'waiting');
    const lastStoredIndex = entries.length - messages.length;

    return entries.map((entry, index) => ({
        ...entry,
        key: entry.status === 'received' ? entry.message.id : entry.message.clientId,
        dayLabel: days[index] === days[index + 1] ? null : days[index],
        isStatusShown:
            entry.status === 'failed' ||
            index === lastWaitingIndex ||
            (index === lastStoredIndex && entry.status === 'sent'),
    }));
}
