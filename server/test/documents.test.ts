import {describe, expect, it} from 'vitest';
import {setUpTestServer} from './support/test-server.js';

const server = setUpTestServer();

describe('the public documents', () => {
    it.each(['/community-rules', '/privacy', '/support'])('%s is a web page with the support contact', async path => {
        const {headers, body} = await server.getClient().get(path);

        expect(headers.get('content-type')).toContain('text/html');
        expect(body).toMatch(/href="mailto:[^"]+@/);
    });
});
