import {Injectable} from '@nestjs/common';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {ApiException} from '../common/api-error.js';
import {parseJson} from '../common/parse-json.js';
import {createValidationException} from '../common/validation.js';
import {MessagesService} from '../messages/messages.service.js';
import {NotificationsService} from '../notifications/notifications.service.js';
import {RateLimiter} from '../rate-limits/rate-limiter.js';
import type {SocketEvent} from './socket-events.js';
import {clientFrameSchema, type ServerFrame} from './sockets.schemas.js';

export const FRAMES_PER_USER = {name: 'socket-frames', maxRequestCount: 60, windowSeconds: 60};

const clientIdSchema = clientFrameSchema.pick({clientId: true});

/** Decides which frame answers a client's frame or an event. */
@Injectable()
export class SocketFramesService {
    constructor(
        private readonly rateLimiter: RateLimiter,
        private readonly messagesService: MessagesService,
        private readonly notificationsService: NotificationsService,
    ) {}

    async answerClientFrame(user: AuthenticatedUser, text: string): Promise<ServerFrame> {
        const json = parseJson(text);
        try {
            await this.rateLimiter.countRequest(FRAMES_PER_USER, user.id);
            const {data: frame, error} = clientFrameSchema.safeParse(json);
            if (error) {
                throw createValidationException(error.issues);
            }
            const message = await this.messagesService.sendMessage(user, frame);
            return {type: 'ack', clientId: frame.clientId, message};
        } catch (error) {
            if (!(error instanceof ApiException)) {
                throw error;
            }
            const clientId = clientIdSchema.safeParse(json).data?.clientId ?? null;
            return {type: 'error', clientId, error: error.toApiError()};
        }
    }

    /** Returns nothing when the subject is no longer visible to the user. */
    async createEventFrame(event: SocketEvent): Promise<ServerFrame | undefined> {
        switch (event.type) {
            case 'message': {
                const message = await this.messagesService.findMessage(event.userId, event.subjectId);
                return message && {type: 'message.new', message};
            }
            case 'notification': {
                const notification = await this.notificationsService.findNotification(event.userId, event.subjectId);
                return notification && {type: 'notification.new', notification};
            }
            case 'sync':
                return {type: 'sync'};
        }
    }
}
