import {hasErrorCode} from '../../entities/ApiError';
import type {AccountContext} from '../account/AccountContext';

/** Succeeds for a dish that does not exist, because an earlier attempt may have lost only its response. */
export async function deleteDish({api, queryClient}: AccountContext, dishId: string): Promise<void> {
    try {
        await api.DELETE('/dishes/{id}', {params: {path: {id: dishId}}});
    } catch (error) {
        if (!hasErrorCode(error, 'not_found')) {
            throw error;
        }
    }
    // The refetch of the dish gets 404, which removes it from the cache.
    void queryClient.invalidateQueries();
}
