import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';

import {createQueryClient} from '../../../src/services/query/queryClient';
import {usePagedQuery} from '../../../src/services/query/usePagedQuery';

/** Renders a list of one item a page, and loads `pageCount` pages. */
async function renderScrolledList(pageCount: number) {
    const queryClient = createQueryClient();
    const fetchPage = jest.fn(async (cursor = '0') => ({items: [cursor], nextCursor: String(Number(cursor) + 1)}));
    const QueryProvider = ({children}: PropsWithChildren) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    );
    const renderList = () => renderHook(() => usePagedQuery({queryKey: ['list'], fetchPage}), {wrapper: QueryProvider});
    const {result, unmount} = renderList();
    await waitFor(() => expect(result.current.data).toHaveLength(1));
    for (let loadedCount = 1; loadedCount < pageCount; loadedCount++) {
        await act(() => result.current.fetchNextPage());
    }
    await waitFor(() => expect(result.current.data).toHaveLength(pageCount));
    fetchPage.mockClear();
    return {result, unmount, renderList, fetchPage};
}

test('marks a short list as stale, so that it reloads when its screen appears', async () => {
    const {result} = await renderScrolledList(3);

    expect(result.current.isStale).toBe(true);
});

test('keeps a long list fresh, so that its screen appears without a request for each page', async () => {
    const {result} = await renderScrolledList(10);

    expect(result.current.isStale).toBe(false);
});

test('reloads only the first pages of a long list on refetch', async () => {
    const {result, fetchPage} = await renderScrolledList(10);

    await act(() => result.current.refetch());

    expect(fetchPage).toHaveBeenCalledTimes(3);
});

test('reloads only the first pages of a long list that is opened again', async () => {
    const {unmount, renderList, fetchPage} = await renderScrolledList(10);
    unmount();

    const {result} = renderList();

    await waitFor(() => expect(result.current.isFetching).toBe(false));
    expect(fetchPage).toHaveBeenCalledTimes(3);
});
