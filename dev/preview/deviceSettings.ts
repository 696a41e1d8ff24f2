import type {PermissionName} from '../../src/platform/Permissions';
import type {PreviewPlatform} from '../fakes/browser/createPreviewPlatform';
import {setFontScale} from './simulateAccessibility';

/** The simulated device's switches. They are stored per browser tab, so they survive a restart of the app. */
export interface DeviceSettings {
    isOffline: boolean;
    /** The system's text size, where 1 is 100%. */
    fontScale: number;
    deniedPermissions: PermissionName[];
}

interface PreviewControls {
    platform: PreviewPlatform;
    updateSettings(changes: Partial<DeviceSettings>): void;
}

declare global {
    interface Window {
        /** Defined in the app's window once the app has started. Used by the side panel and by Playwright. */
        previewControls?: PreviewControls;
    }
}

export const PERMISSION_NAMES: PermissionName[] = ['camera', 'microphone', 'photoLibrary', 'notifications'];

const STORAGE_KEY = 'deviceSettings';

export function readDeviceSettings(): DeviceSettings {
    return {
        isOffline: false,
        fontScale: 1,
        deniedPermissions: [],
        ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
    };
}

export function createPreviewControls(platform: PreviewPlatform): PreviewControls {
    function updateSettings(changes: Partial<DeviceSettings>): void {
        const settings = {...readDeviceSettings(), ...changes};
        sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
        platform.network.setOnline(navigator.onLine && !settings.isOffline);
        setFontScale(settings.fontScale);
        for (const name of PERMISSION_NAMES) {
            platform.permissions.setStatus(name, settings.deniedPermissions.includes(name) ? 'blocked' : 'granted');
        }
    }

    updateSettings({});
    return {platform, updateSettings};
}
