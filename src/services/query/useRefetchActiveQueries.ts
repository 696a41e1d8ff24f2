import {useQueryClient} from '@tanstack/react-query';

/** Returns the pull-to-refresh handler for a screen whose sections each have a query. Requests in flight continue. */
export function useRefetchActiveQueries(): () => Promise<void> {
    const queryClient = useQueryClient();
    return () => queryClient.refetchQueries({type: 'active'}, {cancelRefetch: false});
}
