import {Injectable, type OnApplicationBootstrap, type OnModuleDestroy, type OnModuleInit} from '@nestjs/common';
import type {WebSocket} from 'ws';
import {SessionsService} from '../auth/sessions.service.js';
import {DomainEvents} from '../common/domain-events.js';
import {SocketConnection} from './socket-connection.js';
import {SocketEventListener} from './socket-event-listener.js';
import type {SocketEvent} from './socket-events.js';
import {SocketEventsRepository} from './socket-events.repository.js';
import {SocketFramesService} from './socket-frames.service.js';

const HEARTBEAT_INTERVAL_MS = 25_000;

/** Holds this instance's open sockets, and delivers to them the events of every instance. */
@Injectable()
export class SocketHub implements OnModuleInit, OnApplicationBootstrap, OnModuleDestroy {
    private readonly connectionsByUserId = new Map<string, Set<SocketConnection>>();
    private heartbeatTimer: NodeJS.Timeout | undefined;

    constructor(
        private readonly events: DomainEvents,
        private readonly sessionsService: SessionsService,
        private readonly eventListener: SocketEventListener,
        private readonly framesService: SocketFramesService,
        private readonly socketEventsRepository: SocketEventsRepository,
    ) {}

    onModuleInit(): void {
        // Delivering any event checks the socket's token, so `sync` also closes the sockets of a revoked session.
        for (const name of ['sessionEnded', 'userModerated', 'userDeleted'] as const) {
            this.events.addListener(name, ({userId}) => this.socketEventsRepository.publishSync([userId]));
        }
        this.events.addListener('blockChanged', ({blockerId, blockedId}) =>
            this.socketEventsRepository.publishSync([blockerId, blockedId]),
        );
    }

    async onApplicationBootstrap(): Promise<void> {
        await this.eventListener.startListening({
            onEvent: event => this.deliverEvent(event),
            onListening: () =>
                this.connectionsByUserId.forEach((_, userId) => this.deliverEvent({type: 'sync', userId})),
        });
        this.heartbeatTimer = setInterval(() => void this.sendHeartbeats(), HEARTBEAT_INTERVAL_MS);
    }

    async onModuleDestroy(): Promise<void> {
        clearInterval(this.heartbeatTimer);
        await Promise.all(this.getConnections().map(connection => connection.shutDown()));
    }

    addSocket(socket: WebSocket, userId: string, token: string): void {
        const connection = new SocketConnection(socket, () => this.sessionsService.authenticateToken(token));
        const connections = this.connectionsByUserId.get(userId) ?? new Set();
        this.connectionsByUserId.set(userId, connections.add(connection));
        socket.on('message', (data: Buffer) => {
            void connection.enqueueClientTask(user => this.framesService.answerClientFrame(user, data.toString()));
        });
        socket.on('close', () => {
            connections.delete(connection);
            if (connections.size === 0) {
                this.connectionsByUserId.delete(userId);
            }
        });
        void connection.enqueueTask(async () => ({type: 'sync'}));
    }

    /** One socket at a time, so that the token checks leave the connection pool to requests. */
    async sendHeartbeats(): Promise<void> {
        for (const connection of this.getConnections()) {
            await connection.sendHeartbeat();
        }
    }

    private getConnections(): SocketConnection[] {
        return [...this.connectionsByUserId.values()].flatMap(connections => [...connections]);
    }

    private deliverEvent(event: SocketEvent): void {
        for (const connection of this.connectionsByUserId.get(event.userId) ?? []) {
            void connection.enqueueTask(() => this.framesService.createEventFrame(event));
        }
    }
}
