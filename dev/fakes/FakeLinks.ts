import type {Links} from '../../src/platform/Links';
import type {Unsubscribe} from '../../src/platform/Unsubscribe';
import {EventChannel} from '../../src/utils/EventChannel';

export class FakeLinks implements Links {
    initialUrl: string | null = null;
    readonly openedUrls: string[] = [];
    private readonly incomingUrls = new EventChannel<string>();

    async getInitialUrl(): Promise<string | null> {
        return this.initialUrl;
    }

    subscribe(listener: (url: string) => void): Unsubscribe {
        return this.incomingUrls.subscribe(listener);
    }

    async openUrl(url: string): Promise<void> {
        this.openedUrls.push(url);
    }

    emitUrl(url: string): void {
        this.incomingUrls.emit(url);
    }
}
