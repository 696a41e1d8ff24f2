import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {CurrentUser, CurrentUserChanges} from '../../entities/User';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {useAccount} from '../ServicesContext';

export function useUpdateCurrentUser(): UseMutationResult<CurrentUser, Error, CurrentUserChanges> {
    const {api, queryClient} = useAccount();

    return useMutation({
        mutationFn: changes => unwrapData(api.PATCH('/me', {body: changes})),
        onSuccess: user => {
            // The name, avatar and region appear in most other responses. This also cancels an older GET /me.
            void queryClient.invalidateQueries();
            queryClient.setQueryData(queryKeys.currentUser, user);
        },
    });
}
