import {QueryClientProvider} from '@tanstack/react-query';
import {createContext, type ReactElement, type ReactNode, useContext, useState} from 'react';

import {PlatformProvider} from '../platform/PlatformContext';
import type {Account} from './account/Account';
import type {ApiClient} from './api/apiClient';
import type {IncomingLinks} from './links/IncomingLinks';
import type {Services} from './Services';
import type {Session} from './session/Session';

interface Props {
    services: Services;
    children: ReactNode;
}

interface ScreenServices {
    session: Session;
    incomingLinks: IncomingLinks;
    account: Account | null;
    api: ApiClient;
}

const ServicesContext = createContext<ScreenServices | null>(null);

export function ServicesProvider({services, children}: Props): ReactElement {
    const {platform, session, incomingLinks, anonymous} = services;
    // A screen keeps the account that it was opened with, because it outlives the session until the root is replaced.
    const [{queryClient, screenServices}] = useState(() => {
        const {account} = session.store.getState();
        const scope = account ?? anonymous;
        return {queryClient: scope.queryClient, screenServices: {session, incomingLinks, account, api: scope.api}};
    });

    return (
        <PlatformProvider platform={platform}>
            <ServicesContext value={screenServices}>
                <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
            </ServicesContext>
        </PlatformProvider>
    );
}

function useScreenServices(): ScreenServices {
    const services = useContext(ServicesContext);
    if (services === null) {
        throw new Error('a service hook was called outside a ServicesProvider');
    }
    return services;
}

export function useApi(): ApiClient {
    return useScreenServices().api;
}

export function useSession(): Session {
    return useScreenServices().session;
}

export function useIncomingLinksService(): IncomingLinks {
    return useScreenServices().incomingLinks;
}

export function useAccount(): Account {
    const {account} = useScreenServices();
    if (account === null) {
        throw new Error('useAccount was called on a screen that was opened before sign-in');
    }
    return account;
}
