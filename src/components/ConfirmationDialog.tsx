import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/metrics';
import {Button} from './Button';
import {ModalOverlay} from './ModalOverlay';
import {Text} from './Text';
import {useAccessibilityFocus} from './useAccessibilityFocus';

interface ConfirmationDialogProps {
    title: string;
    /** For a destructive action, names what is lost. */
    message: string;
    confirmTitle: string;
    cancelTitle?: string;
    isDestructive?: boolean;
    onConfirm: () => void;
    /** Called for the cancel button, the backdrop and the back button, but not with `onConfirm`. */
    onDismiss: () => void;
}

const styles = StyleSheet.create({
    content: {gap: spacing.sm, padding: spacing.md},
    message: {marginBottom: spacing.md},
});

export function ConfirmationDialog({
    title,
    message,
    confirmTitle,
    cancelTitle = 'Cancel',
    isDestructive = false,
    onConfirm,
    onDismiss,
}: ConfirmationDialogProps): ReactElement {
    const titleRef = useAccessibilityFocus();
    return (
        <ModalOverlay label={title} position="center" onDismiss={onDismiss}>
            <View style={styles.content}>
                <Text ref={titleRef} role="heading" variant="title">
                    {title}
                </Text>
                <Text color="textMuted" style={styles.message}>
                    {message}
                </Text>
                <Button title={confirmTitle} variant={isDestructive ? 'destructive' : 'primary'} onPress={onConfirm} />
                <Button title={cancelTitle} variant="secondary" onPress={onDismiss} />
            </View>
        </ModalOverlay>
    );
}
