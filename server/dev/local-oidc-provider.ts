import type {IncomingMessage} from 'node:http';
import {type MutableToken, OAuth2Server} from 'oauth2-mock-server';

const DEFAULT_CLAIMS = {sub: 'social-cook', email: 'social@cloche.test', email_verified: true};

/** An OpenID Connect provider on loopback that approves every sign-in with `claims`. */
export class LocalOidcProvider {
    claims: Record<string, unknown> = DEFAULT_CLAIMS;
    lastTokenRequestBody: unknown;
    private readonly server = new OAuth2Server();

    /** Returns the issuer URL. */
    async start(): Promise<string> {
        await this.server.issuer.keys.generate('RS256');
        this.server.service.on(
            'beforeTokenSigning',
            (token: MutableToken, request: IncomingMessage & {body: unknown}) => {
                Object.assign(token.payload, this.claims);
                this.lastTokenRequestBody = request.body;
            },
        );
        await this.server.start(0, '127.0.0.1');
        this.server.issuer.url = `http://127.0.0.1:${this.server.address().port}`;
        return this.server.issuer.url;
    }

    stop(): Promise<void> {
        return this.server.stop();
    }

    overrideClaims(overrides: Record<string, unknown>): void {
        this.claims = {...DEFAULT_CLAIMS, ...overrides};
    }
}
