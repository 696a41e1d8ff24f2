import type {Unsubscribe} from './Unsubscribe';

export interface NetworkStatus {
    /** Calls `listener` with the current state as soon as it is known, then on every change. */
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
