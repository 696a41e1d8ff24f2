import {expect, it} from 'vitest';
import {setUpTestServer} from './support/test-server.js';

const server = setUpTestServer();

it('returns 200 when the database is reachable', async () => {
    expect(await server.getClient().get('/health')).toMatchObject({status: 200, body: {status: 'ok'}});
});
