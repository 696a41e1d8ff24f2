import {useMutation, type UseMutationResult, useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {Dish, DishChanges} from '../../entities/Dish';
import {unwrapData} from '../api/apiClient';
import {useAccount, useApi} from '../ServicesContext';
import {deleteDish} from './deleteDish';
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
    const account = useAccount();

    return useMutation({mutationFn: () => deleteDish(account, dishId)});
}
