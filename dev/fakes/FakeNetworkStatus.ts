import type {NetworkStatus} from '../../src/platform/NetworkStatus';
import type {Unsubscribe} from '../../src/platform/Unsubscribe';
import {EventChannel} from '../../src/utils/EventChannel';

export class FakeNetworkStatus implements NetworkStatus {
    isOnline = true;
    private readonly changes = new EventChannel<boolean>();

    subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
        listener(this.isOnline);
        return this.changes.subscribe(listener);
    }

    setOnline(isOnline: boolean): void {
        this.isOnline = isOnline;
        this.changes.emit(isOnline);
    }
}
