import {useMutation, useMutationState} from '@tanstack/react-query';

import {queryKeys} from '../query/queryKeys';
import {restartQueries} from '../query/restartQueries';
import {useAccount} from '../ServicesContext';

interface Follow {
    isFollowing: boolean;
    toggleFollow(): void;
}

/** `isFollowingOnServer` is the value from the caller's query. A pending change overrides it in every caller. */
export function useFollow(userId: string, isFollowingOnServer: boolean, onError: (error: Error) => void): Follow {
    const {api, queryClient} = useAccount();
    const mutationKey = ['follow', userId];
    const {mutate} = useMutation({
        mutationKey,
        // Quick taps reach the server in order.
        scope: {id: mutationKey.join(':')},
        async mutationFn(shouldFollow: boolean) {
            const sendRequest = shouldFollow ? api.PUT : api.DELETE;
            await sendRequest('/users/{id}/follow', {params: {path: {id: userId}}});
        },
        // Profiles, follow lists and search results all have the flag. The change stays pending until they reload.
        onSuccess: () =>
            Promise.all(
                [queryKeys.profiles, queryKeys.discover].map(queryKey => restartQueries(queryClient, queryKey)),
            ),
        onError,
    });
    const pendingChanges = useMutationState({
        filters: {mutationKey: ['follow'], status: 'pending'},
        select: ({options, state}) => ({userId: options.mutationKey?.[1], shouldFollow: state.variables === true}),
    });
    const isFollowing =
        pendingChanges.filter(change => change.userId === userId).at(-1)?.shouldFollow ?? isFollowingOnServer;

    return {isFollowing, toggleFollow: () => mutate(!isFollowing)};
}
