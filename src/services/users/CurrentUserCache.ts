import {QueryObserver} from '@tanstack/react-query';

import type {CurrentUser} from '../../entities/User';
import type {AccountContext, AccountService} from '../account/AccountContext';
import {createCurrentUserQuery, currentUserQueryKey} from './currentUserQuery';

/** The suffix is the format version. */
const STORAGE_KEY = 'currentUser.v1';

/**
 * Keeps the signed-in user in the query cache and on the device. It is stored apart from the persisted queries, which
 * expire, so that the app always starts offline.
 */
export class CurrentUserCache implements AccountService {
    private readonly observer: QueryObserver<CurrentUser>;

    constructor(private readonly context: AccountContext) {
        this.observer = new QueryObserver(context.queryClient, createCurrentUserQuery(context.api));
    }

    async start(): Promise<void> {
        const {api, platform, queryClient, storage} = this.context;
        const storedUser = await storage.getItem(STORAGE_KEY);
        if (storedUser === null) {
            await queryClient.fetchQuery(createCurrentUserQuery(api));
        } else {
            queryClient.setQueryData(currentUserQueryKey, JSON.parse(storedUser), {updatedAt: 0});
        }
        this.subscribe(user => {
            storage
                .setItem(STORAGE_KEY, JSON.stringify(user))
                .catch(error => platform.crashReporter.recordError(error));
        });
    }

    stop(): void {
        this.observer.destroy();
    }

    /** Calls `listener` with the user now and after every update, until the service stops. */
    subscribe(listener: (user: CurrentUser) => void): void {
        const notifyListener = (): void => {
            const user = this.context.queryClient.getQueryData<CurrentUser>(currentUserQueryKey);
            if (user !== undefined) {
                listener(user);
            }
        };
        this.observer.subscribe(notifyListener);
        notifyListener();
    }
}
