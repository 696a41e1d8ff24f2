import {ApiClient} from './api-client.js';
import type {TestServer} from './test-server.js';

export async function requestEmailCode(server: TestServer, email: string, url = server.url) {
    await new ApiClient(url).post('/auth/email-codes', {email});
    return server.mail.findLatestCode()!.code;
}

/** Signs in with an emailed code at the instance of `url`, and returns a client with the new token. */
export async function signInByEmail(server: TestServer, email: string, url = server.url) {
    const code = await requestEmailCode(server, email, url);
    const {body} = await new ApiClient(url).post('/auth/sessions', {email, code});
    return new ApiClient(url, body.token);
}
