import type {QueryObserverOptions} from '@tanstack/react-query';

import type {CurrentUser} from '../../entities/User';
import {type ApiClient, unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';

/** Many components read the user; this keeps each newly mounted one from refetching it. */
const STALE_TIME_MS = 5_000;

export function createCurrentUserQuery(api: ApiClient): QueryObserverOptions<CurrentUser> {
    return {queryKey: queryKeys.currentUser, queryFn: () => unwrapData(api.GET('/me')), staleTime: STALE_TIME_MS};
}
