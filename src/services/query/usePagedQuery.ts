import {
    hashKey,
    type InfiniteData,
    type QueryClient,
    type QueryKey,
    useInfiniteQuery,
    type UseInfiniteQueryOptions,
    type UseInfiniteQueryResult,
    useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {Page, PageFetcher} from '../api/pages';
import {isLongList, keepFirstPages} from './longLists';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> extends Pick<UseInfiniteQueryOptions, 'meta' | 'gcTime'> {
    queryKey: QueryKey;
    fetchPage: PageFetcher<Item>;
}

/** A refetch requests every loaded page in turn, which is too much for each return to a long list. */
const LONG_LIST_STALE_TIME_MS = 5 * 60 * 1000;

function dropLaterPages(queryClient: QueryClient, queryHash: string): void {
    const query = queryClient.getQueryCache().get(queryHash);
    if (query !== undefined && isLongList(query.state.data)) {
        query.setState({data: keepFirstPages(query.state.data)});
    }
}

function flattenPages<Item>({pages}: InfiniteData<Page<Item>, unknown>): Item[] {
    return pages.flatMap(page => page.items);
}

/**
 * Queries a keyset-paginated list for `PagedList`. `data` holds the items of all loaded pages.
 * `refetch` is for a list at its top, as after a pull, and reloads only the first pages.
 */
export function usePagedQuery<Item>({fetchPage, ...options}: PagedQueryOptions<Item>): PagedQuery<Item> {
    const queryClient = useQueryClient();
    const queryHash = hashKey(options.queryKey);
    // The list starts at its top when it is next shown.
    useEffect(() => () => dropLaterPages(queryClient, queryHash), [queryClient, queryHash]);

    const query = useInfiniteQuery({
        ...options,
        staleTime: ({state}) => (isLongList(state.data) ? LONG_LIST_STALE_TIME_MS : 0),
        queryFn: ({pageParam}) => fetchPage(pageParam ?? undefined),
        initialPageParam: null as string | null,
        getNextPageParam: page => page.nextCursor,
        select: flattenPages<Item>,
    });

    return {
        ...query,
        refetch(refetchOptions) {
            dropLaterPages(queryClient, queryHash);
            return query.refetch(refetchOptions);
        },
    };
}
