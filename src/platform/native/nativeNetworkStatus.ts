import {addEventListener} from '@react-native-community/netinfo';

import type {NetworkStatus} from '../NetworkStatus';

export const nativeNetworkStatus: NetworkStatus = {
    // isConnected is null while the state is unknown, which must not disable the app.
    subscribe: listener => addEventListener(state => listener(state.isConnected !== false)),
};
