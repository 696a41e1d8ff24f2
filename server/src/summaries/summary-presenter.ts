import {Injectable} from '@nestjs/common';
import {MediaUrls} from '../media/media-urls.js';
import type {DishSummary, MediaResponse, UserSummary} from './summaries.schemas.js';
import type {StoredDishSummary, StoredMedia, StoredUserSummary} from './summaries.sql.js';

const HIDDEN_PROFILE_NAME = 'Hidden member';

@Injectable()
export class SummaryPresenter {
    constructor(private readonly mediaUrls: MediaUrls) {}

    toMedia({key, ...attributes}: StoredMedia): MediaResponse {
        return {
            ...attributes,
            url: this.mediaUrls.getUrl(key, attributes.type === 'video' ? 'video.mp4' : 'detail.jpg'),
            posterUrl: this.mediaUrls.getUrl(key, 'detail.jpg'),
            cardUrl: this.mediaUrls.getUrl(key, 'card.jpg'),
            thumbnailUrl: this.mediaUrls.getUrl(key, 'thumbnail.jpg'),
        };
    }

    toAvatarUrl(avatarKey: string | null): string | null {
        return avatarKey && this.mediaUrls.getUrl(avatarKey, 'thumbnail.jpg');
    }

    toUserSummary({id, displayName, avatarKey, isProfileHidden}: StoredUserSummary): UserSummary {
        return isProfileHidden
            ? {id, displayName: HIDDEN_PROFILE_NAME, avatarUrl: null}
            : {id, displayName, avatarUrl: this.toAvatarUrl(avatarKey)};
    }

    toDishSummary(dish: StoredDishSummary): DishSummary {
        return {...dish, media: this.toMedia(dish.media), owner: this.toUserSummary(dish.owner)};
    }
}
