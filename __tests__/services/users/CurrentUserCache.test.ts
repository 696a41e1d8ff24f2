import {QueryObserver} from '@tanstack/react-query';

import {queryKeys} from '../../../src/services/query/queryKeys';
import {createTestUser} from '../../support/factories';
import {setUpAccount} from '../../support/setUpAccount';

const fixture = setUpAccount();
const profileQueryKey = ['profiles', 'user-2'];

async function receiveCacheVersion(cacheVersion: number) {
    fixture.api.setResponse('GET /me', createTestUser({cacheVersion}));
    await fixture.account.queryClient.refetchQueries({queryKey: queryKeys.currentUser});
    await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
    const {queryClient} = await fixture.startAccount();
    queryClient.setQueryData(profileQueryKey, 'cached');
});

test('keeps cached responses while cacheVersion is unchanged', async () => {
    await receiveCacheVersion(0);

    expect(fixture.account.queryClient.getQueryData(profileQueryKey)).toBe('cached');
});

describe('a changed cacheVersion', () => {
    test('drops the responses that no screen shows', async () => {
        await receiveCacheVersion(1);

        expect(fixture.account.queryClient.getQueryData(profileQueryKey)).toBeUndefined();
    });

    test('reloads the responses on screen without emptying them', async () => {
        const shownValues = new Set<unknown>();
        const observer = new QueryObserver(fixture.account.queryClient, {
            queryKey: profileQueryKey,
            queryFn: async () => 'reloaded',
            staleTime: Infinity,
        });
        observer.subscribe(({data}) => shownValues.add(data));

        await receiveCacheVersion(1);

        expect([...shownValues]).toEqual(['cached', 'reloaded']);
    });
});
