import type {components, paths} from '../definitions/api';

export type UserSummary = components['schemas']['UserSummary'];
export type CurrentUser = components['schemas']['Me'];
export type CurrentUserChanges = paths['/me']['patch']['requestBody']['content']['application/json'];

/** A suspended user has the privileges of a member, as on the server. */
export function getEffectiveRole({role, status}: CurrentUser): CurrentUser['role'] {
    return status === 'active' ? role : 'member';
}
