import type {ErrorCode} from '../common/error-codes.js';
import {type CompetitionSchedule, getCompetitionState} from '../competitions/competition-state.js';
import type {Competition} from '../competitions/competition.entity.js';
import type {Dish} from '../dishes/dish.entity.js';
import type {Entry} from './entry.entity.js';

export const REFUSAL_CODES = [
    'competition_unavailable',
    'competition_not_open',
    'competition_entries_closed',
    'entry_exists',
    'entry_disqualified',
    'entry_record_locked',
    'entry_location_required',
    'entry_region_ineligible',
    'entry_dish_too_old',
    'entry_dish_unavailable',
] as const satisfies ErrorCode[];
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export type CandidateDish = Pick<Dish, 'id' | 'status' | 'createdAt'>;

export interface EligibilityContext extends CompetitionSchedule, Pick<Competition, 'scope' | 'regionIds'> {
    ownerRegionId: string | null;
    existingEntry: Pick<Entry, 'dishId' | 'status' | 'wins' | 'losses'> | null;
}

function findOwnerRefusal(context: EligibilityContext, now: Date): RefusalCode | null {
    const {existingEntry, ownerRegionId} = context;
    const state = getCompetitionState(context, now);
    if (state !== 'open') {
        return state === 'upcoming' ? 'competition_not_open' : 'competition_entries_closed';
    }
    if (existingEntry && existingEntry.status !== 'withdrawn') {
        return existingEntry.status === 'disqualified' ? 'entry_disqualified' : 'entry_exists';
    }
    if (context.scope === 'worldwide') {
        return null;
    }
    if (ownerRegionId === null) {
        return 'entry_location_required';
    }
    return context.regionIds.includes(ownerRegionId) ? null : 'entry_region_ineligible';
}

function findDishRefusal({opensAt}: EligibilityContext, dish: CandidateDish): RefusalCode | null {
    if (dish.status !== 'live' && dish.status !== 'processing') {
        return 'entry_dish_unavailable';
    }
    return dish.createdAt < opensAt ? 'entry_dish_too_old' : null;
}

/** Swapping a judged dish for another would reset a losing record. */
function findRecordRefusal({existingEntry}: EligibilityContext, dish?: CandidateDish): RefusalCode | null {
    const isJudged = existingEntry !== null && existingEntry.wins + existingEntry.losses > 0;
    return isJudged && existingEntry.dishId !== dish?.id ? 'entry_record_locked' : null;
}

/** Returns null when the dish may be entered. Without `dish`, the answer is for a dish posted at `now`. */
export function findRefusal(context: EligibilityContext, now: Date, dish?: CandidateDish): RefusalCode | null {
    return (
        findOwnerRefusal(context, now) ??
        (dish ? findDishRefusal(context, dish) : null) ??
        findRecordRefusal(context, dish)
    );
}
