import {isReminderDue} from '../../entities/AppRelease';
import type {AccountContext, AccountService} from '../account/AccountContext';
import {createPersistedStore, type PersistedStore} from '../account/createPersistedStore';

interface ReminderState {
    lastShownAtMs: number | null;
    isVisible: boolean;
}

/** Shows the reminder at most once a week. It stays until it is dismissed or the app restarts. */
export class UpdateReminder implements AccountService {
    readonly store: PersistedStore<ReminderState>;

    constructor({storage}: AccountContext) {
        this.store = createPersistedStore<ReminderState>(
            storage,
            {lastShownAtMs: null, isVisible: false},
            {name: 'updateReminder', version: 1, partialize: ({lastShownAtMs}) => ({lastShownAtMs})},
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
