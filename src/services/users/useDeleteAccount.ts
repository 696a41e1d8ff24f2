import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {useApi, useSession} from '../ServicesContext';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
    const api = useApi();
    const session = useSession();
    return useMutation({
        async mutationFn() {
            await api.DELETE('/me');
            await session.signOut();
        },
    });
}
