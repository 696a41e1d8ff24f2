import {Fragment, type ReactElement} from 'react';

import {SESSION_TOKEN_KEY} from '../../src/services/session/sessionToken';
import {startApp} from '../../src/startApp';
import {createPreviewPlatform} from '../fakes/browser/createPreviewPlatform';
import {createPreviewControls} from './deviceSettings';
import {Device} from './navigator/Device';
import {FakeNavigator} from './navigator/FakeNavigator';
import {simulateAccessibility} from './simulateAccessibility';

/** Starts the app with the browser's fakes. The `token` query parameter becomes the stored session. */
export async function startPreviewApp(): Promise<ReactElement> {
    const navigator = new FakeNavigator();
    // `Device` provides the safe area insets of each screen.
    const platform = await createPreviewPlatform({navigator, apiUrl: __API_URL__, SafeAreaProvider: Fragment});

    const token = new URLSearchParams(location.search).get('token');
    if (token !== null) {
        await platform.secureStorage.setSecret(SESSION_TOKEN_KEY, token);
    }
    history.replaceState(null, '', location.pathname);

    simulateAccessibility();
    window.previewControls = createPreviewControls(platform);
    startApp(platform);
    return <Device navigator={navigator} />;
}
