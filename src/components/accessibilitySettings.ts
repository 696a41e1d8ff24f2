import {useSyncExternalStore} from 'react';
import {AccessibilityInfo, useWindowDimensions} from 'react-native';

/** The narrowest window, in points at a text size of 100%, that holds text beside other text or a button. */
const MIN_SIDE_BY_SIDE_WIDTH = 270;

function createSettingHook(
    readSetting: () => Promise<boolean>,
    eventName: 'reduceMotionChanged' | 'screenReaderChanged',
): () => boolean {
    // A setting is read asynchronously. Sharing the last value gives later components the right one on their first render.
    let isEnabled = false;

    function subscribeToSetting(notifyChange: () => void): () => void {
        function updateSetting(value: boolean): void {
            isEnabled = value;
            notifyChange();
        }
        void readSetting().then(updateSetting);
        const subscription = AccessibilityInfo.addEventListener(eventName, updateSetting);
        return () => subscription.remove();
    }

    return function useSetting() {
        return useSyncExternalStore(subscribeToSetting, () => isEnabled);
    };
}

export const useReduceMotion = createSettingHook(
    () => AccessibilityInfo.isReduceMotionEnabled(),
    'reduceMotionChanged',
);

export const useIsScreenReaderEnabled = createSettingHook(
    () => AccessibilityInfo.isScreenReaderEnabled(),
    'screenReaderChanged',
);

/** True when the text is so large for the window that rows must become columns. */
export function useIsLargeText(): boolean {
    const {width, fontScale} = useWindowDimensions();
    return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
