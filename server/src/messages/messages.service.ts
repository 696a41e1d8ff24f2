import {Injectable} from '@nestjs/common';
import {assertHasProfile, assertNotSuspended, type AuthenticatedUser} from '../auth/authenticated-user.js';
import {Clock} from '../common/clock.js';
import type {Page} from '../common/pagination.js';
import {Database} from '../database/database.js';
import {NotificationsService} from '../notifications/notifications.service.js';
import {MessagesRepository} from './messages.repository.js';
import type {MessageResponse, MessagesQuery, NewMessage} from './messages.schemas.js';
import {ThreadsService} from './threads.service.js';

@Injectable()
export class MessagesService {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly notificationsService: NotificationsService,
        private readonly threadsService: ThreadsService,
        private readonly messagesRepository: MessagesRepository,
    ) {}

    /** A repeated `clientId` returns the stored message, even if the sender could no longer send it. */
    sendMessage(sender: AuthenticatedUser, {clientId, recipientId, body}: NewMessage): Promise<MessageResponse> {
        return this.database.runInTransaction(async () => {
            await this.messagesRepository.lockClientId(sender.id, clientId);
            const storedMessage = await this.messagesRepository.findSentMessage(sender.id, clientId);
            if (storedMessage) {
                return storedMessage;
            }
            assertNotSuspended(sender);
            assertHasProfile(sender);
            const {id: threadId} = await this.threadsService.openThread(sender.id, recipientId);
            const message = await this.messagesRepository.insertMessage({
                threadId,
                senderId: sender.id,
                clientId,
                body,
                createdAt: this.clock.getNow(),
            });
            await this.notificationsService.notifyOfMessage(message);
            return message;
        });
    }

    findMessage(viewerId: string, messageId: string): Promise<MessageResponse | undefined> {
        return this.messagesRepository.findVisibleMessage(viewerId, messageId);
    }

    /** `nextCursor` is the next value of `after`, or of `before` when the query has no `after`. */
    async listMessages(viewerId: string, threadId: string, query: MessagesQuery): Promise<Page<MessageResponse>> {
        await this.threadsService.assertThreadVisible(viewerId, threadId);
        const rows = await this.messagesRepository.findMessages(threadId, query);
        const items = rows.slice(0, query.limit);
        return {items, nextCursor: rows.length > items.length ? String(items.at(-1)?.sequence) : null};
    }
}
