import type {components} from '../definitions/api';
import {formatWinRate} from './dishRecord';

type Schemas = components['schemas'];

export type Matchup = Schemas['Matchup'];
export type BlindDish = Schemas['BlindDish'];
export type NextMatchup = Schemas['NextMatchup'];
export type VoteResult = Schemas['VoteResult'];
export type RevealedDish = Schemas['RevealedDish'];
export type MatchupSide = Schemas['Side'];
export type VoteChoice = MatchupSide | 'skip';

export const MATCHUP_SIDES = ['left', 'right'] as const;

/** Examples: "+16" and "−16", with a minus sign as wide as the plus. */
export function formatRatingChange(ratingChange: number): string {
    return `${ratingChange < 0 ? '−' : '+'}${Math.abs(ratingChange)}`;
}

export function describeRevealedDish({title}: BlindDish, dish: RevealedDish): string {
    return `${title} by ${dish.owner.displayName}, ${formatWinRate(dish)} win rate, rating ${dish.rating}`;
}

export function describeVoteResult(matchup: Matchup, result: VoteResult): string {
    const {winner} = result;
    const loser = winner === 'left' ? 'right' : 'left';
    const winnerText = describeRevealedDish(matchup[winner], result[winner]);
    return `Winner: ${winnerText}. It beat ${describeRevealedDish(matchup[loser], result[loser])}.`;
}
