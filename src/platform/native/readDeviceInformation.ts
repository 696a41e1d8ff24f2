import {getBuildNumber, getModel, getSystemName, getSystemVersion, getVersion} from 'react-native-device-info';

import type {DeviceInformation} from '../DeviceInformation';

export function readDeviceInformation(): DeviceInformation {
    return {
        appVersion: getVersion(),
        buildNumber: getBuildNumber(),
        model: getModel(),
        systemName: getSystemName(),
        systemVersion: getSystemVersion(),
    };
}
