import {LOCALE} from './locale';

/** Example: "1,204". */
export function formatNumber(value: number): string {
    return value.toLocaleString(LOCALE);
}

/** Examples: "1 dish", "1,204 dishes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Examples: "128", and "1,000+" for a count that has reached the `limit` at which the server stops counting. */
export function formatLimitedCount(count: number, limit: number): string {
    return `${formatNumber(count)}${count >= limit ? '+' : ''}`;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
    return Math.min(Math.max(value, minimum), maximum);
}
