import {createApiClient, unwrapData} from '../../../src/services/api/apiClient';

export interface EmailCode {
    email: string;
    code: string;
}

/** Reads the development server's mail catcher. Resolves to null if no code has been sent. */
export async function fetchLatestCode(email?: string): Promise<EmailCode | null> {
    const query = email === undefined ? '' : `?${new URLSearchParams({email})}`;
    const response = await fetch(`${__CONTROL_URL__}/codes/latest${query}`);
    return response.ok ? response.json() : null;
}

/** Signs in as the app does, with the code taken from the mail catcher. */
export async function requestSessionToken(email: string): Promise<string> {
    const api = createApiClient(__API_URL__);
    await api.POST('/auth/email-codes', {body: {email}});
    const credentials = await fetchLatestCode(email);
    if (credentials === null) {
        throw new Error(`the mail catcher has no code for ${email}`);
    }
    const {token} = await unwrapData(api.POST('/auth/sessions', {body: credentials}));
    return token;
}
