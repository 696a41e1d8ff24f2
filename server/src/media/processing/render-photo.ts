import sharp, {type Sharp} from 'sharp';
import {ApiException} from '../../common/api-error.js';
import {MAX_PIXEL_COUNT} from '../media-limits.js';
import {isSupportedPhoto} from './file-format.js';
import {calculatePerceptualHash} from './perceptual-hash.js';

const DETAIL_LONG_EDGE = 1600;
/** Cards crop the image to fill their frame, so the short edge decides how sharp they look. */
const CARD_SHORT_EDGE = 720;
const THUMBNAIL_EDGE = 300;

export interface RenderedPhoto {
    /** JPEG content by file name. */
    files: Record<'detail.jpg' | 'card.jpg' | 'thumbnail.jpg', Buffer>;
    width: number;
    height: number;
    dominantColor: string;
    perceptualHash: bigint;
}

interface DecodedPhoto {
    pixels: Buffer;
    width: number;
    height: number;
}

function throwCorruptPhoto(error: Error): never {
    throw new ApiException('media_corrupt', `photo cannot be decoded: ${error.message}`);
}

/** Returns upright, opaque sRGB pixels. Renditions are encoded from these, so no metadata can reach them. */
async function decodePhoto(content: Buffer): Promise<DecodedPhoto> {
    if (!isSupportedPhoto(content)) {
        throw new ApiException('media_unsupported', 'photo must be JPEG, PNG or WebP');
    }
    // Some phones write JPEG files that decode correctly with a warning, which sharp refuses by default.
    const image = sharp(content, {failOn: 'error', limitInputPixels: false});
    const {width, height} = await image.metadata().catch(throwCorruptPhoto);
    if (width * height > MAX_PIXEL_COUNT) {
        throw new ApiException(
            'media_too_many_pixels',
            `photo of ${width}x${height} exceeds ${MAX_PIXEL_COUNT} pixels`,
        );
    }
    const {data, info} = await image
        .autoOrient()
        .resize(DETAIL_LONG_EDGE, DETAIL_LONG_EDGE, {fit: 'inside', withoutEnlargement: true})
        .flatten({background: 'white'})
        .toColourspace('srgb')
        .raw({depth: 'uchar'})
        .toBuffer({resolveWithObject: true})
        .catch(throwCorruptPhoto);
    return {pixels: data, width: info.width, height: info.height};
}

async function findDominantColor(image: Sharp): Promise<string> {
    const {dominant} = await sharp(await image.resize(64, 64, {fit: 'fill'}).png().toBuffer()).stats();
    return `#${Buffer.from([dominant.r, dominant.g, dominant.b]).toString('hex')}`;
}

export async function renderPhoto(content: Buffer): Promise<RenderedPhoto> {
    const {pixels, width, height} = await decodePhoto(content);
    const createImage = (): Sharp => sharp(pixels, {raw: {width, height, channels: 3}});
    const thumbnailEdge = Math.min(THUMBNAIL_EDGE, width, height);
    const [detail, card, thumbnail, dominantColor, perceptualHash] = await Promise.all([
        createImage().jpeg({quality: 84, quantisationTable: 3}).toBuffer(),
        createImage()
            .resize(CARD_SHORT_EDGE, CARD_SHORT_EDGE, {fit: 'outside', withoutEnlargement: true})
            .jpeg({quality: 72, quantisationTable: 3})
            .toBuffer(),
        createImage().resize(thumbnailEdge, thumbnailEdge).jpeg({quality: 66, mozjpeg: true}).toBuffer(),
        findDominantColor(createImage()),
        calculatePerceptualHash(createImage()),
    ]);
    return {
        files: {'detail.jpg': detail, 'card.jpg': card, 'thumbnail.jpg': thumbnail},
        width,
        height,
        dominantColor,
        perceptualHash,
    };
}
