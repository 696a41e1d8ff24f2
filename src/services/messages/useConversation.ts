import {useMutation, type UseMutationResult, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {Conversation, Message} from '../../entities/Message';
import {queryKeys} from '../query/queryKeys';
import {useAccount} from '../ServicesContext';
import {
    addCachedMessages,
    fetchConversation,
    fetchMessages,
    getConversationQueryKey,
    trimCachedMessages,
} from './conversationQuery';

export function useConversation(peerId: string): UseQueryResult<Conversation> {
    const account = useAccount();
    useEffect(() => () => trimCachedMessages(account.queryClient, peerId), [account, peerId]);
    return useQuery({
        queryKey: getConversationQueryKey(peerId),
        queryFn: () => fetchConversation(account, peerId),
        meta: {persist: true},
    });
}

/** Adds the page before the given message to the conversation. */
export function useLoadOlderMessages(peerId: string): UseMutationResult<void, Error, Message> {
    const {api, queryClient} = useAccount();
    return useMutation({
        async mutationFn({threadId, sequence}: Message) {
            const {items} = await fetchMessages(api, threadId, {before: sequence});
            addCachedMessages(queryClient, peerId, items);
        },
    });
}

/** While `isEnabled`, marks the conversation read up to its newest received message. */
export function useMarkConversationRead(conversation: Conversation | undefined, isEnabled: boolean): void {
    const {api, queryClient, userId} = useAccount();
    const {threadId, sequence} = conversation?.messages.find(({senderId}) => senderId !== userId) ?? {};
    const {mutate: markRead} = useMutation({
        mutationFn: (position: Pick<Message, 'threadId' | 'sequence'>) =>
            api.PUT('/threads/{id}/read', {
                params: {path: {id: position.threadId}},
                body: {sequence: position.sequence},
            }),
        onSuccess: () =>
            Promise.all(
                [queryKeys.threads, queryKeys.notifications].map(queryKey => queryClient.invalidateQueries({queryKey})),
            ),
    });

    useEffect(() => {
        if (isEnabled && threadId !== undefined && sequence !== undefined) {
            markRead({threadId, sequence});
        }
    }, [isEnabled, markRead, threadId, sequence]);
}
