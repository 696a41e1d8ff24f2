import {useMutation, type UseMutationResult, useQuery, type UseQueryResult} from '@tanstack/react-query';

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

/** Shows a change at once, and reverts it if saving fails. Changes reach the server in order. */
export function useUpdateNotificationPreferences(): UseMutationResult<unknown, Error, ToggleChanges> {
    const {api, queryClient} = useAccount();

    function applyChanges(changes: ToggleChanges): void {
        queryClient.setQueryData<NotificationPreferences>(queryKey, stored => stored && {...stored, ...changes});
    }

    return useMutation({
        scope: {id: 'notificationPreferences'},
        mutationFn: (body: ToggleChanges) => api.PATCH('/me/notification-preferences', {body}),
        async onMutate(changes) {
            await queryClient.cancelQueries({queryKey});
            applyChanges(changes);
        },
        onError(_error, changes) {
            applyChanges(Object.fromEntries(Object.entries(changes).map(([toggle, isOn]) => [toggle, !isOn])));
        },
    });
}
