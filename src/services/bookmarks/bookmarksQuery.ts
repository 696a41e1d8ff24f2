import {queryOptions, type UseQueryOptions} from '@tanstack/react-query';

import type {Dish} from '../../entities/Dish';
import type {AccountContext} from '../account/AccountContext';
import {unwrapData} from '../api/apiClient';
import {getDishQueryKey} from '../dishes/dishQuery';
import type {Page} from '../query/usePagedQuery';

type Dependencies = Pick<AccountContext, 'api' | 'queryClient'>;

export const bookmarksQueryKey = ['bookmarks'];

const PAGE_SIZE = 100;

/** The server limits the list's length, so all pages are loaded. Each dish is also cached for Dish detail. */
async function fetchBookmarkedDishes({api, queryClient}: Dependencies, signal: AbortSignal): Promise<Dish[]> {
    const dishes: Dish[] = [];
    let cursor: string | undefined;
    do {
        const query = {cursor, limit: PAGE_SIZE};
        const page: Page<Dish> = await unwrapData(api.GET('/me/bookmarks', {params: {query}, signal}));
        dishes.push(...page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);

    dishes.forEach(dish => queryClient.setQueryData(getDishQueryKey(dish.id), dish));
    return dishes;
}

export function createBookmarksQuery(dependencies: Dependencies): UseQueryOptions<Dish[], Error, Dish[], string[]> {
    return queryOptions({
        queryKey: bookmarksQueryKey,
        queryFn: ({signal}) => fetchBookmarkedDishes(dependencies, signal),
    });
}
