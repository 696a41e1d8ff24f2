import {type ComponentProps, useMemo} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useIsScreenReaderEnabled} from '../components/accessibilitySettings';
import {ActionSheet} from '../components/ActionSheet';
import {ConfirmationDialog} from '../components/ConfirmationDialog';
import {Toast} from '../components/Toast';
import {getErrorMessage} from '../entities/ErrorMessage';
import type {Navigator} from '../platform/Navigator';
import {usePlatform} from '../platform/PlatformContext';
import {showOverlay} from './Overlay';

type ActionSheetOptions = Omit<ComponentProps<typeof ActionSheet>, 'onDismiss'> & {
    /** Called once the sheet is gone, after the `onPress` of a chosen action. */
    onClose?(): void;
};
type ConfirmationOptions = Omit<ComponentProps<typeof ConfirmationDialog>, 'onConfirm' | 'onDismiss'>;

interface Overlays {
    showActionSheet(options: ActionSheetOptions): void;
    /** Resolves to true if the user confirms, and to false if the dialog is dismissed in any other way. */
    requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
    showToast(message: string): void;
    /** Shows the user's text for a failed action in a toast. */
    showError(error: unknown): void;
}

function createOverlays(navigator: Navigator, isScreenReaderEnabled: boolean): Overlays {
    function showToast(message: string): void {
        // On iOS, any overlay hides the whole app from VoiceOver for as long as it is shown.
        if (isScreenReaderEnabled) {
            AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
            return;
        }
        showOverlay(navigator, {
            isModal: false,
            renderContent: dismissOverlay => <Toast message={message} onDismiss={dismissOverlay} />,
        });
    }

    return {
        showActionSheet({actions, onClose, ...options}) {
            showOverlay(navigator, {
                isModal: true,
                onDismiss: onClose,
                renderContent: dismissOverlay => {
                    const dismissingActions = actions.map(action => ({
                        ...action,
                        onPress: () => {
                            dismissOverlay();
                            action.onPress();
                        },
                    }));
                    return <ActionSheet {...options} actions={dismissingActions} onDismiss={dismissOverlay} />;
                },
            });
        },
        requestConfirmation: options =>
            new Promise(resolve => {
                showOverlay(navigator, {
                    isModal: true,
                    renderContent: dismissOverlay => (
                        <ConfirmationDialog
                            {...options}
                            onConfirm={() => {
                                resolve(true);
                                dismissOverlay();
                            }}
                            onDismiss={dismissOverlay}
                        />
                    ),
                    onDismiss: () => resolve(false),
                });
            }),
        showToast,
        showError: error => showToast(getErrorMessage(error)),
    };
}

export function useOverlays(): Overlays {
    const {navigator} = usePlatform();
    const isScreenReaderEnabled = useIsScreenReaderEnabled();
    return useMemo(() => createOverlays(navigator, isScreenReaderEnabled), [navigator, isScreenReaderEnabled]);
}
