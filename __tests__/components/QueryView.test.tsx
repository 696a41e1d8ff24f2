import {onlineManager} from '@tanstack/react-query';
import {fireEvent, screen} from '@testing-library/react-native';
import type {ComponentProps} from 'react';

import {QueryView} from '../../src/components/QueryView';
import {Text} from '../../src/components/Text';
import {renderComponent} from '../support/renderComponent';

const failure = {isError: true, error: new Error('request failed')};

function renderQueryView(overrides: Partial<ComponentProps<typeof QueryView<string>>['query']> = {}) {
    const query = {data: undefined, error: null, isError: false, isFetching: false, refetch: jest.fn(), ...overrides};
    renderComponent(
        <QueryView query={query} skeleton={<Text>skeleton</Text>}>
            {data => <Text>{data}</Text>}
        </QueryView>,
    );
    return query;
}

beforeEach(() => onlineManager.setOnline(true));

test('shows the skeleton until there is data', () => {
    renderQueryView({isFetching: true});

    expect(screen.getByText('skeleton')).toBeOnTheScreen();
});

test('refetches on Retry after a failure', () => {
    const query = renderQueryView(failure);

    fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

    expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('keeps cached data when a refetch fails', () => {
    renderQueryView({...failure, data: 'standings'});

    expect(screen.getByText('standings')).toBeOnTheScreen();
});

test('explains a missing connection when nothing is cached', () => {
    onlineManager.setOnline(false);

    renderQueryView(failure);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
});
