import {applyDecorators, createParamDecorator, type ExecutionContext, SetMetadata} from '@nestjs/common';
import {ApiSecurity} from '@nestjs/swagger';
import type {UserRole} from '../users/user.entity.js';
import type {AuthenticatedRequest} from './authenticated-user.js';

// A route without any of these decorators admits every signed-in user.

export const ACCESS_METADATA = {
    isPublic: 'access:isPublic',
    minimumRole: 'access:minimumRole',
    rejectsSuspended: 'access:rejectsSuspended',
    requiresProfile: 'access:requiresProfile',
};

export function Public(): MethodDecorator & ClassDecorator {
    return applyDecorators(SetMetadata(ACCESS_METADATA.isPublic, true), ApiSecurity({}));
}

export function RequireRole(minimumRole: UserRole): MethodDecorator & ClassDecorator {
    return SetMetadata(ACCESS_METADATA.minimumRole, minimumRole);
}

export function RejectSuspended(): MethodDecorator & ClassDecorator {
    return SetMetadata(ACCESS_METADATA.rejectsSuspended, true);
}

/** For actions that show the user's name to others. */
export function RequireProfile(): MethodDecorator & ClassDecorator {
    return SetMetadata(ACCESS_METADATA.requiresProfile, true);
}

export const CurrentUser = createParamDecorator(
    (_data: unknown, context: ExecutionContext) => context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);
