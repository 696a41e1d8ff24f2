import {Injectable} from '@nestjs/common';
import sql, {join, type Sql} from 'sql-template-tag';
import {isDishListed} from '../common/visibility.js';
import {Database} from '../database/database.js';
import {selectMedia, type StoredMedia} from '../summaries/summaries.sql.js';
import type {Matchup} from './matchup.entity.js';
import type {DishPair} from './pairing.repository.js';
import type {Pool} from './pool.js';

const RECENT_MATCHUP_COUNT = 20;

interface PendingMatchup {
    id: string;
    poolKey: string | null;
    dishIds: DishPair;
    isServedToday: boolean;
}

export interface VoterActivity {
    servedCount: number;
    answeredCount: number;
    recentDishIds: string[];
    pendingMatchups: PendingMatchup[];
}

interface StoredBlindDish {
    title: string;
    story: string;
    media: StoredMedia;
}

/** A side is null when its dish has left the pools since the pair was selected. */
export interface StoredBlindMatchup {
    id: string;
    left: StoredBlindDish | null;
    right: StoredBlindDish | null;
}

type NewMatchup = Pick<Matchup, 'poolKey' | 'competitionId' | 'createdAt'> & {voterId: string; dishIds: DishPair};

function selectBlindDish(dishIdColumn: Sql): Sql {
    return sql`(
        SELECT json_build_object('title', title, 'story', story, 'media', ${selectMedia('dishes.media_key')})
        FROM dishes WHERE dishes.id = ${dishIdColumn} AND ${isDishListed('dishes')}
    )`;
}

const BLIND_MATCHUP_COLUMNS = sql`
    id, ${selectBlindDish(sql`left_dish_id`)} AS left, ${selectBlindDish(sql`right_dish_id`)} AS right`;

@Injectable()
export class MatchupsRepository {
    constructor(private readonly database: Database) {}

    /** Serializes the voter's requests for matchups, so that the daily limit holds. */
    async lockVoter(voterId: string): Promise<void> {
        await this.database.acquireLocks([`voter:${voterId}`]);
    }

    getVoterActivity(voterId: string, dayStart: Date): Promise<VoterActivity> {
        return this.database.queryRow(sql`
            SELECT count(*) FILTER (WHERE status <> 'voided')::int AS served_count,
                count(*) FILTER (WHERE status = 'answered')::int AS answered_count,
                array(
                    SELECT unnest(ARRAY[left_dish_id, right_dish_id])
                    FROM (
                        SELECT left_dish_id, right_dish_id FROM matchups WHERE voter_id = ${voterId}
                        ORDER BY created_at DESC LIMIT ${RECENT_MATCHUP_COUNT}
                    ) recent
                ) AS recent_dish_ids,
                array(
                    SELECT json_build_object(
                        'id', id, 'poolKey', pool_key, 'dishIds', ARRAY[left_dish_id, right_dish_id],
                        'isServedToday', created_at >= ${dayStart}
                    )
                    FROM matchups WHERE voter_id = ${voterId} AND status = 'pending'
                ) AS pending_matchups
            FROM matchups WHERE voter_id = ${voterId} AND created_at >= ${dayStart}`);
    }

    async hasCompetition(competitionId: string): Promise<boolean> {
        return (await this.database.execute(sql`SELECT FROM competitions WHERE id = ${competitionId}`)) === 1;
    }

    getBlindMatchup(matchupId: string): Promise<StoredBlindMatchup> {
        return this.database.queryRow(sql`SELECT ${BLIND_MATCHUP_COLUMNS} FROM matchups WHERE id = ${matchupId}`);
    }

    /** Also counts the exposure of both dishes. */
    async insertMatchup({
        voterId,
        poolKey,
        competitionId,
        dishIds,
        createdAt,
    }: NewMatchup): Promise<StoredBlindMatchup> {
        // A separate statement locks the rows. An UPDATE whose snapshot predates the locks would queue again on
        // the outdated row versions, and could deadlock there.
        const [, matchup] = await Promise.all([
            this.database.execute(sql`SELECT FROM dishes WHERE id IN (${join(dishIds)}) ORDER BY id FOR NO KEY UPDATE`),
            this.database.queryRow<StoredBlindMatchup>(sql`
                WITH exposure AS (UPDATE dishes SET serve_count = serve_count + 1 WHERE id IN (${join(dishIds)}))
                INSERT INTO matchups (voter_id, pool_key, competition_id, left_dish_id, right_dish_id, created_at)
                VALUES (${voterId}, ${poolKey}, ${competitionId}, ${dishIds[0]}, ${dishIds[1]}, ${createdAt})
                RETURNING ${BLIND_MATCHUP_COLUMNS}`),
        ]);
        return matchup;
    }

    async countEntryExposure(competitionId: string, dishIds: DishPair): Promise<void> {
        await this.database.execute(sql`
            UPDATE entries SET serve_count = serve_count + 1
            WHERE competition_id = ${competitionId} AND dish_id IN (${join(dishIds)})`);
    }

    async moveMatchupToPool(matchupId: string, {key, competitionId}: Pool): Promise<void> {
        await this.database.execute(sql`
            UPDATE matchups SET pool_key = ${key}, competition_id = ${competitionId}
            WHERE id = ${matchupId} AND status = 'pending'`);
    }

    async removeMatchupFromPool(matchupId: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE matchups SET pool_key = NULL, competition_id = NULL WHERE id = ${matchupId} AND status = 'pending'`);
    }

    async voidMatchup(matchupId: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE matchups SET status = 'voided' WHERE id = ${matchupId} AND status = 'pending'`);
    }
}
