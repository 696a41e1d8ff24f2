import {useMutation, type UseMutationResult, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {hasErrorCode} from '../../entities/ApiError';
import type {Dish, DishChanges} from '../../entities/Dish';
import {unwrapData} from '../api/apiClient';
import {useAccount, useApi} from '../ServicesContext';
import {createDishQuery, storeChangedDish} from './dishQuery';

export function useDish(dishId: string): UseQueryResult<Dish> {
    return useQuery(createDishQuery(useApi(), dishId));
}

export function useUpdateDish(dishId: string): UseMutationResult<Dish, Error, DishChanges> {
    const {api, queryClient} = useAccount();

    return useMutation({
        mutationFn: body => unwrapData(api.PATCH('/dishes/{id}', {params: {path: {id: dishId}}, body})),
        onSuccess: dish => storeChangedDish(queryClient, dish),
    });
}

export function useDeleteDish(dishId: string): UseMutationResult<void, Error, void> {
    const {api, queryClient} = useAccount();

    return useMutation({
        async mutationFn() {
            try {
                await api.DELETE('/dishes/{id}', {params: {path: {id: dishId}}});
            } catch (error) {
                // An earlier attempt has succeeded, and only its response was lost.
                if (!hasErrorCode(error, 'not_found')) {
                    throw error;
                }
            }
        },
        // The refetch of the dish gets 404, which removes it from the cache.
        onSuccess() {
            void queryClient.invalidateQueries();
        },
    });
}
