import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {NativeViews} from '../../../src/platform/NativeViews';

/** Returns a host view that carries its props, so that a test can read them and fire their events. */
function createHostView(testID: string): (props: object) => ReactElement {
    return props => <View testID={testID} {...props} />;
}

export const testViews: NativeViews = {
    Camera: createHostView('camera'),
    Video: createHostView('video'),
    Gradient: createHostView('gradient'),
    DatePicker: createHostView('date-picker'),
};
