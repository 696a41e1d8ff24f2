import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {DishEntries, Entry, EntryCandidate, EntrySort, EntryWithCompetition} from '../../entities/Entry';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';
import {type CompetitionMutation, useCompetitionMutation} from './useCompetitionMutation';

export function useEntries(id: string, sort: EntrySort): PagedQuery<Entry> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.competitions, 'entries', id, sort],
        fetchPage: cursor =>
            unwrapData(api.GET('/competitions/{id}/entries', {params: {path: {id}, query: {sort, cursor}}})),
        meta: {persist: true},
    });
}

export function useOwnEntries(): PagedQuery<EntryWithCompetition> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.competitions, 'ownEntries'],
        fetchPage: cursor => unwrapData(api.GET('/me/entries', {params: {query: {cursor}}})),
        meta: {persist: true},
    });
}

export function useAwards(userId: string): PagedQuery<EntryWithCompetition> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.competitions, 'awards', userId],
        fetchPage: cursor => unwrapData(api.GET('/users/{id}/awards', {params: {path: {id: userId}, query: {cursor}}})),
        meta: {persist: true},
    });
}

export function useDishEntries(dishId: string): UseQueryResult<DishEntries> {
    const api = useApi();
    return useQuery({
        queryKey: [...queryKeys.competitions, 'dishEntries', dishId],
        queryFn: () => unwrapData(api.GET('/dishes/{id}/entries', {params: {path: {id: dishId}}})),
        meta: {persist: true},
    });
}

export function useEntryCandidates(id: string): PagedQuery<EntryCandidate> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.competitions, 'candidates', id],
        fetchPage: cursor =>
            unwrapData(api.GET('/competitions/{id}/candidates', {params: {path: {id}, query: {cursor}}})),
    });
}

export function useEnterDish(id: string): CompetitionMutation<string> {
    return useCompetitionMutation((api, dishId: string) =>
        api.POST('/competitions/{id}/entries', {params: {path: {id}}, body: {dishId}}),
    );
}

export function useWithdrawEntry(id: string): CompetitionMutation<void> {
    return useCompetitionMutation(api => api.DELETE('/entries/{id}', {params: {path: {id}}}));
}
