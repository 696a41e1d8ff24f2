import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {AppRelease} from '../../entities/AppRelease';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {useApi} from '../ServicesContext';

const STALE_TIME_MS = 60 * 60 * 1000;

export function useAppRelease(): UseQueryResult<AppRelease> {
    const api = useApi();
    return useQuery({
        queryKey: queryKeys.appRelease,
        queryFn: () => unwrapData(api.GET('/app-release')),
        staleTime: STALE_TIME_MS,
        meta: {persist: true},
    });
}
