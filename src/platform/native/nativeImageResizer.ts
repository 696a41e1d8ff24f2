import Resizer from '@bam.tech/react-native-image-resizer';

import {type ImageResizer, JPEG_QUALITY_PERCENT, MAX_PHOTO_EDGE_PIXELS} from '../ImageResizer';

const ROTATION_DEGREES = 0;
const CACHE_DIRECTORY = null;
const KEEP_METADATA = false;

export const nativeImageResizer: ImageResizer = {
    async convertToJpeg(uri) {
        const image = await Resizer.createResizedImage(
            uri,
            MAX_PHOTO_EDGE_PIXELS,
            MAX_PHOTO_EDGE_PIXELS,
            'JPEG',
            JPEG_QUALITY_PERCENT,
            ROTATION_DEGREES,
            CACHE_DIRECTORY,
            KEEP_METADATA,
            {mode: 'contain', onlyScaleDown: true},
        );
        return {mediaType: 'photo', uri: image.uri};
    },
};
