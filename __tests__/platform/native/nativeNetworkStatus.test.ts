import {addEventListener, type NetInfoState} from '@react-native-community/netinfo';

import {nativeNetworkStatus} from '../../../src/platform/native/nativeNetworkStatus';

jest.mock('@react-native-community/netinfo', () => ({addEventListener: jest.fn()}));

describe('nativeNetworkStatus', () => {
    test.each([
        [true, true],
        [false, false],
        [null, true],
    ])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
        const listener = jest.fn();
        nativeNetworkStatus.subscribe(listener);

        jest.mocked(addEventListener).mock.lastCall![0]({isConnected} as NetInfoState);

        expect(listener).toHaveBeenCalledWith(expectedIsOnline);
    });
});
