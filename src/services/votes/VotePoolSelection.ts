import {createStore} from 'zustand';

import type {AccountService} from '../account/AccountContext';

export interface VotePool {
    /** The `pool` parameter of the API: `worldwide`, `regional` or a competition id. */
    id: string;
    title: string;
}

export const WORLDWIDE_POOL: VotePool = {id: 'worldwide', title: 'Worldwide'};
export const REGIONAL_POOL: VotePool = {id: 'regional', title: 'My region'};

/** The pool of the Vote tab. It is a service because screens in other React roots select it too. */
export class VotePoolSelection implements AccountService {
    readonly store = createStore(() => WORLDWIDE_POOL);

    start(): void {}

    stop(): void {}

    readonly selectPool = (pool: VotePool): void => this.store.setState(pool, true);
}
