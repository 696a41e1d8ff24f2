import {render} from '@testing-library/react-native';
import type {PropsWithChildren, ReactElement} from 'react';

import {createTestPlatform} from '../../dev/fakes/memory/createTestPlatform';
import {PlatformProvider} from '../../src/platform/PlatformContext';
import {AppThemeProvider} from '../../src/styles/AppThemeProvider';

/** Renders a presentational component with the theme and the fake platform, but without a session. */
export function renderComponent(element: ReactElement) {
    const platform = createTestPlatform();
    const {SafeAreaProvider} = platform.views;

    function Providers({children}: PropsWithChildren) {
        return (
            <PlatformProvider platform={platform}>
                <AppThemeProvider>
                    <SafeAreaProvider>{children}</SafeAreaProvider>
                </AppThemeProvider>
            </PlatformProvider>
        );
    }

    return render(element, {wrapper: Providers});
}
