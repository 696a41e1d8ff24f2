import {useStore} from 'zustand';

import {useAccount} from '../ServicesContext';
import type {VotePool} from './VotePoolSelection';

export function useVotePool(): {pool: VotePool; selectPool: (pool: VotePool) => void} {
    const {store, selectPool} = useAccount().services.votePool;
    return {pool: useStore(store), selectPool};
}
