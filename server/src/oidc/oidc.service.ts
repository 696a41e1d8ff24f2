import {randomBytes} from 'node:crypto';
import {Injectable, Logger, type OnModuleInit} from '@nestjs/common';
import * as openid from 'openid-client';
import {emailSchema, type SessionToken} from '../auth/auth.schemas.js';
import {SessionsService} from '../auth/sessions.service.js';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {calculateKeyedHash} from '../common/keyed-hash.js';
import {addMilliseconds, MINUTE_MS} from '../common/time.js';
import {Config} from '../config/config.js';
import type {OidcProvider} from '../config/oidc-provider.schemas.js';
import {Jobs} from '../jobs/jobs.js';
import {UsersService} from '../users/users.service.js';
import type {OidcFlow} from './oidc-flow.entity.js';
import {OidcRepository} from './oidc.repository.js';
import type {AuthorizationQuery, CallbackParameters, GrantExchange, SignInProviders} from './oidc.schemas.js';
import {RelyingParty} from './relying-party.js';

const FLOW_LIFETIME_MS = 15 * MINUTE_MS;
const GRANT_LIFETIME_MS = 2 * MINUTE_MS;
/** The standard code, and Apple's. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

type AppResult = {code: string} | {error: 'access_denied' | 'server_error'};

function buildAppRedirectUrl(flow: OidcFlow, result: AppResult): string {
    const url = new URL(flow.appRedirectUri);
    url.search = new URLSearchParams({...result, state: flow.appState}).toString();
    return url.href;
}

/** Toward the app, the server acts as an authorization server with PKCE. Toward the provider, it is the client. */
@Injectable()
export class OidcService implements OnModuleInit {
    private readonly logger = new Logger(OidcService.name);

    constructor(
        private readonly config: Config,
        private readonly clock: Clock,
        private readonly jobs: Jobs,
        private readonly relyingParty: RelyingParty,
        private readonly sessionsService: SessionsService,
        private readonly usersService: UsersService,
        private readonly oidcRepository: OidcRepository,
    ) {}

    onModuleInit(): void {
        this.jobs.registerJob({
            name: 'delete-expired-oidc-flows',
            cron: '17 * * * *',
            handle: () => this.oidcRepository.deleteExpiredRows(this.clock.getNow()),
        });
    }

    listProviders(): SignInProviders {
        const {OIDC_PROVIDERS, PUBLIC_URL} = this.config.env;
        return {
            items: OIDC_PROVIDERS.map(({id, name}) => ({
                id,
                name,
                authorizationUrl: `${PUBLIC_URL}/auth/providers/${id}/authorization`,
            })),
        };
    }

    /** Returns the URL to redirect the browser to. */
    async startFlow(providerId: string, query: AuthorizationQuery): Promise<string> {
        const provider = this.getProvider(providerId);
        if (!this.config.env.APP_REDIRECT_URIS.includes(query.redirect_uri)) {
            throw new ApiException('invalid_request', 'redirect_uri is not in APP_REDIRECT_URIS');
        }
        const flow: OidcFlow = {
            providerId,
            state: openid.randomState(),
            nonce: openid.randomNonce(),
            codeVerifier: openid.randomPKCECodeVerifier(),
            appRedirectUri: query.redirect_uri,
            appState: query.state,
            appCodeChallenge: query.code_challenge,
            expiresAt: addMilliseconds(this.clock.getNow(), FLOW_LIFETIME_MS),
        };
        await this.oidcRepository.insertFlow(flow);
        try {
            return (await this.relyingParty.buildAuthorizationUrl(provider, flow)).href;
        } catch (error) {
            return this.handleProviderFailure(flow, error as Error);
        }
    }

    /** Returns the app's redirect URL, with a single-use code or an error. */
    async finishFlow(providerId: string, parameters: CallbackParameters): Promise<string> {
        const provider = this.getProvider(providerId);
        const flow = await this.oidcRepository.consumeFlow(provider.id, parameters.state, this.clock.getNow());
        if (!flow) {
            throw new ApiException('invalid_request', 'state is unknown, expired or already used');
        }
        if (parameters.error && CANCELLATION_ERRORS.includes(parameters.error)) {
            return buildAppRedirectUrl(flow, {error: 'access_denied'});
        }
        try {
            const userId = await this.findOrCreateUser(
                await this.relyingParty.verifyCallback(provider, flow, parameters),
            );
            return buildAppRedirectUrl(flow, {code: await this.createGrant(userId, flow)});
        } catch (error) {
            return this.handleProviderFailure(flow, error as Error);
        }
    }

    async exchangeGrant({code, codeVerifier}: GrantExchange): Promise<SessionToken> {
        const grant = await this.oidcRepository.consumeGrant(this.hashGrantCode(code), this.clock.getNow());
        if (!grant || grant.appCodeChallenge !== (await openid.calculatePKCECodeChallenge(codeVerifier))) {
            throw new ApiException(
                'invalid_request',
                'code is unknown, expired or used, or codeVerifier does not match',
            );
        }
        return this.sessionsService.startSession(grant.userId);
    }

    private getProvider(providerId: string): OidcProvider {
        const provider = this.config.env.OIDC_PROVIDERS.find(({id}) => id === providerId);
        if (!provider) {
            throw new ApiException('not_found', `provider ${providerId} is not in OIDC_PROVIDERS`);
        }
        return provider;
    }

    private async findOrCreateUser({iss, sub, email, email_verified}: openid.IDToken): Promise<string> {
        const linkedUserId = await this.oidcRepository.findLinkedUserId(iss, sub);
        if (linkedUserId) {
            return linkedUserId;
        }
        // Apple sends the claim as a string.
        if (email_verified !== true && email_verified !== 'true') {
            throw new Error('the ID token has no verified email');
        }
        const userId = await this.usersService.findOrCreateUser(emailSchema.parse(email));
        await this.oidcRepository.linkIdentity({issuer: iss, subject: sub, userId});
        return userId;
    }

    private async createGrant(userId: string, {appCodeChallenge}: OidcFlow): Promise<string> {
        const code = randomBytes(32).toString('base64url');
        const expiresAt = addMilliseconds(this.clock.getNow(), GRANT_LIFETIME_MS);
        await this.oidcRepository.insertGrant({
            codeHash: this.hashGrantCode(code),
            userId,
            appCodeChallenge,
            expiresAt,
        });
        return code;
    }

    private hashGrantCode(code: string): string {
        return calculateKeyedHash(this.config.env.JWT_SECRET, 'oidc-grant', code);
    }

    private handleProviderFailure(flow: OidcFlow, {message, cause}: Error): string {
        // Only the messages: the error's other properties can hold the provider's tokens.
        const causeMessage = cause instanceof Error ? cause.message : undefined;
        this.logger.warn({providerId: flow.providerId, causeMessage}, message);
        return buildAppRedirectUrl(flow, {error: 'server_error'});
    }
}
