import type {QueryClient} from '@tanstack/react-query';

import type {Platform} from '../platform/Platform';
import {type ApiClient, createApiClient} from './api/apiClient';
import {IncomingLinks} from './links/IncomingLinks';
import {connectQueriesToDevice, createQueryClient} from './query/queryClient';
import {Session} from './session/Session';

/** The services that live as long as the app. Those of the signed-in user are in `Account`. */
export interface Services {
    platform: Platform;
    session: Session;
    incomingLinks: IncomingLinks;
    /** Used by the screens that appear before sign-in. */
    anonymous: {api: ApiClient; queryClient: QueryClient};
}

export function createServices(platform: Platform): Services {
    connectQueriesToDevice(platform.network);

    return {
        platform,
        session: new Session(platform),
        incomingLinks: new IncomingLinks(platform.links),
        anonymous: {api: createApiClient(platform.configuration.apiUrl), queryClient: createQueryClient()},
    };
}
