import {BookmarkCache} from '../bookmarks/BookmarkCache';
import {DraftStore} from '../drafts/DraftStore';
import {DraftUploader} from '../drafts/DraftUploader';
import {ProcessingWatcher} from '../drafts/ProcessingWatcher';
import {FormDrafts} from '../forms/FormDrafts';
import {Outbox} from '../messages/Outbox';
import {PushService} from '../notifications/PushService';
import {UpdateReminder} from '../release/UpdateReminder';
import {SocketCacheUpdater} from '../socket/SocketCacheUpdater';
import {SocketClient} from '../socket/SocketClient';
import {CurrentUserCache} from '../users/CurrentUserCache';
import {VotePoolSelection} from '../votes/VotePoolSelection';
import type {AccountContext} from './AccountContext';

export interface AccountServices {
    currentUser: CurrentUserCache;
    bookmarks: BookmarkCache;
    drafts: DraftStore;
    processingWatcher: ProcessingWatcher;
    draftUploader: DraftUploader;
    formDrafts: FormDrafts;
    updateReminder: UpdateReminder;
    votePool: VotePoolSelection;
    socketCacheUpdater: SocketCacheUpdater;
    outbox: Outbox;
    push: PushService;
    socket: SocketClient;
}

/** Creates the services that run while a user is signed in. Each is an `AccountService`; they start in this order. */
export function createAccountServices(context: AccountContext): AccountServices {
    const currentUser = new CurrentUserCache(context);
    const drafts = new DraftStore(context);
    const processingWatcher = new ProcessingWatcher(context, drafts);
    const socket = new SocketClient(context);

    return {
        currentUser,
        bookmarks: new BookmarkCache(context),
        drafts,
        processingWatcher,
        draftUploader: new DraftUploader(context, drafts, processingWatcher),
        formDrafts: new FormDrafts(context),
        updateReminder: new UpdateReminder(context),
        votePool: new VotePoolSelection(),
        socketCacheUpdater: new SocketCacheUpdater(context, socket),
        outbox: new Outbox(context, socket),
        push: new PushService(context, socket, currentUser),
        // Starts after the services that listen to its frames.
        socket,
    };
}
