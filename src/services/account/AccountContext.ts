import type {QueryClient} from '@tanstack/react-query';

import type {Platform} from '../../platform/Platform';
import type {ApiClient} from '../api/apiClient';
import type {AccountStorage} from './AccountStorage';

/** The dependencies of a per-account service. */
export interface AccountContext {
    platform: Platform;
    userId: string;
    api: ApiClient;
    queryClient: QueryClient;
    storage: AccountStorage;
    /** The current bearer token, or null after the session has ended. */
    getToken(): string | null;
}

export interface AccountService {
    /** Awaited before the first screen appears: read stored state here, but never wait for the network. */
    start(): void | Promise<void>;
    /** Called when the session ends, by sign-out or by expiry. */
    stop(): void;
    /** Called after `stop` at sign-out only. Deletes data that is not in `AccountContext.storage`, such as files. */
    clear?(): Promise<void>;
}
