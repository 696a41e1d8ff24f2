import {beforeEach, expect, it, onTestFinished} from 'vitest';
import {ApiClient} from '../support/api-client.js';
import {connectSocket} from '../support/socket-client.js';
import {setUpTestServer} from '../support/test-server.js';
import {startTcpProxy} from './tcp-proxy.js';

const server = setUpTestServer({LOG_LEVEL: 'silent'});

let proxy: Awaited<ReturnType<typeof startTcpProxy>>;
let instance: Awaited<ReturnType<typeof server.startInstance>>;
let user;

beforeEach(async () => {
    proxy = await startTcpProxy(server.variables.DATABASE_URL);
    instance = await server.startInstance({DATABASE_URL: proxy.url});
    onTestFinished(() => instance.app.close());
    user = await server.factories.createUser();
});

it.each(['/health', '/me'])('answers GET %s with 503 until the database is back', async path => {
    const api = new ApiClient(instance.url, user.token);
    await api.get(path);

    proxy.startOutage();
    const bodies = [(await api.get(path)).body, (await api.get(path)).body];
    proxy.endOutage();

    expect(bodies.map(({code}) => code)).toEqual(['service_unavailable', 'service_unavailable']);
    await expect.poll(async () => (await api.get(path)).status).toBe(200);
});

it('refuses a socket with 503, so that the app keeps its session', async () => {
    proxy.startOutage();

    await expect(connectSocket(instance, user)).rejects.toThrow('503');
});

it('tells an open socket to catch up after the outage, and delivers to it again', async () => {
    const socket = await connectSocket(instance, user);
    const senderSocket = await connectSocket(server, await server.factories.createUser());

    proxy.startOutage();
    await senderSocket.sendMessage(user, 'During the outage');
    proxy.endOutage();
    await socket.waitForFrames('sync', 2);
    await senderSocket.sendMessage(user, 'After the outage');

    const [{message}] = await socket.waitForFrames('message.new');
    expect(message).toMatchObject({body: 'After the outage', sequence: 2});
});
