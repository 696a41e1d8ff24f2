import sql, {raw, type Sql} from 'sql-template-tag';

/** True when the viewer follows the user. `userIdColumn` is a qualified column name. */
export function isFollowedBy(userIdColumn: string, viewerId: string): Sql {
    return sql`EXISTS (
        SELECT FROM follows viewer_follow
        WHERE viewer_follow.follower_id = ${viewerId} AND viewer_follow.followee_id = ${raw(userIdColumn)}
    )`;
}
