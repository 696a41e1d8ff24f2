import type {CurrentUser} from '../../src/entities/User';
import {type ApiClient, createApiClient} from '../../src/services/api/apiClient';

export interface TestUser {
    id: string;
    email: string;
    displayName: string;
    token: string;
    /** Calls the real API as this user. A call rejects with an `ApiError` unless its status is 2xx. */
    api: ApiClient;
}

/** A null `displayName` creates a user who has not set up a profile. */
type UserOverrides = Partial<Pick<CurrentUser, 'email' | 'displayName' | 'role' | 'cityId' | 'bio'>>;

interface DishOverrides {
    title?: string;
    story?: string;
    tags?: string[];
}

/** The client of the development server's control API. */
export class TestServer {
    readonly apiUrl = `http://127.0.0.1:${process.env.PORT}`;
    private readonly controlUrl = `http://127.0.0.1:${process.env.CONTROL_PORT}`;

    async createUser(overrides: UserOverrides = {}): Promise<TestUser> {
        const user = await this.sendRequest<Omit<TestUser, 'api'>>('/users', overrides);
        return {...user, api: this.createApi(user.token)};
    }

    createDish(owner: {id: string}, overrides: DishOverrides = {}): Promise<{id: string; title: string}> {
        return this.sendRequest('/dishes', {ownerId: owner.id, ...overrides});
    }

    async sendMessages(sender: {token: string}, recipient: {id: string}, bodies: string[]): Promise<void> {
        await this.sendRequest('/messages', {senderToken: sender.token, recipientId: recipient.id, bodies});
    }

    /** Starts another session of an existing user, such as a seeded one. */
    async createSession(email: string): Promise<Pick<TestUser, 'token' | 'api'>> {
        const {token} = await this.sendRequest<{token: string}>('/sessions', {email});
        return {token, api: this.createApi(token)};
    }

    async getLatestCode(email: string): Promise<string> {
        const {code} = await this.sendRequest<{code: string}>(`/codes/latest?${new URLSearchParams({email})}`);
        return code;
    }

    /** Sets the server's clock, which keeps running from there. The browser's clock is `page.clock`. */
    async setClock(now: Date): Promise<void> {
        await this.sendRequest('/clock', {now: now.toISOString()});
    }

    async runJob(name: string, data?: object): Promise<void> {
        await this.sendRequest('/jobs/run', {name, data});
    }

    async resetState(): Promise<void> {
        await this.sendRequest('/reset', {});
    }

    private createApi(token: string): ApiClient {
        return createApiClient(this.apiUrl, {getToken: () => token, onUnauthorized: () => undefined});
    }

    /** Sends a POST request if there is a `body`, and a GET request otherwise. */
    private async sendRequest<Result>(path: string, body?: object): Promise<Result> {
        const response = await fetch(
            this.controlUrl + path,
            body && {method: 'POST', headers: {'Content-Type': 'application/json'}, body: JSON.stringify(body)},
        );
        const text = await response.text();
        if (!response.ok) {
            throw new Error(`control request ${path} failed with status ${response.status}: ${text}`);
        }
        return JSON.parse(text || 'null');
    }
}
