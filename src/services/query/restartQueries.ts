import type {QueryClient, QueryKey} from '@tanstack/react-query';

/**
 * Reloads the queries under `queryKey` after a change on the server. Invalidation alone would keep a first request in
 * flight, whose response may predate the change.
 */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
    await queryClient.cancelQueries({queryKey, predicate: ({state}) => state.data === undefined});
    await queryClient.invalidateQueries({queryKey});
}
