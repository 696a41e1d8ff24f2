import type {FastifyRequest} from 'fastify';
import {ApiException} from '../../common/api-error.js';
import {MAX_CHUNK_BYTES} from '../media-limits.js';

export const CHUNK_CONTENT_TYPE = 'application/octet-stream';

/** The route reads its own body, so that nothing is buffered for a client that is not signed in. */
export async function readChunkBody({body, raw}: FastifyRequest): Promise<Buffer> {
    if (body !== undefined) {
        throw new ApiException('unsupported_media_type', `Content-Type must be ${CHUNK_CONTENT_TYPE}`);
    }
    const parts: Buffer[] = [];
    let byteCount = 0;
    try {
        for await (const part of raw.iterator({destroyOnReturn: false}) as AsyncIterable<Buffer>) {
            parts.push(part);
            byteCount += part.length;
            if (byteCount > MAX_CHUNK_BYTES) {
                break;
            }
        }
    } catch {
        throw new ApiException('invalid_request', `connection closed after ${byteCount} bytes of the chunk`);
    }
    if (byteCount > MAX_CHUNK_BYTES) {
        // Discards the rest, because a client that is still sending may not read the response.
        raw.resume();
        throw new ApiException('payload_too_large', `chunk exceeds ${MAX_CHUNK_BYTES} bytes`);
    }
    return Buffer.concat(parts);
}
