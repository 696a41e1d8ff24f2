import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import type {NewestFirstQuery} from '../common/pagination.js';
import {paginateDescending} from '../common/pagination.sql.js';
import {Database} from '../database/database.js';
import type {Message} from '../messages/message.entity.js';
import {selectUserSummary, type StoredUserSummary} from '../summaries/summaries.sql.js';
import type {BlockedMessagePageQuery} from './blocks.schemas.js';
import {isUserKnown} from './blocks.sql.js';

interface BlockRow {
    user: StoredUserSummary;
    createdAt: Date;
}

@Injectable()
export class BlocksRepository {
    constructor(private readonly database: Database) {}

    /** Returns false when the blocker may not know that the other user exists. */
    async insertBlock(blockerId: string, blockedId: string, now: Date): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            WITH target AS (
                SELECT id FROM users WHERE id = ${blockedId} AND ${isUserKnown('users', blockerId)}
            ), inserted AS (
                INSERT INTO blocks (blocker_id, blocked_id, created_at) SELECT ${blockerId}, id, ${now} FROM target
                ON CONFLICT DO NOTHING
            )
            SELECT FROM target`);
        return rowCount === 1;
    }

    /** Returns false when there was no such block. */
    async deleteBlock(blockerId: string, blockedId: string): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`);
        return rowCount === 1;
    }

    findBlocks(blockerId: string, query: NewestFirstQuery): Promise<BlockRow[]> {
        return this.database.queryRows(sql`
            SELECT ${selectUserSummary('blocks.blocked_id')} AS user, blocks.created_at
            FROM blocks JOIN users ON users.id = blocks.blocked_id
            WHERE blocks.blocker_id = ${blockerId} AND users.status <> 'deleted'
                ${paginateDescending(['blocks.created_at', 'blocks.blocked_id'], query)}`);
    }

    findReceivedMessages(
        blockerId: string,
        blockedId: string,
        query: BlockedMessagePageQuery,
    ): Promise<Pick<Message, 'id' | 'sequence' | 'body' | 'createdAt'>[]> {
        return this.database.queryRows(sql`
            SELECT id, sequence, body, created_at FROM messages
            WHERE sender_id = ${blockedId} AND NOT is_hidden AND thread_id = (
                SELECT threads.id
                FROM blocks
                JOIN users sender ON sender.id = blocked_id AND sender.status <> 'deleted'
                JOIN threads ON first_user_id = least(blocker_id, blocked_id) AND second_user_id = greatest(blocker_id, blocked_id)
                WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}
            )
            ${paginateDescending(['sequence'], query)}`);
    }
}
