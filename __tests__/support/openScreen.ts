import {act, screen} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';

import {createPushLayout, getTabStackId} from '../../src/navigation/layouts';
import type {Route} from '../../src/navigation/routes';
import {createTestToken} from './factories';
import {renderApp} from './renderApp';

export async function pushScreen(...route: Route) {
    await act(() => Navigation.push(getTabStackId('Vote'), createPushLayout(route)));
}

/** Starts the app signed in, and pushes the route onto the Vote tab. It needs `SAMPLE_RESPONSES`. */
export async function openScreen(...route: Route) {
    const platform = await renderApp({token: createTestToken()});
    await screen.findByText('Shakshuka');
    await pushScreen(...route);
    return platform;
}
