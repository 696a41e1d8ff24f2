import {useMutation, type UseMutationResult, useQuery, useQueryClient} from '@tanstack/react-query';

import type {ModerationAction, ModerationCase, NewAction} from '../../entities/Moderation';
import {unwrapData} from '../api/apiClient';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';

// Not persisted: reported content and private messages do not belong on a moderator's device.
const moderationQueryKey = ['moderation'];

/** Examples: "2", "100+". Undefined until it has loaded, and for an empty queue. */
export function useOpenCaseCountText(): string | undefined {
    const api = useApi();
    const {data} = useQuery({
        queryKey: [...moderationQueryKey, 'summary'],
        queryFn: () => unwrapData(api.GET('/moderation/summary')),
    });
    if (data === undefined || data.openCaseCount === 0) {
        return undefined;
    }
    return `${data.openCaseCount}${data.openCaseCount === data.countLimit ? '+' : ''}`;
}

export function useOpenCases(): PagedQuery<ModerationCase> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...moderationQueryKey, 'cases'],
        fetchPage: cursor => unwrapData(api.GET('/moderation/cases', {params: {query: {cursor}}})),
    });
}

export function useModerationActions(): PagedQuery<ModerationAction> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...moderationQueryKey, 'actions'],
        fetchPage: cursor => unwrapData(api.GET('/moderation/actions', {params: {query: {cursor}}})),
    });
}

export function useReloadModeration(): () => Promise<void> {
    const queryClient = useQueryClient();
    return () => queryClient.invalidateQueries({queryKey: moderationQueryKey});
}

/** Reloads the queue after a failure too, because another moderator may have resolved the case. */
export function useResolveCase(id: string): UseMutationResult<unknown, Error, NewAction> {
    const api = useApi();
    return useMutation({
        mutationFn: body => api.POST('/moderation/cases/{id}/actions', {params: {path: {id}}, body}),
        onSettled: useReloadModeration(),
    });
}

export function useUndoAction(id: string): UseMutationResult<unknown, Error, void> {
    const api = useApi();
    return useMutation({
        mutationFn: () => api.POST('/moderation/actions/{id}/undo', {params: {path: {id}}}),
        onSettled: useReloadModeration(),
    });
}
