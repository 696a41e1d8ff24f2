import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/metrics';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

interface Props {
    label?: string;
    counter?: {count: number; limit: number};
    hint?: string;
    error?: string | null;
}

const styles = StyleSheet.create({
    field: {gap: spacing.xs + 2},
    header: {flexDirection: 'row', gap: spacing.sm},
    label: {flex: 1},
});

/** Lays out a label, counter, hint and error around any form control. */
export function Field({label, counter, hint, error, children}: PropsWithChildren<Props>): ReactElement {
    useAnnouncement(error);

    return (
        <View style={styles.field}>
            {label !== undefined && (
                <View style={styles.header}>
                    <Text variant="captionStrong" color="textMuted" style={styles.label}>
                        {label}
                    </Text>
                    {counter && (
                        <Text variant="caption" color={counter.count > counter.limit ? 'negative' : 'textMuted'}>
                            {`${counter.count}/${counter.limit}`}
                        </Text>
                    )}
                </View>
            )}
            {children}
            {error ? (
                <Text role="alert" variant="caption" color="negative">
                    {error}
                </Text>
            ) : (
                hint !== undefined && (
                    <Text variant="caption" color="textMuted">
                        {hint}
                    </Text>
                )
            )}
        </View>
    );
}
