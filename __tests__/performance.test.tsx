import '@shopify/flash-list/jestSetup';

import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';

import {createTestPlatform, type TestPlatform} from '../dev/fakes/memory/createTestPlatform';
import {createModalLayout} from '../src/navigation/layouts';
import {registerScreens} from '../src/screens/registerScreens';
import {QUERY_CACHE_KEY} from '../src/services/query/queryPersistence';
import {createServices} from '../src/services/Services';
import {createTestToken} from './support/factories';
import {FakeApi} from './support/FakeApi';
import {getVisibleScreen, renderApp} from './support/renderApp';
import {createTestStanding, SAMPLE_RESPONSES} from './support/sampleResponses';

/** The height that FlashList's Jest setup reports for every row. */
const ROW_HEIGHT = 100;

const mockLoadedModules = new Set<string>();

jest.mock('../assets/data/cities.json', () => {
    mockLoadedModules.add('cities');
    return jest.requireActual('../assets/data/cities.json');
});

jest.mock('../src/screens/Settings/Licenses', () => {
    mockLoadedModules.add('Licenses');
    return jest.requireActual('../src/screens/Settings/Licenses');
});

let api: FakeApi;

async function renderRankings(platform?: TestPlatform) {
    const renderedPlatform = await renderApp({token: createTestToken(), platform});
    await waitFor(() => getVisibleScreen().getByTestId('tab.Rankings'));
    fireEvent.press(getVisibleScreen().getByTestId('tab.Rankings'));
    return renderedPlatform;
}

beforeEach(() => {
    api = new FakeApi();
    api.setResponses(SAMPLE_RESPONSES);
});

// The navigation mock loads every screen as it is registered, so this test comes before any that starts the app.
test("loads a screen's module only when the navigator asks for the screen", () => {
    const registerComponent = jest.spyOn(Navigation, 'registerComponent').mockImplementation();
    registerScreens(createServices(createTestPlatform()));
    const [, provideScreen] = registerComponent.mock.calls.find(([name]) => name === 'Settings/Licenses')!;
    registerComponent.mockRestore();
    expect(mockLoadedModules).not.toContain('Licenses');

    provideScreen();

    expect(mockLoadedModules).toContain('Licenses');
});

test('shows a cached tab after a restart, before any response', async () => {
    const platform = await renderRankings();
    await waitFor(async () =>
        expect(await platform.keyValueStorage.getItem(`account.user-1.${QUERY_CACHE_KEY}`)).toContain('Dish 4'),
    );
    await screen.unmountAsync();
    Object.keys(SAMPLE_RESPONSES).forEach(route => api.setHandler(route, () => new Promise(() => {})));

    await renderRankings(platform);

    expect(await screen.findByText('Dish 4')).toBeOnTheScreen();
});

test('mounts a bounded number of rows while scrolling through 1,000', async () => {
    const items = Array.from({length: 1000}, (_value, index) => createTestStanding(index + 1));
    api.setResponse('GET /rankings', {items, nextCursor: null, ownStanding: null});
    await renderRankings();
    await screen.findByText('Dish 4');
    const rowCounts: number[] = [];
    // FlashList mounts more rows at a higher scroll speed, which it measures with Date.now. Each step takes a second.
    const startTimeMs = Date.now();
    const getNow = jest.spyOn(Date, 'now');

    for (let rank = 100; rank <= 1000; rank += 100) {
        getNow.mockReturnValue(startTimeMs + (rank / 100) * 1000);
        fireEvent.scroll(
            getVisibleScreen()
                .getAllByText(/^Dish \d+$/)
                .at(-1)!,
            {
                nativeEvent: {
                    contentOffset: {x: 0, y: (rank - 8) * ROW_HEIGHT},
                    contentSize: {width: 400, height: items.length * ROW_HEIGHT},
                    layoutMeasurement: {width: 400, height: 900},
                },
            },
        );
        await screen.findByText(`Dish ${rank}`);
        rowCounts.push(getVisibleScreen().getAllByText(/^Dish \d+$/).length);
    }
    getNow.mockRestore();

    expect(Math.max(...rowCounts)).toBeLessThanOrEqual(40);
});

test('loads the city list only when the picker opens', async () => {
    await renderRankings();
    await screen.findByText('Dish 4');
    expect(mockLoadedModules).not.toContain('cities');

    await act(() => Navigation.showModal(createModalLayout(['Profile/CityPicker', {onSelect: jest.fn()}], 'tabs')));

    await waitFor(() => expect(mockLoadedModules).toContain('cities'));
});
