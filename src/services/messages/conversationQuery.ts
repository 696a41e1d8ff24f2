import type {QueryClient, QueryKey} from '@tanstack/react-query';

import {type Conversation, findLastContiguousSequence, mergeMessages, type Message} from '../../entities/Message';
import type {AccountContext} from '../account/AccountContext';
import {type ApiClient, unwrapData} from '../api/apiClient';
import type {Page} from '../api/pages';
import {queryKeys} from '../query/queryKeys';

const PAGE_SIZE = 30;
const CATCH_UP_LIMIT = 100;

export function getConversationQueryKey(peerId: string): QueryKey {
    return [...queryKeys.conversations, peerId];
}

export function fetchMessages(
    api: ApiClient,
    threadId: string,
    range: {before?: number; after?: number; limit?: number},
): Promise<Page<Message>> {
    const params = {path: {id: threadId}, query: {limit: PAGE_SIZE, ...range}};
    return unwrapData(api.GET('/threads/{id}/messages', {params}));
}

/** Starts one page back, to learn of recent messages that were hidden. Returns null if too much was missed. */
async function fetchMissedMessages(api: ApiClient, {id, messages}: Conversation): Promise<Message[] | null> {
    const after = Math.max(findLastContiguousSequence(messages) - PAGE_SIZE, 0);
    const {items, nextCursor} = await fetchMessages(api, id, {after, limit: CATCH_UP_LIMIT});
    return nextCursor === null ? items : null;
}

/** Loads the newest page, or what the cached conversation has missed. */
export async function fetchConversation({api, queryClient}: AccountContext, peerId: string): Promise<Conversation> {
    const getCachedConversation = (): Conversation | undefined =>
        queryClient.getQueryData(getConversationQueryKey(peerId));

    const thread = await unwrapData(api.POST('/threads', {body: {peerId}}));
    const cachedConversation = getCachedConversation();
    const missedMessages = cachedConversation && (await fetchMissedMessages(api, cachedConversation));
    const messages = missedMessages ?? (await fetchMessages(api, thread.id, {})).items;

    // Read again, because the socket may have added messages meanwhile. A fresh page replaces everything before it.
    const firstSequence = missedMessages ? 0 : (messages.at(-1)?.sequence ?? 0);
    const keptMessages = getCachedConversation()?.messages.filter(({sequence}) => sequence >= firstSequence) ?? [];
    return {...thread, messages: mergeMessages(keptMessages, messages)};
}

/** Returns undefined if the conversation is not cached. */
export function addCachedMessages(
    queryClient: QueryClient,
    peerId: string,
    messages: Message[],
): Conversation | undefined {
    return queryClient.setQueryData<Conversation>(
        getConversationQueryKey(peerId),
        conversation => conversation && {...conversation, messages: mergeMessages(conversation.messages, messages)},
    );
}

/** Only the newest page stays on the device. */
export function trimCachedMessages(queryClient: QueryClient, peerId: string): void {
    queryClient.setQueryData<Conversation>(
        getConversationQueryKey(peerId),
        conversation => conversation && {...conversation, messages: conversation.messages.slice(0, PAGE_SIZE)},
    );
}
