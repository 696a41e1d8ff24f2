import {expect, it} from 'vitest';
import {setUpTestServer} from './support/test-server.js';

const server = setUpTestServer();

async function postRawBody(body, contentType = 'application/json') {
    const response = await fetch(`${server.url}/auth/email-codes`, {
        method: 'POST',
        headers: {'content-type': contentType},
        body,
    });
    return response.json();
}

it('returns not_found for an unknown route', async () => {
    expect((await server.getClient().get('/unknown')).body).toMatchObject({statusCode: 404, code: 'not_found'});
});

it('returns invalid_request for malformed JSON', async () => {
    expect(await postRawBody('{"email":')).toMatchObject({statusCode: 400, code: 'invalid_request'});
});

it('returns payload_too_large for a JSON body above 64 kB', async () => {
    const body = JSON.stringify({email: 'a'.repeat(70_000)});

    expect(await postRawBody(body)).toMatchObject({statusCode: 413, code: 'payload_too_large'});
});

it('returns unsupported_media_type for an unknown content type', async () => {
    expect(await postRawBody('<email/>', 'application/xml')).toMatchObject({
        statusCode: 415,
        code: 'unsupported_media_type',
    });
});

it.each([
    ['an invalid percent-encoding', '/dishes/%zz'],
    ['a path parameter above 100 characters', `/dishes/${'a'.repeat(200)}`],
    ['a URL above the header limit', `/discover/search?q=${'a'.repeat(20_000)}`],
])('returns invalid_request for %s', async (_, path) => {
    expect((await server.getClient().get(path)).body).toMatchObject({statusCode: 400, code: 'invalid_request'});
});
