import Config from 'react-native-config';

import type {Configuration} from '../Configuration';

export function readConfiguration(): Configuration {
    const apiUrl = Config.API_URL ?? '';
    if (!/^https?:\/\/\S+$/.test(apiUrl)) {
        throw new Error(`API_URL "${apiUrl}" is not an HTTP URL: set it in .env (see .env.dist) and rebuild the app`);
    }
    return {apiUrl: apiUrl.replace(/\/+$/, '')};
}
