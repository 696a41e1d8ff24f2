import type {Unsubscribe} from './Unsubscribe';

/** Alerts that arrive over the app's own socket. */
export interface AlertSource<TMessage> {
    subscribe(listener: (message: TMessage) => void): Unsubscribe;
}

export interface PushGateway<TMessage> {
    /** Requests the notification permission. If it is granted, emits the token and enables `onMessage`. */
    register(): Promise<void>;
    onToken(listener: (token: string) => void): Unsubscribe;
    onMessage(listener: (message: TMessage) => void): Unsubscribe;
}

export type PushGatewayFactory = <TMessage>(source: AlertSource<TMessage>) => PushGateway<TMessage>;
