import {useStore} from 'zustand';

import type {Draft} from '../../entities/Draft';
import {useAccount} from '../ServicesContext';

export function useDrafts(): Draft[] {
    return useStore(useAccount().services.drafts.store, state => state.drafts);
}
