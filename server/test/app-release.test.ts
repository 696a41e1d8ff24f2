import {expect, it} from 'vitest';
import {setUpTestServer} from './support/test-server.js';

const server = setUpTestServer({IOS_STORE_URL: 'https://store.example/cloche', MINIMUM_SUGGESTED_VERSION: '1.10.0'});

it('publishes the suggested version and store links from the configuration', async () => {
    expect((await server.getClient().get('/app-release')).body).toMatchObject({
        minimumSuggestedVersion: '1.10.0',
        iosStoreUrl: 'https://store.example/cloche',
        androidStoreUrl: null,
    });
});
