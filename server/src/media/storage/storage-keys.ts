import type {RenditionName} from '../media-urls.js';

export function getUploadPrefix(uploadId: string): string {
    return `uploads/${uploadId}`;
}

export function getChunkKey(uploadId: string, chunkId: string): string {
    return `${getUploadPrefix(uploadId)}/${chunkId}`;
}

export function getMediaPrefix(mediaKey: string): string {
    return `media/${mediaKey}`;
}

export function getRenditionKey(mediaKey: string, renditionName: RenditionName): string {
    return `${getMediaPrefix(mediaKey)}/${renditionName}`;
}
