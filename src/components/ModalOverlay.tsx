import {makeStyles} from '@rneui/themed';
import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {Animated, BackHandler, Keyboard, Platform, Pressable, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing} from '../styles/metrics';
import {useIsLargeText} from './accessibilitySettings';
import {useEntranceProgress} from './useEntranceProgress';

interface Props {
    label: string;
    position: 'bottom' | 'center';
    onDismiss: () => void;
}

const useStyles = makeStyles(({colors}) => ({
    backdrop: {flex: 1, alignItems: 'center', backgroundColor: colors.scrim},
    bottom: {justifyContent: 'flex-end', paddingHorizontal: spacing.sm},
    center: {justifyContent: 'center', paddingHorizontal: spacing.xl},
    panel: {
        width: '100%',
        flexShrink: 1,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.card + spacing.sm,
        backgroundColor: colors.surfaceMuted,
    },
    panelContent: {gap: spacing.sm, padding: spacing.md},
}));

/** The backdrop, entrance and dismissal that `ActionSheet` and `ConfirmationDialog` share. */
export function ModalOverlay({label, position, onDismiss, children}: PropsWithChildren<Props>): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isLargeText = useIsLargeText();
    const progress = useEntranceProgress();
    const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [position === 'bottom' ? 80 : 12, 0]});

    useEffect(() => Keyboard.dismiss(), []);

    useEffect(() => {
        if (Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onDismiss();
            return true;
        });
        return () => subscription.remove();
    }, [onDismiss]);

    return (
        <Animated.View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onDismiss}
            style={[
                styles.backdrop,
                styles[isLargeText ? 'bottom' : position],
                {opacity: progress, paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.md},
            ]}>
            <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
            <Animated.View style={[styles.panel, {transform: [{translateY}]}]}>
                <ScrollView bounces={false} contentContainerStyle={styles.panelContent}>
                    {children}
                </ScrollView>
            </Animated.View>
        </Animated.View>
    );
}
