import {launchImageLibrary} from 'react-native-image-picker';

import type {MediaPicker} from '../MediaPicker';

export const nativeMediaPicker: MediaPicker = {
    async pickMedia(mediaTypes) {
        const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary({
            mediaType: mediaTypes.length === 1 ? mediaTypes[0]! : 'mixed',
            // Skips a slow transcoding on iOS. The resizer converts photos and the server converts videos.
            assetRepresentationMode: 'current',
        });
        if (didCancel) {
            return null;
        }
        const asset = assets?.[0];
        if (asset?.uri === undefined) {
            throw new Error(`the picker failed with errorCode ${errorCode}: ${errorMessage}`);
        }
        // Only videos have a duration. It is 0 when the container does not state it.
        return asset.duration === undefined
            ? {mediaType: 'photo', uri: asset.uri}
            : {mediaType: 'video', uri: asset.uri, durationSeconds: asset.duration || null};
    },
};
