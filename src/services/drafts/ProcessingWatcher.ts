import {QueryObserver, type QueryObserverResult} from '@tanstack/react-query';

import {hasErrorCode} from '../../entities/ApiError';
import {type Dish, getFailureMessage} from '../../entities/Dish';
import type {AccountContext, AccountService} from '../account/AccountContext';
import {createDishQuery, PROCESSING_POLL_INTERVAL_MS} from '../dishes/dishQuery';
import type {DraftStore} from './DraftStore';

/** Keeps a video's draft until the server has transcoded it, so that a failure loses neither the file nor the text. */
export class ProcessingWatcher implements AccountService {
    private readonly unsubscribeByDraftId = new Map<string, () => void>();

    constructor(
        private readonly context: AccountContext,
        private readonly drafts: DraftStore,
    ) {}

    start(): void {
        for (const {id, status, dishId} of this.drafts.listDrafts()) {
            if (status === 'processing' && dishId !== null) {
                this.watchDish(id, dishId);
            }
        }
    }

    stop(): void {
        this.unsubscribeByDraftId.forEach(unsubscribe => unsubscribe());
        this.unsubscribeByDraftId.clear();
    }

    watchDish(draftId: string, dishId: string): void {
        const {api, queryClient} = this.context;
        const observer = new QueryObserver(queryClient, {
            ...createDishQuery(api, dishId),
            refetchInterval: PROCESSING_POLL_INTERVAL_MS,
        });
        this.unsubscribeByDraftId.set(draftId, () => observer.destroy());
        observer.subscribe(result => this.handleResult(draftId, result));
    }

    private handleResult(draftId: string, {data: dish, error}: QueryObserverResult<Dish>): void {
        const isFinished = hasErrorCode(error, 'not_found') || (dish !== undefined && dish.status !== 'processing');
        const draft = this.drafts.findDraft(draftId);
        if (!isFinished || draft === undefined) {
            return;
        }
        this.unsubscribeByDraftId.get(draftId)?.();
        this.unsubscribeByDraftId.delete(draftId);
        const failureMessage = dish && getFailureMessage(dish);
        if (failureMessage) {
            void this.drafts.updateDraft(draftId, {
                status: 'editing',
                errors: {media: failureMessage},
                uploadId: null,
                progress: 0,
            });
        } else {
            void this.drafts.removeDraft(draft);
        }
        void this.context.queryClient.invalidateQueries();
    }
}
