import {Injectable} from '@nestjs/common';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {NewestFirstQuery} from '../common/pagination.js';
import {paginateDescending, selectBoundedCount} from '../common/pagination.sql.js';
import {isDishListed, isUserIdVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import {publishSocketEvent} from '../sockets/socket-events.js';
import {selectMedia, selectUserSummary, type StoredMedia, type StoredUserSummary} from '../summaries/summaries.sql.js';
import type {Notification, NotificationType} from './notification.entity.js';
import {MAX_UNREAD_COUNT, type UnreadCount} from './unread-count.schemas.js';

/** The column of `notification_preferences` that turns each type off. Moderation types have none. */
const TOGGLE_COLUMN_BY_TYPE: Record<NotificationType, string | null> = {
    first_vote: 'first_vote',
    rank_change: 'rank_change',
    new_follower: 'follower',
    new_message: 'message',
    competition_opened: 'competition',
    competition_closed: 'competition',
    entry_disqualified: null,
    dish_under_review: null,
};

export type NewNotification = Pick<Notification, 'type' | 'occurrenceKey'> &
    Partial<Pick<Notification, 'actorId' | 'dishId' | 'competitionId' | 'rank' | 'previousRank'>>;

export interface NotificationRow extends Pick<
    Notification,
    'id' | 'type' | 'rank' | 'previousRank' | 'isRead' | 'createdAt'
> {
    actor: StoredUserSummary | null;
    dish: {id: string; title: string; media: StoredMedia | null} | null;
    competition: {id: string; title: string} | null;
}

const NOTIFICATION_COLUMNS = sql`
    id, type, rank, previous_rank, is_read, created_at,
    ${selectUserSummary('notifications.actor_id')} AS actor,
    (
        SELECT json_build_object(
            'id', id, 'title', title,
            'media', CASE WHEN ${isDishListed('dishes')} THEN ${selectMedia('dishes.media_key')} END
        )
        FROM dishes WHERE dishes.id = dish_id
    ) AS dish,
    (SELECT json_build_object('id', id, 'title', title) FROM competitions WHERE id = competition_id) AS competition`;

// Scalar subqueries, because the planner may turn an EXISTS under OR into a hash of the whole table.
function isNotificationVisible(viewerId: string): Sql {
    return sql`(
        user_id = ${viewerId}
        AND (actor_id IS NULL OR ${isUserIdVisible('actor_id', viewerId)})
        AND (dish_id IS NULL OR (SELECT status <> 'deleted' FROM dishes WHERE dishes.id = dish_id))
    )`;
}

function isTypeEnabled(type: NotificationType): Sql {
    const column = TOGGLE_COLUMN_BY_TYPE[type];
    return column
        ? sql`NOT EXISTS (SELECT FROM notification_preferences WHERE user_id = users.id AND NOT ${raw(column)})`
        : sql`true`;
}

@Injectable()
export class NotificationsRepository {
    constructor(private readonly database: Database) {}

    /**
     * Checks the toggle, stores and announces in one statement, since it may run inside a vote's transaction.
     * A thread has one notification, which each new message renews. Any other repeat is ignored.
     */
    async insertNotifications(userIds: string[], notification: NewNotification, createdAt: Date): Promise<void> {
        const {type, occurrenceKey, actorId, dishId, competitionId, rank, previousRank} = notification;
        const conflictAction =
            type === 'new_message' ? sql`UPDATE SET is_read = false, created_at = excluded.created_at` : sql`NOTHING`;
        await this.database.execute(sql`
            INSERT INTO notifications (
                user_id, type, occurrence_key, actor_id, dish_id, competition_id, rank, previous_rank, created_at
            )
            SELECT
                id, ${type}, ${occurrenceKey}, ${actorId}, ${dishId}, ${competitionId}, ${rank}, ${previousRank},
                ${createdAt}
            FROM users WHERE id = ANY (${userIds}) AND status <> 'deleted' AND ${isTypeEnabled(type)}
            ON CONFLICT (user_id, type, occurrence_key) DO ${conflictAction}
            RETURNING ${publishSocketEvent('notification', sql`user_id`, sql`id`)}`);
    }

    findNotification(viewerId: string, notificationId: string): Promise<NotificationRow | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT ${NOTIFICATION_COLUMNS} FROM notifications
            WHERE id = ${notificationId} AND ${isNotificationVisible(viewerId)}`);
    }

    findNotifications(viewerId: string, query: NewestFirstQuery): Promise<NotificationRow[]> {
        return this.database.queryRows(sql`
            SELECT ${NOTIFICATION_COLUMNS} FROM notifications
            WHERE ${isNotificationVisible(viewerId)}
                ${paginateDescending(['created_at', 'id'], query)}`);
    }

    countUnreadNotifications(viewerId: string): Promise<UnreadCount> {
        const unreadNotifications = sql`
            SELECT FROM notifications WHERE NOT is_read AND ${isNotificationVisible(viewerId)}`;
        return this.database.queryRow(
            sql`SELECT ${selectBoundedCount(unreadNotifications, MAX_UNREAD_COUNT)} AS unread_count`,
        );
    }

    markReadUntil(userId: string, until: Date): Promise<void> {
        return this.markRead(userId, sql`NOT is_read AND created_at <= ${until}`);
    }

    markReadById(userId: string, notificationId: string): Promise<void> {
        return this.markRead(userId, sql`id = ${notificationId}`);
    }

    markReadByOccurrence(userId: string, type: NotificationType, occurrenceKey: string): Promise<void> {
        return this.markRead(userId, sql`type = ${type} AND occurrence_key = ${occurrenceKey}`);
    }

    /**
     * Returns the number of deleted rows. Keeps `new_follower` rows, because nothing else prevents a second one after
     * an unfollow. Skips a `new_message` row that a message is renewing.
     */
    deleteOldNotifications(createdBefore: Date, limit: number): Promise<number> {
        return this.database.execute(sql`
            DELETE FROM notifications WHERE id = ANY (array(
                SELECT id FROM notifications WHERE created_at < ${createdBefore} AND type <> 'new_follower'
                ORDER BY created_at LIMIT ${limit} FOR UPDATE SKIP LOCKED
            ))`);
    }

    /** With `NOT is_read`, the planner would look for a single row among all of the user's unread ones. */
    private async markRead(userId: string, condition: Sql): Promise<void> {
        await this.database.execute(sql`
            UPDATE notifications SET is_read = true WHERE user_id = ${userId} AND is_read IS NOT TRUE AND ${condition}`);
    }
}
