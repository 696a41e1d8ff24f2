import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../styles/colors';
import {radii, sizes, spacing} from '../styles/metrics';
import {useColors} from '../styles/useColors';
import {useIsLargeText} from './accessibilitySettings';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Variant = 'primary' | 'secondary' | 'tonal' | 'destructive' | 'plain' | 'overlay';

export interface ButtonProps {
    title: string;
    onPress: () => void;
    variant?: Variant;
    icon?: IconName;
    trailingIcon?: IconName;
    /** The accessible name, when `title` is ambiguous without its surroundings. */
    label?: string;
    isCompact?: boolean;
    isLoading?: boolean;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

const variantColors: Record<Variant, {content: ColorName; background?: ColorName; border?: ColorName}> = {
    primary: {content: 'onPrimary', background: 'primary'},
    secondary: {content: 'text', background: 'surface', border: 'border'},
    tonal: {content: 'primary', background: 'primaryMuted'},
    destructive: {content: 'negative', background: 'surface', border: 'border'},
    plain: {content: 'primary'},
    overlay: {content: 'onMedia', background: 'scrim'},
};

const styles = StyleSheet.create({
    touchArea: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center'},
    shape: {
        minHeight: sizes.button,
        justifyContent: 'center',
        paddingHorizontal: spacing.lg + spacing.xs,
        paddingVertical: spacing.xs,
        borderRadius: radii.full,
    },
    compactShape: {minHeight: sizes.compactControl, marginVertical: spacing.xs, paddingHorizontal: spacing.md + 2},
    bordered: {borderWidth: 1},
    content: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
    hiddenContent: {opacity: 0},
    title: {flexShrink: 1},
});

export function Button({
    title,
    onPress,
    variant = 'primary',
    icon,
    trailingIcon,
    label = title,
    isCompact = false,
    isLoading = false,
    isDisabled = false,
    style,
}: ButtonProps): ReactElement {
    const colors = useColors();
    const {content, background, border} = variantColors[variant];
    const isLargeText = useIsLargeText();
    const iconSize = isCompact ? 16 : 18;

    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            isDisabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.touchArea, style]}>
            <View
                style={[
                    styles.shape,
                    isCompact && styles.compactShape,
                    background && {backgroundColor: colors[background]},
                    border && [styles.bordered, {borderColor: colors[border]}],
                ]}>
                <View style={[styles.content, isLoading && styles.hiddenContent]}>
                    {icon && !isLargeText && <Icon name={icon} size={iconSize} color={content} />}
                    <Text
                        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
                        color={content}
                        align="center"
                        style={styles.title}>
                        {title}
                    </Text>
                    {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={content} />}
                </View>
                {isLoading && <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />}
            </View>
        </Touchable>
    );
}
