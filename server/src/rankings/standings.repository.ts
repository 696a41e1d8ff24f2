import {Injectable} from '@nestjs/common';
import sql, {type Sql} from 'sql-template-tag';
import type {PageQuery} from '../common/pagination.js';
import {paginateDescending} from '../common/pagination.sql.js';
import type {SubjectType} from '../common/subject-types.js';
import {isDishListed, isNotBlocked} from '../common/visibility.js';
import {Database} from '../database/database.js';
import {
    selectDishSummaryById,
    selectUserSummary,
    type StoredDishSummary,
    type StoredUserSummary,
} from '../summaries/summaries.sql.js';
import type {DishRecord} from '../votes/vote.entity.js';
import type {League} from './league.js';
import type {RankHistoryPoint} from './rankings.schemas.js';

export interface StoredStanding {
    id: string;
    rating: number;
    rank: number;
    previousRank: number | null;
    chef: StoredUserSummary;
    dish: StoredDishSummary | null;
    /** The dish's record when its season was frozen. */
    finalRecord: DishRecord | null;
}

/** A subquery of the league's listed subjects, with the columns `id`, `owner_id` and `rating`. */
function selectSubjects({key, dishCondition, finalSeasonId}: League, subjectType: SubjectType): Sql {
    if (finalSeasonId === null) {
        return subjectType === 'dish'
            ? sql`(SELECT id, owner_id, rating FROM dishes dish WHERE ${isDishListed('dish')} AND ${dishCondition})`
            : sql`(SELECT user_id AS id, user_id AS owner_id, rating FROM chef_ratings WHERE league_key = ${key})`;
    }
    const listedSubjects =
        subjectType === 'dish'
            ? sql`(SELECT id, owner_id FROM dishes WHERE ${isDishListed('dishes')})`
            : sql`(SELECT id, id AS owner_id FROM users WHERE status = 'active')`;
    return sql`(
        SELECT final.subject_id AS id, listed.owner_id, final.rating
        FROM season_standings final JOIN ${listedSubjects} listed ON listed.id = final.subject_id
        WHERE final.season_id = ${finalSeasonId} AND final.subject_type = ${subjectType}
    )`;
}

/** Adds ranks to `subjects`. The league's buckets are summed once, and shared by all rows. */
function selectLiveRanks(league: League, subjectType: SubjectType, subjects: Sql): Sql {
    return sql`(
        WITH subject AS MATERIALIZED (${subjects}), buckets AS MATERIALIZED (
            SELECT rounded_rating, sum(count)::int AS count FROM rating_counts
            WHERE subject_type = ${subjectType} AND league_key = ${league.key}
                AND rounded_rating > (SELECT round_rating(min(rating)) FROM subject)
            GROUP BY rounded_rating
        )
        SELECT subject.*, NULL::json AS final_record,
            (
                SELECT 1 + coalesce(sum(count), 0)::int FROM buckets WHERE rounded_rating > round_rating(subject.rating)
            ) AS rank,
            (
                SELECT ${league.snapshotRank} FROM weekly_standings
                WHERE week_of = (SELECT max(week_of) FROM snapshots) AND subject_id = subject.id
            ) AS previous_rank
        FROM subject
    )`;
}

function selectFinalRanks(seasonId: string, subjects: Sql): Sql {
    return sql`(
        SELECT subject.*, final.rank, NULL::int AS previous_rank,
            json_build_object('rating', final.rating, 'wins', final.wins, 'losses', final.losses) AS final_record
        FROM (${subjects}) subject
        JOIN season_standings final ON final.season_id = ${seasonId} AND final.subject_id = subject.id
    )`;
}

@Injectable()
export class StandingsRepository {
    constructor(private readonly database: Database) {}

    findStandings(
        league: League,
        subjectType: SubjectType,
        viewerId: string,
        query: PageQuery<[rating: number, id: string]>,
    ): Promise<StoredStanding[]> {
        const subjects = sql`
            SELECT * FROM ${selectSubjects(league, subjectType)} subject
            WHERE ${isNotBlocked('subject.owner_id', viewerId)}
                ${paginateDescending(['rating', 'id'], query)}`;
        return this.queryStandings(league, subjectType, subjects);
    }

    async findBestStanding(
        league: League,
        subjectType: SubjectType,
        ownerId: string,
    ): Promise<StoredStanding | undefined> {
        const ownedIds =
            subjectType === 'dish'
                ? sql`SELECT id FROM dishes WHERE owner_id = ${ownerId}`
                : sql`SELECT ${ownerId}::uuid AS id`;
        // LIMIT 1 keeps each a primary key lookup. Otherwise the planner may read the league's whole index.
        const subjects = sql`
            SELECT subject.*
            FROM (${ownedIds}) owned, LATERAL (
                SELECT * FROM ${selectSubjects(league, subjectType)} listed WHERE listed.id = owned.id LIMIT 1
            ) subject
            ORDER BY rating DESC, id DESC LIMIT 1`;
        const [standing] = await this.queryStandings(league, subjectType, subjects);
        return standing;
    }

    async findDishStanding(league: League, dishId: string): Promise<StoredStanding | undefined> {
        const subjects = sql`SELECT * FROM ${selectSubjects(league, 'dish')} subject WHERE id = ${dishId}`;
        const [standing] = await this.queryStandings(league, 'dish', subjects);
        return standing;
    }

    getRankHistory(league: League, subjectId: string, weeks: Date[]): Promise<RankHistoryPoint[]> {
        return this.database.queryRows(sql`
            SELECT week AS week_of,
                (SELECT ${league.snapshotRank} FROM weekly_standings WHERE week_of = week AND subject_id = ${subjectId}) AS rank
            FROM unnest(${weeks}::timestamptz[]) week
            ORDER BY week`);
    }

    /** Stored standings have their own ranks, so this renumbers nobody. */
    async deleteStoredStandings(userId: string): Promise<void> {
        const subjectIds = sql`array(SELECT id FROM dishes WHERE owner_id = ${userId}) || ${userId}::uuid`;
        await this.database.execute(sql`
            WITH deleted AS (
                DELETE FROM weekly_standings
                WHERE week_of = ANY (array(SELECT week_of FROM snapshots)) AND subject_id = ANY (${subjectIds})
            )
            DELETE FROM season_standings
            WHERE season_id = ANY (array(SELECT id FROM seasons)) AND subject_id = ANY (${subjectIds})`);
    }

    private queryStandings(league: League, subjectType: SubjectType, subjects: Sql): Promise<StoredStanding[]> {
        const standings = league.finalSeasonId
            ? selectFinalRanks(league.finalSeasonId, subjects)
            : selectLiveRanks(league, subjectType, subjects);
        const dish = subjectType === 'dish' ? selectDishSummaryById('standing.id') : sql`NULL`;
        return this.database.queryRows(sql`
            SELECT id, rating, rank, previous_rank, final_record,
                ${selectUserSummary('standing.owner_id')} AS chef, ${dish} AS dish
            FROM ${standings} standing
            ORDER BY rating DESC, id DESC`);
    }
}
