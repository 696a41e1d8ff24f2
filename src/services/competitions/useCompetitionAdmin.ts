import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {CompetitionInput, Region} from '../../entities/Competition';
import type {Entry} from '../../entities/Entry';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';
import {type CompetitionMutation, useCompetitionMutation} from './useCompetitionMutation';

export type ManagedStatus = Extract<Entry['status'], 'active' | 'disqualified'>;

export function useRegions(): UseQueryResult<Region[]> {
    const api = useApi();
    return useQuery({
        queryKey: queryKeys.regions,
        queryFn: async () => (await unwrapData(api.GET('/admin/regions'))).regions,
        staleTime: Infinity,
    });
}

export function useManagedEntries(id: string, status: ManagedStatus): PagedQuery<Entry> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.competitions, 'managedEntries', id, status],
        fetchPage: cursor =>
            unwrapData(api.GET('/admin/competitions/{id}/entries', {params: {path: {id}, query: {status, cursor}}})),
    });
}

/** Creates a competition when `id` is undefined. */
export function useSaveCompetition(id: string | undefined): CompetitionMutation<CompetitionInput> {
    return useCompetitionMutation((api, body: CompetitionInput) =>
        id === undefined
            ? api.POST('/admin/competitions', {body})
            : api.PUT('/admin/competitions/{id}', {params: {path: {id}}, body}),
    );
}

export function useCancelCompetition(): CompetitionMutation<string> {
    return useCompetitionMutation((api, id: string) => api.DELETE('/admin/competitions/{id}', {params: {path: {id}}}));
}

export function useDisqualifyEntry(id: string): CompetitionMutation<string> {
    return useCompetitionMutation((api, reason: string) =>
        api.PUT('/admin/entries/{id}/disqualification', {params: {path: {id}}, body: {reason}}),
    );
}

export function useReinstateEntry(): CompetitionMutation<string> {
    return useCompetitionMutation((api, id: string) =>
        api.DELETE('/admin/entries/{id}/disqualification', {params: {path: {id}}}),
    );
}
