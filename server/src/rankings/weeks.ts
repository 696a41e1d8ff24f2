import {DateTime} from 'luxon';

const HISTORY_WEEK_COUNT = 8;

/** The latest Monday at 00:00 UTC. */
export function getWeekStart(instant: Date): Date {
    return DateTime.fromJSDate(instant, {zone: 'utc'}).startOf('week').toJSDate();
}

/** The Mondays that the rank chart covers, oldest first and ending with the week of `now`. */
export function getHistoryWeeks(now: Date): Date[] {
    const currentWeek = DateTime.fromJSDate(getWeekStart(now), {zone: 'utc'});
    return Array.from({length: HISTORY_WEEK_COUNT}, (_, index) =>
        currentWeek.minus({weeks: HISTORY_WEEK_COUNT - 1 - index}).toJSDate(),
    );
}
