import {useMutation, type UseMutationResult, useQuery} from '@tanstack/react-query';

import type {RequestBody} from '../../entities/ApiTypes';
import type {Notification} from '../../entities/Notification';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useAccount, useApi} from '../ServicesContext';

/** One notification, or all up to an instant. */
type ReadSelection = {id: string} | RequestBody<'/notifications/read', 'put'>;

export function useNotifications(): PagedQuery<Notification> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.notifications, 'list'],
        fetchPage: cursor => unwrapData(api.GET('/notifications', {params: {query: {cursor}}})),
        meta: {persist: true},
    });
}

export function useHasUnreadNotifications(): boolean {
    const api = useApi();
    const {data} = useQuery({
        queryKey: [...queryKeys.notifications, 'unreadCount'],
        queryFn: () => unwrapData(api.GET('/notifications/unread-count')),
        meta: {persist: true},
    });
    return Boolean(data?.unreadCount);
}

export function useMarkNotificationsRead(): UseMutationResult<unknown, Error, ReadSelection> {
    const {api, queryClient} = useAccount();
    return useMutation({
        mutationFn: (selection: ReadSelection) =>
            'id' in selection
                ? api.PUT('/notifications/{id}/read', {params: {path: selection}})
                : api.PUT('/notifications/read', {body: selection}),
        onSuccess: () => queryClient.invalidateQueries({queryKey: queryKeys.notifications}),
    });
}
