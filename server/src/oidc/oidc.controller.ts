import {Body, Controller, Get, type HttpRedirectResponse, Param, Post, Query, Redirect} from '@nestjs/common';
import {ApiConsumes} from '@nestjs/swagger';
import {Public} from '../auth/access.decorators.js';
import {type SessionToken, sessionTokenSchema} from '../auth/auth.schemas.js';
import {FORM_CONTENT_TYPE, RespondEmpty, RespondWith} from '../common/http.decorators.js';
import {RateLimit} from '../rate-limits/rate-limit.guard.js';
import {
    type AuthorizationQuery,
    authorizationQuerySchema,
    type CallbackParameters,
    callbackParametersSchema,
    type GrantExchange,
    grantExchangeSchema,
    providerIdSchema,
    type SignInProviders,
    signInProvidersSchema,
} from './oidc.schemas.js';
import {OidcService} from './oidc.service.js';

const SEE_OTHER = 303;

@Controller('auth')
@Public()
export class OidcController {
    constructor(private readonly oidcService: OidcService) {}

    @Get('providers')
    @RespondWith(signInProvidersSchema)
    listProviders(): SignInProviders {
        return this.oidcService.listProviders();
    }

    @Get('providers/:id/authorization')
    @RateLimit({name: 'oidc-flows', maxRequestCount: 100, windowSeconds: 3600})
    @Redirect()
    @RespondEmpty(SEE_OTHER)
    async startFlow(
        @Param('id', {schema: providerIdSchema}) providerId: string,
        @Query({schema: authorizationQuerySchema}) query: AuthorizationQuery,
    ): Promise<HttpRedirectResponse> {
        return {statusCode: SEE_OTHER, url: await this.oidcService.startFlow(providerId, query)};
    }

    @Get('providers/:id/callback')
    @Redirect()
    @RespondEmpty(SEE_OTHER)
    async receiveQueryCallback(
        @Param('id', {schema: providerIdSchema}) providerId: string,
        @Query({schema: callbackParametersSchema}) parameters: CallbackParameters,
    ): Promise<HttpRedirectResponse> {
        return {statusCode: SEE_OTHER, url: await this.oidcService.finishFlow(providerId, parameters)};
    }

    @Post('providers/:id/callback')
    @ApiConsumes(FORM_CONTENT_TYPE)
    @Redirect()
    @RespondEmpty(SEE_OTHER)
    async receiveFormPostCallback(
        @Param('id', {schema: providerIdSchema}) providerId: string,
        @Body({schema: callbackParametersSchema}) parameters: CallbackParameters,
    ): Promise<HttpRedirectResponse> {
        return {statusCode: SEE_OTHER, url: await this.oidcService.finishFlow(providerId, parameters)};
    }

    @Post('provider-sessions')
    @RespondWith(sessionTokenSchema, 201)
    exchangeGrant(@Body({schema: grantExchangeSchema}) exchange: GrantExchange): Promise<SessionToken> {
        return this.oidcService.exchangeGrant(exchange);
    }
}
