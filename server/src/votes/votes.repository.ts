import {Injectable} from '@nestjs/common';
import sql, {type Sql} from 'sql-template-tag';
import {isDishVisible} from '../common/visibility.js';
import {isCompetitionRunning} from '../competitions/competitions.sql.js';
import {Database} from '../database/database.js';
import {selectUserSummary, type StoredUserSummary} from '../summaries/summaries.sql.js';
import type {Matchup} from './matchup.entity.js';
import type {Vote} from './vote.entity.js';

export interface LockedMatchup extends Pick<
    Matchup,
    'id' | 'poolKey' | 'competitionId' | 'leftDishId' | 'rightDishId' | 'status'
> {
    ownerIds: string[];
}

export interface LockedDish {
    id: string;
    rating: number;
    regionId: string | null;
    firstVoteAt: Date | null;
    hasEntry: boolean;
    owner: StoredUserSummary;
}

/** The entries of the winner and the loser in one competition. */
interface EntryPair {
    competitionId: string;
    winnerEntryId: string;
    winnerRating: number;
    loserEntryId: string;
    loserRating: number;
}

type NewVote = Omit<Vote, 'winnerRecord' | 'loserRecord'>;
export type VoteOutcome = Pick<Vote, 'winnerDishId' | 'ratingDelta' | 'winnerRecord' | 'loserRecord'>;

const OUTCOME_COLUMNS = sql`winner_dish_id, rating_delta, winner_record, loser_record`;

/** The assignments for an update of the winner's and the loser's row in `dishes` or `entries`. */
function applyResult(winnerId: string, ratingDelta: number): Sql {
    return sql`
        rating = rating + CASE WHEN id = ${winnerId} THEN 1 ELSE -1 END * ${ratingDelta}::float8,
        wins = wins + (id = ${winnerId})::int,
        losses = losses + (id <> ${winnerId})::int`;
}

@Injectable()
export class VotesRepository {
    constructor(private readonly database: Database) {}

    lockMatchup(matchupId: string, voterId: string): Promise<LockedMatchup | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT id, pool_key, competition_id, left_dish_id, right_dish_id, status,
                array(SELECT owner_id FROM dishes WHERE dishes.id IN (left_dish_id, right_dish_id)) AS owner_ids
            FROM matchups WHERE id = ${matchupId} AND voter_id = ${voterId}
            FOR NO KEY UPDATE`);
    }

    /** Returns only the dishes that the voter may still see. */
    lockVisibleDishes({leftDishId, rightDishId}: LockedMatchup, voterId: string): Promise<LockedDish[]> {
        return this.database.queryRows(sql`
            SELECT id, rating, region_id, first_vote_at, ${selectUserSummary('dish.owner_id')} AS owner,
                (SELECT true FROM entries WHERE dish_id = dish.id LIMIT 1) IS NOT NULL AS has_entry
            FROM dishes dish
            WHERE id IN (${leftDishId}, ${rightDishId}) AND ${isDishVisible('dish', voterId)}
            ORDER BY id FOR NO KEY UPDATE`);
    }

    /** The share lock makes finalizing a competition wait for this vote, or this vote see the competition as closed. */
    lockRunningEntries(winnerDishId: string, loserDishId: string, now: Date): Promise<EntryPair[]> {
        return this.database.queryRows(sql`
            SELECT competition.id AS competition_id, winner.id AS winner_entry_id, winner.rating AS winner_rating,
                loser.id AS loser_entry_id, loser.rating AS loser_rating
            FROM entries winner
            JOIN entries loser ON loser.competition_id = winner.competition_id
            JOIN competitions competition ON competition.id = winner.competition_id
            WHERE winner.dish_id = ${winnerDishId} AND loser.dish_id = ${loserDishId}
                AND winner.status = 'active' AND loser.status = 'active' AND ${isCompetitionRunning('competition', now)}
            ORDER BY competition.id
            FOR SHARE OF competition FOR NO KEY UPDATE OF winner, loser`);
    }

    async updateEntries({winnerEntryId, loserEntryId}: EntryPair, ratingDelta: number): Promise<void> {
        await this.database.execute(sql`
            UPDATE entries SET ${applyResult(winnerEntryId, ratingDelta)} WHERE id IN (${winnerEntryId}, ${loserEntryId})`);
    }

    /** Stores the vote, applies it to both dishes and marks its matchup as answered. */
    insertVote(vote: NewVote): Promise<VoteOutcome> {
        const {matchupId, winnerDishId, loserDishId, ratingDelta, createdAt} = vote;
        return this.database.queryRow(sql`
            WITH answered_matchup AS (
                UPDATE matchups SET status = 'answered' WHERE id = ${matchupId}
            ), rated AS (
                UPDATE dishes SET ${applyResult(winnerDishId, ratingDelta)}, first_vote_at = coalesce(first_vote_at, ${createdAt})
                WHERE id IN (${winnerDishId}, ${loserDishId})
                RETURNING id, json_build_object('rating', rating, 'wins', wins, 'losses', losses) AS record
            )
            INSERT INTO votes (
                matchup_id, voter_id, winner_dish_id, loser_dish_id, region_id, rating_delta, created_at,
                winner_record, loser_record
            ) VALUES (
                ${matchupId}, ${vote.voterId}, ${winnerDishId}, ${loserDishId}, ${vote.regionId}, ${ratingDelta}, ${createdAt},
                (SELECT record FROM rated WHERE id = ${winnerDishId}), (SELECT record FROM rated WHERE id = ${loserDishId})
            )
            RETURNING ${OUTCOME_COLUMNS}`);
    }

    async markMatchupAnswered(matchupId: string): Promise<void> {
        await this.database.execute(sql`UPDATE matchups SET status = 'answered' WHERE id = ${matchupId}`);
    }

    findOutcome(matchupId: string): Promise<VoteOutcome | undefined> {
        return this.database.queryOptionalRow(
            sql`SELECT ${OUTCOME_COLUMNS} FROM votes WHERE matchup_id = ${matchupId}`,
        );
    }
}
