import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {ApiClient} from '../api/apiClient';
import {useAccount} from '../ServicesContext';
import {COMPETITIONS_KEY} from './useCompetitions';

export type CompetitionMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

/** Refetches after a failure too, because a refusal means that the screen was out of date. */
export function useCompetitionMutation<Variables>(
    sendRequest: (api: ApiClient, variables: Variables) => Promise<unknown>,
): CompetitionMutation<Variables> {
    const {api, queryClient} = useAccount();
    return useMutation({
        mutationFn: variables => sendRequest(api, variables),
        onSettled() {
            void queryClient.invalidateQueries({queryKey: [COMPETITIONS_KEY]});
        },
    });
}
