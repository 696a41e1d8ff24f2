import type {QueryKey} from '@tanstack/react-query';

import {findLastContiguousSequence, type Message} from '../../entities/Message';
import type {AccountContext, AccountService} from '../account/AccountContext';
import {addCachedMessages, getConversationQueryKey} from '../messages/conversationQuery';
import {queryKeys} from '../query/queryKeys';
import {restartQueries} from '../query/restartQueries';
import type {ServerFrame, SocketClient} from './SocketClient';

/** Keeps the cached messages, threads and notifications in step with the socket's frames. */
export class SocketCacheUpdater implements AccountService {
    private unsubscribe?: () => void;

    constructor(
        private readonly context: AccountContext,
        private readonly socket: SocketClient,
    ) {}

    start(): void {
        this.unsubscribe = this.socket.frames.subscribe(frame => this.applyFrame(frame));
    }

    stop(): void {
        this.unsubscribe?.();
    }

    private applyFrame(frame: ServerFrame): void {
        switch (frame.type) {
            case 'ack':
                this.addMessage(frame.message);
                break;
            case 'message.new':
                this.addMessage(frame.message);
                this.reloadQueries(queryKeys.threads);
                break;
            case 'notification.new':
                this.reloadQueries(queryKeys.notifications);
                break;
            case 'sync':
                this.reloadQueries(
                    queryKeys.conversations,
                    queryKeys.threads,
                    queryKeys.notifications,
                    queryKeys.currentUser,
                );
                break;
        }
    }

    private addMessage(message: Message): void {
        const {queryClient, userId} = this.context;
        const peerId = message.senderId === userId ? message.recipientId : message.senderId;
        const conversation = addCachedMessages(queryClient, peerId, [message]);
        if (conversation === undefined || findLastContiguousSequence(conversation.messages) < message.sequence) {
            this.reloadQueries(getConversationQueryKey(peerId));
        }
    }

    private reloadQueries(...keys: QueryKey[]): void {
        for (const queryKey of keys) {
            void restartQueries(this.context.queryClient, queryKey);
        }
    }
}
