import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../styles/colors';
import {radii, spacing} from '../styles/metrics';
import {useColors} from '../styles/useColors';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Tone = 'accent' | 'neutral' | 'primary' | 'overlay';

export interface BadgeProps {
    label: string;
    icon?: IconName;
    /** `overlay` is the white badge on a photo. */
    tone?: Tone;
    style?: StyleProp<ViewStyle>;
}

const toneColors: Record<Tone, {content: ColorName; background: ColorName}> = {
    accent: {content: 'onAccent', background: 'accent'},
    neutral: {content: 'text', background: 'surfaceMuted'},
    primary: {content: 'onPrimary', background: 'primary'},
    overlay: {content: 'onAccent', background: 'onMedia'},
};

const styles = StyleSheet.create({
    badge: {
        minWidth: 24,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.full,
    },
    label: {flexShrink: 1},
});

export function Badge({label, icon, tone = 'neutral', style}: BadgeProps): ReactElement {
    const colors = useColors();
    const {content, background} = toneColors[tone];

    return (
        <View style={[styles.badge, {backgroundColor: colors[background]}, style]}>
            {icon && <Icon name={icon} size={14} color={content} />}
            <Text variant="badge" color={content} numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}
