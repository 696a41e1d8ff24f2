import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import type {Services} from '../services/Services';
import {ServicesProvider} from '../services/ServicesContext';
import {AppThemeProvider} from '../styles/AppThemeProvider';

interface Props {
    services: Services;
    children: ReactNode;
}

const styles = StyleSheet.create({
    root: {flex: 1},
});

/** Every screen is a separate React root, so each needs its own providers. */
export function RootProviders({services, children}: Props): ReactElement {
    const {SafeAreaProvider} = services.platform.views;

    return (
        <ServicesProvider services={services}>
            <AppThemeProvider>
                <GestureHandlerRootView style={styles.root}>
                    <SafeAreaProvider>{children}</SafeAreaProvider>
                </GestureHandlerRootView>
            </AppThemeProvider>
        </ServicesProvider>
    );
}
