import sql, {raw, type Sql} from 'sql-template-tag';

// The conditions that decide what a member may see. `alias` is the table's alias in the surrounding query.

/** True when neither user has blocked the other. `userIdColumn` is a qualified column name. */
export function isNotBlocked(userIdColumn: string, viewerId: string): Sql {
    const userId = raw(userIdColumn);
    return sql`(
        NOT EXISTS (SELECT FROM blocks WHERE blocks.blocker_id = ${viewerId} AND blocks.blocked_id = ${userId})
        AND NOT EXISTS (SELECT FROM blocks WHERE blocks.blocker_id = ${userId} AND blocks.blocked_id = ${viewerId})
    )`;
}

/** A listed dish takes part in pools and rankings. The partial indexes on `dishes` have this predicate. */
export function isDishListed(alias: string): Sql {
    return raw(`(${alias}.status = 'live' AND ${alias}.is_owner_active)`);
}

export function isDishVisible(alias: string, viewerId: string): Sql {
    return sql`(${isDishListed(alias)} AND ${isNotBlocked(`${alias}.owner_id`, viewerId)})`;
}

/** Other members are visible while active and once they have a profile. Viewers always see themselves. */
export function isUserVisible(alias: string, viewerId: string): Sql {
    const user = raw(alias);
    return sql`(
        ${user}.display_name IS NOT NULL
        AND (${user}.status = 'active' OR ${user}.id = ${viewerId})
        AND ${isNotBlocked(`${alias}.id`, viewerId)}
    )`;
}

/** Any other avatar is served only through a signed URL. */
export function isAvatarPublic(alias: string): Sql {
    return raw(`(${alias}.status = 'active' AND NOT ${alias}.is_profile_hidden)`);
}

// The next two are scalar subqueries, so that the planner keeps the index order of the surrounding query and stops at
// the end of the page. It could turn a join or an EXISTS into a scan of the whole table.

export function isDishIdVisible(dishIdColumn: string, viewerId: string): Sql {
    return sql`(SELECT ${isDishVisible('dish', viewerId)} FROM dishes dish WHERE dish.id = ${raw(dishIdColumn)})`;
}

export function isUserIdVisible(userIdColumn: string, viewerId: string): Sql {
    return sql`(SELECT ${isUserVisible('users', viewerId)} FROM users WHERE users.id = ${raw(userIdColumn)})`;
}
