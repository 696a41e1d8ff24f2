import {formatNumber} from '../utils/numbers';

/** From this rank on, a row must make room for the number. */
export const MIN_WIDE_RANK = 1000;

/** Example: "#1,204". */
export function formatRank(rank: number): string {
    return `#${formatNumber(rank)}`;
}

/** For screen readers. `movement` is `previousRank - rank`, or null without a previous rank. */
export function formatMovement(movement: number | null): string {
    if (movement === null) {
        return 'new';
    }
    if (movement === 0) {
        return 'no change';
    }
    return `${movement > 0 ? 'up' : 'down'} ${Math.abs(movement)}`;
}
