import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Draft} from '../../entities/Draft';
import type {AccountContext, AccountService} from '../account/AccountContext';

/** The suffix is the format version. */
const STORAGE_KEY = 'drafts.v1';

/** The account's drafts, newest first. Every change is visible at once, and resolves when it is on the device. */
export class DraftStore implements AccountService {
    readonly store: StoreApi<{drafts: Draft[]}> = createStore(() => ({drafts: [] as Draft[]}));

    constructor(private readonly context: AccountContext) {}

    async start(): Promise<void> {
        const drafts: Draft[] = JSON.parse((await this.context.storage.getItem(STORAGE_KEY)) ?? '[]');
        this.store.setState({
            drafts: drafts.map(draft => (draft.status === 'uploading' ? {...draft, status: 'paused'} : draft)),
        });
    }

    stop(): void {}

    async clear(): Promise<void> {
        await Promise.all(this.listDrafts().map(draft => this.deleteFile(draft)));
    }

    listDrafts(): Draft[] {
        return this.store.getState().drafts;
    }

    findDraft(draftId: string): Draft | undefined {
        return this.listDrafts().find(draft => draft.id === draftId);
    }

    addDraft(draft: Draft): Promise<void> {
        return this.saveDrafts([draft, ...this.listDrafts()]);
    }

    updateDraft(draftId: string, changes: Partial<Draft>): Promise<void> {
        return this.saveDrafts(this.listDrafts().map(draft => (draft.id === draftId ? {...draft, ...changes} : draft)));
    }

    async removeDraft(draft: Draft): Promise<void> {
        await this.saveDrafts(this.listDrafts().filter(({id}) => id !== draft.id));
        await this.deleteFile(draft);
    }

    async deleteFile({file}: Draft): Promise<void> {
        if (file !== null) {
            await this.context.platform.files.deleteFile(file.fileName).catch(this.recordError);
        }
    }

    /** On a full device the drafts stay in memory, so that they can still be posted. */
    private async saveDrafts(drafts: Draft[]): Promise<void> {
        this.store.setState({drafts});
        await this.context.storage.setItem(STORAGE_KEY, JSON.stringify(drafts)).catch(this.recordError);
    }

    private readonly recordError = (error: Error): void => this.context.platform.crashReporter.recordError(error);
}
