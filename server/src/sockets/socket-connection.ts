import {Logger} from '@nestjs/common';
import type {WebSocket} from 'ws';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {ApiException} from '../common/api-error.js';
import {type ServerFrame, serverFrameSchema} from './sockets.schemas.js';

const CLOSE_CODES = {goingAway: 1001, tooManyFrames: 1008, internalError: 1011, unauthenticated: 4401};
const MAX_PENDING_FRAME_COUNT = 32;

/** Returns the frame to send, if any. */
type Task = (user: AuthenticatedUser) => Promise<ServerFrame | undefined>;

/** One open socket. Its tasks run in sequence, so frames keep their order, and each starts by checking the token. */
export class SocketConnection {
    private readonly logger = new Logger(SocketConnection.name);
    private lastTask = Promise.resolve();
    private pendingFrameCount = 0;
    private isAwaitingPong = false;

    constructor(
        private readonly socket: WebSocket,
        private readonly authenticate: () => Promise<AuthenticatedUser>,
    ) {
        socket.on('pong', () => (this.isAwaitingPong = false));
        // `ws` reports an oversized or malformed frame here, after it has started to close the socket.
        socket.on('error', error => this.logger.debug(error.message));
    }

    enqueueTask(task: Task): Promise<void> {
        this.lastTask = this.lastTask.then(() => this.runTask(task));
        return this.lastTask;
    }

    /** For a task that the client caused, so that it cannot queue work faster than the server completes it. */
    async enqueueClientTask(task: Task): Promise<void> {
        if (this.pendingFrameCount >= MAX_PENDING_FRAME_COUNT) {
            this.socket.close(CLOSE_CODES.tooManyFrames);
            return;
        }
        this.pendingFrameCount += 1;
        await this.enqueueTask(task);
        this.pendingFrameCount -= 1;
    }

    /** The ping finds a dead client. The frame lets the client find a dead server, since its API hides pings. */
    async sendHeartbeat(): Promise<void> {
        if (this.isAwaitingPong) {
            this.socket.terminate();
            return;
        }
        this.isAwaitingPong = true;
        this.socket.ping();
        await this.enqueueTask(async () => ({type: 'heartbeat'}));
    }

    /** Does not wait for the closing handshake, which a dead client would never answer. */
    async shutDown(): Promise<void> {
        this.socket.close(CLOSE_CODES.goingAway);
        await this.lastTask;
        this.socket.terminate();
    }

    private async runTask(task: Task): Promise<void> {
        if (this.socket.readyState !== this.socket.OPEN) {
            return;
        }
        try {
            const frame = await task(await this.authenticate());
            if (frame) {
                this.socket.send(JSON.stringify(serverFrameSchema.parse(frame)));
            }
        } catch (error) {
            if (error instanceof ApiException && error.code === 'unauthenticated') {
                this.socket.close(CLOSE_CODES.unauthenticated);
                return;
            }
            // The client reconnects, repeats its unacknowledged message and loads what it missed.
            this.logger.error(error);
            this.socket.close(CLOSE_CODES.internalError);
        }
    }
}
