import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../styles/colors';
import {radii, sizes, spacing} from '../styles/metrics';
import {useColors} from '../styles/useColors';
import {useIsLargeText} from './accessibilitySettings';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

type Tone = 'info' | 'warning' | 'error';

interface Props {
    message: string;
    title?: string;
    tone?: Tone;
    icon?: IconName;
    action?: ButtonProps;
    onDismiss?: () => void;
}

const tones: Record<Tone, {icon: IconName; iconColor: ColorName; background: ColorName}> = {
    info: {icon: 'info', iconColor: 'textMuted', background: 'surfaceMuted'},
    warning: {icon: 'triangle-alert', iconColor: 'primary', background: 'primaryMuted'},
    error: {icon: 'circle-alert', iconColor: 'negative', background: 'primaryMuted'},
};

const styles = StyleSheet.create({
    notice: {borderRadius: radii.field},
    row: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm + 2,
        paddingHorizontal: spacing.md,
    },
    texts: {flex: 1, paddingVertical: spacing.md},
    action: {maxWidth: '45%'},
    stackedAction: {marginHorizontal: spacing.md, marginBottom: spacing.sm},
    dismissButton: {marginHorizontal: -spacing.sm},
});

export function Notice({message, title, tone = 'info', icon, action, onDismiss}: Props): ReactElement {
    const colors = useColors();
    const {icon: defaultIcon, iconColor, background} = tones[tone];
    const isLargeText = useIsLargeText();
    const isError = tone === 'error';
    useAnnouncement(isError ? message : null);

    return (
        <View style={[styles.notice, {backgroundColor: colors[background]}]}>
            <View style={styles.row}>
                {!isLargeText && <Icon name={icon ?? defaultIcon} size={18} color={iconColor} />}
                <View accessible role={isError ? 'alert' : 'status'} style={styles.texts}>
                    {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
                    <Text variant="caption">{message}</Text>
                </View>
                {action && !isLargeText && <Button variant="secondary" isCompact {...action} style={styles.action} />}
                {onDismiss && (
                    <IconButton
                        icon="x"
                        label="Dismiss"
                        color="textMuted"
                        onPress={onDismiss}
                        style={styles.dismissButton}
                    />
                )}
            </View>
            {action && isLargeText && <Button variant="secondary" isCompact {...action} style={styles.stackedAction} />}
        </View>
    );
}
