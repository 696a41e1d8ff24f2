import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {isDishListed} from '../common/visibility.js';
import {Database} from '../database/database.js';
import {rankByRating} from './ranks.sql.js';

@Injectable()
export class SnapshotsRepository {
    constructor(private readonly database: Database) {}

    /** Returns false when the week has a snapshot. Waits for a transaction that is taking one. */
    async claimWeek(weekOf: Date): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            INSERT INTO snapshots (week_of) VALUES (${weekOf}) ON CONFLICT DO NOTHING`);
        return rowCount === 1;
    }

    /** One statement, so that it reads a single state of all ratings. It locks no row that a vote writes. */
    async insertStandings(weekOf: Date, seasonId: string): Promise<void> {
        await this.database.execute(sql`
            WITH chef_ranks AS (
                SELECT user_id, league_key, ${rankByRating('league_key')} AS rank FROM chef_ratings
            )
            INSERT INTO weekly_standings (
                week_of, subject_id, worldwide_rank, region_id, regional_rank, season_id, season_rank
            )
            SELECT ${weekOf}, standing.*
            FROM (
                SELECT id, ${rankByRating()},
                    region_id, CASE WHEN region_id IS NOT NULL THEN ${rankByRating('region_id')} END,
                    season_id, ${rankByRating('season_id')}
                FROM dishes WHERE ${isDishListed('dishes')}
                UNION ALL
                SELECT users.id, min(rank) FILTER (WHERE league_key = 'worldwide'),
                    users.region_id, min(rank) FILTER (WHERE league_key = 'region:' || users.region_id),
                    ${seasonId}::uuid, min(rank) FILTER (WHERE league_key = ${`season:${seasonId}`})
                FROM chef_ranks JOIN users ON users.id = chef_ranks.user_id
                GROUP BY users.id
            ) standing
            ORDER BY standing.id`);
    }

    async deleteSnapshotsBefore(weekOf: Date): Promise<void> {
        await this.database.execute(sql`
            WITH deleted AS (DELETE FROM snapshots WHERE week_of < ${weekOf})
            DELETE FROM weekly_standings WHERE week_of < ${weekOf}`);
    }
}
