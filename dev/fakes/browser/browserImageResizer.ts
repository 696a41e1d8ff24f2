import {type ImageResizer, MAX_PHOTO_EDGE_PIXELS} from '../../../src/platform/ImageResizer';
import {encodeJpeg, readBlob} from './blobs';

export const browserImageResizer: ImageResizer = {
    async convertToJpeg(uri) {
        const bitmap = await createImageBitmap(await readBlob(uri));
        const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
        return encodeJpeg(bitmap, Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    },
};
