import type {LocalPhoto} from './LocalMedia';

export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const JPEG_QUALITY_PERCENT = 88;

export interface ImageResizer {
    /** Writes an upright JPEG of at most `MAX_PHOTO_EDGE_PIXELS` on the long edge. Rejects an undecodable file. */
    convertToJpeg(uri: string): Promise<LocalPhoto>;
}
