import {Injectable} from '@nestjs/common';
import sql, {raw, type Sql} from 'sql-template-tag';
import {isDishVisible} from '../common/visibility.js';
import {isCompetitionRunning} from '../competitions/competitions.sql.js';
import {Database} from '../database/database.js';
import {selectDishSummary, type StoredDishSummary} from '../summaries/summaries.sql.js';

const PAIR_COUNT = 20;
/** Bounds the search for distinct pairs that the viewer may see. */
const SCANNED_VOTE_COUNT = 1000;

export type StoredNearbyDish = StoredDishSummary & {story: string};

export interface StoredNearbyMatchup {
    id: string;
    decidedAt: Date;
    left: StoredNearbyDish;
    right: StoredNearbyDish;
    winnerDishId: string;
    viewerWinnerDishId: string | null;
    isRevealed: boolean;
}

export interface NearbyScope {
    viewerId: string;
    regionId: string;
    now: Date;
}

function joinVisibleDish(alias: string, dishIdColumn: string, {viewerId, regionId}: NearbyScope): Sql {
    // LIMIT keeps this a primary key lookup for each pair, so that the caller stops after its last row.
    return sql`CROSS JOIN LATERAL (
        SELECT * FROM dishes dish
        WHERE dish.id = ${raw(dishIdColumn)} AND dish.region_id = ${regionId} AND ${isDishVisible('dish', viewerId)}
        LIMIT 1
    ) ${raw(alias)}`;
}

function selectNearbyDish(alias: string): Sql {
    return sql`${selectDishSummary(alias)}::jsonb || jsonb_build_object('story', ${raw(alias)}.story)`;
}

@Injectable()
export class NearbyMatchupsRepository {
    constructor(private readonly database: Database) {}

    findMatchups(scope: NearbyScope): Promise<StoredNearbyMatchup[]> {
        const votes = sql`
            SELECT * FROM votes WHERE region_id = ${scope.regionId} ORDER BY created_at DESC LIMIT ${SCANNED_VOTE_COUNT}`;
        return this.queryMatchups(votes, scope);
    }

    async findMatchup(matchupId: string, scope: NearbyScope): Promise<StoredNearbyMatchup | undefined> {
        const votes = sql`SELECT * FROM votes WHERE matchup_id = ${matchupId} AND region_id = ${scope.regionId}`;
        const [matchup] = await this.queryMatchups(votes, scope);
        return matchup;
    }

    /** Keeps each pair's latest vote. Sides are in id order, which says nothing about the winner. */
    private queryMatchups(votes: Sql, scope: NearbyScope): Promise<StoredNearbyMatchup[]> {
        const {viewerId, now} = scope;
        const isRevealed = sql`(
            viewer_vote.matchup_id IS NOT NULL OR ${viewerId} IN (left_dish.owner_id, right_dish.owner_id)
        )`;
        const isOpenToViewer = sql`coalesce(viewer_matchup.status, 'pending') = 'pending' AND NOT EXISTS (
            SELECT FROM entries left_entry
            JOIN entries right_entry ON right_entry.competition_id = left_entry.competition_id
            JOIN competitions competition ON competition.id = left_entry.competition_id
            WHERE left_entry.dish_id = pair.left_id AND right_entry.dish_id = pair.right_id
                AND left_entry.status = 'active' AND right_entry.status = 'active'
                AND ${isCompetitionRunning('competition', now)}
        )`;
        return this.database.queryRows(sql`
            SELECT pair.matchup_id AS id, pair.created_at AS decided_at, pair.winner_dish_id,
                ${selectNearbyDish('left_dish')} AS left, ${selectNearbyDish('right_dish')} AS right,
                viewer_vote.winner_dish_id AS viewer_winner_dish_id, ${isRevealed} AS is_revealed
            FROM (
                SELECT * FROM (
                    SELECT DISTINCT ON (left_id, right_id) matchup_id, created_at, winner_dish_id,
                        least(winner_dish_id, loser_dish_id) AS left_id, greatest(winner_dish_id, loser_dish_id) AS right_id
                    FROM (${votes}) vote
                    ORDER BY left_id, right_id, created_at DESC
                ) latest
                ORDER BY created_at DESC
            ) pair
            ${joinVisibleDish('left_dish', 'pair.left_id', scope)}
            ${joinVisibleDish('right_dish', 'pair.right_id', scope)}
            LEFT JOIN LATERAL (
                SELECT id, status FROM matchups
                WHERE voter_id = ${viewerId} AND least(left_dish_id, right_dish_id) = pair.left_id
                    AND greatest(left_dish_id, right_dish_id) = pair.right_id
                LIMIT 1
            ) viewer_matchup ON true
            LEFT JOIN votes viewer_vote ON viewer_vote.matchup_id = viewer_matchup.id
            WHERE ${isRevealed} OR (${isOpenToViewer})
            ORDER BY pair.created_at DESC LIMIT ${PAIR_COUNT}`);
    }
}
