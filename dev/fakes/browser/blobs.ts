import {JPEG_QUALITY_PERCENT} from '../../../src/platform/ImageResizer';
import type {LocalPhoto} from '../../../src/platform/LocalMedia';

export async function readBlob(objectUrl: string): Promise<Blob> {
    const response = await fetch(objectUrl);
    return response.blob();
}

export async function encodeJpeg(source: CanvasImageSource, width: number, height: number): Promise<LocalPhoto> {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    // JPEG has no alpha channel.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(source, 0, 0, width, height);
    const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY_PERCENT / 100});
    return {mediaType: 'photo', uri: URL.createObjectURL(blob)};
}
