import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

function subscribeToNetwork(listener: () => void): () => void {
    return onlineManager.subscribe(listener);
}

/** Reads the state that the query client receives from `NetworkStatus`, so that screens and queries agree. */
export function useIsOffline(): boolean {
    return useSyncExternalStore(subscribeToNetwork, () => !onlineManager.isOnline());
}
