import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {Competition, CompetitionDetails, CompetitionFilter} from '../../entities/Competition';
import {type ApiClient, unwrapData} from '../api/apiClient';
import {type Page, type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';

/** The first element of every query key about competitions and entries. */
export const COMPETITIONS_KEY = 'competitions';

function fetchCompetitions(api: ApiClient, filter: CompetitionFilter, cursor?: string): Promise<Page<Competition>> {
    return unwrapData(api.GET('/competitions', {params: {query: {filter, cursor}}}));
}

export function useCompetitions(filter: CompetitionFilter): PagedQuery<Competition> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [COMPETITIONS_KEY, 'pages', filter],
        fetchPage: cursor => fetchCompetitions(api, filter, cursor),
        meta: {persist: true},
    });
}

/** Every competition that is open or voting, for controls that offer a choice among them. */
export function useRunningCompetitions(): UseQueryResult<Competition[]> {
    const api = useApi();
    return useQuery({
        queryKey: [COMPETITIONS_KEY, 'running'],
        async queryFn() {
            let page = await fetchCompetitions(api, 'running');
            const competitions = [...page.items];
            while (page.nextCursor !== null) {
                page = await fetchCompetitions(api, 'running', page.nextCursor);
                competitions.push(...page.items);
            }
            return competitions;
        },
        meta: {persist: true},
    });
}

export function useCompetition(id: string): UseQueryResult<CompetitionDetails> {
    const api = useApi();
    return useQuery({
        queryKey: [COMPETITIONS_KEY, 'details', id],
        queryFn: () => unwrapData(api.GET('/competitions/{id}', {params: {path: {id}}})),
        meta: {persist: true},
    });
}
