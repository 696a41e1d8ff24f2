import {Injectable} from '@nestjs/common';
import {Config} from '../config/config.js';
import {MediaUrls} from '../media/media-urls.js';
import type {RenderedPage} from '../pages/page-responses.js';
import {renderDishPage, renderMissingDishPage} from './sharing.pages.js';
import {SharingRepository} from './sharing.repository.js';

@Injectable()
export class SharingService {
    constructor(
        private readonly config: Config,
        private readonly mediaUrls: MediaUrls,
        private readonly sharingRepository: SharingRepository,
    ) {}

    /** The page omits the chef and the story, which could name the chef. */
    async renderSharedDish(dishId: string): Promise<RenderedPage> {
        const {PUBLIC_URL, IOS_STORE_URL, ANDROID_STORE_URL} = this.config.env;
        const storeLinks = {iosStoreUrl: IOS_STORE_URL, androidStoreUrl: ANDROID_STORE_URL};
        const dish = await this.sharingRepository.findListedDish(dishId);
        if (!dish) {
            const html = renderMissingDishPage({title: 'This dish is off the menu', ...storeLinks});
            return {status: 404, html};
        }
        const {title, mediaKey} = dish;
        const imageUrl = this.mediaUrls.getUrl(mediaKey, 'detail.jpg');
        const openGraph = {
            type: 'website',
            site_name: 'Cloche',
            title,
            description: 'Home cooking, judged blind.',
            image: imageUrl,
            url: `${PUBLIC_URL}/share/dishes/${dishId}`,
        };
        return {status: 200, html: renderDishPage({title, dishId, imageUrl, openGraph, ...storeLinks})};
    }
}
