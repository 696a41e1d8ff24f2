import {formatNumber} from '../utils/numbers';

interface DishRecord {
    wins: number;
    losses: number;
}

/** Examples: "72%", and "–" for a dish without a decided matchup. */
export function formatWinRate({wins, losses}: DishRecord): string {
    const matchupCount = wins + losses;
    return matchupCount === 0 ? '–' : `${Math.round((100 * wins) / matchupCount)}%`;
}

/** Example: "39-15". */
export function formatRecord({wins, losses}: DishRecord): string {
    return `${formatNumber(wins)}-${formatNumber(losses)}`;
}
