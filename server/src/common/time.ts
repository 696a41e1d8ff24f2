export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Date, durationMs: number): Date {
    return new Date(instant.getTime() + durationMs);
}

export function getUtcDayStart(instant: Date): Date {
    return new Date(Math.floor(instant.getTime() / DAY_MS) * DAY_MS);
}
