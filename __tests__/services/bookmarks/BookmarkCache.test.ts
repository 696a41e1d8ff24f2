import {waitFor} from '@testing-library/react-native';

import {createTestPlatform, type TestPlatform} from '../../../dev/fakes/memory/createTestPlatform';
import {AccountStorage} from '../../../src/services/account/AccountStorage';
import {createApiClient} from '../../../src/services/api/apiClient';
import {BookmarkCache} from '../../../src/services/bookmarks/BookmarkCache';
import {getDishQueryKey} from '../../../src/services/dishes/dishQuery';
import {createQueryClient} from '../../../src/services/query/queryClient';
import {queryKeys} from '../../../src/services/query/queryKeys';
import {FakeApi} from '../../support/FakeApi';

const FIRST_PAGE_DISH = {id: 'dish-1', recipe: {ingredients: ['Rice'], steps: ['Boil.']}};
const SECOND_PAGE_DISH = {id: 'dish-2', recipe: null};

let api: FakeApi;
let platform: TestPlatform;

async function startCache() {
    const getToken = () => 'token';
    const queryClient = createQueryClient();
    const cache = new BookmarkCache({
        platform,
        queryClient,
        getToken,
        userId: 'user-1',
        api: createApiClient(platform.configuration.apiUrl, {getToken, onUnauthorized: jest.fn()}),
        storage: new AccountStorage(platform.keyValueStorage, 'user-1'),
    });
    await cache.start();
    return queryClient;
}

/** Stores both pages, then makes the server unreachable. */
async function storeBookmarks() {
    api.setHandler('GET /me/bookmarks', ({url}) =>
        Response.json(
            url.includes('cursor')
                ? {items: [SECOND_PAGE_DISH], nextCursor: null}
                : {items: [FIRST_PAGE_DISH], nextCursor: 'next'},
        ),
    );
    const queryClient = await startCache();
    await waitFor(async () => expect(await platform.keyValueStorage.getAllKeys()).toHaveLength(3));
    api.removeHandlers();
    return queryClient;
}

beforeEach(() => {
    jest.useFakeTimers();
    api = new FakeApi();
    platform = createTestPlatform();
});

afterEach(() => {
    jest.useRealTimers();
});

test('restores the dishes of all pages in order without a connection', async () => {
    await storeBookmarks();

    const queryClient = await startCache();

    expect(queryClient.getQueryData(queryKeys.bookmarks)).toEqual([FIRST_PAGE_DISH, SECOND_PAGE_DISH]);
});

test('restores each dish for Dish detail', async () => {
    await storeBookmarks();

    const queryClient = await startCache();

    expect(queryClient.getQueryData(getDishQueryKey('dish-1'))).toEqual(FIRST_PAGE_DISH);
});

test('clears the device when the query cache is reset, as it is after a block', async () => {
    const queryClient = await storeBookmarks();

    await queryClient.resetQueries();

    await waitFor(async () => expect(await platform.keyValueStorage.getAllKeys()).toEqual([]));
});

test('starts without bookmarks when the stored index is unreadable', async () => {
    await platform.keyValueStorage.setItem('account.user-1.bookmarks.v1', '[');

    const queryClient = await startCache();

    expect(queryClient.getQueryData(queryKeys.bookmarks)).toBeUndefined();
});
