import {useOverlays} from '../../navigation/useOverlays';
import {usePlatform} from '../../platform/PlatformContext';

type MediaPermissionName = 'camera' | 'photoLibrary';

const REFUSAL_EXPLANATIONS = {
    camera: {
        title: 'Camera access is off',
        message:
            'Cloche needs the camera to capture your cooking. Turn it on in Settings, or choose from your library.',
    },
    photoLibrary: {
        title: 'Photo access is off',
        message: 'Cloche needs access to add the photo or video you choose. Turn it on in Settings, or use the camera.',
    },
};

const LIMITED_EXPLANATION = {
    title: 'Photo access is limited',
    message: 'Cloche can open only the photos and videos you pick. If one is missing, allow more in Settings.',
};

/** Returns a function that requests a permission, explains a refusal, and resolves to whether to proceed. */
export function useMediaPermission(): (name: MediaPermissionName) => Promise<boolean> {
    const {permissions} = usePlatform();
    const {requestConfirmation} = useOverlays();

    return async name => {
        const status = await permissions.requestPermission(name);
        if (status === 'granted') {
            return true;
        }
        const isLimited = status === 'limited';
        const shouldOpenSettings = await requestConfirmation({
            ...(isLimited ? LIMITED_EXPLANATION : REFUSAL_EXPLANATIONS[name]),
            confirmTitle: 'Open Settings',
            cancelTitle: isLimited ? 'Continue' : 'Not now',
        });
        if (shouldOpenSettings) {
            await permissions.openSettings();
        }
        return isLimited && !shouldOpenSettings;
    };
}
