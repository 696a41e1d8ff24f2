import type {MatchupHistoryItem, VoteHistoryItem} from '../../entities/history';
import {unwrapData} from '../api/apiClient';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';

export const voteHistoryQueryKey = ['voteHistory'];

export function useVoteHistory(): PagedQuery<VoteHistoryItem> {
    const api = useApi();

    return usePagedQuery({
        queryKey: voteHistoryQueryKey,
        fetchPage: cursor => unwrapData(api.GET('/me/votes', {params: {query: {cursor}}})),
        meta: {persist: true},
    });
}

export function useMatchupHistory(dishId: string): PagedQuery<MatchupHistoryItem> {
    const api = useApi();

    return usePagedQuery({
        queryKey: ['matchupHistory', dishId],
        fetchPage: cursor =>
            unwrapData(api.GET('/dishes/{id}/matchups', {params: {path: {id: dishId}, query: {cursor}}})),
        meta: {persist: true},
    });
}
