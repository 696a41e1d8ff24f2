import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import type {NewestFirstQuery} from '../common/pagination.js';
import {paginateDescending, selectBoundedCount} from '../common/pagination.sql.js';
import {isUserVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import {MAX_UNREAD_COUNT, type UnreadCount} from '../notifications/unread-count.schemas.js';
import {publishSocketEvent} from '../sockets/socket-events.js';
import {selectUserSummary, type StoredUserSummary} from '../summaries/summaries.sql.js';
import type {MessageResponse} from './messages.schemas.js';
import {selectVisibleMemberships} from './threads.sql.js';

export interface ThreadRow extends Pick<MessageResponse, 'senderId' | 'body' | 'createdAt'> {
    id: string;
    peer: StoredUserSummary;
    unreadCount: number;
}

@Injectable()
export class ThreadsRepository {
    constructor(private readonly database: Database) {}

    async findVisiblePeer(viewerId: string, peerId: string): Promise<StoredUserSummary | undefined> {
        const row = await this.database.queryOptionalRow<{peer: StoredUserSummary}>(sql`
            SELECT ${selectUserSummary('users.id')} AS peer FROM users
            WHERE id = ${peerId} AND id <> ${viewerId} AND ${isUserVisible('users', viewerId)}`);
        return row?.peer;
    }

    async findOrCreateThread(userIds: [string, string]): Promise<string> {
        const [firstUserId, secondUserId] = userIds.toSorted();
        await this.database.execute(sql`
            WITH thread AS (
                INSERT INTO threads (first_user_id, second_user_id) VALUES (${firstUserId}, ${secondUserId})
                ON CONFLICT DO NOTHING RETURNING *
            )
            INSERT INTO thread_members (thread_id, user_id, peer_id)
            SELECT id, first_user_id, second_user_id FROM thread
            UNION ALL SELECT id, second_user_id, first_user_id FROM thread`);
        const {id} = await this.database.queryRow<{id: string}>(sql`
            SELECT id FROM threads WHERE first_user_id = ${firstUserId} AND second_user_id = ${secondUserId}`);
        return id;
    }

    async isThreadVisible(viewerId: string, threadId: string): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            SELECT FROM ${selectVisibleMemberships(viewerId)} WHERE member.thread_id = ${threadId}`);
        return rowCount > 0;
    }

    findThreads(viewerId: string, query: NewestFirstQuery): Promise<ThreadRow[]> {
        const unreadMessages = sql`
            SELECT FROM messages unread
            WHERE unread.thread_id = member.thread_id AND unread.sender_id = member.peer_id
                AND unread.sequence > member.last_read_sequence AND unread.sequence <= member.last_received_sequence`;
        return this.database.queryRows(sql`
            SELECT
                threads.id, ${selectUserSummary('member.peer_id')} AS peer,
                ${selectBoundedCount(unreadMessages, MAX_UNREAD_COUNT)} AS unread_count,
                sender_id, CASE WHEN NOT is_hidden THEN body END AS body, member.last_message_at AS created_at
            FROM ${selectVisibleMemberships(viewerId)}
            JOIN threads ON threads.id = member.thread_id
            JOIN messages ON messages.thread_id = threads.id AND messages.sequence = threads.last_sequence
            WHERE member.last_message_at IS NOT NULL
                ${paginateDescending(['member.last_message_at', 'member.thread_id'], query)}`);
    }

    countUnreadThreads(viewerId: string): Promise<UnreadCount> {
        const unreadThreads = sql`
            SELECT FROM ${selectVisibleMemberships(viewerId)} WHERE last_received_sequence > last_read_sequence`;
        return this.database.queryRow(
            sql`SELECT ${selectBoundedCount(unreadThreads, MAX_UNREAD_COUNT)} AS unread_count`,
        );
    }

    /** Never moves backward, nor beyond the last received message. Returns whether nothing remains unread. */
    async advanceReadPosition(userId: string, threadId: string, sequence: number): Promise<boolean> {
        const {isFullyRead} = await this.database.queryRow<{isFullyRead: boolean}>(sql`
            UPDATE thread_members
            SET last_read_sequence = greatest(last_read_sequence, least(${sequence}, last_received_sequence))
            WHERE thread_id = ${threadId} AND user_id = ${userId}
            RETURNING last_read_sequence = last_received_sequence AS is_fully_read`);
        return isFullyRead;
    }

    async publishSyncToPeers(userId: string): Promise<void> {
        await this.database.execute(sql`
            SELECT ${publishSocketEvent('sync', sql`peer_id`)} FROM thread_members WHERE user_id = ${userId}`);
    }
}
