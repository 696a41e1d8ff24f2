import {type QueryClient, useMutation, useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {Dish} from '../../entities/Dish';
import {unwrapData} from '../api/apiClient';
import {getDishQueryKey} from '../dishes/dishQuery';
import {queryKeys} from '../query/queryKeys';
import {useAccount} from '../ServicesContext';
import {createBookmarksQuery} from './bookmarksQuery';

interface BookmarkToggle {
    /** Shows the requested state while a change is pending. */
    isBookmarked: boolean;
    /** Also settles after the component has unmounted, as it does when a reveal ends. */
    setBookmarked(isBookmarked: boolean): Promise<void>;
}

export function useBookmarkedDishes(): UseQueryResult<Dish[]> {
    return useQuery(createBookmarksQuery(useAccount()));
}

/** Changes the cached list without loading all of it again, unless it is missing or a stale response is in flight. */
async function updateBookmarkedDishes(queryClient: QueryClient, dishId: string, addedDishes: Dish[]): Promise<void> {
    const filters = {queryKey: queryKeys.bookmarks};
    const wasFetching = queryClient.isFetching(filters) > 0;
    await queryClient.cancelQueries(filters);
    const dishes = queryClient.setQueryData<Dish[]>(
        queryKeys.bookmarks,
        cachedDishes => cachedDishes && [...addedDishes, ...cachedDishes.filter(({id}) => id !== dishId)],
    );
    if (wasFetching || dishes === undefined) {
        void queryClient.invalidateQueries(filters);
    }
}

export function useBookmarkToggle(dishId: string): BookmarkToggle {
    const {api, queryClient} = useAccount();
    // `BookmarkCache` keeps the list current, so a reveal causes no request.
    const {data: dishes = []} = useQuery({...createBookmarksQuery({api, queryClient}), enabled: false});
    const mutation = useMutation({
        scope: {id: `bookmark:${dishId}`},
        async mutationFn(isBookmarked: boolean) {
            const options = {params: {path: {id: dishId}}};
            if (isBookmarked) {
                const dish = await unwrapData(api.PUT('/dishes/{id}/bookmark', options));
                queryClient.setQueryData(getDishQueryKey(dishId), dish);
                await updateBookmarkedDishes(queryClient, dishId, [dish]);
            } else {
                await api.DELETE('/dishes/{id}/bookmark', options);
                await updateBookmarkedDishes(queryClient, dishId, []);
            }
        },
    });

    return {
        isBookmarked: mutation.isPending ? mutation.variables : dishes.some(({id}) => id === dishId),
        setBookmarked: mutation.mutateAsync,
    };
}
