import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../styles/metrics';
import {useRefreshControl} from './useRefreshControl';

export interface ScrollContentProps {
    onRefresh?: () => Promise<unknown>;
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm},
});

/** The scrolling part of a `Screen` that also has fixed controls. Otherwise use `ScrollScreen`. */
export function ScrollContent({onRefresh, children}: PropsWithChildren<ScrollContentProps>): ReactElement {
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl(onRefresh);

    return (
        <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
            {children}
        </ScrollView>
    );
}
