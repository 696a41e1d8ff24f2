import type {QueryObserverOptions} from '@tanstack/react-query';

import type {CurrentUser} from '../../entities/User';
import {type ApiClient, unwrapData} from '../api/apiClient';

export const currentUserQueryKey = ['currentUser'];

/** Many components read the user; this keeps each newly mounted one from refetching it. */
const STALE_TIME_MS = 5_000;

export function createCurrentUserQuery(api: ApiClient): QueryObserverOptions<CurrentUser> {
    return {queryKey: currentUserQueryKey, queryFn: () => unwrapData(api.GET('/me')), staleTime: STALE_TIME_MS};
}
