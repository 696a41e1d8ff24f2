import type {QueryClient} from '@tanstack/react-query';

import {MemoryStorage} from '../../../dev/fakes/memory/MemoryStorage';
import {ApiError} from '../../../src/entities/ApiError';
import {AccountStorage} from '../../../src/services/account/AccountStorage';
import {createQueryClient} from '../../../src/services/query/queryClient';
import {QUERY_CACHE_KEY, startQueryPersistence} from '../../../src/services/query/queryPersistence';

const SAVE_DELAY_MS = 5000;

let storage: AccountStorage;
let queryClient: QueryClient;
let stopSaving: () => void;

async function startClient() {
    queryClient = createQueryClient();
    stopSaving = await startQueryPersistence(queryClient, storage);
}

async function restartClient() {
    await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
    stopSaving();
    await startClient();
}

function fetchPersistedQuery(key: string, queryFn: () => unknown) {
    return queryClient.prefetchQuery({queryKey: [key], queryFn, meta: {persist: true}});
}

beforeEach(async () => {
    jest.useFakeTimers();
    storage = new AccountStorage(new MemoryStorage(), 'user-1');
    await startClient();
});

afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
});

test('restores a query that opted in', async () => {
    await fetchPersistedQuery('rankings', () => 'standings');

    await restartClient();

    expect(queryClient.getQueryData(['rankings'])).toBe('standings');
});

test('restores the first three pages of a long list', async () => {
    await fetchPersistedQuery('rankings', () => ({pages: ['a', 'b', 'c', 'd'], pageParams: [null, 1, 2, 3]}));

    await restartClient();

    expect(queryClient.getQueryData(['rankings'])).toEqual({pages: ['a', 'b', 'c'], pageParams: [null, 1, 2]});
});

test('does not store other queries', async () => {
    await queryClient.prefetchQuery({queryKey: ['matchup'], queryFn: () => 'pair'});

    await restartClient();

    expect(queryClient.getQueryData(['matchup'])).toBeUndefined();
});

test('keeps a query through a launch in which it is not used', async () => {
    await fetchPersistedQuery('rankings', () => 'standings');
    await restartClient();
    await fetchPersistedQuery('profile', () => 'ada');

    await restartClient();

    expect(queryClient.getQueryData(['rankings'])).toBe('standings');
});

test('drops a response after 14 days, although the app is used in between', async () => {
    await fetchPersistedQuery('profile', () => 'ada');

    for (let launchIndex = 0; launchIndex < 3; launchIndex += 1) {
        jest.setSystemTime(Date.now() + 5 * 24 * 60 * 60 * 1000);
        await fetchPersistedQuery('rankings', () => 'standings');
        await restartClient();
    }

    expect(queryClient.getQueryData(['profile'])).toBeUndefined();
});

test('keeps the data of a query whose refetch failed', async () => {
    await fetchPersistedQuery('rankings', () => 'standings');
    await fetchPersistedQuery('rankings', () => Promise.reject(new ApiError('network_unavailable', 'offline')));

    await restartClient();

    expect(queryClient.getQueryState(['rankings'])).toMatchObject({data: 'standings', status: 'success'});
});

test('forgets the data of a query that is now answered with 404', async () => {
    await fetchPersistedQuery('profile', () => 'ada');
    await fetchPersistedQuery('profile', () => Promise.reject(new ApiError('not_found', 'blocked', {statusCode: 404})));

    await restartClient();

    expect(queryClient.getQueryData(['profile'])).toBeUndefined();
});

test('drops the oldest queries beyond the size limit', async () => {
    for (const key of ['oldest', 'middle', 'newest']) {
        await fetchPersistedQuery(key, () => 'x'.repeat(250_000));
        await jest.advanceTimersByTimeAsync(1);
    }

    await restartClient();

    const restoredKeys = queryClient.getQueriesData({}).map(([[key]]) => key);
    expect(restoredKeys.sort()).toEqual(['middle', 'newest']);
});

test('discards a cache of another format version', async () => {
    await fetchPersistedQuery('rankings', () => 'standings');
    await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
    const storedCache = JSON.parse((await storage.getItem(QUERY_CACHE_KEY))!);
    await storage.setItem(QUERY_CACHE_KEY, JSON.stringify({...storedCache, buster: '0'}));

    await restartClient();

    expect(queryClient.getQueryData(['rankings'])).toBeUndefined();
});

test('deletes an unreadable cache and starts', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
    await storage.setItem(QUERY_CACHE_KEY, '{"clientState":');

    await restartClient();

    expect(await storage.getItem(QUERY_CACHE_KEY)).toBeNull();
});
