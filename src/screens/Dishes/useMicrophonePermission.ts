import {useEffect, useState} from 'react';

import type {PermissionStatus} from '../../platform/Permissions';
import {usePlatform} from '../../platform/PlatformContext';

/** Prompts once `isRequired` is true. The result is undefined until the user has answered. */
export function useMicrophonePermission(isRequired: boolean, isVisible: boolean): PermissionStatus | undefined {
    const {permissions} = usePlatform();
    const [status, setStatus] = useState<PermissionStatus>();
    const isAnswered = status !== undefined;

    useEffect(() => {
        if (isRequired && !isAnswered) {
            void permissions.requestPermission('microphone').then(setStatus);
        }
    }, [permissions, isRequired, isAnswered]);

    // The user may return from the system settings with a different status.
    useEffect(() => {
        if (isVisible && isAnswered) {
            void permissions.checkPermission('microphone').then(setStatus);
        }
    }, [permissions, isVisible, isAnswered]);

    return status;
}
