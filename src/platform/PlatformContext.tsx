import {createContext, type ReactElement, type ReactNode, useContext} from 'react';

import type {Platform} from './Platform';

interface Props {
    platform: Platform;
    children: ReactNode;
}

const PlatformContext = createContext<Platform | null>(null);

export function PlatformProvider({platform, children}: Props): ReactElement {
    return <PlatformContext value={platform}>{children}</PlatformContext>;
}

export function usePlatform(): Platform {
    const platform = useContext(PlatformContext);
    if (platform === null) {
        throw new Error('usePlatform was called outside a PlatformProvider');
    }
    return platform;
}
