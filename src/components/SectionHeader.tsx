import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../styles/metrics';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    title: string;
    variant?: 'heading' | 'overline';
    detail?: string;
    action?: {title: string; label?: string; onPress: () => void};
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    title: {flex: 1},
    detail: {maxWidth: '50%'},
    // The negative margin keeps the header as high as one without an action.
    action: {
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        marginVertical: -spacing.md,
        justifyContent: 'center',
    },
});

export function SectionHeader({title, variant = 'heading', detail, action}: Props): ReactElement {
    return (
        <View style={styles.header}>
            <Text
                role="heading"
                variant={variant}
                color={variant === 'overline' ? 'textMuted' : 'text'}
                style={styles.title}>
                {title}
            </Text>
            {detail !== undefined && (
                <Text variant="caption" color="textMuted" align="right" style={styles.detail}>
                    {detail}
                </Text>
            )}
            {action && (
                <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
                    <Text variant="captionStrong" color="primary" align="right">
                        {action.title}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}
