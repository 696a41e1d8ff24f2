import {type QueryKey, useQueryClient} from '@tanstack/react-query';

/** Returns a function that marks the queries under `queryKey` as stale, and resolves once the active ones have reloaded. */
export function useReloadQueries(queryKey: QueryKey): () => Promise<void> {
    const queryClient = useQueryClient();
    return () => queryClient.invalidateQueries({queryKey});
}
