import type {AccountContext, AccountService} from '../account/AccountContext';
import {createPersistedStore, type PersistedStore} from '../account/createPersistedStore';

interface FormDraftsState {
    changesByFormKey: Record<string, object>;
}

/** The changed fields of forms that were neither saved nor discarded. */
export class FormDrafts implements AccountService {
    readonly store: PersistedStore<FormDraftsState>;

    constructor({storage}: AccountContext) {
        this.store = createPersistedStore(storage, {changesByFormKey: {}}, {name: 'formDrafts', version: 1});
    }

    async start(): Promise<void> {
        await this.store.persist.rehydrate();
    }

    stop(): void {}

    addChanges(formKey: string, changes: object): void {
        this.store.setState(({changesByFormKey}) => ({
            changesByFormKey: {...changesByFormKey, [formKey]: {...changesByFormKey[formKey], ...changes}},
        }));
    }

    removeChanges(formKey: string): void {
        const changesByFormKey = {...this.store.getState().changesByFormKey};
        delete changesByFormKey[formKey];
        this.store.setState({changesByFormKey});
    }
}
