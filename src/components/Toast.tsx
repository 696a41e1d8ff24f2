import {makeStyles} from '@rneui/themed';
import {useEffect, type ReactElement} from 'react';
import {Animated, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, sizes, spacing} from '../styles/metrics';
import {Text} from './Text';
import {useEntranceProgress} from './useEntranceProgress';

interface ToastProps {
    message: string;
    /** Called when the toast has expired. */
    onDismiss: () => void;
}

const DURATION_MS = 4000;
/** Clears the bottom tabs, or the submit button of a form. */
const BOTTOM_OFFSET = 76;

const useStyles = makeStyles(({colors}) => ({
    container: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'flex-end',
        padding: sizes.screenMargin,
        pointerEvents: 'none',
    },
    toast: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.field,
        backgroundColor: colors.text,
    },
}));

export function Toast({message, onDismiss}: ToastProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const progress = useEntranceProgress();

    useEffect(() => {
        const timer = setTimeout(onDismiss, DURATION_MS);
        return () => clearTimeout(timer);
    }, [onDismiss]);

    return (
        <View style={[styles.container, {paddingBottom: insets.bottom + BOTTOM_OFFSET}]}>
            <Animated.View role="status" style={[styles.toast, {opacity: progress}]}>
                <Text variant="bodyStrong" color="background" align="center">
                    {message}
                </Text>
            </Animated.View>
        </View>
    );
}
