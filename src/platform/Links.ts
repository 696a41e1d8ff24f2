import type {Unsubscribe} from './Unsubscribe';

/** Incoming `cloche://` URLs, and outgoing URLs of any scheme. */
export interface Links {
    /** Resolves to the URL that launched the app, or null. */
    getInitialUrl(): Promise<string | null>;
    /** Reports URLs that arrive while the app runs. */
    subscribe(listener: (url: string) => void): Unsubscribe;
    openUrl(url: string): Promise<void>;
}
