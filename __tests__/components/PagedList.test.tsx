import {QueryClientProvider} from '@tanstack/react-query';
import {fireEvent, screen} from '@testing-library/react-native';

import {PagedList} from '../../src/components/PagedList';
import {Text} from '../../src/components/Text';
import {createQueryClient} from '../../src/services/query/queryClient';
import {usePagedQuery} from '../../src/services/query/usePagedQuery';
import {renderComponent} from '../support/renderComponent';

function NameList({fetchPage}: {fetchPage: jest.Mock}) {
    const query = usePagedQuery<string>({queryKey: ['names'], fetchPage});
    return (
        <PagedList query={query} keyExtractor={name => name} renderItem={name => <Text>{name}</Text>} skeleton={null} empty={<Text>No names</Text>} />
    );
}

function renderList(fetchPage: jest.Mock) {
    renderComponent(
        <QueryClientProvider client={createQueryClient()}>
            <NameList fetchPage={fetchPage} />
        </QueryClientProvider>,
    );
}

test('shows the empty state for a list without items', async () => {
    renderList(jest.fn().mockResolvedValue({items: [], nextCursor: null}));

    expect(await screen.findByText('No names')).toBeOnTheScreen();
});

test('shows an item once when it is in two pages', async () => {
    renderList(
        jest.fn().mockResolvedValueOnce({items: ['Ada'], nextCursor: 'page-2'}).mockResolvedValueOnce({items: ['Ada', 'Bo'], nextCursor: null}),
    );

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

    fireEvent.press(await screen.findByRole('button', {name: 'Retry'}));

    expect(await screen.findByText('Bo')).toBeOnTheScreen();
});
