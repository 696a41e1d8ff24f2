import {Injectable} from '@nestjs/common';
import {MediaUrls, type RenditionName} from '../media/media-urls.js';
import type {DishSummary, MediaResponse, UserSummary} from './summaries.schemas.js';
import type {StoredAvatar, StoredDishSummary, StoredMedia, StoredUserSummary} from './summaries.sql.js';

const HIDDEN_PROFILE_NAME = 'Hidden member';

function toMediaResponse(
    {key: _key, ...attributes}: StoredMedia,
    getUrl: (name: RenditionName) => string,
): MediaResponse {
    return {
        ...attributes,
        url: getUrl(attributes.type === 'video' ? 'video.mp4' : 'detail.jpg'),
        posterUrl: getUrl('detail.jpg'),
        cardUrl: getUrl('card.jpg'),
        thumbnailUrl: getUrl('thumbnail.jpg'),
    };
}

@Injectable()
export class SummaryPresenter {
    constructor(private readonly mediaUrls: MediaUrls) {}

    toMedia(media: StoredMedia): MediaResponse {
        return toMediaResponse(media, name => this.mediaUrls.getUrl(media.key, name));
    }

    /** For the owner of a dish that is not listed, and for moderators. */
    toSignedMedia(media: StoredMedia): MediaResponse {
        return toMediaResponse(media, name => this.mediaUrls.getSignedUrl(media.key, name));
    }

    toAvatarUrl({avatarKey, isAvatarPublic}: StoredAvatar): string | null {
        if (avatarKey === null) {
            return null;
        }
        return isAvatarPublic
            ? this.mediaUrls.getUrl(avatarKey, 'thumbnail.jpg')
            : this.mediaUrls.getSignedUrl(avatarKey, 'thumbnail.jpg');
    }

    toUserSummary(user: StoredUserSummary): UserSummary {
        return user.isProfileHidden
            ? {id: user.id, displayName: HIDDEN_PROFILE_NAME, avatarUrl: null}
            : {id: user.id, displayName: user.displayName, avatarUrl: this.toAvatarUrl(user)};
    }

    toDishSummary(dish: StoredDishSummary): DishSummary {
        return {...dish, media: this.toMedia(dish.media), owner: this.toUserSummary(dish.owner)};
    }
}
