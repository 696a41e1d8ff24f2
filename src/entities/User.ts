import type {RequestBody, Schemas} from './ApiTypes';

export type UserSummary = Schemas['UserSummary'];
export type CurrentUser = Schemas['Me'];
export type CurrentUserChanges = RequestBody<'/me', 'patch'>;

/** A suspended user has the privileges of a member, as on the server. */
export function getEffectiveRole({role, status}: CurrentUser): CurrentUser['role'] {
    return status === 'active' ? role : 'member';
}
