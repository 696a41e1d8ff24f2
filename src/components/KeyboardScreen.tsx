import type {PropsWithChildren, ReactElement} from 'react';
import {Platform} from 'react-native';
import {KeyboardProvider} from 'react-native-keyboard-controller';

import {Screen, type ScreenProps} from './Screen';

/**
 * The `enabled` prop for the components of react-native-keyboard-controller. On Android, react-native-navigation already
 * shrinks the screen to end above the keyboard, so they would move the content a second time.
 */
export const IS_KEYBOARD_AVOIDANCE_ENABLED = Platform.OS !== 'android';

/** A `Screen` whose content avoids the keyboard. Each provider adds native keyboard observers, so other screens have none. */
export function KeyboardScreen(screenProps: PropsWithChildren<ScreenProps>): ReactElement {
    return (
        // MainActivity enables edge-to-edge, which the library cannot detect.
        <KeyboardProvider statusBarTranslucent navigationBarTranslucent preserveEdgeToEdge preload={false}>
            <Screen {...screenProps} />
        </KeyboardProvider>
    );
}
