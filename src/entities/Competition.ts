import {DateTime} from 'luxon';

import {formatDate, formatTimeUntil} from '../utils/dates';
import {clampValue, formatCount} from '../utils/numbers';
import type {Schemas} from './ApiTypes';

export type Competition = Schemas['Competition'];
export type CompetitionDetails = Schemas['CompetitionDetail'];
export type CompetitionFilter = Schemas['CompetitionFilter'];
export type CompetitionInput = Schemas['CompetitionInput'];
export type Region = Schemas['Region'];

export const STATE_LABELS: Record<Competition['state'], string> = {
    upcoming: 'Upcoming',
    open: 'Open',
    voting: 'Voting',
    closed: 'Closed',
};

export const STANDARD_RULES = [
    'One homemade dish per cook, posted after the competition opens.',
    'Entries close 48 hours before voting ends. Once your entry is judged, you can withdraw it but not swap it.',
    'Entries start at 1500 and rise or fall in blind duels. Ties go to more wins, then to the earlier entry.',
    'The top three get a trophy, if they won at least one duel.',
    'Entering is free. Apple and Google are not sponsors and are not involved in any way.',
];

const MAX_NAMED_REGION_COUNT = 2;

/** Examples: "Worldwide", "Oregon and Vermont", "5 regions". */
export function formatScope({scope, regions}: Pick<Competition, 'scope' | 'regions'>): string {
    if (scope === 'worldwide') {
        return 'Worldwide';
    }
    return regions.length > MAX_NAMED_REGION_COUNT
        ? `${regions.length} regions`
        : regions.map(region => region.name).join(' and ');
}

export function formatEntryCount(entryCount: number): string {
    return formatCount(entryCount, 'dish', 'dishes');
}

/** True while users can vote on the entries. */
export function isRunning({state}: Competition): boolean {
    return state === 'open' || state === 'voting';
}

/** When the state changes next, or null once the competition is closed. */
export function getNextDeadline({state, opensAt, entriesCloseAt, votingEndsAt}: Competition): string | null {
    return {upcoming: opensAt, open: entriesCloseAt, voting: votingEndsAt, closed: null}[state];
}

/** Examples: "Entries close in 2 days", "Ended Jan 8". */
export function formatCountdown(competition: Competition, now: DateTime): string {
    const prefix = {upcoming: 'Opens', open: 'Entries close', voting: 'Voting ends', closed: 'Ended'}[
        competition.state
    ];
    const deadline = getNextDeadline(competition);
    return `${prefix} ${deadline === null ? formatDate(competition.votingEndsAt, now) : formatTimeUntil(deadline, now)}`;
}

/** The elapsed share of the time from opening to the end of voting, from 0 to 1. */
export function calculateProgress({opensAt, votingEndsAt}: Competition, now: DateTime): number {
    const start = DateTime.fromISO(opensAt);
    const progress = now.diff(start).toMillis() / DateTime.fromISO(votingEndsAt).diff(start).toMillis();
    return clampValue(progress, 0, 1);
}
