import type {InfiniteData} from '@tanstack/react-query';

const MAX_SHORT_LIST_PAGE_COUNT = 3;

function isPagedData(data: unknown): data is InfiniteData<unknown> {
    return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** True for the data of a paged query that was scrolled far. */
export function isLongList(data: unknown): data is InfiniteData<unknown> {
    return isPagedData(data) && data.pages.length > MAX_SHORT_LIST_PAGE_COUNT;
}

export function keepFirstPages({pages, pageParams}: InfiniteData<unknown>): InfiniteData<unknown> {
    return {
        pages: pages.slice(0, MAX_SHORT_LIST_PAGE_COUNT),
        pageParams: pageParams.slice(0, MAX_SHORT_LIST_PAGE_COUNT),
    };
}
