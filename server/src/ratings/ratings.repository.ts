import {Injectable} from '@nestjs/common';
import sql, {join} from 'sql-template-tag';
import {isDishListed} from '../common/visibility.js';
import {Database} from '../database/database.js';

const BEST_DISH_COUNT = 5;

@Injectable()
export class RatingsRepository {
    constructor(private readonly database: Database) {}

    /** Serializes all changes to the ratings and listing of these chefs' dishes. Take it before any row lock. */
    async lockChefs(userIds: string[]): Promise<void> {
        await this.database.acquireLocks(userIds.map(userId => `chef:${userId}`));
    }

    /** Locks in id order, as serving and voting do. */
    async lockDishesOfOwner(ownerId: string): Promise<void> {
        await this.database.execute(sql`SELECT FROM dishes WHERE owner_id = ${ownerId} ORDER BY id FOR NO KEY UPDATE`);
    }

    async copyOwnerStateToDishes(ownerId: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE dishes dish SET region_id = owner.region_id, is_owner_active = owner.status = 'active'
            FROM users owner
            WHERE owner.id = ${ownerId} AND dish.owner_id = owner.id
                AND (dish.region_id, dish.is_owner_active) IS DISTINCT FROM (owner.region_id, owner.status = 'active')`);
    }

    /** For one or two chefs. With an array parameter, PostgreSQL would plan the statement again for every vote. */
    async recalculateChefRatings(userIds: string[]): Promise<void> {
        await this.database.execute(sql`
            WITH calculated AS (
                SELECT user_id, league_key, avg(rating) AS rating
                FROM (
                    SELECT dish.owner_id AS user_id, league_key, dish.rating,
                        row_number() OVER (PARTITION BY dish.owner_id, league_key ORDER BY dish.rating DESC) AS position
                    FROM dishes dish, unnest(get_league_keys(dish.region_id, dish.season_id)) league_key
                    WHERE dish.owner_id IN (${join(userIds)}) AND ${isDishListed('dish')}
                ) ranked
                WHERE position <= ${BEST_DISH_COUNT}
                GROUP BY user_id, league_key
            ), removed AS (
                DELETE FROM chef_ratings
                WHERE user_id IN (${join(userIds)}) AND (user_id, league_key) NOT IN (SELECT user_id, league_key FROM calculated)
            )
            INSERT INTO chef_ratings (user_id, league_key, rating)
            SELECT user_id, league_key, rating FROM calculated
            EXCEPT SELECT user_id, league_key, rating FROM chef_ratings WHERE user_id IN (${join(userIds)})
            ON CONFLICT (user_id, league_key) DO UPDATE SET rating = excluded.rating`);
    }
}
