import {formatNumber} from '../utils/numbers';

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
