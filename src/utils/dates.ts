import {DateTime} from 'luxon';

import {LOCALE} from './locale';
import {formatCount} from './numbers';

function parseInstant(isoInstant: string): DateTime {
    return DateTime.fromISO(isoInstant, {locale: LOCALE});
}

/** Keeps a short date on one line where the text around it wraps. */
function preventLineBreaks(text: string): string {
    return text.replaceAll(' ', '\u00a0');
}

/** Example: "9:12 AM", in the device's time zone. */
export function formatTime(isoInstant: string): string {
    return parseInstant(isoInstant).toFormat('h:mm a');
}

/** Examples: "Jan 8", and "Jan 8, 2025" outside the current year. */
export function formatDate(isoInstant: string, now: DateTime = DateTime.now()): string {
    const instant = parseInstant(isoInstant);
    return preventLineBreaks(instant.toFormat(instant.hasSame(now, 'year') ? 'LLL d' : 'LLL d, yyyy'));
}

/** Examples: "just now", "4 min ago", "2 h ago", "3 d ago", and the date after a week. */
export function formatRelativeTime(isoInstant: string, now: DateTime = DateTime.now()): string {
    const elapsed = now.diff(parseInstant(isoInstant));
    if (elapsed.as('minutes') < 1) {
        return 'just now';
    }
    if (elapsed.as('hours') < 1) {
        return preventLineBreaks(`${Math.floor(elapsed.as('minutes'))} min ago`);
    }
    if (elapsed.as('days') < 1) {
        return preventLineBreaks(`${Math.floor(elapsed.as('hours'))} h ago`);
    }
    return elapsed.as('days') < 7
        ? preventLineBreaks(`${Math.floor(elapsed.as('days'))} d ago`)
        : formatDate(isoInstant, now);
}

/** Examples: "Fri, Jan 8", and "Jan 8, 2025" outside the current year. */
export function formatWeekdayDate(isoInstant: string, now: DateTime = DateTime.now()): string {
    const instant = parseInstant(isoInstant);
    return instant.hasSame(now, 'year') ? instant.toFormat('ccc, LLL d') : formatDate(isoInstant, now);
}

/** Examples: "in 2 days", "in 30 hours", "in 1 minute". Rounds down, so that it never promises more time than is left. */
export function formatTimeUntil(isoInstant: string, now: DateTime): string {
    const remaining = parseInstant(isoInstant).diff(now);
    if (remaining.as('minutes') < 1) {
        return 'in a moment';
    }
    const shortUnit = remaining.as('hours') < 1 ? 'minute' : 'hour';
    const unit = remaining.as('days') < 2 ? shortUnit : 'day';
    return `in ${formatCount(Math.floor(remaining.as(unit)), unit)}`;
}

/** Examples: "Today", "Yesterday" and "Jan 8", in the device's time zone. */
export function formatDay(isoInstant: string, now: DateTime = DateTime.now()): string {
    const instant = parseInstant(isoInstant);
    if (instant.hasSame(now, 'day')) {
        return 'Today';
    }
    return instant.hasSame(now.minus({days: 1}), 'day') ? 'Yesterday' : formatDate(isoInstant, now);
}

/** Examples: "9:12 AM" for today, and "Jan 8" for an earlier day. */
export function formatTimeOrDate(isoInstant: string, now: DateTime = DateTime.now()): string {
    return parseInstant(isoInstant).hasSame(now, 'day') ? formatTime(isoInstant) : formatDate(isoInstant, now);
}
