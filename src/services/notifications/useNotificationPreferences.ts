import {
    useMutation,
    type UseMutationResult,
    useMutationState,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import type {NotificationPreferences} from '../../entities/Notification';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {useAccount, useApi} from '../ServicesContext';

type ToggleChanges = Partial<Omit<NotificationPreferences, 'pushToken'>>;

const queryKey = queryKeys.notificationPreferences;

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
    const api = useApi();
    return useQuery({
        queryKey,
        queryFn: () => unwrapData(api.GET('/me/notification-preferences')),
        meta: {persist: true},
    });
}

/** Changes reach the server in order. */
export function useUpdateNotificationPreferences(): UseMutationResult<NotificationPreferences, Error, ToggleChanges> {
    const {api, queryClient} = useAccount();

    return useMutation({
        mutationKey: queryKey,
        scope: {id: 'notificationPreferences'},
        mutationFn: (body: ToggleChanges) => unwrapData(api.PATCH('/me/notification-preferences', {body})),
        async onSuccess(preferences) {
            // A response that was requested earlier would restore the previous value.
            await queryClient.cancelQueries({queryKey});
            queryClient.setQueryData(queryKey, preferences);
        },
    });
}

/** The latest value of each toggle that is still being saved. */
export function usePendingToggleChanges(): ToggleChanges {
    const pendingChanges = useMutationState({
        filters: {mutationKey: queryKey, status: 'pending'},
        select: ({state}) => state.variables,
    });
    return Object.assign({}, ...pendingChanges);
}
