import {focusManager, type ManagedTimerId, onlineManager, timeoutManager} from '@tanstack/react-query';

import type {Schemas} from '../../entities/ApiTypes';
import {EventChannel} from '../../utils/EventChannel';
import type {AccountContext, AccountService} from '../account/AccountContext';
import {queryKeys} from '../query/queryKeys';

export type ServerFrame = Schemas['ServerFrame'];
type ClientFrame = Schemas['ClientFrame'];

/** How long the server may take to accept the connection or to answer a frame. */
const RESPONSE_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 seconds. */
const IDLE_TIMEOUT_MS = 60_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Doubles with each failure. The jitter spreads out the clients of a server that has restarted. */
function calculateReconnectDelay(failureCount: number): number {
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    return backoffMs * (0.5 + Math.random() / 2);
}

/** Keeps one socket open while the device is online. Every connection begins with a `sync` frame. */
export class SocketClient implements AccountService {
    readonly frames = new EventChannel<ServerFrame>();
    private socket: WebSocket | null = null;
    /** The socket's timeout while there is one, and otherwise the delay before the next attempt. */
    private timer: ManagedTimerId | undefined;
    private failureCount = 0;
    private isAwaitingResponse = false;
    private subscriptions: (() => void)[] = [];

    constructor(private readonly context: AccountContext) {}

    start(): void {
        this.subscriptions = [
            onlineManager.subscribe(isOnline => (isOnline ? this.connect() : this.disconnect())),
            focusManager.subscribe(isFocused => isFocused && this.connect()),
        ];
        this.connect();
    }

    stop(): void {
        this.subscriptions.forEach(unsubscribe => unsubscribe());
        this.disconnect();
    }

    /** Drops the frame if the socket is not open. Without an `ack` or `error` in time, the socket is replaced. */
    sendFrame(frame: ClientFrame): void {
        if (this.socket?.readyState !== WebSocket.OPEN) {
            return;
        }
        this.socket.send(JSON.stringify(frame));
        this.isAwaitingResponse = true;
        this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    }

    private connect(): void {
        const token = this.context.getToken();
        if (this.socket !== null || token === null || !onlineManager.isOnline()) {
            return;
        }
        const baseUrl = this.context.platform.configuration.apiUrl.replace(/^http/, 'ws');
        this.socket = new WebSocket(`${baseUrl}/ws?token=${encodeURIComponent(token)}`);
        this.socket.onmessage = ({data}) => this.receiveFrame(JSON.parse(data));
        this.socket.onclose = ({code}) => {
            this.scheduleReconnect();
            if (code === UNAUTHENTICATED_CLOSE_CODE) {
                // The token may have been renewed since the socket opened. If not, this request ends the session.
                void this.context.queryClient.invalidateQueries({queryKey: queryKeys.currentUser});
            }
        };
        this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    }

    private receiveFrame(frame: ServerFrame): void {
        // `sync` does not reset the count, because a server that fails on every message still sends it.
        if (frame.type === 'heartbeat' || frame.type === 'ack') {
            this.failureCount = 0;
        }
        this.isAwaitingResponse &&= frame.type !== 'ack' && frame.type !== 'error';
        if (!this.isAwaitingResponse) {
            this.setTimer(() => this.scheduleReconnect(), IDLE_TIMEOUT_MS);
        }
        this.frames.emit(frame);
    }

    private scheduleReconnect(): void {
        this.disconnect();
        this.setTimer(() => this.connect(), calculateReconnectDelay(this.failureCount));
        this.failureCount += 1;
    }

    private disconnect(): void {
        timeoutManager.clearTimeout(this.timer);
        this.isAwaitingResponse = false;
        const {socket} = this;
        if (socket !== null) {
            socket.onmessage = null;
            socket.onclose = null;
            // Android ignores `close` while a socket is still connecting.
            socket.onopen = () => socket.close();
            socket.close();
            this.socket = null;
        }
    }

    private setTimer(callback: () => void, delayMs: number): void {
        timeoutManager.clearTimeout(this.timer);
        this.timer = timeoutManager.setTimeout(callback, delayMs);
    }
}
