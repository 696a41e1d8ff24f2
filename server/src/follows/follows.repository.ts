import {Injectable} from '@nestjs/common';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {NewestFirstQuery} from '../common/pagination.js';
import {paginateDescending, selectBoundedCount} from '../common/pagination.sql.js';
import {isNotBlocked, isUserIdVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import {selectUserSummary, type StoredUserSummary} from '../summaries/summaries.sql.js';
import type {FollowDirection} from './follows.schemas.js';
import {isFollowedBy} from './follows.sql.js';

interface StoredFollow {
    user: StoredUserSummary;
    isFollowing: boolean;
    createdAt: Date;
}

const COLUMNS_BY_DIRECTION = {
    followers: {listOwner: 'follows.followee_id', listedUser: 'follows.follower_id'},
    following: {listOwner: 'follows.follower_id', listedUser: 'follows.followee_id'},
};

/** True for the rows of `follows` that the viewer sees in one of the user's lists. */
function isFollowListed(userId: string, direction: FollowDirection, viewerId: string): Sql {
    const {listOwner, listedUser} = COLUMNS_BY_DIRECTION[direction];
    return sql`(${raw(listOwner)} = ${userId} AND ${isUserIdVisible(listedUser, viewerId)})`;
}

@Injectable()
export class FollowsRepository {
    constructor(private readonly database: Database) {}

    /** Serializes following and blocking between two users, so that no follow outlives a block. */
    async lockPair(firstUserId: string, secondUserId: string): Promise<void> {
        await this.database.acquireLocks([`follow:${[firstUserId, secondUserId].sort().join(':')}`]);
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
        const follows = sql`
            SELECT FROM follows WHERE ${isFollowListed(userId, direction, viewerId)} ORDER BY created_at DESC`;
        const {count} = await this.database.queryRow<{count: number}>(sql`
            SELECT ${selectBoundedCount(follows, limit)} AS count`);
        return count;
    }

    findFollows(
        userId: string,
        direction: FollowDirection,
        viewerId: string,
        query: NewestFirstQuery,
    ): Promise<StoredFollow[]> {
        const {listedUser} = COLUMNS_BY_DIRECTION[direction];
        return this.database.queryRows(sql`
            SELECT ${selectUserSummary(listedUser)} AS user,
                ${isFollowedBy(listedUser, viewerId)} AS is_following, created_at
            FROM follows
            WHERE ${isFollowListed(userId, direction, viewerId)}
            ${paginateDescending(['created_at', listedUser], query)}`);
    }
}
