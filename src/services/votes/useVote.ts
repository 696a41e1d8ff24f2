import {useMutation, type UseMutationResult, useQueryClient} from '@tanstack/react-query';

import {isVoteRefused, type VoteChoice, type VoteResult} from '../../entities/Matchup';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {useApi} from '../ServicesContext';

/** Answers a matchup and starts loading the next one. The data is null for a skip. */
export function useVote(matchupId: string): UseMutationResult<VoteResult | null, Error, VoteChoice> {
    const api = useApi();
    const queryClient = useQueryClient();

    return useMutation({
        async mutationFn(choice) {
            const {result} = await unwrapData(api.POST('/votes', {body: {matchupId, choice}}));
            return result;
        },
        async onSettled(result, error) {
            if (error !== null && !isVoteRefused(error)) {
                return;
            }
            // All pools are reset, because another pool may hold the same pair.
            const nextMatchupRequest = queryClient.resetQueries({queryKey: queryKeys.nextMatchup});
            // A reveal covers the loading time. Without one, the mutation stays pending to keep this pair on screen.
            if (!result) {
                await nextMatchupRequest;
            }
        },
    });
}
