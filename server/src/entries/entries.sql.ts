import sql, {raw, type Sql} from 'sql-template-tag';
import {isNotBlocked} from '../common/visibility.js';

export const AWARD_COUNT = 3;

/**
 * The columns of `entries_rank_idx`: highest rating, then most wins, then earliest entry. The negations give all
 * columns one direction, so that a row comparison can use the index.
 */
export function listRankKey(alias: string): Sql {
    return raw(`-${alias}.rating, -${alias}.wins, ${alias}.created_at, ${alias}.id`);
}

export function selectEntryCount(competitionIdColumn: string): Sql {
    return raw(`(
        SELECT coalesce(sum(count), 0)::int FROM rating_counts
        WHERE subject_type = 'entry_total' AND league_key = 'competition:' || ${competitionIdColumn}
    )`);
}

/** True for one of the three best entries, if it has a win. It is an award once the competition is closed. */
export function isOnPodium(alias: string): Sql {
    const entry = raw(alias);
    return sql`(${entry}.wins > 0 AND ${entry}.id = ANY (${selectPodiumIds(sql`${entry}.competition_id`)}))`;
}

export function selectPodiumIds(competitionId: Sql): Sql {
    return sql`array(
        SELECT id FROM entries podium WHERE podium.competition_id = ${competitionId} AND podium.status = 'active'
        ORDER BY ${listRankKey('podium')} LIMIT ${raw(String(AWARD_COUNT))}
    )`;
}

/** Other members see an active entry while its dish is listed or under review. Needs the aliases `entry` and `dish`. */
export function isEntryVisible(viewerId: string): Sql {
    return sql`(
        entry.status = 'active' AND dish.is_owner_active
        AND (dish.status = 'live' OR (dish.status = 'hidden' AND dish.is_under_review))
        AND ${isNotBlocked('entry.owner_id', viewerId)}
    )`;
}

/** The columns of `EligibilityContext`. Needs the alias `competition`. */
export function selectEligibilityContext(ownerId: string): Sql {
    return sql`
        competition.opens_at, competition.voting_ends_at, competition.finalized_at,
        competition.scope, competition.region_ids,
        (SELECT region_id FROM users WHERE id = ${ownerId}) AS owner_region_id,
        (
            SELECT json_build_object('dishId', dish_id, 'status', status, 'wins', wins, 'losses', losses)
            FROM entries WHERE owner_id = ${ownerId} AND competition_id = competition.id
        ) AS existing_entry`;
}
