import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';

import {isReminderDue} from '../../entities/AppRelease';
import type {AccountContext, AccountService} from '../account/AccountContext';

interface ReminderState {
    lastShownAtMs: number | null;
    isVisible: boolean;
}

/** Shows the reminder at most once a week. It stays until it is dismissed or the app restarts. */
export class UpdateReminder implements AccountService {
    readonly store;

    constructor({storage}: AccountContext) {
        this.store = createStore(
            persist((): ReminderState => ({lastShownAtMs: null, isVisible: false}), {
                name: 'updateReminder',
                version: 1,
                storage: createJSONStorage(() => storage),
                partialize: ({lastShownAtMs}) => ({lastShownAtMs}),
                skipHydration: true,
            }),
        );
    }

    async start(): Promise<void> {
        await this.store.persist.rehydrate();
    }

    stop(): void {}

    showIfDue(): void {
        if (isReminderDue(this.store.getState().lastShownAtMs, Date.now())) {
            this.store.setState({lastShownAtMs: Date.now(), isVisible: true});
        }
    }

    dismissReminder(): void {
        this.store.setState({isVisible: false});
    }
}
