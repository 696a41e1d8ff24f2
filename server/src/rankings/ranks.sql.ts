import sql, {raw, type Sql} from 'sql-template-tag';
import type {SubjectType} from '../common/subject-types.js';

/** The live rank of one rating in one league, summed from `rating_counts`. */
export function selectLiveRank(subjectType: SubjectType, leagueKey: Sql, ratingColumn: string): Sql {
    return sql`(
        SELECT 1 + coalesce(sum(count), 0)::int FROM rating_counts
        WHERE subject_type = ${subjectType} AND league_key = ${leagueKey}
            AND rounded_rating > round_rating(${raw(ratingColumn)})
    )`;
}

/** A rank as a window function. It sorts every row, so only jobs use it. */
export function rankByRating(partitionColumn?: string): Sql {
    const partition = partitionColumn ? `PARTITION BY ${partitionColumn}` : '';
    return raw(`rank() OVER (${partition} ORDER BY round_rating(rating) DESC)`);
}

/** The active members of a row of `regions`, counted no further than the minimum that its league needs. */
export function selectRegionMemberCount(alias: string): Sql {
    return raw(`(
        SELECT count(*)::int FROM (
            SELECT FROM users member WHERE member.region_id = ${alias}.id AND member.status = 'active'
            LIMIT ${alias}.min_members
        ) members
    )`);
}
