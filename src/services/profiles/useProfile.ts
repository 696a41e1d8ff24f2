import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {DishSummary} from '../../entities/Dish';
import type {FollowDirection, FollowListItem, PublicProfile} from '../../entities/PublicProfile';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';

export function useProfile(userId: string): UseQueryResult<PublicProfile> {
    const api = useApi();
    return useQuery({
        queryKey: [...queryKeys.profiles, userId],
        queryFn: () => unwrapData(api.GET('/users/{id}', {params: {path: {id: userId}}})),
        meta: {persist: true},
    });
}

export function useProfileDishes(userId: string): PagedQuery<DishSummary> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.profiles, userId, 'dishes'],
        fetchPage: cursor => unwrapData(api.GET('/users/{id}/dishes', {params: {path: {id: userId}, query: {cursor}}})),
        meta: {persist: true},
    });
}

export function useFollowList(userId: string, direction: FollowDirection): PagedQuery<FollowListItem> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.profiles, userId, direction],
        fetchPage: cursor =>
            unwrapData(api.GET(`/users/{id}/${direction}`, {params: {path: {id: userId}, query: {cursor}}})),
    });
}
