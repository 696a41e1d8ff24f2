import {focusManager} from '@tanstack/react-query';
import {createContext, useContext, useSyncExternalStore} from 'react';

export const IsScreenOnTopContext = createContext(false);

/** True while the screen is on top and the app is in the foreground. Pause video and timers when it is false. */
export function useIsScreenVisible(): boolean {
    const isOnTop = useContext(IsScreenOnTopContext);
    const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
    return isOnTop && isAppActive;
}
