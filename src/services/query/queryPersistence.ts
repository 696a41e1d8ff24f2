import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {QueryClient} from '@tanstack/react-query';
import {type PersistedClient, persistQueryClient} from '@tanstack/react-query-persist-client';

import type {AccountStorage} from '../account/AccountStorage';
import {isLongList, keepFirstPages} from './longLists';

declare module '@tanstack/react-query' {
    interface Register {
        /** `persist` keeps the query's data on the device, for offline use and the next launch. */
        queryMeta: {persist?: boolean};
    }
}

export const QUERY_CACHE_KEY = 'queryCache';
export const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Bounds how long a response that is never reloaded, such as a deleted user's profile, stays on the device. */
const MAX_RESPONSE_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** Increment when the response of a persisted query changes incompatibly. */
const CACHE_FORMAT_VERSION = '1';

/** Android cannot read a stored value above 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_CACHE_LENGTH = 600_000;

/** Keeps the most recently updated queries that fit in `MAX_CACHE_LENGTH`, without the errors of failed refetches. */
function serializeCache(client: PersistedClient): string {
    const newestFirst = [...client.clientState.queries].sort(
        (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
    const queries: typeof newestFirst = [];
    let remainingLength = MAX_CACHE_LENGTH;
    for (const query of newestFirst) {
        // A list that was scrolled far would otherwise exceed `MAX_CACHE_LENGTH`, and not be stored at all.
        const data = isLongList(query.state.data) ? keepFirstPages(query.state.data) : query.state.data;
        const state = {...query.state, data, status: 'success' as const, error: null, fetchFailureReason: null};
        const storedQuery = {...query, state};
        const {length} = JSON.stringify(storedQuery);
        if (length <= remainingLength) {
            queries.push(storedQuery);
            remainingLength -= length;
        }
    }
    return JSON.stringify({...client, clientState: {queries, mutations: []}});
}

/** Restores the persisted queries, then saves every change. Resolves to a function that stops saving. */
export async function startQueryPersistence(queryClient: QueryClient, storage: AccountStorage): Promise<() => void> {
    const [stopSaving, restoration] = persistQueryClient({
        queryClient,
        persister: createAsyncStoragePersister({
            storage,
            key: QUERY_CACHE_KEY,
            serialize: serializeCache,
        }),
        buster: CACHE_FORMAT_VERSION,
        maxAge: MAX_CACHE_AGE_MS,
        dehydrateOptions: {
            shouldDehydrateQuery: query =>
                query.meta?.persist === true &&
                query.state.data !== undefined &&
                Date.now() - query.state.dataUpdatedAt < MAX_RESPONSE_AGE_MS,
        },
    });
    // The library discards an unreadable cache before it rejects, so the app continues with an empty one.
    await restoration.catch(() => undefined);
    return stopSaving;
}
