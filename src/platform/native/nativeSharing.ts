import Share from 'react-native-share';

import type {Sharing} from '../Sharing';

export const nativeSharing: Sharing = {
    async shareLink(link) {
        await Share.open({...link, failOnCancel: false});
    },
};
