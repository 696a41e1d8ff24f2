import {BookmarkCache} from '../bookmarks/BookmarkCache';
import {DraftStore} from '../drafts/DraftStore';
import {DraftUploader} from '../drafts/DraftUploader';
import {ProcessingWatcher} from '../drafts/ProcessingWatcher';
import {CurrentUserCache} from '../users/CurrentUserCache';
import {VotePoolSelection} from '../votes/VotePoolSelection';
import type {AccountContext} from './AccountContext';

export interface AccountServices {
    currentUser: CurrentUserCache;
    bookmarks: BookmarkCache;
    drafts: DraftStore;
    processingWatcher: ProcessingWatcher;
    draftUploader: DraftUploader;
    votePool: VotePoolSelection;
}

/** Creates the services that run while a user is signed in. Each is an `AccountService`; they start in this order. */
export function createAccountServices(context: AccountContext): AccountServices {
    const currentUser = new CurrentUserCache(context);
    const drafts = new DraftStore(context);
    const processingWatcher = new ProcessingWatcher(context, drafts);

    return {
        currentUser,
        bookmarks: new BookmarkCache(context),
        drafts,
        processingWatcher,
        draftUploader: new DraftUploader(context, drafts, processingWatcher),
        votePool: new VotePoolSelection(),
    };
}
