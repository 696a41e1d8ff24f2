import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {isAvatarPublic, isDishListed} from '../common/visibility.js';
import {Database} from '../database/database.js';
import type {Media} from './media.entity.js';

@Injectable()
export class MediaRepository {
    constructor(private readonly database: Database) {}

    async insertMedia(media: Media): Promise<void> {
        await this.database.execute(sql`
            INSERT INTO media (key, owner_id, type, width, height, dominant_color, duration_sec, perceptual_hash, created_at)
            VALUES (${media.key}, ${media.ownerId}, ${media.type}, ${media.width}, ${media.height}, ${media.dominantColor},
                ${media.durationSec}, ${media.perceptualHash}, ${media.createdAt})`);
    }

    /** A signed URL also reaches the media of a dish that is not listed, and the avatar of a hidden or suspended user. */
    async isMediaServable(mediaKey: string, isSigned: boolean): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            SELECT FROM media JOIN users owner ON owner.id = media.owner_id
            WHERE media.key = ${mediaKey} AND owner.status <> 'deleted' AND (
                (owner.avatar_key = media.key AND (${isSigned} OR ${isAvatarPublic('owner')}))
                OR EXISTS (SELECT FROM dishes dish WHERE dish.media_key = media.key AND (${isSigned} OR ${isDishListed('dish')}))
            )`);
        return rowCount === 1;
    }

    findUnreferencedMedia(createdBefore: Date): Promise<Pick<Media, 'key'>[]> {
        return this.database.queryRows(sql`
            SELECT key FROM media
            WHERE created_at < ${createdBefore}
                AND NOT EXISTS (SELECT FROM dishes WHERE dishes.media_key = media.key)
                AND NOT EXISTS (SELECT FROM users WHERE users.avatar_key = media.key)
                AND NOT EXISTS (SELECT FROM uploads WHERE uploads.media_key = media.key)`);
    }

    findMediaOfOwner(ownerId: string): Promise<Pick<Media, 'key'>[]> {
        return this.database.queryRows(sql`SELECT key FROM media WHERE owner_id = ${ownerId}`);
    }

    async deleteMedia(mediaKey: string): Promise<void> {
        await this.database.execute(sql`DELETE FROM media WHERE key = ${mediaKey}`);
    }
}
