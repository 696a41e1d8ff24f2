import {setTimeout} from 'node:timers/promises';
import {Injectable, Logger, type OnModuleDestroy} from '@nestjs/common';
import pg from 'pg';
import {Config} from '../config/config.js';
import {SOCKET_EVENT_CHANNEL, type SocketEvent} from './socket-events.js';

export const LISTENER_APPLICATION_NAME = 'cloche-socket-events';
const RECONNECT_DELAY_MS = 1000;
const PROBE_INTERVAL_MS = 30_000;
const QUERY_TIMEOUT_MS = 10_000;

interface SocketEventHandlers {
    onEvent(event: SocketEvent): void;
    /** Called each time LISTEN starts. PostgreSQL does not keep the events that were published before. */
    onListening(): void;
}

/** Holds this instance's LISTEN connection, and replaces it when it drops. */
@Injectable()
export class SocketEventListener implements OnModuleDestroy {
    private readonly logger = new Logger(SocketEventListener.name);
    private readonly shutdown = new AbortController();
    private listenLoop: Promise<void> | undefined;

    constructor(private readonly config: Config) {}

    /** Resolves once the first LISTEN is active. */
    startListening(handlers: SocketEventHandlers): Promise<void> {
        return new Promise(resolve => {
            this.listenLoop = this.listenUntilShutdown({
                ...handlers,
                onListening: () => {
                    handlers.onListening();
                    resolve();
                },
            });
        });
    }

    async onModuleDestroy(): Promise<void> {
        this.shutdown.abort();
        await this.listenLoop;
    }

    private async listenUntilShutdown(handlers: SocketEventHandlers): Promise<void> {
        const {signal} = this.shutdown;
        while (!signal.aborted) {
            await this.listenUntilDisconnected(handlers).catch((error: Error) => {
                if (!signal.aborted) {
                    this.logger.warn({err: error}, 'LISTEN connection lost');
                }
            });
            await setTimeout(RECONNECT_DELAY_MS, undefined, {signal}).catch(() => undefined);
        }
    }

    private async listenUntilDisconnected(handlers: SocketEventHandlers): Promise<never> {
        const client = new pg.Client({
            connectionString: this.config.env.DATABASE_URL,
            application_name: LISTENER_APPLICATION_NAME,
            connectionTimeoutMillis: QUERY_TIMEOUT_MS,
            query_timeout: QUERY_TIMEOUT_MS,
        });
        const disconnection = new AbortController();
        const abortConnection = (error?: unknown): void => disconnection.abort(error);
        this.shutdown.signal.addEventListener('abort', abortConnection);
        client.on('error', abortConnection);
        client.on('notification', ({payload = ''}) => handlers.onEvent(JSON.parse(payload) as SocketEvent));
        try {
            await client.connect();
            await client.query(`LISTEN ${SOCKET_EVENT_CHANNEL}`);
            handlers.onListening();
            // A connection that only receives would never notice a silent network failure.
            for (;;) {
                await setTimeout(PROBE_INTERVAL_MS, undefined, {signal: disconnection.signal});
                await client.query('SELECT 1');
            }
        } finally {
            this.shutdown.signal.removeEventListener('abort', abortConnection);
            await client.end();
        }
    }
}
