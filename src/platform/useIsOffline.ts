import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/** Reads the state that the query client receives from `NetworkStatus`, so that screens and queries agree. */
export function useIsOffline(): boolean {
    return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
