import {type QueryClient, queryOptions, type UseQueryOptions} from '@tanstack/react-query';

import type {Dish} from '../../entities/Dish';
import {type ApiClient, unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';

export const PROCESSING_POLL_INTERVAL_MS = 2000;

export function getDishQueryKey(dishId: string): string[] {
    return [...queryKeys.dishes, dishId];
}

export function createDishQuery(api: ApiClient, dishId: string): UseQueryOptions<Dish, Error, Dish, string[]> {
    return queryOptions({
        queryKey: getDishQueryKey(dishId),
        queryFn: () => unwrapData(api.GET('/dishes/{id}', {params: {path: {id: dishId}}})),
        refetchInterval: ({state}) => state.data?.status === 'processing' && PROCESSING_POLL_INTERVAL_MS,
        meta: {persist: true},
    });
}

/** Profiles, rankings and competitions all show dishes, so a change to one marks every query as stale. */
export function storeChangedDish(queryClient: QueryClient, dish: Dish): void {
    queryClient.setQueryData(getDishQueryKey(dish.id), dish);
    void queryClient.invalidateQueries();
}
