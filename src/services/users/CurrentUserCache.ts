import {QueryObserver} from '@tanstack/react-query';

import type {CurrentUser} from '../../entities/User';
import type {AccountContext, AccountService} from '../account/AccountContext';
import {queryKeys} from '../query/queryKeys';
import {createCurrentUserQuery} from './currentUserQuery';

/** The suffix is the format version. */
const STORAGE_KEY = 'currentUser.v1';

/**
 * Keeps the signed-in user in the query cache and on the device. It is stored apart from the persisted queries, which
 * expire, so that the app always starts offline.
 */
export class CurrentUserCache implements AccountService {
    private readonly observer: QueryObserver<CurrentUser>;
    private user: CurrentUser | null = null;

    constructor(private readonly context: AccountContext) {
        this.observer = new QueryObserver(context.queryClient, createCurrentUserQuery(context.api));
    }

    async start(): Promise<void> {
        const {api, queryClient, storage} = this.context;
        const storedUser = await storage.getItem(STORAGE_KEY);
        if (storedUser === null) {
            this.saveUser(await queryClient.fetchQuery(createCurrentUserQuery(api)));
        } else {
            this.user = JSON.parse(storedUser);
            queryClient.setQueryData(queryKeys.currentUser, this.user, {updatedAt: 0});
        }
        this.observer.subscribe(({data}) => data !== undefined && data !== this.user && this.saveUser(data));
    }

    stop(): void {
        this.observer.destroy();
    }

    /** The last known user, also while the query has been reset. */
    getUser(): CurrentUser {
        if (this.user === null) {
            throw new Error(`user ${this.context.userId} was read before the service started`);
        }
        return this.user;
    }

    /** Calls `listener` with the user now and after every update, until the service stops. */
    subscribe(listener: (user: CurrentUser) => void): void {
        this.observer.subscribe(() => listener(this.getUser()));
        listener(this.getUser());
    }

    private saveUser(user: CurrentUser): void {
        const {platform, storage} = this.context;
        const isCacheOutdated = this.user !== null && this.user.cacheVersion !== user.cacheVersion;
        this.user = user;
        if (isCacheOutdated) {
            this.discardCachedResponses();
        }
        storage.setItem(STORAGE_KEY, JSON.stringify(user)).catch(error => platform.crashReporter.recordError(error));
    }

    /** Visible screens keep their data until it has reloaded, so that nothing flickers. */
    private discardCachedResponses(): void {
        const {queryClient} = this.context;
        void queryClient.resetQueries({type: 'inactive'});
        void queryClient.invalidateQueries();
    }
}
