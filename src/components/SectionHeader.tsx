import type {ReactElement, Ref} from 'react';
import {StyleSheet, type Text as NativeText, type TextProps, View} from 'react-native';
import {sizes, spacing} from '../styles/metrics';
import {useIsLargeText} from './accessibilitySettings';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends Pick<TextProps, 'maxFontSizeMultiplier'> {
    title: string;
    variant?: 'heading' | 'overline';
    detail?: string;
    titleRef?: Ref<NativeText>;
    action?: {title: string; label?: string; onPress: () => void};
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    stackedHeader: {alignItems: 'flex-start', gap: spacing.xs},
    title: {flex: 1},
    detail: {maxWidth: '50%', textAlign: 'right'},
    // The negative margin keeps the header as high as one without an action.
    action: {
        maxWidth: '50%',
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        marginVertical: -spacing.md,
        justifyContent: 'center',
    },
    stackedAction: {maxWidth: '100%', marginVertical: -spacing.xs},
});

export function SectionHeader({
    title,
    variant = 'heading',
    detail,
    titleRef,
    action,
    ...textProps
}: Props): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <View style={isLargeText ? styles.stackedHeader : styles.header}>
            <Text
                ref={titleRef}
                role="heading"
                variant={variant}
                color={variant === 'overline' ? 'textMuted' : 'text'}
                style={!isLargeText && styles.title}
                {...textProps}>
                {title}
            </Text>
            {detail !== undefined && (
                <Text variant="caption" color="textMuted" style={!isLargeText && styles.detail} {...textProps}>
                    {detail}
                </Text>
            )}
            {action && (
                <Touchable
                    aria-label={action.label}
                    onPress={() => action.onPress()}
                    style={[styles.action, isLargeText && styles.stackedAction]}>
                    <Text variant="captionStrong" color="primary" align="right">
                        {action.title}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}
