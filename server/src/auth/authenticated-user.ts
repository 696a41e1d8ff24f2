import type {FastifyRequest} from 'fastify';
import {ApiException} from '../common/api-error.js';
import {type User, USER_ROLES, type UserRole} from '../users/user.entity.js';

export interface AuthenticatedUser extends Pick<
    User,
    'id' | 'displayName' | 'role' | 'status' | 'suspensionReason' | 'cityId' | 'regionId'
> {
    sessionId: string;
}

export interface AuthenticatedRequest extends FastifyRequest {
    /** Absent on public routes. */
    user?: AuthenticatedUser;
}

/** An admin has every privilege of a moderator. A suspended user has those of a member. */
export function hasRole(user: Pick<User, 'role' | 'status'>, minimumRole: UserRole): boolean {
    const effectiveRole = user.status === 'active' ? user.role : 'member';
    return USER_ROLES.indexOf(effectiveRole) >= USER_ROLES.indexOf(minimumRole);
}

export function assertNotSuspended(user: AuthenticatedUser): void {
    if (user.status === 'suspended') {
        throw new ApiException('account_suspended', `user ${user.id} is suspended`, {
            reason: user.suspensionReason ?? '',
        });
    }
}

export function assertHasProfile(user: AuthenticatedUser): void {
    if (user.displayName === null) {
        throw new ApiException('profile_incomplete', `user ${user.id} has no displayName`);
    }
}

export function assertHasLocation(
    user: AuthenticatedUser,
): asserts user is AuthenticatedUser & {cityId: number; regionId: string} {
    if (user.cityId === null || user.regionId === null) {
        throw new ApiException('location_required', `user ${user.id} has no cityId`);
    }
}
