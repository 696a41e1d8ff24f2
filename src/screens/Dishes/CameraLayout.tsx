import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../styles/metrics';

interface Props {
    controls: ReactNode;
    children: ReactNode;
}

const styles = StyleSheet.create({
    frame: {flex: 1, borderRadius: radii.card, overflow: 'hidden'},
    controls: {minHeight: 152, justifyContent: 'center', gap: spacing.xs, padding: spacing.md},
});

/** Gives the viewfinder and the review the same frame, so that nothing moves between them. */
export function CameraLayout({controls, children}: Props): ReactElement {
    return (
        <>
            <View style={styles.frame}>{children}</View>
            <View style={styles.controls}>{controls}</View>
        </>
    );
}
