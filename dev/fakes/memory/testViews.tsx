import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {NativeViews} from '../../../src/platform/NativeViews';

const WINDOW_METRICS = {frame: {x: 0, y: 0, width: 390, height: 844}, insets: {top: 0, right: 0, bottom: 0, left: 0}};

/** Returns a host view that carries its props, so that a test can read them and fire their events. */
function createHostView(testID: string): (props: object) => ReactElement {
    return props => <View testID={testID} {...props} />;
}

export const testViews: NativeViews = {
    Camera: createHostView('camera'),
    Video: createHostView('video'),
    Gradient: createHostView('gradient'),
    DatePicker: createHostView('date-picker'),
    SafeAreaProvider: ({children}) => <SafeAreaProvider initialMetrics={WINDOW_METRICS}>{children}</SafeAreaProvider>,
};
