import {Injectable} from '@nestjs/common';
import sql, {empty, type Sql} from 'sql-template-tag';
import {isDishIdVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import {selectOwnReaction} from '../reactions/reactions.sql.js';
import {selectDishSummaryById, type StoredDishSummary} from '../summaries/summaries.sql.js';
import type {HistoryPageQuery, MatchupHistoryItem, VoteHistoryItem} from './history.schemas.js';

interface VoteHistoryRow extends Omit<VoteHistoryItem, 'winner' | 'loser'> {
    winner: StoredDishSummary;
    loser: StoredDishSummary;
}

interface MatchupHistoryRow extends Omit<MatchupHistoryItem, 'opponent' | 'ratingChange'> {
    opponent: StoredDishSummary;
    ratingDelta: number;
}

/** A subquery with one page of the votes that meet `condition`, newest first. */
function selectVotePage(condition: Sql, {cursor, limit}: HistoryPageQuery): Sql {
    const afterCursor = cursor
        ? sql`AND (created_at, matchup_id) < ((SELECT created_at FROM votes WHERE matchup_id = ${cursor[0]}), ${cursor[0]})`
        : empty;
    return sql`(
        SELECT matchup_id, winner_dish_id, loser_dish_id, rating_delta, created_at FROM votes
        WHERE ${condition} ${afterCursor}
        ORDER BY created_at DESC, matchup_id DESC LIMIT ${limit + 1}
    )`;
}

@Injectable()
export class HistoryRepository {
    constructor(private readonly database: Database) {}

    findVotesOfVoter(voterId: string, query: HistoryPageQuery): Promise<VoteHistoryRow[]> {
        const isShown = sql`voter_id = ${voterId}
            AND ${isDishIdVisible('winner_dish_id', voterId)} AND ${isDishIdVisible('loser_dish_id', voterId)}`;
        return this.database.queryRows(sql`
            SELECT matchup_id, created_at AS voted_at, ${selectOwnReaction('winner_dish_id', voterId)} AS own_reaction,
                ${selectDishSummaryById('winner_dish_id')} AS winner, ${selectDishSummaryById('loser_dish_id')} AS loser
            FROM ${selectVotePage(isShown, query)} vote
            ORDER BY created_at DESC, matchup_id DESC`);
    }

    /** Never filters by voter: an item that disappeared after a block would identify its voter. */
    findMatchupsOfDish(dishId: string, ownerId: string, query: HistoryPageQuery): Promise<MatchupHistoryRow[]> {
        const isWin = sql`winner_dish_id = ${dishId} AND ${isDishIdVisible('loser_dish_id', ownerId)}`;
        const isLoss = sql`loser_dish_id = ${dishId} AND ${isDishIdVisible('winner_dish_id', ownerId)}`;
        return this.database.queryRows(sql`
            SELECT matchup_id, is_win, rating_delta, ${selectDishSummaryById('opponent_id')} AS opponent,
                to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD') AS decided_on
            FROM (
                SELECT *, true AS is_win, loser_dish_id AS opponent_id FROM ${selectVotePage(isWin, query)} win
                UNION ALL
                SELECT *, false, winner_dish_id FROM ${selectVotePage(isLoss, query)} loss
            ) vote
            ORDER BY created_at DESC, matchup_id DESC LIMIT ${query.limit + 1}`);
    }
}
