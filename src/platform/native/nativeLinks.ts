import {Linking} from 'react-native';

import type {Links} from '../Links';

export const nativeLinks: Links = {
    getInitialUrl: () => Linking.getInitialURL(),

    subscribe(listener) {
        const subscription = Linking.addEventListener('url', event => listener(event.url));
        return () => subscription.remove();
    },

    openUrl: url => Linking.openURL(url),
};
