import {createStore} from 'zustand/vanilla';

import {ApiError, hasErrorCode} from '../../entities/ApiError';
import type {Platform} from '../../platform/Platform';
import {Account} from '../account/Account';
import {isTokenUsable, SESSION_TOKEN_KEY} from './sessionToken';

export type SessionState =
    | {status: 'restoring' | 'signedOut'; account: null}
    | {status: 'restoreFailed'; account: null; error: unknown}
    | {status: 'profileRequired' | 'signedIn'; account: Account};

/** Owns the stored token and the lifetime of the signed-in `Account`. */
export class Session {
    readonly store = createStore<SessionState>(() => ({status: 'restoring', account: null}));

    constructor(private readonly platform: Platform) {}

    /** Resumes the stored session. It needs the network only if the user is not stored on the device. */
    async restore(): Promise<void> {
        this.store.setState({status: 'restoring', account: null}, true);
        try {
            const token = await this.platform.secureStorage.getSecret(SESSION_TOKEN_KEY);
            if (token !== null && isTokenUsable(token)) {
                await this.openAccount(token);
            } else {
                await this.discardToken();
            }
        } catch (error) {
            if (hasErrorCode(error, 'unauthenticated')) {
                await this.discardToken();
            } else {
                this.store.setState({status: 'restoreFailed', account: null, error}, true);
            }
        }
    }

    /** Starts a session with a token from the server. The token is stored first, because a sign-in code works once. */
    async signIn(token: string): Promise<void> {
        await this.platform.secureStorage.setSecret(SESSION_TOKEN_KEY, token);
        await this.restore();
    }

    /** Removes the account's data from the device. It also works offline, where the server is not told. */
    async signOut(): Promise<void> {
        const {account} = this.store.getState();
        if (account === null) {
            return;
        }
        const headers = {Authorization: `Bearer ${account.getToken()}`};
        await this.closeAccount(account);
        await Promise.all([
            account.clearDeviceData(),
            account.api.DELETE('/auth/sessions/current', {headers}).catch(() => undefined),
        ]);
    }

    private async openAccount(token: string): Promise<void> {
        const account: Account = new Account(this.platform, token, error => this.handleRejectedToken(account, error));
        try {
            await account.start();
            // One service's first request can receive a 401 while the others are still starting.
            if (account.getToken() === null) {
                throw new ApiError('unauthenticated', `session of user ${account.userId} ended during startup`);
            }
        } catch (error) {
            await account.stop();
            throw error;
        }
        this.platform.crashReporter.setUserId(account.userId);
        account.services.currentUser.subscribe(user => {
            this.store.setState({status: user.displayName === null ? 'profileRequired' : 'signedIn', account}, true);
        });
    }

    /** Drafts wait for the user's next sign-in, unless the account was deleted, on this device or elsewhere. */
    private async handleRejectedToken(account: Account, {details}: ApiError): Promise<void> {
        await this.closeAccount(account);
        if (details?.isAccountDeleted) {
            await account.clearDeviceData();
        }
    }

    private async closeAccount(account: Account): Promise<void> {
        this.platform.crashReporter.setUserId(null);
        await Promise.all([account.stop(), this.discardToken()]);
    }

    private async discardToken(): Promise<void> {
        this.store.setState({status: 'signedOut', account: null}, true);
        await this.platform.secureStorage.removeSecret(SESSION_TOKEN_KEY);
    }
}
