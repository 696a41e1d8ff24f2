import {useMutation, type UseMutationResult, useQueryClient} from '@tanstack/react-query';

import type {BlockedMessage} from '../../entities/Report';
import type {UserSummary} from '../../entities/User';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';

export function useBlockedUsers(): PagedQuery<UserSummary> {
    const api = useApi();
    return usePagedQuery({
        queryKey: queryKeys.blockedUsers,
        fetchPage: cursor => unwrapData(api.GET('/me/blocks', {params: {query: {cursor}}})),
    });
}

export function useBlockedMessages(id: string): PagedQuery<BlockedMessage> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.blockedUsers, id, 'messages'],
        fetchPage: cursor => unwrapData(api.GET('/me/blocks/{id}/messages', {params: {path: {id}, query: {cursor}}})),
    });
}

export function useBlockUser(): UseMutationResult<unknown, Error, string> {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: id => api.PUT('/users/{id}/block', {params: {path: {id}}}),
        // Any cached response can hold the user, even without their id, as a blind pair does.
        onSuccess() {
            void queryClient.resetQueries();
        },
    });
}

export function useUnblockUser(id: string): UseMutationResult<unknown, Error, void> {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () => api.DELETE('/users/{id}/block', {params: {path: {id}}}),
        onSuccess: () => queryClient.invalidateQueries(),
    });
}
