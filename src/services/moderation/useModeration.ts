import {useMutation, type UseMutationResult, useQuery} from '@tanstack/react-query';

import type {ModerationAction, ModerationCase, NewAction} from '../../entities/Moderation';
import {formatLimitedCount} from '../../utils/numbers';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useReloadQueries} from '../query/useReloadQueries';
import {useApi} from '../ServicesContext';

// No query here is persisted: reported content and private messages do not belong on a moderator's device.

/** Examples: "2", "100+". Undefined until it has loaded, and for an empty queue. */
export function useOpenCaseCountText(): string | undefined {
    const api = useApi();
    const {data} = useQuery({
        queryKey: [...queryKeys.moderation, 'summary'],
        queryFn: () => unwrapData(api.GET('/moderation/summary')),
    });
    if (data === undefined || data.openCaseCount === 0) {
        return undefined;
    }
    return formatLimitedCount(data.openCaseCount, data.countLimit);
}

export function useOpenCases(): PagedQuery<ModerationCase> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.moderation, 'cases'],
        fetchPage: cursor => unwrapData(api.GET('/moderation/cases', {params: {query: {cursor}}})),
    });
}

export function useModerationActions(): PagedQuery<ModerationAction> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.moderation, 'actions'],
        fetchPage: cursor => unwrapData(api.GET('/moderation/actions', {params: {query: {cursor}}})),
    });
}

/** Reloads the queue after a failure too, because another moderator may have resolved the case. */
export function useResolveCase(id: string): UseMutationResult<unknown, Error, NewAction> {
    const api = useApi();
    return useMutation({
        mutationFn: body => api.POST('/moderation/cases/{id}/actions', {params: {path: {id}}, body}),
        onSettled: useReloadQueries(queryKeys.moderation),
    });
}

export function useUndoAction(id: string): UseMutationResult<unknown, Error, void> {
    const api = useApi();
    return useMutation({
        mutationFn: () => api.POST('/moderation/actions/{id}/undo', {params: {path: {id}}}),
        onSettled: useReloadQueries(queryKeys.moderation),
    });
}
