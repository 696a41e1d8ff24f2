import {icons} from '@iconify-json/fluent-emoji';
import {memoize} from 'es-toolkit';
import sharp from 'sharp';

const RASTER_SIZE = 360;

/**
 * Returns an SVG definition with the id `name`, 100 units wide and centered on the origin. Each Fluent Emoji (MIT)
 * is rasterized once, because its many filters are slow to render.
 */
export const defineEmoji = memoize(async (name: string): Promise<string> => {
    const icon = icons.icons[name];
    if (!icon) {
        throw new Error(`"${name}" is neither a drawn topping nor a Fluent Emoji name`);
    }
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${RASTER_SIZE}" height="${RASTER_SIZE}" viewBox="0 0 32 32">${icon.body}</svg>`;
    const png = await sharp(Buffer.from(svg)).png({compressionLevel: 1}).toBuffer();
    return `<image id="${name}" x="-50" y="-50" width="100" height="100" href="data:image/png;base64,${png.toString('base64')}"/>`;
});

export function drawEmoji(name: string, size: number): string {
    return `<use href="#${name}" transform="scale(${size / 100})"/>`;
}
