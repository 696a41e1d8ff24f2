import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../../database/database.js';
import {selectRecipeText} from '../../recipes/recipes.sql.js';
import {listNeighborSegments, MAX_HAMMING_DISTANCE} from './hash-segments.js';

interface HashedDish {
    ownerId: string;
    perceptualHash: string;
    createdAt: Date;
}

@Injectable()
export class FlagsRepository {
    constructor(private readonly database: Database) {}

    async getProfileText(userId: string): Promise<string> {
        const {text} = await this.database.queryRow<{text: string}>(sql`
            SELECT concat_ws(E'\n', display_name, bio) AS text FROM users WHERE id = ${userId}`);
        return text;
    }

    async getDishText(dishId: string): Promise<string> {
        const {text} = await this.database.queryRow<{text: string}>(sql`
            SELECT concat_ws(E'\n', title, story, ${selectRecipeText('dishes.id')}) AS text FROM dishes WHERE id = ${dishId}`);
        return text;
    }

    findHashedDish(dishId: string): Promise<HashedDish | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT dish.owner_id, media.perceptual_hash, dish.created_at
            FROM dishes dish JOIN media ON media.key = dish.media_key
            WHERE dish.id = ${dishId} AND media.perceptual_hash IS NOT NULL`);
    }

    /** The earliest dish of another chef with the same picture. */
    async findOriginalDishId({ownerId, perceptualHash, createdAt}: HashedDish): Promise<string | undefined> {
        const original = await this.database.queryOptionalRow<{id: string}>(sql`
            WITH similar_media AS MATERIALIZED (
                SELECT key FROM media
                WHERE get_hash_segments(perceptual_hash) && ${listNeighborSegments(BigInt(perceptualHash))}::int[]
                    AND bit_count((perceptual_hash # ${perceptualHash}::bigint)::bit(64)) <= ${MAX_HAMMING_DISTANCE}
            )
            SELECT dish.id
            FROM dishes dish JOIN users owner ON owner.id = dish.owner_id
            WHERE dish.media_key = ANY (ARRAY(SELECT key FROM similar_media))
                AND dish.owner_id <> ${ownerId} AND dish.created_at <= ${createdAt}
                AND dish.status IN ('live', 'hidden') AND owner.status <> 'deleted'
            ORDER BY dish.created_at
            LIMIT 1`);
        return original?.id;
    }
}
