import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {useAccount, useSession} from '../ServicesContext';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
    const account = useAccount();
    const session = useSession();
    return useMutation({
        async mutationFn() {
            await account.api.DELETE('/me');
            await session.signOut();
            // The revoked socket can end the session first, which keeps drafts and unsent messages.
            await account.clearDeviceData();
        },
    });
}
