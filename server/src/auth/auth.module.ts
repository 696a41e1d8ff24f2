import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {UsersModule} from '../users/users.module.js';
import {AuthController} from './auth.controller.js';
import {AuthGuard} from './auth.guard.js';
import {EmailCodesRepository} from './email-codes.repository.js';
import {EmailCodesService} from './email-codes.service.js';
import {Mailer} from './mailer.js';
import {SessionsRepository} from './sessions.repository.js';
import {SessionsService} from './sessions.service.js';

@Module({
    imports: [UsersModule],
    controllers: [AuthController],
    providers: [
        {provide: APP_GUARD, useClass: AuthGuard},
        EmailCodesRepository,
        EmailCodesService,
        Mailer,
        SessionsRepository,
        SessionsService,
    ],
    exports: [EmailCodesService, SessionsService],
})
export class AuthModule {}
