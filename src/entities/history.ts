import {DateTime} from 'luxon';

import type {components} from '../definitions/api';
import {formatDate} from '../utils/dates';

export type VoteHistoryItem = components['schemas']['VoteHistoryItem'];
export type MatchupHistoryItem = components['schemas']['MatchupHistoryItem'];

/** `utcDay` is an ISO date. West of Greenwich it can be ahead of the device's date, which still means today. */
export function formatMatchupDay(utcDay: string, now: DateTime<true> = DateTime.now()): string {
    return utcDay >= now.toISODate() ? 'Today' : formatDate(utcDay, now);
}
