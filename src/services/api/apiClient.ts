import createClient, {type Client} from 'openapi-fetch';

import type {paths} from '../../definitions/api';
import {ApiError, type ApiErrorBody} from '../../entities/ApiError';
import {fetchWithTimeout} from './fetchWithTimeout';

export type ApiClient = Client<paths>;

interface Credentials {
    getToken(): string | null;
    /** Called when the server rejects the token that `getToken` currently returns. */
    onUnauthorized(error: ApiError): void;
}

async function readApiError(response: Response): Promise<ApiError> {
    const {status: statusCode, headers} = response;
    // The response to a HEAD request and a proxy's error page have no JSON body.
    const body: Partial<ApiErrorBody> | null = await response.json().catch(() => null);
    const message = body?.message ?? `request failed with status ${statusCode}`;
    return new ApiError(body?.code ?? 'unexpected_response', message, {statusCode, headers, details: body?.details});
}

/** Creates a typed client whose calls reject with an `ApiError` unless the response status is 2xx. */
export function createApiClient(baseUrl: string, credentials?: Credentials): ApiClient {
    const client = createClient<paths>({baseUrl, fetch: request => fetchWithTimeout(request)});
    client.use({
        onRequest({request}) {
            const token = credentials?.getToken();
            if (token) {
                request.headers.set('Authorization', `Bearer ${token}`);
            }
        },
        async onResponse({request, response}) {
            if (response.ok) {
                return;
            }
            const error = await readApiError(response);
            // A late response to an earlier token must not end the current session.
            const hasCurrentToken = request.headers.get('Authorization') === `Bearer ${credentials?.getToken()}`;
            if (response.status === 401 && hasCurrentToken) {
                credentials?.onUnauthorized(error);
            }
            throw error;
        },
    });
    return client;
}

/** Resolves to the response body of an `ApiClient` call. */
export async function unwrapData<Data>(call: Promise<{data?: Data; response: Response}>): Promise<Data> {
    const {data, response} = await call;
    if (data === undefined) {
        throw new ApiError('unexpected_response', `response of ${response.url} has no body`);
    }
    return data;
}
