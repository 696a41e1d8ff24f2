import {onlineManager} from '@tanstack/react-query';

import {ApiError, isResponseLost} from '../../entities/ApiError';
import type {Dish} from '../../entities/Dish';
import {type Draft, getRefusalErrors, isPostUnconfirmed, validateDraft} from '../../entities/Draft';
import {getErrorMessage} from '../../entities/ErrorMessage';
import type {StoredFile} from '../../entities/StoredFile';
import {hasErrors} from '../../entities/TextValidation';
import {EventChannel} from '../../utils/EventChannel';
import type {AccountContext, AccountService} from '../account/AccountContext';
import {unwrapData} from '../api/apiClient';
import {deleteDish} from '../dishes/deleteDish';
import {storeChangedDish} from '../dishes/dishQuery';
import {fetchWithUploadTimeout, uploadFile} from '../uploads/uploadFile';
import type {DraftStore} from './DraftStore';
import type {ProcessingWatcher} from './ProcessingWatcher';

/** Uploads and posts drafts, independently of the screen that started them. */
export class DraftUploader implements AccountService {
    readonly postedDrafts = new EventChannel<{draft: Draft; dishId: string}>();
    private readonly controllerByDraftId = new Map<string, AbortController>();
    private unsubscribeFromNetwork?: () => void;

    constructor(
        private readonly context: AccountContext,
        private readonly drafts: DraftStore,
        private readonly processingWatcher: ProcessingWatcher,
    ) {}

    start(): void {
        // A request on a lost connection would otherwise look alive until its timeout.
        this.unsubscribeFromNetwork = onlineManager.subscribe(isOnline =>
            isOnline ? this.confirmPostedDrafts() : this.pauseAllUploads(),
        );
        void this.confirmPostedDrafts();
    }

    stop(): void {
        this.unsubscribeFromNetwork?.();
        this.pauseAllUploads();
    }

    /** Starts or resumes the upload. Returns false, with the draft's `errors` set, when the form is invalid. */
    submitDraft(draft: Draft): boolean {
        const errors = validateDraft(draft);
        if (draft.file === null || hasErrors(errors)) {
            void this.drafts.updateDraft(draft.id, {status: 'editing', errors});
            return false;
        }
        if (!this.controllerByDraftId.has(draft.id)) {
            void this.runUpload(draft, draft.file);
        }
        return true;
    }

    pauseUpload(draftId: string): void {
        this.controllerByDraftId.get(draftId)?.abort();
        if (this.controllerByDraftId.delete(draftId)) {
            void this.drafts.updateDraft(draftId, {status: 'paused'});
        }
    }

    async replaceFile(draft: Draft, file: StoredFile): Promise<void> {
        this.pauseUpload(draft.id);
        const errors = {...draft.errors, media: undefined, form: undefined};
        await this.drafts.updateDraft(draft.id, {file, errors, status: 'editing', uploadId: null, progress: 0});
        this.cancelServerUpload(draft);
        await this.drafts.deleteFile(draft);
    }

    /** Rejects, and keeps the draft, if its dish may be live and cannot be deleted. */
    async discardDraft(draft: Draft): Promise<void> {
        this.pauseUpload(draft.id);
        if (isPostUnconfirmed(draft)) {
            await deleteDish(this.context, draft.uploadId!);
        }
        await this.drafts.removeDraft(draft);
        this.cancelServerUpload(draft);
        this.deleteFailedDish(draft);
    }

    private pauseAllUploads(): void {
        [...this.controllerByDraftId.keys()].forEach(draftId => this.pauseUpload(draftId));
    }

    /** Finishes the drafts whose dish the server has, without posting any other. A dish has the id of its upload. */
    private async confirmPostedDrafts(): Promise<void> {
        for (const draft of this.drafts.listDrafts().filter(isPostUnconfirmed)) {
            const request = this.context.api.GET('/dishes/{id}', {params: {path: {id: draft.uploadId!}}});
            const dish = await unwrapData(request).catch(() => undefined);
            if (dish !== undefined && this.drafts.findDraft(draft.id) === draft) {
                await this.finishDraft(draft, dish);
            }
        }
    }

    private async runUpload(draft: Draft, file: StoredFile): Promise<void> {
        const controller = new AbortController();
        const {signal} = controller;
        this.controllerByDraftId.set(draft.id, controller);
        try {
            await this.drafts.updateDraft(draft.id, {status: 'uploading', errors: {}, dishId: null});
            this.deleteFailedDish(draft);
            const uploadId = await uploadFile(this.context, file, {
                uploadId: draft.uploadId,
                signal,
                onProgress: state => (signal.aborted ? undefined : this.drafts.updateDraft(draft.id, state)),
            });
            const body = {...draft.form, uploadId};
            const dish = await unwrapData(
                this.context.api.POST('/dishes', {body, signal, fetch: fetchWithUploadTimeout}),
            );
            this.controllerByDraftId.delete(draft.id);
            await this.finishDraft(draft, dish);
        } catch (error) {
            if (!signal.aborted) {
                this.controllerByDraftId.delete(draft.id);
                await this.drafts.updateDraft(draft.id, this.describeFailure(error));
            }
        }
    }

    private async finishDraft(draft: Draft, dish: Dish): Promise<void> {
        storeChangedDish(this.context.queryClient, dish);
        this.postedDrafts.emit({draft, dishId: dish.id});
        if (dish.media.type === 'photo') {
            await this.drafts.removeDraft(draft);
        } else {
            await this.drafts.updateDraft(draft.id, {status: 'processing', dishId: dish.id});
            this.processingWatcher.watchDish(draft.id, dish.id);
        }
    }

    private describeFailure(error: unknown): Partial<Draft> {
        if (!(error instanceof ApiError)) {
            this.context.platform.crashReporter.recordError(error as Error);
        }
        const refusalErrors = getRefusalErrors(error);
        if (refusalErrors !== null) {
            return {status: 'editing', errors: refusalErrors};
        }
        return {status: 'paused', errors: isResponseLost(error) ? {} : {form: getErrorMessage(error)}};
    }

    /** A failure is harmless: the upload expires on the server. */
    private cancelServerUpload({uploadId}: Draft): void {
        if (uploadId !== null) {
            this.context.api.DELETE('/media/uploads/{id}', {params: {path: {id: uploadId}}}).catch(() => undefined);
        }
    }

    /** A failure is harmless: no list shows a failed dish. */
    private deleteFailedDish({status, dishId}: Draft): void {
        if (status !== 'processing' && dishId !== null) {
            this.context.api.DELETE('/dishes/{id}', {params: {path: {id: dishId}}}).catch(() => undefined);
        }
    }
}
