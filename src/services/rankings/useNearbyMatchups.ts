import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {NextMatchup} from '../../entities/Matchup';
import type {NearbyMatchup} from '../../entities/NearbyMatchup';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';

export function useNearbyMatchups(regionId: string): PagedQuery<NearbyMatchup> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.nearbyMatchups, regionId],
        fetchPage: () => unwrapData(api.GET('/matchups/nearby')),
        meta: {persist: true},
    });
}

/** Serves the listed pair to the user. Until it is answered, the server returns the same matchup again. */
export function useChosenMatchup(nearbyMatchupId: string): UseQueryResult<NextMatchup> {
    const api = useApi();
    return useQuery({
        queryKey: [...queryKeys.chosenMatchup, nearbyMatchupId],
        queryFn: () => unwrapData(api.POST('/matchups/nearby/{id}/serve', {params: {path: {id: nearbyMatchupId}}})),
    });
}
