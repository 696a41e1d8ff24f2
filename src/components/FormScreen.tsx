import {makeStyles} from '@rneui/themed';
import {useState, type PropsWithChildren, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../styles/metrics';
import {IS_KEYBOARD_AVOIDANCE_ENABLED, KeyboardScreen} from './KeyboardScreen';
import type {ScreenProps} from './Screen';

interface Props extends ScreenProps {
    /** Holds the submit button, and stays above the keyboard. */
    footer: ReactNode;
}

/** Room below the caret for the field's padding and its error text. */
const CARET_CLEARANCE = 48;

const useStyles = makeStyles(({colors}) => ({
    content: {flexGrow: 1, gap: spacing.lg, padding: sizes.screenMargin, paddingTop: spacing.sm},
    footer: {
        gap: spacing.sm,
        paddingHorizontal: sizes.screenMargin,
        paddingTop: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.background,
    },
}));

/** Must reach the bottom of the window: present it in a modal, or push it with the bottom tabs hidden. */
export function FormScreen({offlineDetail, footer, children}: PropsWithChildren<Props>): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);

    return (
        <KeyboardScreen offlineDetail={offlineDetail}>
            <KeyboardAwareScrollView
                enabled={IS_KEYBOARD_AVOIDANCE_ENABLED}
                bottomOffset={footerHeight - insets.bottom + CARET_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView enabled={IS_KEYBOARD_AVOIDANCE_ENABLED} offset={{opened: insets.bottom}}>
                <View
                    onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
                    style={[styles.footer, {paddingBottom: insets.bottom + spacing.md}]}>
                    {footer}
                </View>
            </KeyboardStickyView>
        </KeyboardScreen>
    );
}
