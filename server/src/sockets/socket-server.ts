import type {IncomingMessage, Server} from 'node:http';
import type {Duplex} from 'node:stream';
import {Injectable, type OnModuleDestroy, type OnModuleInit} from '@nestjs/common';
import {HttpAdapterHost} from '@nestjs/core';
import {WebSocketServer} from 'ws';
import {SessionsService} from '../auth/sessions.service.js';
import {ApiException} from '../common/api-error.js';
import {closeStreamWithError} from '../common/error-responses.js';
import {RateLimiter} from '../rate-limits/rate-limiter.js';
import {SocketHub} from './socket-hub.js';

const MAX_FRAME_BYTES = 64 * 1024;
const CONNECTIONS_PER_USER = {name: 'socket-connections', maxRequestCount: 60, windowSeconds: 60};

/** Accepts sockets at `/ws?token=`. It authenticates before the handshake, so an anonymous client never sends a frame. */
@Injectable()
export class SocketServer implements OnModuleInit, OnModuleDestroy {
    private readonly server = new WebSocketServer({noServer: true, clientTracking: false, maxPayload: MAX_FRAME_BYTES});

    constructor(
        private readonly adapterHost: HttpAdapterHost,
        private readonly rateLimiter: RateLimiter,
        private readonly sessionsService: SessionsService,
        private readonly hub: SocketHub,
    ) {}

    onModuleInit(): void {
        this.adapterHost.listen$.subscribe(() => {
            const httpServer: Server = this.adapterHost.httpAdapter.getHttpServer();
            httpServer.on('upgrade', (request, stream, head) => {
                // Node has removed its own listener, and an unhandled reset would end the process.
                stream.on('error', () => stream.destroy());
                this.acceptUpgrade(request, stream, head).catch(error => closeStreamWithError(stream, error));
            });
        });
    }

    onModuleDestroy(): void {
        this.server.close();
    }

    private async acceptUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
        const [path, query] = (request.url ?? '').split('?');
        if (path !== '/ws') {
            throw new ApiException('not_found', 'only /ws accepts an upgrade');
        }
        const token = new URLSearchParams(query).get('token') ?? '';
        const user = await this.sessionsService.authenticateToken(token);
        await this.rateLimiter.countRequest(CONNECTIONS_PER_USER, user.id);
        this.server.handleUpgrade(request, stream, head, socket => this.hub.addSocket(socket, user.id, token));
    }
}
