import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {Competition, CompetitionDetails, CompetitionFilter} from '../../entities/Competition';
import {type ApiClient, unwrapData} from '../api/apiClient';
import {fetchAllPages, type Page} from '../api/pages';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';

function fetchCompetitions(api: ApiClient, filter: CompetitionFilter, cursor?: string): Promise<Page<Competition>> {
    return unwrapData(api.GET('/competitions', {params: {query: {filter, cursor}}}));
}

export function useCompetitions(filter: CompetitionFilter): PagedQuery<Competition> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.competitions, 'pages', filter],
        fetchPage: cursor => fetchCompetitions(api, filter, cursor),
        meta: {persist: true},
    });
}

/** Every competition that is open or voting, for controls that offer a choice among them. */
export function useRunningCompetitions(): UseQueryResult<Competition[]> {
    const api = useApi();
    return useQuery({
        queryKey: [...queryKeys.competitions, 'running'],
        queryFn: () => fetchAllPages(cursor => fetchCompetitions(api, 'running', cursor)),
        meta: {persist: true},
    });
}

export function useCompetition(id: string): UseQueryResult<CompetitionDetails> {
    const api = useApi();
    return useQuery({
        queryKey: [...queryKeys.competitions, 'details', id],
        queryFn: () => unwrapData(api.GET('/competitions/{id}', {params: {path: {id}}})),
        meta: {persist: true},
    });
}

/** Returns a stable function that reloads all competition queries. Requests in flight continue. */
export function useReloadCompetitions(): () => Promise<void> {
    const queryClient = useQueryClient();
    return useCallback(
        () => queryClient.invalidateQueries({queryKey: queryKeys.competitions}, {cancelRefetch: false}),
        [queryClient],
    );
}
