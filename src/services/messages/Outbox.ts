import {type ManagedTimerId, timeoutManager} from '@tanstack/react-query';

import type {ApiErrorBody} from '../../entities/ApiError';
import type {OutboxMessage} from '../../entities/Message';
import {createRandomId} from '../../utils/createRandomId';
import type {AccountContext, AccountService} from '../account/AccountContext';
import {createPersistedStore, type PersistedStore} from '../account/createPersistedStore';
import type {ServerFrame, SocketClient} from '../socket/SocketClient';

const OUTAGE_RETRY_SECONDS = 5;

interface OutboxState {
    /** Oldest first. */
    messages: OutboxMessage[];
    /** Text that was typed and not yet sent. */
    draftsByPeerId: Record<string, string | undefined>;
}

/** Stores messages until the server acknowledges them, and sends them in order, one at a time. */
export class Outbox implements AccountService {
    readonly store: PersistedStore<OutboxState>;
    private inFlightClientId: string | null = null;
    private retryTimer: ManagedTimerId | undefined;
    private unsubscribe?: () => void;

    constructor(
        context: AccountContext,
        private readonly socket: SocketClient,
    ) {
        this.store = createPersistedStore<OutboxState>(
            context.storage,
            {messages: [], draftsByPeerId: {}},
            {name: 'outbox', version: 1},
        );
    }

    async start(): Promise<void> {
        await this.store.persist.rehydrate();
        this.unsubscribe = this.socket.frames.subscribe(frame => this.handleFrame(frame));
    }

    stop(): void {
        this.unsubscribe?.();
        timeoutManager.clearTimeout(this.retryTimer);
    }

    saveDraft(peerId: string, text: string): void {
        this.store.setState(({draftsByPeerId}) => ({draftsByPeerId: {...draftsByPeerId, [peerId]: text || undefined}}));
    }

    enqueueMessage(recipientId: string, body: string): void {
        this.appendMessage({clientId: createRandomId(), recipientId, body: body.trim()});
    }

    /** Moves a failed message to the end of the queue. */
    retryMessage(message: OutboxMessage): void {
        this.appendMessage(message);
    }

    removeMessage(clientId: string): void {
        this.updateMessages(messages => messages.filter(message => message.clientId !== clientId));
    }

    private appendMessage(message: Omit<OutboxMessage, 'createdAt' | 'error'>): void {
        this.updateMessages(messages => [
            ...messages.filter(({clientId}) => clientId !== message.clientId),
            {...message, createdAt: new Date().toISOString(), error: null},
        ]);
        if (this.inFlightClientId === null) {
            this.sendNextMessage();
        }
    }

    private handleFrame(frame: ServerFrame): void {
        if (frame.type === 'sync') {
            // The response to the message in flight may be lost. The server ignores a repeated client id.
            this.sendNextMessage();
        } else if (frame.type === 'ack' && frame.clientId === this.inFlightClientId) {
            this.removeMessage(frame.clientId);
            this.sendNextMessage();
        } else if (frame.type === 'error' && frame.clientId === this.inFlightClientId) {
            this.handleRefusal(frame.error);
        }
    }

    private handleRefusal(error: ApiErrorBody): void {
        const retryAfterSeconds =
            error.code === 'service_unavailable' ? OUTAGE_RETRY_SECONDS : error.details?.retryAfterSeconds;
        if (retryAfterSeconds !== undefined) {
            timeoutManager.clearTimeout(this.retryTimer);
            this.retryTimer = timeoutManager.setTimeout(() => this.sendNextMessage(), retryAfterSeconds * 1000);
            return;
        }
        this.updateMessages(messages =>
            messages.map(message => (message.clientId === this.inFlightClientId ? {...message, error} : message)),
        );
        this.sendNextMessage();
    }

    private sendNextMessage(): void {
        const message = this.store.getState().messages.find(({error}) => error === null);
        this.inFlightClientId = message?.clientId ?? null;
        if (message !== undefined) {
            const {clientId, recipientId, body} = message;
            this.socket.sendFrame({type: 'message.send', clientId, recipientId, body});
        }
    }

    private updateMessages(update: (messages: OutboxMessage[]) => OutboxMessage[]): void {
        this.store.setState(({messages}) => ({messages: update(messages)}));
    }
}
