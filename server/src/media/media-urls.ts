import {timingSafeEqual} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {Clock} from '../common/clock.js';
import {calculateKeyedHash} from '../common/keyed-hash.js';
import {MINUTE_MS} from '../common/time.js';
import {Config} from '../config/config.js';

export const RENDITION_NAMES = ['detail.jpg', 'card.jpg', 'thumbnail.jpg', 'video.mp4'] as const;
export type RenditionName = (typeof RENDITION_NAMES)[number];

/** A signature is valid in its own period and the next. It is constant within a period, so that images stay cached. */
const SIGNATURE_PERIOD_MS = 10 * MINUTE_MS;

@Injectable()
export class MediaUrls {
    constructor(
        private readonly config: Config,
        private readonly clock: Clock,
    ) {}

    getUrl(mediaKey: string, renditionName: RenditionName): string {
        return `${this.config.env.PUBLIC_URL}/media/${mediaKey}/${renditionName}`;
    }

    getSignedUrl(mediaKey: string, renditionName: RenditionName): string {
        return `${this.getUrl(mediaKey, renditionName)}?signature=${this.calculateSignature(mediaKey, 0)}`;
    }

    isSignatureValid(mediaKey: string, signature: string): boolean {
        const actual = Buffer.from(signature);
        return [0, -1].some(periodOffset => {
            const expected = Buffer.from(this.calculateSignature(mediaKey, periodOffset));
            return actual.length === expected.length && timingSafeEqual(actual, expected);
        });
    }

    private calculateSignature(mediaKey: string, periodOffset: number): string {
        const periodIndex = Math.floor(this.clock.getNow().getTime() / SIGNATURE_PERIOD_MS) + periodOffset;
        return calculateKeyedHash(this.config.env.JWT_SECRET, 'media-url', `${mediaKey}:${periodIndex}`);
    }
}
