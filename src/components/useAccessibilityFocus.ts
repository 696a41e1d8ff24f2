import {type RefObject, useEffect, useRef} from 'react';
import {AccessibilityInfo, type Text} from 'react-native';

import {useIsScreenReaderEnabled} from './accessibilitySettings';

/** Returns a ref for the text that the screen reader moves to when the component mounts. */
export function useAccessibilityFocus(): RefObject<Text | null> {
    const textRef = useRef<Text>(null);
    const isScreenReaderEnabled = useIsScreenReaderEnabled();

    useEffect(() => {
        if (isScreenReaderEnabled && textRef.current) {
            AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
        }
    }, [isScreenReaderEnabled]);

    return textRef;
}
