import {Injectable} from '@nestjs/common';
import sql, {empty, raw, type Sql} from 'sql-template-tag';
import {isNotBlocked, isUserVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import {selectUserSummary, type StoredUserSummary} from '../summaries/summaries.sql.js';
import {isFollowedBy} from './follow-conditions.js';
import type {FollowDirection, FollowPageQuery} from './follows.schemas.js';

interface StoredFollow {
    user: StoredUserSummary;
    isFollowing: boolean;
    createdAt: Date;
}

const COLUMNS_BY_DIRECTION = {
    followers: {listOwner: raw('followee_id'), listedUser: raw('follower_id')},
    following: {listOwner: raw('follower_id'), listedUser: raw('followee_id')},
};

/** A subquery with the columns `user_id` and `created_at`. */
function selectVisibleFollows(userId: string, direction: FollowDirection, viewerId: string): Sql {
    const {listOwner, listedUser} = COLUMNS_BY_DIRECTION[direction];
    return sql`(
        SELECT ${listedUser} AS user_id, created_at FROM follows
        WHERE ${listOwner} = ${userId}
            AND (SELECT ${isUserVisible('users', viewerId)} FROM users WHERE users.id = ${listedUser})
    )`;
}

@Injectable()
export class FollowsRepository {
    constructor(private readonly database: Database) {}

    /** Serializes following and blocking between two users, so that no follow outlives a block. */
    async lockPair(firstUserId: string, secondUserId: string): Promise<void> {
        await this.database.acquireLocks([`follow:${[firstUserId, secondUserId].sort().join(':')}`]);
    }

    async isUserVisible(userId: string, viewerId: string): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            SELECT FROM users WHERE id = ${userId} AND ${isUserVisible('users', viewerId)}`);
        return rowCount === 1;
    }

    /** Returns false when the follow exists. */
    async insertFollow(followerId: string, followeeId: string, now: Date): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            INSERT INTO follows (follower_id, followee_id, created_at) VALUES (${followerId}, ${followeeId}, ${now})
            ON CONFLICT DO NOTHING`);
        return rowCount === 1;
    }

    async deleteFollow(followerId: string, followeeId: string): Promise<void> {
        await this.database.execute(sql`
            DELETE FROM follows WHERE follower_id = ${followerId} AND followee_id = ${followeeId}`);
    }

    async deleteFollowIfBlocked(followerId: string, followeeId: string): Promise<void> {
        await this.database.execute(sql`
            DELETE FROM follows
            WHERE follower_id = ${followerId} AND followee_id = ${followeeId}
                AND NOT ${isNotBlocked('follows.followee_id', followerId)}`);
    }

    async countFollows(userId: string, direction: FollowDirection, viewerId: string, limit: number): Promise<number> {
        const {count} = await this.database.queryRow<{count: number}>(sql`
            SELECT count(*)::int AS count
            FROM (
                SELECT FROM ${selectVisibleFollows(userId, direction, viewerId)} follow
                ORDER BY created_at DESC LIMIT ${limit}
            ) counted`);
        return count;
    }

    listFollows(
        userId: string,
        direction: FollowDirection,
        viewerId: string,
        {cursor, limit}: FollowPageQuery,
    ): Promise<StoredFollow[]> {
        return this.database.queryRows(sql`
            SELECT ${selectUserSummary('follow.user_id')} AS user,
                ${isFollowedBy('follow.user_id', viewerId)} AS is_following, created_at
            FROM ${selectVisibleFollows(userId, direction, viewerId)} follow
            ${cursor ? sql`WHERE (created_at, user_id) < (${cursor[0]}, ${cursor[1]})` : empty}
            ORDER BY created_at DESC, user_id DESC LIMIT ${limit + 1}`);
    }
}
