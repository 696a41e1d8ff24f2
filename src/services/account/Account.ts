import {focusManager, onlineManager, type QueryClient} from '@tanstack/react-query';

import type {ApiError} from '../../entities/ApiError';
import type {Platform} from '../../platform/Platform';
import {type ApiClient, createApiClient, unwrapData} from '../api/apiClient';
import {createQueryClient} from '../query/queryClient';
import {QUERY_CACHE_KEY, startQueryPersistence} from '../query/queryPersistence';
import {isRenewalDue, readUserId, SESSION_TOKEN_KEY} from '../session/sessionToken';
import type {AccountContext, AccountService} from './AccountContext';
import {type AccountServices, createAccountServices} from './AccountServices';
import {AccountStorage} from './AccountStorage';

/** Everything that belongs to one signed-in user. Nothing in it is shared with the next user of the device. */
export class Account implements AccountContext {
    readonly userId: string;
    readonly api: ApiClient;
    readonly queryClient: QueryClient = createQueryClient();
    readonly storage: AccountStorage;
    readonly services: AccountServices;
    private token: string | null;
    private readonly cleanups: (() => void)[] = [];

    constructor(
        readonly platform: Platform,
        token: string,
        onUnauthorized: (error: ApiError) => void,
    ) {
        this.token = token;
        this.userId = readUserId(token);
        this.api = createApiClient(platform.configuration.apiUrl, {getToken: this.getToken, onUnauthorized});
        this.storage = new AccountStorage(platform.keyValueStorage, this.userId);
        this.services = createAccountServices(this);
    }

    readonly getToken = (): string | null => this.token;

    async start(): Promise<void> {
        this.cleanups.push(
            await startQueryPersistence(this.queryClient, this.storage),
            focusManager.subscribe(this.renewTokenIfDue),
            onlineManager.subscribe(this.renewTokenIfDue),
        );
        for (const service of this.listServices()) {
            await service.start();
            this.cleanups.push(() => service.stop());
        }
        void this.renewTokenIfDue(true);
    }

    /** Stops all activity. Drafts and unsent messages stay on the device for this user's next sign-in. */
    async stop(): Promise<void> {
        this.token = null;
        this.cleanups.splice(0).forEach(runCleanup => runCleanup());
        this.storage.close();
        await this.storage.removeItem(QUERY_CACHE_KEY);
    }

    async clearDeviceData(): Promise<void> {
        await Promise.all(this.listServices().map(service => service.clear?.()));
        await this.storage.clear();
    }

    private listServices(): AccountService[] {
        return Object.values({...this.services});
    }

    private readonly renewTokenIfDue = async (isActive: boolean): Promise<void> => {
        if (!isActive || this.token === null || !isRenewalDue(this.token)) {
            return;
        }
        try {
            const {token} = await unwrapData(this.api.POST('/auth/sessions/renewal'));
            if (this.token !== null) {
                this.token = token;
                await this.platform.secureStorage.setSecret(SESSION_TOKEN_KEY, token);
            }
        } catch {
            // The current token is still valid, and the next reconnection or foreground event tries again.
        }
    };
}
