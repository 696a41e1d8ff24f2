import {createContext, type RefObject, useContext} from 'react';

/** Resolves to whether the user may leave the screen. */
export type ExitGuard = () => Promise<boolean>;

export interface ScreenInstance {
    componentId: string;
    presenterId?: string;
    isModalRoot?: boolean;
    exitGuardRef: RefObject<ExitGuard | null>;
}

export const ScreenContext = createContext<ScreenInstance | null>(null);

export function useScreenInstance(): ScreenInstance {
    const screen = useContext(ScreenContext);
    if (screen === null) {
        throw new Error('a navigation hook was called outside a registered screen');
    }
    return screen;
}
