import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';

import sharp from 'sharp';

/** Renders a square SVG. With `backgroundColor` the file has no alpha channel, as the App Store requires. */
export async function writePng(path: string, svg: string, sizePixels: number, backgroundColor?: string): Promise<void> {
    await mkdir(dirname(path), {recursive: true});
    await sharp(Buffer.from(svg))
        .resize(sizePixels)
        .flatten(backgroundColor !== undefined && {background: backgroundColor})
        .png({compressionLevel: 9})
        .toFile(path);
}
