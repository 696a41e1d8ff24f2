import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {ApiClient} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {useAccount} from '../ServicesContext';

export type CompetitionMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

/** Refetches after a failure too, because a refusal means that the screen was out of date. */
export function useCompetitionMutation<Variables>(
    sendRequest: (api: ApiClient, variables: Variables) => Promise<unknown>,
): CompetitionMutation<Variables> {
    const {api, queryClient} = useAccount();
    return useMutation({
        mutationFn: variables => sendRequest(api, variables),
        onSettled() {
            void queryClient.invalidateQueries({queryKey: queryKeys.competitions});
        },
    });
}
