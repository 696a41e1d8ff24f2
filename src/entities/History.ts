import {DateTime} from 'luxon';

import {formatDate} from '../utils/dates';
import type {Schemas} from './ApiTypes';

export type VoteHistoryItem = Schemas['VoteHistoryItem'];
export type MatchupHistoryItem = Schemas['MatchupHistoryItem'];

/** `utcDay` is an ISO date. West of Greenwich it can be ahead of the device's date, which still means today. */
export function formatMatchupDay(utcDay: string, now: DateTime<true> = DateTime.now()): string {
    return utcDay >= now.toISODate() ? 'Today' : formatDate(utcDay, now);
}
