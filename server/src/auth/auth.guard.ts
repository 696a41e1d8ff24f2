import {type CanActivate, type ExecutionContext, Injectable} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {ApiException} from '../common/api-error.js';
import type {UserRole} from '../users/user.entity.js';
import {ACCESS_METADATA} from './access.decorators.js';
import {assertHasProfile, assertNotSuspended, type AuthenticatedRequest, hasRole} from './authenticated-user.js';
import {SessionsService} from './sessions.service.js';

/** Denies by default. Loads the user on every request, so that sign-out, suspension and deletion apply at once. */
@Injectable()
export class AuthGuard implements CanActivate {
    constructor(
        private readonly reflector: Reflector,
        private readonly sessionsService: SessionsService,
    ) {}

    async canActivate(context: ExecutionContext): Promise<boolean> {
        const targets = [context.getHandler(), context.getClass()];
        if (this.reflector.getAllAndOverride(ACCESS_METADATA.isPublic, targets)) {
            return true;
        }
        const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
        const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
        const user = await this.sessionsService.authenticateToken(token);

        const minimumRole = this.reflector.getAllAndOverride<UserRole | undefined>(
            ACCESS_METADATA.minimumRole,
            targets,
        );
        if (minimumRole && !hasRole(user, minimumRole)) {
            throw new ApiException('forbidden', `the route requires role ${minimumRole}`);
        }
        if (this.reflector.getAllAndOverride(ACCESS_METADATA.rejectsSuspended, targets)) {
            assertNotSuspended(user);
        }
        if (this.reflector.getAllAndOverride(ACCESS_METADATA.requiresProfile, targets)) {
            assertHasProfile(user);
        }
        request.user = user;
        return true;
    }
}
