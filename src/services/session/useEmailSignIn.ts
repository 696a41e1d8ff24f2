import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {unwrapData} from '../api/apiClient';
import {useApi, useSession} from '../ServicesContext';

/** The mutation's variable is the email address. */
export function useSendEmailCode(): UseMutationResult<unknown, Error, string> {
    const api = useApi();
    return useMutation({mutationFn: email => api.POST('/auth/email-codes', {body: {email}})});
}

/** The mutation's variable is the emailed code. On success, the session replaces the root layout. */
export function useEmailSignIn(email: string): UseMutationResult<void, Error, string> {
    const api = useApi();
    const session = useSession();
    return useMutation({
        mutationFn: async code => {
            const {token} = await unwrapData(api.POST('/auth/sessions', {body: {email, code}}));
            await session.signIn(token);
        },
    });
}
