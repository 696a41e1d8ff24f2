import {Injectable, type OnModuleInit} from '@nestjs/common';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {createPage, type NewestFirstQuery, type Page} from '../common/pagination.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {type NewNotification, type NotificationRow, NotificationsRepository} from './notifications.repository.js';
import type {NotificationResponse} from './notifications.schemas.js';
import type {UnreadCount} from './unread-count.schemas.js';

@Injectable()
export class NotificationsService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly events: DomainEvents,
        private readonly presenter: SummaryPresenter,
        private readonly notificationsRepository: NotificationsRepository,
    ) {}

    onModuleInit(): void {
        this.events.addListener('dishFirstVoted', ({ownerId, dishId}) =>
            this.notifyUsers([ownerId], {type: 'first_vote', occurrenceKey: dishId, dishId}),
        );
        this.events.addListener('userFollowed', ({followerId, followeeId}) =>
            this.notifyUsers([followeeId], {type: 'new_follower', occurrenceKey: followerId, actorId: followerId}),
        );
        this.events.addListener('entryRankChanged', ({ownerId, ...change}) => {
            const occurrenceKey = this.createDailyKey(change.competitionId);
            return this.notifyUsers([ownerId], {type: 'rank_change', occurrenceKey, ...change});
        });
        this.events.addListener('entryDisqualified', ({ownerId, ...entry}) => {
            const occurrenceKey = this.createDailyKey(`${entry.competitionId}:${entry.dishId}`);
            return this.notifyUsers([ownerId], {type: 'entry_disqualified', occurrenceKey, ...entry});
        });
        this.events.addListener('dishAutoHidden', ({ownerId, dishId}) =>
            this.notifyUsers([ownerId], {
                type: 'dish_under_review',
                occurrenceKey: this.createDailyKey(dishId),
                dishId,
            }),
        );
    }

    notifyUsers(userIds: string[], notification: NewNotification): Promise<void> {
        return this.notificationsRepository.insertNotifications(userIds, notification, this.clock.getNow());
    }

    notifyOfMessage(message: {threadId: string; senderId: string; recipientId: string}): Promise<void> {
        const {threadId, senderId, recipientId} = message;
        return this.notifyUsers([recipientId], {type: 'new_message', occurrenceKey: threadId, actorId: senderId});
    }

    async findNotification(viewerId: string, notificationId: string): Promise<NotificationResponse | undefined> {
        const row = await this.notificationsRepository.findNotification(viewerId, notificationId);
        return row && this.toNotification(row);
    }

    async listNotifications(viewerId: string, query: NewestFirstQuery): Promise<Page<NotificationResponse>> {
        return createPage(
            await this.notificationsRepository.findNotifications(viewerId, query),
            query.limit,
            row => [row.createdAt, row.id],
            row => this.toNotification(row),
        );
    }

    countUnreadNotifications(viewerId: string): Promise<UnreadCount> {
        return this.notificationsRepository.countUnreadNotifications(viewerId);
    }

    markNotificationsRead(userId: string, until: Date): Promise<void> {
        return this.notificationsRepository.markReadUntil(userId, until);
    }

    markNotificationRead(userId: string, notificationId: string): Promise<void> {
        return this.notificationsRepository.markReadById(userId, notificationId);
    }

    markMessageNotificationRead(userId: string, threadId: string): Promise<void> {
        return this.notificationsRepository.markReadByOccurrence(userId, 'new_message', threadId);
    }

    /** For an event that can recur, and notifies at most once per UTC day. */
    private createDailyKey(subjectKey: string): string {
        return `${subjectKey}:${this.clock.getNow().toISOString().slice(0, 10)}`;
    }

    /** The response schema keeps the fields of the row's type, and rejects a row that lacks one. */
    private toNotification({actor, dish, ...row}: NotificationRow): NotificationResponse {
        return {
            ...row,
            actor: actor && this.presenter.toUserSummary(actor),
            dish: dish && {...dish, media: dish.media && this.presenter.toMedia(dish.media)},
        } as NotificationResponse;
    }
}
