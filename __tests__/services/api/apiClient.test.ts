import {createApiClient, unwrapData} from '../../../src/services/api/apiClient';
import {createTestUser} from '../../support/factories';
import {FakeApi} from '../../support/FakeApi';

let api: FakeApi;

function createClient(getToken = () => 'token-1') {
    const onUnauthorized = jest.fn();
    return {client: createApiClient('https://api.example.com', {getToken, onUnauthorized}), onUnauthorized};
}

function waitForAbort({signal}: Request) {
    return new Promise<Response>((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
}

beforeEach(() => {
    api = new FakeApi();
});

afterEach(() => {
    jest.useRealTimers();
});

test('resolves to the response body', async () => {
    api.setResponse('GET /me', createTestUser());

    await expect(unwrapData(createClient().client.GET('/me'))).resolves.toEqual(createTestUser());
});

test('sends the token as a bearer header', async () => {
    api.setResponse('GET /me', createTestUser());

    await createClient().client.GET('/me');

    expect(api.getRequests('GET /me')[0].headers.get('Authorization')).toBe('Bearer token-1');
});

test("rejects with the server's error code and details", async () => {
    api.setError('GET /me', 400, 'invalid_request', {fields: {bio: 'too_long'}});

    await expect(createClient().client.GET('/me')).rejects.toMatchObject({
        statusCode: 400,
        code: 'invalid_request',
        details: {fields: {bio: 'too_long'}},
    });
});

test('rejects with unexpected_response when an error body is not JSON', async () => {
    api.setHandler('GET /me', () => new Response('<h1>Bad Gateway</h1>', {status: 502}));

    await expect(createClient().client.GET('/me')).rejects.toMatchObject({code: 'unexpected_response'});
});

test('rejects with network_unavailable when the server is unreachable', async () => {
    await expect(createClient().client.GET('/me')).rejects.toMatchObject({code: 'network_unavailable'});
});

test('rejects with request_timeout after 15 seconds, and not before', async () => {
    jest.useFakeTimers();
    api.setHandler('GET /me', waitForAbort);
    const onError = jest.fn();

    createClient().client.GET('/me').catch(onError);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({code: 'request_timeout'}));
});

test("aborts the request when the caller's signal aborts", async () => {
    const controller = new AbortController();
    api.setHandler('GET /me', request => {
        const response = waitForAbort(request);
        controller.abort();
        return response;
    });

    await expect(createClient().client.GET('/me', {signal: controller.signal})).rejects.toThrow('aborted');
});

test('reports a 401 for the current token', async () => {
    api.setError('GET /me', 401, 'unauthenticated');
    const {client, onUnauthorized} = createClient();

    await client.GET('/me').catch(() => undefined);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for a token that has since been replaced', async () => {
    api.setError('GET /me', 401, 'unauthenticated');
    const {client, onUnauthorized} = createClient(jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2'));

    await client.GET('/me').catch(() => undefined);

    expect(onUnauthorized).not.toHaveBeenCalled();
});
