import sql, {type Sql} from 'sql-template-tag';
import type {SubjectType} from '../common/subject-types.js';
import {isDishVisible, isUserVisible} from '../common/visibility.js';
import {isFollowedBy} from '../follows/follows.sql.js';
import {
    selectDishSummary,
    selectUserSummary,
    type StoredDishSummary,
    type StoredUserSummary,
} from '../summaries/summaries.sql.js';

export interface ResultRow {
    id: string;
    chef: StoredUserSummary;
    chefRating: number | null;
    regionName: string | null;
    isFollowing: boolean;
    dish: StoredDishSummary | null;
}

export type RecencyKey = [createdAt: Date, id: string];

/** A scalar subquery, which the planner cannot turn into a join that scans the whole table. */
export function isDiscoverable(subjectType: SubjectType, idColumn: Sql, viewerId: string): Sql {
    return subjectType === 'dish'
        ? sql`(SELECT owner_id <> ${viewerId} AND ${isDishVisible('dishes', viewerId)} FROM dishes WHERE id = ${idColumn})`
        : sql`(
            SELECT id <> ${viewerId} AND NOT is_profile_hidden AND ${isUserVisible('users', viewerId)}
            FROM users WHERE id = ${idColumn}
        )`;
}

/** Adds the columns of `ResultRow` to `matches`, a subquery whose `id` names a user or a dish. Its alias is `match`. */
export function selectResults(subjectType: SubjectType, matches: Sql, viewerId: string): Sql {
    const [dishColumn, joins] =
        subjectType === 'dish'
            ? [
                  selectDishSummary('dish'),
                  sql`JOIN dishes dish ON dish.id = match.id JOIN users chef ON chef.id = dish.owner_id`,
              ]
            : [sql`NULL`, sql`JOIN users chef ON chef.id = match.id`];
    return sql`
        SELECT match.*, ${dishColumn} AS dish, ${selectUserSummary('chef.id')} AS chef,
            (SELECT rating FROM chef_ratings WHERE user_id = chef.id AND league_key = 'worldwide') AS chef_rating,
            (SELECT name FROM regions WHERE regions.id = chef.region_id) AS region_name,
            ${isFollowedBy('chef.id', viewerId)} AS is_following
        FROM (${matches}) match ${joins}`;
}

/**
 * The newest `limit` items across many partitions (cities, or followed chefs). `partitions` has the column `id`, and
 * `items` has `id` and `created_at` and refers to `partition.id`. Only the `limit` partitions with the newest first
 * item can contribute, so the cost is one index probe per partition plus a constant, whatever their sizes.
 */
export function selectNewestItems(partitions: Sql, items: Sql, before: RecencyKey | undefined, limit: number): Sql {
    const isOnPage = before ? sql`(created_at, id) < (${before[0]}, ${before[1]})` : sql`true`;
    const sortedItems = sql`SELECT id, created_at FROM (${items}) item WHERE ${isOnPage} ORDER BY created_at DESC, id DESC`;
    return sql`
        SELECT item.id, item.created_at
        FROM (
            SELECT partition.id FROM (${partitions}) partition, LATERAL (${sortedItems} LIMIT 1) head
            ORDER BY head.created_at DESC, head.id DESC LIMIT ${limit}
        ) partition, LATERAL (${sortedItems} LIMIT ${limit}) item
        ORDER BY item.created_at DESC, item.id DESC LIMIT ${limit}`;
}
