import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';

// The setting is read asynchronously. Sharing the last value gives later components the right one on their first render.
let isMotionReduced = false;

function subscribeToSetting(notifyChange: () => void): () => void {
    function updateSetting(isEnabled: boolean): void {
        isMotionReduced = isEnabled;
        notifyChange();
    }

    void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
    return () => subscription.remove();
}

export function useReduceMotion(): boolean {
    return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}
