import {Injectable} from '@nestjs/common';
import {Config} from '../config/config.js';

export type RenditionName = 'detail.jpg' | 'card.jpg' | 'thumbnail.jpg' | 'video.mp4';

@Injectable()
export class MediaUrls {
    constructor(private readonly config: Config) {}

    getUrl(mediaKey: string, renditionName: RenditionName): string {
        return `${this.config.env.PUBLIC_URL}/media/${mediaKey}/${renditionName}`;
    }
}
