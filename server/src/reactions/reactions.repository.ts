import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import type {Reaction, ReactionType} from './reaction.entity.js';
import type {DishReactions} from './reactions.schemas.js';
import {selectOwnReaction} from './reactions.sql.js';

interface StoredDishReactions extends Omit<DishReactions, 'totals'> {
    countsByType: Partial<Record<ReactionType, number>> | null;
}

@Injectable()
export class ReactionsRepository {
    constructor(private readonly database: Database) {}

    /** Changing a reaction updates two counts, so opposite changes to one dish would deadlock without this lock. */
    async lockReactions(dishId: string): Promise<void> {
        await this.database.acquireLocks([`reactions:${dishId}`]);
    }

    getReactions(dishId: string, viewerId: string): Promise<StoredDishReactions> {
        return this.database.queryRow(sql`
            SELECT (SELECT json_object_agg(type, count) FROM reaction_counts WHERE dish_id = dish.id) AS counts_by_type,
                ${selectOwnReaction('dish.id', viewerId)} AS own_reaction,
                EXISTS (SELECT FROM votes WHERE voter_id = ${viewerId} AND winner_dish_id = dish.id) AS is_picked_by_viewer
            FROM (SELECT ${dishId}::uuid AS id) dish`);
    }

    async upsertReaction({dishId, voterId, type}: Reaction): Promise<void> {
        await this.database.execute(sql`
            INSERT INTO reactions (dish_id, voter_id, type) VALUES (${dishId}, ${voterId}, ${type})
            ON CONFLICT (dish_id, voter_id) DO UPDATE SET type = excluded.type`);
    }

    async deleteReaction(dishId: string, voterId: string): Promise<void> {
        await this.database.execute(sql`DELETE FROM reactions WHERE dish_id = ${dishId} AND voter_id = ${voterId}`);
    }
}
