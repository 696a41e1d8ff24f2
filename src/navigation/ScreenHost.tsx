import {IsRestoringProvider} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useMemo, useRef, useState} from 'react';

import {usePlatform} from '../platform/PlatformContext';
import {ErrorBoundary} from './ErrorBoundary';
import {CLOSE_BUTTON_ID, type LayoutProps} from './layouts';
import {type ExitGuard, ScreenContext} from './ScreenContext';
import {useComponentListener} from './useComponentListener';
import {IsScreenOnTopContext} from './useIsScreenVisible';

interface Props extends Omit<LayoutProps, 'params'> {
    componentId: string;
    children: ReactNode;
}

const BACK_BUTTON_IDS = ['RNN.back', 'RNN.hardwareBackButton'];

/** Connects one screen to its native events: visibility, the close button and guarded back navigation. */
export function ScreenHost({componentId, presenterId, isModalRoot, children}: Props): ReactElement {
    const {navigator, crashReporter} = usePlatform();
    // A screen mounts when it is first shown. Its first `appear` can precede this component, which waits for the insets.
    const [isOnTop, setIsOnTop] = useState(true);
    const exitGuardRef = useRef<ExitGuard>(null);
    const screen = useMemo(
        () => ({componentId, presenterId, isModalRoot, exitGuardRef}),
        [componentId, presenterId, isModalRoot],
    );

    async function exitIfAllowed(): Promise<void> {
        if (exitGuardRef.current === null || (await exitGuardRef.current())) {
            await (isModalRoot ? navigator.dismissModal(componentId) : navigator.pop(componentId));
        }
    }

    useComponentListener(componentId, event => {
        if (event.type !== 'buttonPress') {
            setIsOnTop(event.type === 'appear');
            return;
        }
        // Without a guard, the native stack has already handled a back press.
        const isGuardedBackPress = BACK_BUTTON_IDS.includes(event.buttonId) && exitGuardRef.current !== null;
        if (event.buttonId === CLOSE_BUTTON_ID || isGuardedBackPress) {
            void exitIfAllowed();
        }
    });

    // IsRestoringProvider has the effect of `subscribed: false` on every query beneath it: a covered screen makes no
    // requests, and refetches its stale queries when it appears again.
    return (
        <ScreenContext value={screen}>
            <IsScreenOnTopContext value={isOnTop}>
                <IsRestoringProvider value={!isOnTop}>
                    <ErrorBoundary crashReporter={crashReporter}>{children}</ErrorBoundary>
                </IsRestoringProvider>
            </IsScreenOnTopContext>
        </ScreenContext>
    );
}
