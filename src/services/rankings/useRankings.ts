import {type InfiniteData, useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {DishRankings, Leagues, LeagueType, RankingsPage, RankingSubject, Standing} from '../../entities/Standing';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useAccount, useApi} from '../ServicesContext';
import {useCurrentUser} from '../users/useCurrentUser';

export interface StandingsFilter {
    league: LeagueType;
    subject: RankingSubject;
    seasonId?: string;
}

interface Standings {
    query: PagedQuery<Standing>;
    ownStanding: Standing | null;
}

// The server derives the region from the user. It is in the query keys so that a move never shows the old region's data.

export function useLeagues(): UseQueryResult<Leagues> {
    const api = useApi();
    const {region} = useCurrentUser();
    return useQuery({
        queryKey: [...queryKeys.leagues, region?.id ?? null],
        queryFn: () => unwrapData(api.GET('/leagues')),
        meta: {persist: true},
    });
}

export function useStandings(filter: StandingsFilter): Standings {
    const {api, queryClient} = useAccount();
    const {region} = useCurrentUser();
    const queryKey = [...queryKeys.rankings, filter, filter.league === 'regional' ? region?.id : null];
    const query = usePagedQuery({
        queryKey,
        fetchPage: cursor => unwrapData(api.GET('/rankings', {params: {query: {...filter, cursor}}})),
        meta: {persist: true},
    });
    // `query.data` has only the items. Reading `dataUpdatedAt` renders again when just the own standing has changed.
    const pages = query.dataUpdatedAt > 0 ? queryClient.getQueryData<InfiniteData<RankingsPage>>(queryKey)?.pages : [];

    return {query, ownStanding: pages?.[0]?.ownStanding ?? null};
}

export function useDishRankings(dishId: string): UseQueryResult<DishRankings> {
    const api = useApi();
    return useQuery({
        queryKey: [...queryKeys.dishRankings, dishId],
        queryFn: () => unwrapData(api.GET('/dishes/{id}/rankings', {params: {path: {id: dishId}}})),
        meta: {persist: true},
    });
}
