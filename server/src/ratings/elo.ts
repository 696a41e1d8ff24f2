export const INITIAL_RATING = 1500;
const K_FACTOR = 32;

/** The points that the winner gains and the loser loses. */
export function calculateEloDelta(winnerRating: number, loserRating: number): number {
    const expectedScore = 1 / (1 + 10 ** ((loserRating - winnerRating) / 400));
    return K_FACTOR * (1 - expectedScore);
}

/** From 0 to 1, or null before the first decided matchup. */
export function calculateWinRate({wins, losses}: {wins: number; losses: number}): number | null {
    return wins + losses === 0 ? null : wins / (wins + losses);
}

/** The rounded change that members see for one dish of a decided matchup. */
export function calculateRatingChange(ratingDelta: number, isWinner: boolean): number {
    return Math.round(ratingDelta) * (isWinner ? 1 : -1);
}
