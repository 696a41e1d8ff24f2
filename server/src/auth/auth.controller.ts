import {Body, Controller, Delete, Post} from '@nestjs/common';
import {RespondEmpty, RespondWith} from '../common/http.decorators.js';
import {RateLimit} from '../rate-limits/rate-limit.guard.js';
import {CurrentUser, Public} from './access.decorators.js';
import {
    type EmailCodeRequest,
    emailCodeRequestSchema,
    type EmailCredentials,
    emailCredentialsSchema,
    type SessionToken,
    sessionTokenSchema,
} from './auth.schemas.js';
import type {AuthenticatedUser} from './authenticated-user.js';
import {EMAIL_CODES_PER_IP_ADDRESS, EmailCodesService} from './email-codes.service.js';
import {SessionsService} from './sessions.service.js';

@Controller('auth')
export class AuthController {
    constructor(
        private readonly emailCodesService: EmailCodesService,
        private readonly sessionsService: SessionsService,
    ) {}

    @Post('email-codes')
    @Public()
    @RateLimit(EMAIL_CODES_PER_IP_ADDRESS)
    @RespondEmpty(202)
    sendEmailCode(@Body({schema: emailCodeRequestSchema}) {email}: EmailCodeRequest): Promise<void> {
        return this.emailCodesService.sendCode(email);
    }

    @Post('sessions')
    @Public()
    @RespondWith(sessionTokenSchema, 201)
    signIn(@Body({schema: emailCredentialsSchema}) credentials: EmailCredentials): Promise<SessionToken> {
        return this.sessionsService.signInWithEmailCode(credentials);
    }

    @Post('sessions/renewal')
    @RespondWith(sessionTokenSchema)
    renewSession(@CurrentUser() user: AuthenticatedUser): Promise<SessionToken> {
        return this.sessionsService.renewSession(user);
    }

    @Delete('sessions/current')
    @RespondEmpty()
    signOut(@CurrentUser() user: AuthenticatedUser): Promise<void> {
        return this.sessionsService.endSession(user);
    }
}
