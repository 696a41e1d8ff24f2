import {hasErrorCode} from './ApiError';
import type {Schemas} from './ApiTypes';
import {formatWinRate} from './DishRecord';

export type Matchup = Schemas['Matchup'];
export type BlindDish = Schemas['BlindDish'];
export type NextMatchup = Schemas['NextMatchup'];
export type VoteResult = Schemas['VoteResult'];
export type RevealedDish = Schemas['RevealedDish'];
export type MatchupSide = Schemas['Side'];
export type VoteChoice = MatchupSide | 'skip';

export const MATCHUP_SIDES = ['left', 'right'] as const;

export function getOppositeSide(side: MatchupSide): MatchupSide {
    return side === 'left' ? 'right' : 'left';
}

/** True when the server will never accept an answer to this matchup, so that Retry is pointless. */
export function isVoteRefused(error: unknown): boolean {
    return hasErrorCode(error, 'matchup_unavailable', 'not_found', 'account_suspended');
}

/** Examples: "+16" and "−16", with a minus sign as wide as the plus. */
export function formatRatingChange(ratingChange: number): string {
    return `${ratingChange < 0 ? '−' : '+'}${Math.abs(ratingChange)}`;
}

export function describeRevealedDish({title}: BlindDish, dish: RevealedDish): string {
    return `${title} by ${dish.owner.displayName}, ${formatWinRate(dish)} win rate, rating ${dish.rating}`;
}

export function describeVoteResult(matchup: Matchup, result: VoteResult): string {
    const {winner} = result;
    const loser = getOppositeSide(winner);
    const winnerText = describeRevealedDish(matchup[winner], result[winner]);
    return `Winner: ${winnerText}. It beat ${describeRevealedDish(matchup[loser], result[loser])}.`;
}
