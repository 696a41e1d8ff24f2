import {useMutation, type UseMutationResult, useQuery} from '@tanstack/react-query';

import type {Schemas} from '../../entities/ApiTypes';
import {usePlatform} from '../../platform/PlatformContext';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {useApi, useSession} from '../ServicesContext';

type SignInProvider = Schemas['SignInProvider'];

/** Empty until the server answers, since signing in by email does not depend on this list. */
export function useSignInProviders(): SignInProvider[] {
    const api = useApi();
    const {data} = useQuery({
        queryKey: queryKeys.signInProviders,
        queryFn: () => unwrapData(api.GET('/auth/providers')),
    });
    return data?.items ?? [];
}

/** Succeeds without a session when the user cancels in the browser. */
export function useProviderSignIn(): UseMutationResult<void, Error, SignInProvider> {
    const api = useApi();
    const session = useSession();
    const {oidc} = usePlatform();
    return useMutation({
        mutationFn: async ({authorizationUrl}) => {
            const authorization = await oidc.authorize(authorizationUrl);
            if (authorization) {
                const {token} = await unwrapData(api.POST('/auth/provider-sessions', {body: authorization}));
                await session.signIn(token);
            }
        },
    });
}
