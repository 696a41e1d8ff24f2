import {Platform} from 'react-native';
import {check, request, requestNotifications} from 'react-native-permissions';

import {nativePermissions} from '../../../src/platform/native/nativePermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

describe('nativePermissions', () => {
    afterEach(() => jest.restoreAllMocks());

    test.each([
        ['ios', 'camera', 'ios.permission.CAMERA'],
        ['ios', 'microphone', 'ios.permission.MICROPHONE'],
        ['ios', 'photoLibrary', 'ios.permission.PHOTO_LIBRARY'],
        ['android', 'camera', 'android.permission.CAMERA'],
        ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
    ] as const)('on %s requests %s as %s', async (system, name, expectedPermission) => {
        jest.replaceProperty(Platform, 'OS', system);

        await nativePermissions.requestPermission(name);

        expect(request).toHaveBeenLastCalledWith(expectedPermission);
    });

    test('grants the photo library on Android without a prompt', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        jest.mocked(request).mockResolvedValue('blocked');

        expect(await nativePermissions.requestPermission('photoLibrary')).toBe('granted');
    });

    test('reports an unavailable capability as blocked', async () => {
        jest.mocked(check).mockResolvedValue('unavailable');

        expect(await nativePermissions.checkPermission('camera')).toBe('blocked');
    });

    test('returns the status of the notification prompt', async () => {
        jest.mocked(requestNotifications).mockResolvedValue({status: 'denied', settings: {}});

        expect(await nativePermissions.requestPermission('notifications')).toBe('denied');
    });
});
