import {queryOptions, type UseQueryOptions} from '@tanstack/react-query';

import type {Dish} from '../../entities/Dish';
import type {AccountContext} from '../account/AccountContext';
import {unwrapData} from '../api/apiClient';
import {fetchAllPages} from '../api/pages';
import {getDishQueryKey} from '../dishes/dishQuery';
import {queryKeys} from '../query/queryKeys';

type Dependencies = Pick<AccountContext, 'api' | 'queryClient'>;

const PAGE_SIZE = 100;

/** The server limits the list's length, so all pages are loaded. Each dish is also cached for Dish detail. */
async function fetchBookmarkedDishes({api, queryClient}: Dependencies, signal: AbortSignal): Promise<Dish[]> {
    const dishes = await fetchAllPages(cursor =>
        unwrapData(api.GET('/me/bookmarks', {params: {query: {cursor, limit: PAGE_SIZE}}, signal})),
    );

    dishes.forEach(dish => queryClient.setQueryData(getDishQueryKey(dish.id), dish));
    return dishes;
}

export function createBookmarksQuery(dependencies: Dependencies): UseQueryOptions<Dish[], Error, Dish[], string[]> {
    return queryOptions({
        queryKey: queryKeys.bookmarks,
        queryFn: ({signal}) => fetchBookmarkedDishes(dependencies, signal),
    });
}
