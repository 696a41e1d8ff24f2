import '@shopify/flash-list/jestSetup';

import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {QUERY_CACHE_KEY} from '../../../src/services/query/queryPersistence';
import {FakeApi} from '../../support/FakeApi';
import {openScreen} from '../../support/openScreen';
import {SAMPLE_RESPONSES} from '../../support/sampleResponses';

const UPDATE_ROUTE = 'PATCH /me/notification-preferences';

let api: FakeApi;
let platform: Awaited<ReturnType<typeof openScreen>>;

function getToggle() {
    return screen.getByLabelText('New follower', {includeHiddenElements: true});
}

beforeEach(async () => {
    api = new FakeApi();
    api.setResponses(SAMPLE_RESPONSES);
    platform = await openScreen('Settings/Settings');
    await waitFor(getToggle);
});

test('gives a screen reader the name of a switch, in the prop that the native view reads', () => {
    expect(getToggle()).toHaveProp('accessibilityLabel', 'New follower');
});

test('shows a change while it is being saved', async () => {
    api.deferResponse(UPDATE_ROUTE);

    fireEvent(getToggle(), 'valueChange', false);

    await waitFor(() => expect(getToggle()).not.toBeChecked());
});

test('stores the saved preferences for the next launch', async () => {
    api.setResponse(UPDATE_ROUTE, {
        ...(SAMPLE_RESPONSES['GET /me/notification-preferences'] as object),
        follower: false,
    });

    fireEvent(getToggle(), 'valueChange', false);

    await waitFor(async () =>
        expect(await platform.keyValueStorage.getItem(`account.user-1.${QUERY_CACHE_KEY}`)).toContain(
            '"follower":false',
        ),
    );
});

test('shows the saved value after a change and its reversal have both failed', async () => {
    api.setError(UPDATE_ROUTE, 503, 'service_unavailable');

    fireEvent(getToggle(), 'valueChange', false);
    fireEvent(getToggle(), 'valueChange', true);

    await waitFor(() => expect(screen.getAllByText(/Cloche is unavailable/)).toHaveLength(2));
    await waitFor(() => expect(getToggle()).toBeChecked());
});
