import {type IncomingMessage, type Server, STATUS_CODES} from 'node:http';
import type {Duplex} from 'node:stream';
import {Injectable, Logger, type OnModuleDestroy, type OnModuleInit} from '@nestjs/common';
import {HttpAdapterHost} from '@nestjs/core';
import {WebSocketServer} from 'ws';
import {SessionsService} from '../auth/sessions.service.js';
import {ApiException} from '../common/api-error.js';
import {RateLimiter} from '../rate-limits/rate-limiter.js';
import {SocketHub} from './socket-hub.js';

const MAX_FRAME_BYTES = 64 * 1024;
const CONNECTIONS_PER_USER = {name: 'socket-connections', maxRequestCount: 60, windowSeconds: 60};

/** Accepts sockets at `/ws?token=`. It authenticates before the handshake, so an anonymous client never sends a frame. */
@Injectable()
export class SocketServer implements OnModuleInit, OnModuleDestroy {
    private readonly logger = new Logger(SocketServer.name);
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
                this.acceptUpgrade(request, stream, head).catch(error => this.rejectUpgrade(stream, error));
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

    private rejectUpgrade(stream: Duplex, error: unknown): void {
        const status = error instanceof ApiException ? error.toApiError().statusCode : 500;
        if (status === 500) {
            this.logger.error(error);
        }
        const response = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`;
        stream.end(response, () => stream.destroy());
    }
}
