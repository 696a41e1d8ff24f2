import {createJSONStorage, persist, type PersistOptions} from 'zustand/middleware';
import {createStore, type Mutate, type StoreApi} from 'zustand/vanilla';

import type {AccountStorage} from './AccountStorage';

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', unknown]]>;

interface Options<State> extends Pick<PersistOptions<State, unknown>, 'name' | 'partialize'> {
    /** Increment it when the stored state changes incompatibly. */
    version: number;
}

/** Creates a store that saves every change. Await `store.persist.rehydrate()` in the service's `start`. */
export function createPersistedStore<State>(
    storage: AccountStorage,
    initialState: State,
    options: Options<State>,
): PersistedStore<State> {
    return createStore(
        persist(() => initialState, {...options, storage: createJSONStorage(() => storage), skipHydration: true}),
    );
}
