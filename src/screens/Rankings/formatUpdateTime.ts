import {DateTime} from 'luxon';

import {formatDate, formatTime} from '../../utils/dates';

/** Examples: "9:12 AM" for today, and "Jan 8" for an earlier day. */
export function formatUpdateTime(updatedAtMs: number): string {
    const isoInstant = new Date(updatedAtMs).toISOString();
    return DateTime.fromMillis(updatedAtMs).hasSame(DateTime.now(), 'day')
        ? formatTime(isoInstant)
        : formatDate(isoInstant);
}
