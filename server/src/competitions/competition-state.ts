import {addMilliseconds, HOUR_MS} from '../common/time.js';
import type {Competition} from './competition.entity.js';

export const COMPETITION_STATES = ['upcoming', 'open', 'voting', 'closed'] as const;
export type CompetitionState = (typeof COMPETITION_STATES)[number];

/** Entries close this long before voting ends. */
export const VOTING_PERIOD_MS = 48 * HOUR_MS;

export type CompetitionSchedule = Pick<Competition, 'opensAt' | 'votingEndsAt' | 'finalizedAt'>;

export function getEntriesCloseAt(votingEndsAt: Date): Date {
    return addMilliseconds(votingEndsAt, -VOTING_PERIOD_MS);
}

export function getCompetitionState(
    {opensAt, votingEndsAt, finalizedAt}: CompetitionSchedule,
    now: Date,
): CompetitionState {
    if (finalizedAt !== null || now >= votingEndsAt) {
        return 'closed';
    }
    if (now < opensAt) {
        return 'upcoming';
    }
    return now < getEntriesCloseAt(votingEndsAt) ? 'open' : 'voting';
}
