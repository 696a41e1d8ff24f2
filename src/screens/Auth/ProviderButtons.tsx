import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useIsOffline} from '../../platform/useIsOffline';
import {useProviderSignIn, useSignInProviders} from '../../services/session/useProviderSignIn';

export function ProviderButtons(): ReactElement {
    const providers = useSignInProviders();
    const signIn = useProviderSignIn();
    const isOffline = useIsOffline();

    return (
        <>
            {signIn.isError && (
                <Notice
                    tone="error"
                    message={`We couldn't sign you in with ${signIn.variables.name}. Try again, or use your email.`}
                />
            )}
            {providers.map(provider => {
                const isChosen = signIn.variables?.id === provider.id;
                return (
                    <Button
                        key={provider.id}
                        title={`Continue with ${provider.name}`}
                        variant="secondary"
                        isLoading={signIn.isPending && isChosen}
                        isDisabled={isOffline || (signIn.isPending && !isChosen)}
                        onPress={() => signIn.mutate(provider)}
                    />
                );
            })}
        </>
    );
}
