import {formatNumber} from '../utils/numbers';
import type {Schemas} from './ApiTypes';
import {formatRecord} from './DishRecord';
import {formatRank} from './Rank';

export type Entry = Schemas['Entry'];
export type EntryWithCompetition = Schemas['EntryWithCompetition'];
export type EntryCandidate = Schemas['EntryCandidate'];
export type EntrySort = Schemas['EntrySort'];
export type DishEntries = Schemas['DishEntries'];

export const MAX_DISQUALIFICATION_REASON_LENGTH = 300;

/** An entry has no dish while that dish is hidden or its video is being processed. */
export function getEntryTitle({dish, isUnderReview, status}: Entry): string {
    if (dish) {
        return dish.title;
    }
    if (isUnderReview) {
        return 'Under review';
    }
    return status === 'pending' ? 'Processing video' : 'Removed dish';
}

/** Examples: "#7 of 42 · 9-4", "Disqualified". */
export function describeEntryRank(entry: Entry, entryCount: number): string {
    if (entry.status === 'disqualified') {
        return 'Disqualified';
    }
    if (entry.rank === null) {
        return 'Joins when your video is live';
    }
    const rank = `${formatRank(entry.rank)} of ${formatNumber(entryCount)}`;
    return `${rank} · ${entry.isUnderReview ? 'Under review' : formatRecord(entry)}`;
}

export function describeDisqualification({disqualificationReason}: Entry): string {
    return disqualificationReason ?? 'A moderator hid the dish or suspended its cook.';
}

/** Examples: "Won Rice Week", "3rd, Daily Bread". */
export function describeAward({awardRank, competition, isUnderReview}: EntryWithCompetition): string {
    const title =
        awardRank === 1 ? `Won ${competition.title}` : `${awardRank === 2 ? '2nd' : '3rd'}, ${competition.title}`;
    return isUnderReview ? `${title} · Under review` : title;
}
