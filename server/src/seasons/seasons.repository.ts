import {Injectable} from '@nestjs/common';
import {DateTime} from 'luxon';
import sql from 'sql-template-tag';
import {isDishListed} from '../common/visibility.js';
import {Database} from '../database/database.js';
import {rankByRating} from '../rankings/ranks.sql.js';
import type {Season} from './season.entity.js';

const SELECT_SEASONS = sql`SELECT id, name, starts_at, ends_at, is_final FROM seasons`;

@Injectable()
export class SeasonsRepository {
    constructor(private readonly database: Database) {}

    async findOrCreateSeason(instant: Date): Promise<Season> {
        const start = DateTime.fromJSDate(instant, {zone: 'utc'}).startOf('quarter');
        const selectSeason = sql`${SELECT_SEASONS} WHERE starts_at = ${start.toJSDate()}`;
        const season = await this.database.queryOptionalRow<Season>(selectSeason);
        if (season) {
            return season;
        }
        await this.database.execute(sql`
            INSERT INTO seasons (name, starts_at, ends_at)
            VALUES (${`Q${start.quarter} ${start.year}`}, ${start.toJSDate()}, ${start.plus({quarters: 1}).toJSDate()})
            ON CONFLICT (starts_at) DO NOTHING`);
        return this.database.queryRow(selectSeason);
    }

    findSeason(seasonId: string): Promise<Season | undefined> {
        return this.database.queryOptionalRow(sql`${SELECT_SEASONS} WHERE id = ${seasonId}`);
    }

    /** Newest first. */
    findEndedSeasons(now: Date): Promise<Season[]> {
        return this.database.queryRows(sql`${SELECT_SEASONS} WHERE ends_at <= ${now} ORDER BY starts_at DESC`);
    }

    /** One statement, so that it reads a single state of all ratings, and stores nothing when repeated. */
    async finalizeSeason(seasonId: string): Promise<void> {
        await this.database.execute(sql`
            WITH claimed AS (UPDATE seasons SET is_final = true WHERE id = ${seasonId} AND NOT is_final RETURNING id)
            INSERT INTO season_standings (season_id, subject_id, subject_type, rank, rating, wins, losses)
            SELECT claimed.id, standing.*
            FROM claimed, (
                SELECT id, 'dish', ${rankByRating()}, rating, wins, losses
                FROM dishes WHERE season_id = ${seasonId} AND ${isDishListed('dishes')}
                UNION ALL
                SELECT user_id, 'chef', ${rankByRating()}, rating, NULL, NULL
                FROM chef_ratings WHERE league_key = ${`season:${seasonId}`}
            ) standing`);
    }
}
