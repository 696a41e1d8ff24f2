import {
    type InfiniteData,
    type QueryKey,
    useInfiniteQuery,
    type UseInfiniteQueryOptions,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> extends Pick<UseInfiniteQueryOptions, 'meta' | 'gcTime'> {
    queryKey: QueryKey;
    enabled?: boolean;
    /** `cursor` is undefined for the first page. */
    fetchPage(cursor: string | undefined): Promise<Page<Item>>;
}

function flattenPages<Item>({pages}: InfiniteData<Page<Item>, unknown>): Item[] {
    return pages.flatMap(page => page.items);
}

/** Queries a keyset-paginated list for `PagedList`. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({fetchPage, ...options}: PagedQueryOptions<Item>): PagedQuery<Item> {
    return useInfiniteQuery({
        ...options,
        queryFn: ({pageParam}) => fetchPage(pageParam ?? undefined),
        initialPageParam: null as string | null,
        getNextPageParam: page => page.nextCursor,
        select: flattenPages<Item>,
    });
}
