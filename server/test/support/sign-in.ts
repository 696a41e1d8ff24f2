import type {TestServer} from './test-server.js';

export async function requestEmailCode(server: TestServer, email: string) {
    await server.getClient().post('/auth/email-codes', {email});
    return server.mail.findLatestCode()!.code;
}

/** Signs in with an emailed code, and returns a client with the new token. */
export async function signInByEmail(server: TestServer, email: string) {
    const {body} = await server
        .getClient()
        .post('/auth/sessions', {email, code: await requestEmailCode(server, email)});
    return server.getClient(body);
}
