import {
    type InfiniteData,
    useMutation,
    type UseMutationResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import type {VoteHistoryItem} from '../../entities/History';
import type {DishReactions, ReactionType} from '../../entities/Reaction';
import {unwrapData} from '../api/apiClient';
import type {Page} from '../api/pages';
import {queryKeys} from '../query/queryKeys';
import {useAccount, useApi} from '../ServicesContext';

type VoteHistory = InfiniteData<Page<VoteHistoryItem>>;

function getReactionsQueryKey(dishId: string): string[] {
    return [...queryKeys.reactions, dishId];
}

/** The user may have picked the dish in several matchups, which all show the same reaction. */
function replaceOwnReaction(history: VoteHistory, dishId: string, ownReaction: ReactionType | null): VoteHistory {
    const pages = history.pages.map(page => ({
        ...page,
        items: page.items.map(item => (item.winner.id === dishId ? {...item, ownReaction} : item)),
    }));
    return {...history, pages};
}

export function useDishReactions(dishId: string): UseQueryResult<DishReactions> {
    const api = useApi();

    return useQuery({
        queryKey: getReactionsQueryKey(dishId),
        queryFn: () => unwrapData(api.GET('/dishes/{id}/reactions', {params: {path: {id: dishId}}})),
        meta: {persist: true},
    });
}

/** A null type removes the user's reaction. */
export function useSetReaction(
    dishId: string,
    onError: (error: Error) => void,
): UseMutationResult<DishReactions, Error, ReactionType | null> {
    const {api, queryClient} = useAccount();
    const params = {path: {id: dishId}};

    return useMutation({
        scope: {id: `reaction:${dishId}`},
        mutationFn: type =>
            unwrapData(
                type === null
                    ? api.DELETE('/dishes/{id}/reaction', {params})
                    : api.PUT('/dishes/{id}/reaction', {params, body: {type}}),
            ),
        async onSuccess(reactions) {
            const historyFilters = {queryKey: queryKeys.voteHistory};
            const wasHistoryFetching = queryClient.isFetching(historyFilters) > 0;
            // A response that was requested earlier would restore the previous reaction.
            await queryClient.cancelQueries({queryKey: getReactionsQueryKey(dishId)});
            await queryClient.cancelQueries(historyFilters);
            queryClient.setQueryData(getReactionsQueryKey(dishId), reactions);
            queryClient.setQueryData<VoteHistory>(
                queryKeys.voteHistory,
                history => history && replaceOwnReaction(history, dishId, reactions.ownReaction),
            );
            if (wasHistoryFetching) {
                void queryClient.invalidateQueries(historyFilters);
            }
        },
        onError,
    });
}
