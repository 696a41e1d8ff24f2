import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import type {OutboxMessage} from '../../entities/Message';
import {useAccount} from '../ServicesContext';

/** The waiting and failed messages to one user, oldest first. */
export function useOutboxMessages(peerId: string): OutboxMessage[] {
    return useStore(
        useAccount().services.outbox.store,
        useShallow(({messages}) => messages.filter(({recipientId}) => recipientId === peerId)),
    );
}

/** The latest waiting or failed message to each member. */
export function useLatestOutboxMessages(): OutboxMessage[] {
    return useStore(
        useAccount().services.outbox.store,
        useShallow(({messages}) => [...new Map(messages.map(message => [message.recipientId, message])).values()]),
    );
}
