export type PermissionName = 'camera' | 'microphone' | 'photoLibrary' | 'notifications';

/**
 * - `denied`: not granted, and the system may still prompt.
 * - `blocked`: not granted, and only the system settings can change that.
 * - `limited`: granted for a selection of the photo library.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'limited';

export interface Permissions {
    checkPermission(name: PermissionName): Promise<PermissionStatus>;
    /** Prompts if the system allows it, and resolves to the resulting status. */
    requestPermission(name: PermissionName): Promise<PermissionStatus>;
    openSettings(): Promise<void>;
}
