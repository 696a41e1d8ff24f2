import {Platform} from 'react-native';
import {
    check,
    checkNotifications,
    type PermissionStatus as LibraryStatus,
    openSettings,
    type Permission,
    PERMISSIONS,
    request,
    requestNotifications,
} from 'react-native-permissions';

import type {PermissionName, Permissions, PermissionStatus} from '../Permissions';

const {ANDROID, IOS} = PERMISSIONS;

/** Returns undefined for the photo library on Android, whose system picker needs no permission. */
function getSystemPermission(name: Exclude<PermissionName, 'notifications'>): Permission | undefined {
    return Platform.OS === 'ios'
        ? {camera: IOS.CAMERA, microphone: IOS.MICROPHONE, photoLibrary: IOS.PHOTO_LIBRARY}[name]
        : {camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO, photoLibrary: undefined}[name];
}

function mapStatus(status: LibraryStatus): PermissionStatus {
    return status === 'unavailable' ? 'blocked' : status;
}

export const nativePermissions: Permissions = {
    async checkPermission(name) {
        if (name === 'notifications') {
            return mapStatus((await checkNotifications()).status);
        }
        const permission = getSystemPermission(name);
        return permission ? mapStatus(await check(permission)) : 'granted';
    },

    async requestPermission(name) {
        if (name === 'notifications') {
            return mapStatus((await requestNotifications(['alert'])).status);
        }
        const permission = getSystemPermission(name);
        return permission ? mapStatus(await request(permission)) : 'granted';
    },

    openSettings: () => openSettings('application'),
};
