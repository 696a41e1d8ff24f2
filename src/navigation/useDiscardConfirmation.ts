import {useEffect} from 'react';

import {usePlatform} from '../platform/PlatformContext';
import {createBackButtonOptions} from './options';
import {useScreenInstance} from './ScreenContext';
import {useOverlays} from './useOverlays';

/**
 * While `hasUnsavedInput` is true, the close button, the back button and Android's back gesture ask before leaving, and
 * the iOS back swipe is disabled. `pop` and `dismissModal` never ask, so call them after saving.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean, message = "Your changes won't be saved."): void {
    const {navigator} = usePlatform();
    const {componentId, exitGuardRef} = useScreenInstance();
    const {requestConfirmation} = useOverlays();

    useEffect(() => {
        const confirmation = {
            title: 'Discard changes?',
            message,
            confirmTitle: 'Discard',
            cancelTitle: 'Keep editing',
            isDestructive: true,
        };
        exitGuardRef.current = hasUnsavedInput ? () => requestConfirmation(confirmation) : null;

        const canLeave = !hasUnsavedInput;
        navigator.mergeOptions(componentId, {
            popGesture: canLeave,
            hardwareBackButton: {dismissModalOnPress: canLeave, popStackOnPress: canLeave},
            // Android rebuilds the button from these options alone, without the default icon and color.
            topBar: {backButton: {...createBackButtonOptions(), popStackOnPress: canLeave}},
        });
        return () => {
            exitGuardRef.current = null;
        };
    }, [navigator, componentId, exitGuardRef, hasUnsavedInput, message, requestConfirmation]);
}
