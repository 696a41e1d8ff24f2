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

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

interface PagedQueryOptions<Item>
    extends Pick<UseInfiniteQueryOptions, 'meta' | 'gcTime'> {
    queryKey: QueryKey;
    enabled?: boolean;
    /** `cursor` is undefined for the first page. */
    fetchPage(cursor: string | undefined): Promise<Page<Item>>;
}

/** Queries a keyset-paginated list. Pass the result to `PagedList`. */
export function usePagedQuery<Item>({fetchPage, ...options}: PagedQueryOptions<Item>): PagedQuery<Item> {
    return useInfiniteQuery({
        ...options,
        queryFn: ({pageParam}) => fetchPage(pageParam ?? undefined),
        initialPageParam: null as string | null,
        getNextPageParam: page => page.nextCursor,
    });
}
