import type {components, paths} from '../definitions/api';

export type UserSummary = components['schemas']['UserSummary'];
export type CurrentUser = components['schemas']['Me'];
export type CurrentUserChanges = paths['/me']['patch']['requestBody']['content']['application/json'];
