import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {Image} from 'react-native';

import {type Matchup, MATCHUP_SIDES, type NextMatchup} from '../../entities/Matchup';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {useApi} from '../ServicesContext';

/** After this time a pair is shown with the dominant colors of the images that are still loading. */
const IMAGE_TIMEOUT_MS = 1_000;
const EMPTY_POOL_POLL_INTERVAL_MS = 30_000;

/** Lets both images appear together, so that neither dish is seen first. */
function prefetchImages(matchup: Matchup): Promise<void> {
    const requests = MATCHUP_SIDES.map(side => Image.prefetch(matchup[side].media.cardUrl));
    return new Promise(resolve => {
        const timer = setTimeout(resolve, IMAGE_TIMEOUT_MS);
        void Promise.allSettled(requests).then(() => {
            clearTimeout(timer);
            resolve();
        });
    });
}

/** The server returns the same matchup until it is answered, so a refetch only revalidates it. */
export function useNextMatchup(poolId: string): UseQueryResult<NextMatchup> {
    const api = useApi();

    return useQuery({
        queryKey: [...queryKeys.nextMatchup, poolId],
        async queryFn() {
            const response = await unwrapData(api.GET('/matchups/next', {params: {query: {pool: poolId}}}));
            if (response.matchup !== null) {
                await prefetchImages(response.matchup);
            }
            return response;
        },
        refetchInterval: query => query.state.data?.matchup === null && EMPTY_POOL_POLL_INTERVAL_MS,
    });
}
