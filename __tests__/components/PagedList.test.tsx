import {QueryClientProvider} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {PagedList} from '../../src/components/PagedList';
import {Text} from '../../src/components/Text';
import {createQueryClient} from '../../src/services/query/queryClient';
import {usePagedQuery} from '../../src/services/query/usePagedQuery';
import {renderComponent} from '../support/renderComponent';

function NameList({fetchPage}: {fetchPage: jest.Mock}) {
    const query = usePagedQuery<string>({queryKey: ['names'], fetchPage});
    return (
        <PagedList
            query={query}
            keyExtractor={name => name}
            renderItem={name => <Text>{name}</Text>}
            skeleton={null}
            empty={<Text>No names</Text>}
        />
    );
}

function renderList(fetchPage: jest.Mock) {
    const queryClient = createQueryClient();
    renderComponent(
        <QueryClientProvider client={queryClient}>
            <NameList fetchPage={fetchPage} />
        </QueryClientProvider>,
    );
    return queryClient;
}

async function scrollToEnd() {
    fireEvent(await screen.findByText('Ada'), 'endReached');
}

test('shows the empty state for a list without items', async () => {
    renderList(jest.fn().mockResolvedValue({items: [], nextCursor: null}));

    expect(await screen.findByText('No names')).toBeOnTheScreen();
});

test('shows an item once when it is in two pages', async () => {
    renderList(
        jest
            .fn()
            .mockResolvedValueOnce({items: ['Ada'], nextCursor: 'page-2'})
            .mockResolvedValueOnce({items: ['Ada', 'Bo'], nextCursor: null}),
    );

    await scrollToEnd();
    await screen.findByText('Bo');

    expect(screen.getAllByText('Ada')).toHaveLength(1);
});

test('loads a failed page on Retry', async () => {
    renderList(
        jest
            .fn()
            .mockResolvedValueOnce({items: ['Ada'], nextCursor: 'page-2'})
            .mockRejectedValueOnce(new Error('request failed'))
            .mockResolvedValueOnce({items: ['Bo'], nextCursor: null}),
    );

    await scrollToEnd();
    fireEvent.press(await screen.findByRole('button', {name: 'Retry'}));

    expect(await screen.findByText('Bo')).toBeOnTheScreen();
});

test('loads the next page when the end was reached during a refetch', async () => {
    const firstPage = {items: ['Ada'], nextCursor: 'page-2'};
    let finishRefetch = () => {};
    const fetchPage = jest
        .fn()
        .mockResolvedValueOnce(firstPage)
        .mockReturnValueOnce(new Promise(resolve => (finishRefetch = () => resolve(firstPage))))
        .mockResolvedValueOnce({items: ['Bo'], nextCursor: null});
    const queryClient = renderList(fetchPage);
    await screen.findByText('Ada');
    act(() => {
        void queryClient.invalidateQueries();
    });

    await scrollToEnd();
    finishRefetch();

    expect(await screen.findByText('Bo')).toBeOnTheScreen();
});
