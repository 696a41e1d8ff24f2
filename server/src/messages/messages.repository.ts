import {Injectable} from '@nestjs/common';
import sql, {empty} from 'sql-template-tag';
import {Database} from '../database/database.js';
import {publishSocketEvent} from '../sockets/socket-events.js';
import type {Message} from './message.entity.js';
import type {MessageResponse, MessagesQuery} from './messages.schemas.js';
import {selectVisibleMemberships} from './threads.sql.js';

const MESSAGE_COLUMNS = sql`
    messages.id, messages.thread_id, sequence, sender_id, client_id, messages.created_at,
    CASE WHEN NOT is_hidden THEN body END AS body,
    (SELECT peer_id FROM thread_members WHERE thread_id = messages.thread_id AND user_id = sender_id) AS recipient_id`;

@Injectable()
export class MessagesRepository {
    constructor(private readonly database: Database) {}

    /** Serializes repeated sends of one message. */
    async lockClientId(senderId: string, clientId: string): Promise<void> {
        await this.database.acquireLocks([`message:${senderId}:${clientId}`]);
    }

    /** Takes the thread's next sequence number, and announces the message to the sockets of both members. */
    async insertMessage(message: Omit<Message, 'id' | 'sequence' | 'isHidden'>): Promise<MessageResponse> {
        const {threadId, senderId, clientId, body, createdAt} = message;
        const stored = await this.database.queryRow<MessageResponse>(sql`
            WITH thread AS (
                UPDATE threads SET last_sequence = last_sequence + 1 WHERE id = ${threadId} RETURNING id, last_sequence
            )
            INSERT INTO messages (thread_id, sequence, sender_id, client_id, body, created_at)
            SELECT id, last_sequence, ${senderId}, ${clientId}, ${body}, ${createdAt} FROM thread
            RETURNING ${MESSAGE_COLUMNS}`);
        await this.database.execute(sql`
            UPDATE thread_members SET
                last_message_at = ${createdAt},
                last_received_sequence =
                    CASE WHEN user_id = ${senderId} THEN last_received_sequence ELSE ${stored.sequence} END
            WHERE thread_id = ${threadId}
            RETURNING ${publishSocketEvent('message', sql`user_id`, sql`${stored.id}::uuid`)}`);
        return stored;
    }

    findSentMessage(senderId: string, clientId: string): Promise<MessageResponse | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT ${MESSAGE_COLUMNS} FROM messages WHERE sender_id = ${senderId} AND client_id = ${clientId}`);
    }

    findVisibleMessage(viewerId: string, messageId: string): Promise<MessageResponse | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT ${MESSAGE_COLUMNS}
            FROM ${selectVisibleMemberships(viewerId)} JOIN messages ON messages.thread_id = member.thread_id
            WHERE messages.id = ${messageId}`);
    }

    /** Oldest first with `after`, and otherwise newest first. */
    findMessages(threadId: string, {before, after, limit}: MessagesQuery): Promise<MessageResponse[]> {
        return this.database.queryRows(sql`
            SELECT ${MESSAGE_COLUMNS} FROM messages
            WHERE thread_id = ${threadId} ${before === undefined ? empty : sql`AND sequence < ${before}`}
            ${after === undefined ? sql`ORDER BY sequence DESC` : sql`AND sequence > ${after} ORDER BY sequence`}
            LIMIT ${limit + 1}`);
    }
}
