import {USER_ROLES, type UserRole} from '../users/user.entity.js';

/** A moderator suspends members, and an admin also moderators. */
export function canSuspend(actorRole: UserRole, targetRole: UserRole): boolean {
    return USER_ROLES.indexOf(actorRole) > USER_ROLES.indexOf(targetRole);
}
