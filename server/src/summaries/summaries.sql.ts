import sql, {raw, type Sql} from 'sql-template-tag';
import {isAvatarPublic} from '../common/visibility.js';
import type {Dish} from '../dishes/dish.entity.js';
import type {Media} from '../media/media.entity.js';

// JSON-valued column expressions for the objects that most responses embed. They do not check visibility.
// `SummaryPresenter` turns their values into response objects.

export type StoredMedia = Pick<Media, 'key' | 'type' | 'width' | 'height' | 'dominantColor' | 'durationSec'>;

export interface StoredAvatar {
    avatarKey: string | null;
    isAvatarPublic: boolean;
}

export interface StoredUserSummary extends StoredAvatar {
    id: string;
    displayName: string;
    isProfileHidden: boolean;
}

export interface StoredDishSummary extends Pick<Dish, 'id' | 'title' | 'status' | 'rating' | 'wins' | 'losses'> {
    media: StoredMedia;
    owner: StoredUserSummary;
}

export function selectMedia(mediaKeyColumn: string): Sql {
    return raw(`(
        SELECT json_build_object(
            'key', key, 'type', type, 'width', width, 'height', height,
            'dominantColor', dominant_color, 'durationSec', duration_sec
        )
        FROM media summary_media WHERE summary_media.key = ${mediaKeyColumn}
    )`);
}

export function selectUserSummary(userIdColumn: string): Sql {
    return raw(`(
        SELECT json_build_object(
            'id', id, 'displayName', display_name, 'avatarKey', avatar_key,
            'isAvatarPublic', ${isAvatarPublic('summary_user').text}, 'isProfileHidden', is_profile_hidden
        )
        FROM users summary_user WHERE summary_user.id = ${userIdColumn}
    )`);
}

/** `alias` names a row of `dishes` that has media. */
export function selectDishSummary(alias: string): Sql {
    return raw(`json_build_object(
        'id', ${alias}.id, 'title', ${alias}.title, 'status', ${alias}.status,
        'rating', ${alias}.rating, 'wins', ${alias}.wins, 'losses', ${alias}.losses,
        'media', ${selectMedia(`${alias}.media_key`).text}, 'owner', ${selectUserSummary(`${alias}.owner_id`).text}
    )`);
}

export function selectDishSummaryById(dishIdColumn: string): Sql {
    return sql`(SELECT ${selectDishSummary('dish')} FROM dishes dish WHERE dish.id = ${raw(dishIdColumn)})`;
}
