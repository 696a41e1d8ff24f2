import {Injectable, type OnModuleInit} from '@nestjs/common';
import {createNotFoundException} from '../common/api-error.js';
import {DomainEvents} from '../common/domain-events.js';
import {createPage, type NewestFirstQuery, type Page} from '../common/pagination.js';
import {Database} from '../database/database.js';
import {NotificationsService} from '../notifications/notifications.service.js';
import type {UnreadCount} from '../notifications/unread-count.schemas.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import type {ThreadResponse, ThreadSummary} from './messages.schemas.js';
import {ThreadsRepository} from './threads.repository.js';

@Injectable()
export class ThreadsService implements OnModuleInit {
    constructor(
        private readonly database: Database,
        private readonly events: DomainEvents,
        private readonly presenter: SummaryPresenter,
        private readonly notificationsService: NotificationsService,
        private readonly threadsRepository: ThreadsRepository,
    ) {}

    onModuleInit(): void {
        for (const name of ['userModerated', 'userDeleted'] as const) {
            this.events.addListener(name, ({userId}) => this.threadsRepository.publishSyncToPeers(userId));
        }
    }

    /** A thread without messages appears in neither member's list. */
    async openThread(viewerId: string, peerId: string): Promise<ThreadResponse> {
        const peer = await this.threadsRepository.findVisiblePeer(viewerId, peerId);
        if (!peer) {
            throw createNotFoundException('user', peerId);
        }
        const id = await this.threadsRepository.findOrCreateThread([viewerId, peerId]);
        return {id, peer: this.presenter.toUserSummary(peer)};
    }

    async listThreads(viewerId: string, query: NewestFirstQuery): Promise<Page<ThreadSummary>> {
        return createPage(
            await this.threadsRepository.findThreads(viewerId, query),
            query.limit,
            row => [row.createdAt, row.id],
            ({id, peer, unreadCount, ...lastMessage}) => ({
                id,
                peer: this.presenter.toUserSummary(peer),
                unreadCount,
                lastMessage,
            }),
        );
    }

    countUnreadThreads(viewerId: string): Promise<UnreadCount> {
        return this.threadsRepository.countUnreadThreads(viewerId);
    }

    markThreadRead(viewerId: string, threadId: string, sequence: number): Promise<void> {
        return this.database.runInTransaction(async () => {
            await this.assertThreadVisible(viewerId, threadId);
            if (await this.threadsRepository.advanceReadPosition(viewerId, threadId, sequence)) {
                await this.notificationsService.markMessageNotificationRead(viewerId, threadId);
            }
        });
    }

    async assertThreadVisible(viewerId: string, threadId: string): Promise<void> {
        if (!(await this.threadsRepository.isThreadVisible(viewerId, threadId))) {
            throw createNotFoundException('thread', threadId);
        }
    }
}
