import {countCharacters} from '../utils/countCharacters';
import type {ApiErrorBody} from './ApiError';
import type {Schemas} from './ApiTypes';

export type Message = Schemas['Message'];
export type ThreadSummary = Schemas['ThreadSummary'];

/** A thread with its loaded messages, newest first. */
export type Conversation = Schemas['Thread'] & {messages: Message[]};

/** A message in the outbox. It is waiting while `error` is null, and has failed otherwise. */
export interface OutboxMessage extends Pick<Message, 'clientId' | 'recipientId' | 'createdAt'> {
    body: string;
    error: ApiErrorBody | null;
}

export const MAX_MESSAGE_LENGTH = 1000;
export const HIDDEN_MESSAGE_TEXT = 'Removed by a moderator';

/** The server closes the socket on a frame above 64 kB, so such a message could never leave the outbox. */
const MAX_ENCODED_BODY_BYTES = 60_000;

export function isMessageTooLong(body: string): boolean {
    return (
        countCharacters(body) > MAX_MESSAGE_LENGTH ||
        new TextEncoder().encode(JSON.stringify(body.trim())).length > MAX_ENCODED_BODY_BYTES
    );
}

/** Newest first. An entry of `updates` replaces the message with the same sequence number. */
export function mergeMessages(messages: Message[], updates: Message[]): Message[] {
    const messagesBySequence = new Map([...messages, ...updates].map(message => [message.sequence, message]));
    return [...messagesBySequence.values()].sort((first, second) => second.sequence - first.sequence);
}

/** The sequence number up to which no message is missing, counted from the oldest loaded one. */
export function findLastContiguousSequence(messages: Message[]): number {
    const sequences = new Set(messages.map(message => message.sequence));
    let sequence = messages.at(-1)?.sequence ?? 0;
    while (sequences.has(sequence + 1)) {
        sequence += 1;
    }
    return sequence;
}
