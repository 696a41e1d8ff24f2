import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import type {DomainEvent} from '../common/domain-events.js';
import {Database} from '../database/database.js';
import {listRankKey} from './entries.sql.js';

interface RankAlertCriteria {
    minRankChange: number;
    dayStart: Date;
    limit: number;
}

@Injectable()
export class EntryRanksRepository {
    constructor(private readonly database: Database) {}

    /**
     * Maps the id of each active entry to its rank. Entries with a higher rounded rating come from `rating_counts`,
     * so only those with the same rounded rating are scanned. Both are read once for all of `entryIds`.
     */
    async findRanks(entryIds: string[]): Promise<Map<string, number>> {
        const rows = await this.database.queryRows<{id: string; rank: number}>(sql`
            WITH lowest AS MATERIALIZED (
                SELECT DISTINCT ON (competition_id, rounded)
                    id, competition_id, rating, wins, created_at, round_rating(rating) AS rounded
                FROM entries WHERE id = ANY (${entryIds}) AND status = 'active'
                ORDER BY competition_id, rounded, (${listRankKey('entries')}) DESC
            ), bucket AS MATERIALIZED (
                SELECT lowest.*, counted.higher_count
                FROM (SELECT competition_id, min(rounded) AS min_rounded FROM lowest GROUP BY competition_id) competition
                CROSS JOIN LATERAL (
                    SELECT rounded_rating, sum(sum(count)) OVER (ORDER BY rounded_rating DESC) - sum(count) AS higher_count
                    FROM rating_counts
                    WHERE subject_type = 'entry' AND league_key = 'competition:' || competition.competition_id
                        AND rounded_rating >= min_rounded
                    GROUP BY rounded_rating
                ) counted
                JOIN lowest ON lowest.competition_id = competition.competition_id AND lowest.rounded = counted.rounded_rating
            )
            SELECT ranked.id, (bucket.higher_count + ranked.position)::int AS rank
            FROM bucket, LATERAL (
                SELECT id, row_number() OVER (ORDER BY ${listRankKey('entry')}) AS position
                FROM entries entry
                WHERE entry.competition_id = bucket.competition_id AND entry.status = 'active'
                    AND -entry.rating > -(bucket.rounded + 0.5)::float8
                    AND (${listRankKey('entry')}) <= (${listRankKey('bucket')})
            ) ranked
            WHERE ranked.id = ANY (${entryIds})`);
        return new Map(rows.map(({id, rank}) => [id, rank]));
    }

    /** Makes the current rank the one that the next alert compares with. */
    async resetPreviousRank(entryId: string): Promise<void> {
        const rank = (await this.findRanks([entryId])).get(entryId) ?? null;
        await this.database.execute(sql`UPDATE entries SET previous_rank = ${rank} WHERE id = ${entryId}`);
    }

    /**
     * Skips locked entries, and owners whose row would block their notification, so that it cannot deadlock with a
     * vote or an account deletion. The next run covers them.
     */
    markRankAlerts(
        competitionId: string,
        now: Date,
        {minRankChange, dayStart, limit}: RankAlertCriteria,
    ): Promise<DomainEvent<'entryRankChanged'>[]> {
        return this.database.queryRows(sql`
            WITH changed AS MATERIALIZED (
                SELECT entry.id, entry.previous_rank, ranked.rank
                FROM (
                    SELECT id, row_number() OVER (ORDER BY ${listRankKey('entries')})::int AS rank
                    FROM entries WHERE competition_id = ${competitionId} AND status = 'active'
                ) ranked
                JOIN entries entry USING (id)
                JOIN users owner ON owner.id = entry.owner_id
                WHERE entry.status = 'active' AND abs(ranked.rank - entry.previous_rank) >= ${minRankChange}
                    AND (entry.rank_alerted_at IS NULL OR entry.rank_alerted_at < ${dayStart})
                LIMIT ${limit} FOR NO KEY UPDATE OF entry SKIP LOCKED FOR KEY SHARE OF owner SKIP LOCKED
            )
            UPDATE entries SET previous_rank = changed.rank, rank_alerted_at = ${now}
            FROM changed WHERE entries.id = changed.id
            RETURNING competition_id, dish_id, owner_id, changed.previous_rank, changed.rank`);
    }
}
