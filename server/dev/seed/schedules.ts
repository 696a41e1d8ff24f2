import {range} from 'es-toolkit';
import type {DateTime} from 'luxon';

export const TIMELINE_DAY_COUNT = 56;

/** Returns the times at which a step runs, given the end of the timeline, which is the present. */
export type Schedule = (endsAt: DateTime) => DateTime[];

export function scheduleDaysAgo(dayCount: number): Schedule {
    return endsAt => [endsAt.minus({days: dayCount})];
}

/** Once on each day of the timeline. The last run is `hourCount` hours before its end. */
export function scheduleDaily(hourCount: number): Schedule {
    return endsAt => range(TIMELINE_DAY_COUNT).map(days => endsAt.minus({days, hours: hourCount}));
}

/** At 00:00 UTC on each of the last eight Mondays. */
export function scheduleMondays(): Schedule {
    return endsAt => range(TIMELINE_DAY_COUNT / 7).map(weeks => endsAt.startOf('week').minus({weeks}));
}

export function scheduleAtEnd(): Schedule {
    return scheduleDaysAgo(0);
}
