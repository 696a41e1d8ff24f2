import {memo, type ReactElement, useEffect, useMemo, useRef} from 'react';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import type {FakeNavigator} from './FakeNavigator';
import type {ScreenNode} from './layoutState';

interface Props {
    navigator: FakeNavigator;
    screen: ScreenNode;
    isVisible: boolean;
    topInset: number;
    bottomInset: number;
}

/** Renders a registered component with its insets, and sends it the appear and disappear events. */
export const MountedComponent = memo(({navigator, screen, isVisible, topInset, bottomInset}: Props): ReactElement => {
    const insets = useMemo(() => ({top: topInset, bottom: bottomInset, left: 0, right: 0}), [topInset, bottomInset]);
    const wasVisibleRef = useRef(false);

    useEffect(() => {
        if (isVisible !== wasVisibleRef.current) {
            wasVisibleRef.current = isVisible;
            navigator.notifyVisibility(screen, isVisible);
        }
    }, [navigator, screen, isVisible]);

    return (
        <SafeAreaInsetsContext value={insets}>
            <screen.Component {...screen.passProps} componentId={screen.id} />
        </SafeAreaInsetsContext>
    );
});
