import {Injectable} from '@nestjs/common';
import sql, {empty} from 'sql-template-tag';
import {Database} from '../database/database.js';
import {selectUserSummary, type StoredUserSummary} from '../summaries/summaries.sql.js';
import {isUserKnown} from './block-conditions.js';
import type {BlockPageQuery} from './blocks.schemas.js';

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

    findBlocks(blockerId: string, {cursor, limit}: BlockPageQuery): Promise<BlockRow[]> {
        return this.database.queryRows(sql`
            SELECT ${selectUserSummary('blocks.blocked_id')} AS user, blocks.created_at
            FROM blocks JOIN users ON users.id = blocks.blocked_id
            WHERE blocks.blocker_id = ${blockerId} AND users.status <> 'deleted'
                ${cursor ? sql`AND (blocks.created_at, blocks.blocked_id) < (${cursor[0]}, ${cursor[1]})` : empty}
            ORDER BY blocks.created_at DESC, blocks.blocked_id DESC
            LIMIT ${limit + 1}`);
    }
}
