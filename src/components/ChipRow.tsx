import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../styles/metrics';

interface Props {
    /** Wraps onto further lines instead of scrolling horizontally. */
    isWrapping?: boolean;
}

const styles = StyleSheet.create({
    wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
    scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin},
    scrollContent: {gap: spacing.sm, paddingHorizontal: sizes.screenMargin},
});

/** Expects a parent with the screen margin, and scrolls through that margin to the screen's edges. */
export function ChipRow({isWrapping = false, children}: PropsWithChildren<Props>): ReactElement {
    if (isWrapping) {
        return <View style={styles.wrappingRow}>{children}</View>;
    }

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.scrollContent}>
            {children}
        </ScrollView>
    );
}
