import {useQuery} from '@tanstack/react-query';

import type {ThreadSummary} from '../../entities/Message';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';

export function useThreads(): PagedQuery<ThreadSummary> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.threads, 'list'],
        fetchPage: cursor => unwrapData(api.GET('/threads', {params: {query: {cursor}}})),
        meta: {persist: true},
    });
}

export function useHasUnreadThreads(): boolean {
    const api = useApi();
    const {data} = useQuery({
        queryKey: [...queryKeys.threads, 'unreadCount'],
        queryFn: () => unwrapData(api.GET('/threads/unread-count')),
        meta: {persist: true},
    });
    return Boolean(data?.unreadCount);
}
