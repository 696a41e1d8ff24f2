import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import {isNotBlocked} from '../common/visibility.js';
import {Database} from '../database/database.js';
import type {Pool} from './pool.js';

export type DishPair = [string, string];

export interface PairingConstraints {
    maxRatingGap: number;
    excludedDishIds: string[];
}

/**
 * The pool's dishes in `range` that meet `condition`, read from an index one at a time. The limit that limits nothing
 * and the scalar subquery keep the planner from filtering and sorting the whole range, whatever it estimates.
 */
function walkPool(pool: Pool, range: Sql, order: Sql, condition: Sql): Sql {
    return sql`
        SELECT * FROM (SELECT * FROM ${pool.dishes} dish WHERE ${range} ORDER BY ${order} LIMIT (SELECT NULL::int)) dish
        WHERE (SELECT ${condition}) ORDER BY ${order}`;
}

function isEligibleForVoter(alias: string, voterId: string): Sql {
    return sql`(${raw(alias)}.owner_id <> ${voterId} AND ${isNotBlocked(`${alias}.owner_id`, voterId)})`;
}

/** Evaluated once. Without it, a pool with one owner would be searched in vain from each of its dishes. */
function hasTwoOwners(pool: Pool, isCandidate: Sql): Sql {
    const selectFirst = (condition: Sql): Sql =>
        sql`(${walkPool(pool, sql`true`, sql`serve_count, id`, condition)} LIMIT 1)`;
    return sql`(
        SELECT true FROM ${selectFirst(isCandidate)} first_dish,
            LATERAL ${selectFirst(sql`dish.owner_id <> first_dish.owner_id AND ${isCandidate}`)} second_dish
    )`;
}

@Injectable()
export class PairingRepository {
    constructor(private readonly database: Database) {}

    /**
     * Walks the pool from its least-served dish (the anchor), and returns the first anchor that has an opponent
     * together with the nearest-rated one. Every step is an index probe, so the cost depends on how many dishes the
     * walk passes over, and not on the pool's size.
     */
    async findPair(voterId: string, pool: Pool, constraints: PairingConstraints): Promise<DishPair | undefined> {
        const {maxRatingGap, excludedDishIds} = constraints;
        // Ties are entered at a random id, so that concurrent voters do not all lock the same dish.
        const pivotId = randomUUID();
        const isCandidate = sql`${isEligibleForVoter('dish', voterId)} AND dish.id <> ALL (${excludedDishIds})`;
        const isOpponent = sql`dish.owner_id <> anchor.owner_id AND ${isCandidate} AND (
            SELECT true FROM matchups
            WHERE voter_id = ${voterId}
                AND least(left_dish_id, right_dish_id) = least(anchor.id, dish.id)
                AND greatest(left_dish_id, right_dish_id) = greatest(anchor.id, dish.id)
        ) IS NULL`;
        const isLeastServed = sql`serve_count = (SELECT serve_count FROM ${pool.dishes} dish ORDER BY serve_count, id LIMIT 1)`;
        const isAbove = sql`(rating, id) >= (anchor.rating, ${pivotId}) AND rating <= anchor.rating + ${maxRatingGap}`;
        const isBelow = sql`(rating, id) < (anchor.rating, ${pivotId}) AND rating >= anchor.rating - ${maxRatingGap}`;
        const row = await this.database.queryOptionalRow<{anchorId: string; opponentId: string}>(sql`
            SELECT anchor.id AS anchor_id, opponent.id AS opponent_id
            FROM (
                (${walkPool(pool, sql`${isLeastServed} AND id >= ${pivotId}`, sql`id`, isCandidate)} LIMIT 1)
                UNION ALL
                (${walkPool(pool, sql`true`, sql`serve_count, id`, isCandidate)})
            ) anchor,
            LATERAL (
                SELECT id FROM (
                    (${walkPool(pool, isAbove, sql`rating, id`, isOpponent)} LIMIT 1)
                    UNION ALL
                    (${walkPool(pool, isBelow, sql`rating DESC, id DESC`, isOpponent)} LIMIT 1)
                ) neighbors
                ORDER BY abs(rating - anchor.rating) LIMIT 1
            ) opponent
            WHERE ${hasTwoOwners(pool, isCandidate)}
            LIMIT 1`);
        return row && [row.anchorId, row.opponentId];
    }

    async isPairInPool(voterId: string, pool: Pool, dishIds: DishPair): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            SELECT FROM ${pool.dishes} dish WHERE dish.id IN (${join(dishIds)}) AND ${isEligibleForVoter('dish', voterId)}`);
        return rowCount === 2;
    }
}
