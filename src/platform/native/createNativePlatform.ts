import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform as ReactNativePlatform} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {Platform} from '../Platform';
import {SocketPushGateway} from '../SocketPushGateway';
import {AndroidDatePicker} from './AndroidDatePicker';
import {createCrashReporter} from './createCrashReporter';
import {IosDatePicker} from './IosDatePicker';
import {keychainStorage} from './keychainStorage';
import {NativeCamera} from './NativeCamera';
import {nativeClipboard} from './nativeClipboard';
import {nativeFileStore} from './nativeFileStore';
import {NativeGradient} from './NativeGradient';
import {nativeImageResizer} from './nativeImageResizer';
import {nativeLinks} from './nativeLinks';
import {nativeMediaPicker} from './nativeMediaPicker';
import {nativeNetworkStatus} from './nativeNetworkStatus';
import {nativeOidcClient} from './nativeOidcClient';
import {nativePermissions} from './nativePermissions';
import {nativeSharing} from './nativeSharing';
import {NativeVideo} from './NativeVideo';
import {readConfiguration} from './readConfiguration';
import {readDeviceInformation} from './readDeviceInformation';

export function createNativePlatform(): Platform {
    const keyValueStorage = createAsyncStorage('cloche');
    return {
        crashReporter: createCrashReporter(),
        navigator: Navigation,
        configuration: readConfiguration(),
        device: readDeviceInformation(),
        secureStorage: keychainStorage,
        keyValueStorage,
        files: nativeFileStore,
        network: nativeNetworkStatus,
        permissions: nativePermissions,
        mediaPicker: nativeMediaPicker,
        imageResizer: nativeImageResizer,
        sharing: nativeSharing,
        clipboard: nativeClipboard,
        links: nativeLinks,
        oidc: nativeOidcClient,
        createPushGateway: source => new SocketPushGateway(source, keyValueStorage, nativePermissions),
        views: {
            Camera: NativeCamera,
            Video: NativeVideo,
            Gradient: NativeGradient,
            DatePicker: ReactNativePlatform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
            SafeAreaProvider,
        },
    };
}
