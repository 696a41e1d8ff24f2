import {renderAsync, screen, within} from '@testing-library/react-native';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';

import {createTestPlatform, type TestPlatform} from '../../dev/fakes/memory/createTestPlatform';
import {SESSION_TOKEN_KEY} from '../../src/services/session/sessionToken';
import {startApp} from '../../src/startApp';

/** Runs the real `startApp` under react-native-navigation's mock. With a `token`, the app starts signed in. */
export async function renderApp({
    token,
    platform = createTestPlatform(),
}: {token?: string; platform?: TestPlatform} = {}) {
    if (token !== undefined) {
        await platform.secureStorage.setSecret(SESSION_TOKEN_KEY, token);
    }
    mockNativeComponents();
    // The mock keeps the overlays of the previous test.
    await platform.navigator.dismissAllOverlays();
    await renderAsync(<ApplicationMock entryPoint={() => startApp(platform)} />);
    return platform;
}

/** Queries of the screen on top. Call it again after each navigation. */
export function getVisibleScreen() {
    return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}
