import {CurrentUserCache} from '../users/CurrentUserCache';
import {VotePoolSelection} from '../votes/VotePoolSelection';
import type {AccountContext} from './AccountContext';

export interface AccountServices {
    currentUser: CurrentUserCache;
    votePool: VotePoolSelection;
}

/** Creates the services that run while a user is signed in. Each is an `AccountService`; they start in this order. */
export function createAccountServices(context: AccountContext): AccountServices {
    const currentUser = new CurrentUserCache(context);

    return {
        currentUser,
        votePool: new VotePoolSelection(),
    };
}
