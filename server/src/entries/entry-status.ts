import type {DishStatus} from '../dishes/dish.entity.js';
import type {UserStatus} from '../users/user.entity.js';
import type {Entry, EntryStatus} from './entry.entity.js';

export interface EntryStatusInputs extends Pick<Entry, 'status' | 'disqualificationReason'> {
    dishStatus: DishStatus;
    isUnderReview: boolean;
    ownerStatus: UserStatus;
    isCompetitionRunning: boolean;
}

/** The status that an entry should have, given the current state of its dish and its owner. */
export function resolveEntryStatus(inputs: EntryStatusInputs): EntryStatus {
    const {status, dishStatus, ownerStatus, isCompetitionRunning} = inputs;
    if (inputs.disqualificationReason !== null) {
        return 'disqualified';
    }
    if (status === 'withdrawn' || dishStatus === 'failed') {
        return 'withdrawn';
    }
    if (dishStatus === 'deleted' || ownerStatus === 'deleted') {
        return isCompetitionRunning && status !== 'disqualified' ? 'withdrawn' : status;
    }
    if (ownerStatus === 'suspended' || (dishStatus === 'hidden' && !inputs.isUnderReview)) {
        return 'disqualified';
    }
    if (status === 'pending' && !isCompetitionRunning) {
        return 'withdrawn';
    }
    return dishStatus === 'processing' ? 'pending' : 'active';
}
