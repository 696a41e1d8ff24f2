import type {MatchupHistoryItem, VoteHistoryItem} from '../../entities/History';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';

export function useVoteHistory(): PagedQuery<VoteHistoryItem> {
    const api = useApi();

    return usePagedQuery({
        queryKey: queryKeys.voteHistory,
        fetchPage: cursor => unwrapData(api.GET('/me/votes', {params: {query: {cursor}}})),
        meta: {persist: true},
    });
}

export function useMatchupHistory(dishId: string): PagedQuery<MatchupHistoryItem> {
    const api = useApi();

    return usePagedQuery({
        queryKey: [...queryKeys.matchupHistory, dishId],
        fetchPage: cursor =>
            unwrapData(api.GET('/dishes/{id}/matchups', {params: {path: {id: dishId}, query: {cursor}}})),
        meta: {persist: true},
    });
}
