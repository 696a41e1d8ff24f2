import '@shopify/flash-list/jestSetup';

import {fireEvent, screen} from '@testing-library/react-native';

import {createTestToken} from '../support/factories';
import {FakeApi} from '../support/FakeApi';
import {pushScreen} from '../support/openScreen';
import {renderApp} from '../support/renderApp';
import {dish, SAMPLE_RESPONSES} from '../support/sampleResponses';

let api: FakeApi;

beforeEach(() => {
    api = new FakeApi();
    api.setResponses(SAMPLE_RESPONSES);
});

test("Share sends the dish's public page, without the chef's name", async () => {
    const platform = await renderApp({token: createTestToken()});
    await screen.findByText('Shakshuka');
    await pushScreen('Dishes/DishDetail', {dishId: dish.id});

    fireEvent.press(await screen.findByTestId('share'));

    expect(platform.sharing.sharedLinks).toEqual([
        {
            title: dish.title,
            message: `${dish.title}, on Cloche`,
            url: `https://api.cloche.test/share/dishes/${dish.id}`,
        },
    ]);
});

test('the update reminder opens the store of the platform', async () => {
    api.setResponse('GET /app-release', {
        minimumSuggestedVersion: '1.10.0',
        iosStoreUrl: 'https://store.test/ios',
        androidStoreUrl: 'https://store.test/android',
    });
    const platform = await renderApp({token: createTestToken()});

    fireEvent.press(await screen.findByText('Update'));

    expect(platform.links.openedUrls).toEqual(['https://store.test/ios']);
});
