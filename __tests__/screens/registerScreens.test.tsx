import '@shopify/flash-list/jestSetup';

import {screen, waitFor} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';

import {createTestPlatform} from '../../dev/fakes/memory/createTestPlatform';
import type {Route} from '../../src/navigation/routes';
import {registerScreens} from '../../src/screens/registerScreens';
import {createServices} from '../../src/services/Services';
import {createTestToken} from '../support/factories';
import {FakeApi} from '../support/FakeApi';
import {pushScreen} from '../support/openScreen';
import {getVisibleScreen, renderApp} from '../support/renderApp';
import {SAMPLE_RESPONSES} from '../support/sampleResponses';
import {SCREEN_CASES, type ScreenCase} from '../support/screenCases';

function queryContent(screenCase: ScreenCase<unknown>) {
    const {queryAllByText, queryAllByDisplayValue, queryAllByLabelText, queryAllByTestId} = getVisibleScreen();
    if ('text' in screenCase) {
        return queryAllByText(screenCase.text);
    }
    if ('label' in screenCase) {
        return queryAllByLabelText(screenCase.label);
    }
    return 'value' in screenCase ? queryAllByDisplayValue(screenCase.value) : queryAllByTestId(screenCase.testId);
}

afterEach(() => jest.restoreAllMocks());

test('has a case for every registered screen', () => {
    const platform = createTestPlatform();
    const registerComponent = jest.spyOn(Navigation, 'registerComponent');

    registerScreens(createServices(platform));

    expect(registerComponent.mock.calls.map(([name]) => name).sort()).toEqual(Object.keys(SCREEN_CASES).sort());
});

test.each(Object.entries(SCREEN_CASES))('opens %s without an error', async (name, screenCase) => {
    new FakeApi().setResponses(SAMPLE_RESPONSES);
    const platform = await renderApp({token: createTestToken()});
    await screen.findByText('Shakshuka');

    await pushScreen(...([name, screenCase.params] as Route));

    await waitFor(() => {
        expect(queryContent(screenCase)).not.toHaveLength(0);
        expect(getVisibleScreen().queryAllByLabelText('Loading')).toHaveLength(0);
    });
    expect(getVisibleScreen().queryAllByText('Retry')).toHaveLength(0);
    expect(platform.crashReporter.errors).toEqual([]);
});
