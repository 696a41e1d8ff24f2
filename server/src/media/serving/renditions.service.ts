import type {IncomingHttpHeaders} from 'node:http';
import type {Readable} from 'node:stream';
import {Injectable} from '@nestjs/common';
import parseRange from 'range-parser';
import {ApiException} from '../../common/api-error.js';
import {MediaUrls} from '../media-urls.js';
import {MediaRepository} from '../media.repository.js';
import {type ByteRange, MediaStorage} from '../storage/media-storage.js';
import {getRenditionKey} from '../storage/storage-keys.js';
import type {RenditionPath} from './renditions.schemas.js';

/** Bounds how long a phone keeps showing the media of a dish that was hidden or deleted. */
const CACHE_SECONDS = 3600;
const SIGNED_CACHE_SECONDS = 300;
const UNSATISFIABLE_RANGE = -1;

interface RenditionResponse {
    status: number;
    headers: Record<string, string | number>;
    body?: Readable;
}

/** Returns undefined for a missing, malformed or multipart range: HTTP permits answering those with the whole file. */
function findRequestedRange(rangeHeader: string | undefined, size: number): ByteRange | undefined {
    const ranges = parseRange(size, rangeHeader ?? '', {combine: true});
    if (ranges === UNSATISFIABLE_RANGE) {
        throw new ApiException('range_not_satisfiable', `Range is outside the file of ${size} bytes`, undefined, {
            'Content-Range': `bytes */${size}`,
        });
    }
    return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

@Injectable()
export class RenditionsService {
    constructor(
        private readonly storage: MediaStorage,
        private readonly mediaRepository: MediaRepository,
        private readonly mediaUrls: MediaUrls,
    ) {}

    async getRendition(
        {key, name}: RenditionPath,
        signature: string | undefined,
        requestHeaders: IncomingHttpHeaders,
    ): Promise<RenditionResponse> {
        const isSigned = signature !== undefined && this.mediaUrls.isSignatureValid(key, signature);
        const storageKey = getRenditionKey(key, name);
        const isServable = await this.mediaRepository.isMediaServable(key, isSigned);
        const size = isServable ? await this.storage.findObjectSize(storageKey) : null;
        if (size === null) {
            throw new ApiException('not_found', `rendition ${name} of media ${key} does not exist`);
        }

        // A rendition never changes once it is served.
        const cacheHeaders = {
            'Cache-Control': `private, max-age=${isSigned ? SIGNED_CACHE_SECONDS : CACHE_SECONDS}`,
            ETag: `"${key}-${name}"`,
        };
        if (requestHeaders['if-none-match']?.includes(cacheHeaders.ETag)) {
            return {status: 304, headers: cacheHeaders};
        }
        const range = findRequestedRange(requestHeaders.range, size);
        return {
            status: range ? 206 : 200,
            headers: {
                ...cacheHeaders,
                'Accept-Ranges': 'bytes',
                'Content-Type': name === 'video.mp4' ? 'video/mp4' : 'image/jpeg',
                'Content-Length': range ? range.end - range.start + 1 : size,
                'X-Content-Type-Options': 'nosniff',
                ...(range && {'Content-Range': `bytes ${range.start}-${range.end}/${size}`}),
            },
            body: await this.storage.readObject(storageKey, range),
        };
    }
}
