import type {PropsWithChildren, ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {spacing} from '../styles/metrics';
import {useIsLargeText} from './accessibilitySettings';

interface Props {
    style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    column: {gap: spacing.sm},
});

/** A row that becomes a column with large text. Give a flexible child `flexGrow` and `flexShrink`, not `flex`. */
export function AdaptiveRow({style, children}: PropsWithChildren<Props>): ReactElement {
    return <View style={[useIsLargeText() ? styles.column : styles.row, style]}>{children}</View>;
}
