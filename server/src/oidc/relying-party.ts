import {Injectable} from '@nestjs/common';
import jwt from 'jsonwebtoken';
import * as openid from 'openid-client';
import {Config} from '../config/config.js';
import type {OidcProvider} from '../config/oidc-provider.schemas.js';
import type {OidcFlow} from './oidc-flow.entity.js';
import type {CallbackParameters} from './oidc.schemas.js';

const PROVIDER_TIMEOUT_SECONDS = 10;

function getClientSecret({clientSecret, clientId, issuer}: OidcProvider): string {
    if (typeof clientSecret === 'string') {
        return clientSecret;
    }
    return jwt.sign({iss: clientSecret.teamId, sub: clientId, aud: issuer}, clientSecret.privateKey, {
        algorithm: 'ES256',
        keyid: clientSecret.keyId,
        expiresIn: '5m',
    });
}

/** The client of an OpenID Connect provider. */
@Injectable()
export class RelyingParty {
    constructor(private readonly config: Config) {}

    async buildAuthorizationUrl(provider: OidcProvider, flow: OidcFlow): Promise<URL> {
        return openid.buildAuthorizationUrl(await this.discoverProvider(provider), {
            redirect_uri: this.getCallbackUrl(provider).href,
            response_mode: provider.responseMode,
            scope: 'openid email',
            state: flow.state,
            nonce: flow.nonce,
            code_challenge: await openid.calculatePKCECodeChallenge(flow.codeVerifier),
            code_challenge_method: 'S256',
        });
    }

    /** Exchanges the provider's code, and checks the ID token's signature, issuer, audience, expiry and nonce. */
    async verifyCallback(
        provider: OidcProvider,
        flow: OidcFlow,
        parameters: CallbackParameters,
    ): Promise<openid.IDToken> {
        const callbackUrl = this.getCallbackUrl(provider);
        callbackUrl.search = new URLSearchParams(parameters).toString();
        const tokens = await openid.authorizationCodeGrant(await this.discoverProvider(provider), callbackUrl, {
            pkceCodeVerifier: flow.codeVerifier,
            expectedState: flow.state,
            expectedNonce: flow.nonce,
        });
        // `expectedNonce` makes the grant fail without an ID token.
        return tokens.claims()!;
    }

    private getCallbackUrl({id}: OidcProvider): URL {
        return new URL(`${this.config.env.PUBLIC_URL}/auth/providers/${id}/callback`);
    }

    private async discoverProvider(provider: OidcProvider): Promise<openid.Configuration> {
        const issuerUrl = new URL(provider.issuer);
        // The configuration admits http only for an issuer on loopback.
        const transportOptions = issuerUrl.protocol === 'http:' ? [openid.allowInsecureRequests] : [];
        return openid.discovery(issuerUrl, provider.clientId, getClientSecret(provider), undefined, {
            timeout: PROVIDER_TIMEOUT_SECONDS,
            execute: [openid.enableNonRepudiationChecks, ...transportOptions],
        });
    }
}
