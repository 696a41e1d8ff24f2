import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../styles/metrics';
import {Screen, type ScreenProps} from './Screen';
import {useRefreshControl} from './useRefreshControl';

interface Props extends ScreenProps {
    onRefresh?: () => Promise<unknown>;
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm},
});

export function ScrollScreen({offlineDetail, onRefresh, children}: PropsWithChildren<Props>): ReactElement {
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl(onRefresh);

    return (
        <Screen offlineDetail={offlineDetail}>
            <ScrollView
                refreshControl={refreshControl}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
                {children}
            </ScrollView>
        </Screen>
    );
}
