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

/** Limits nothing, but makes the planner walk the index row by row instead of sorting the whole pool first. */
const UNKNOWN_LIMIT = sql`LIMIT (SELECT NULL::int)`;

function isEligibleForVoter(alias: string, voterId: string): Sql {
    return sql`(${raw(alias)}.owner_id <> ${voterId} AND ${isNotBlocked(`${alias}.owner_id`, voterId)})`;
}

@Injectable()
export class PairingRepository {
    constructor(private readonly database: Database) {}

    /**
     * Walks the pool from its least-served dish (the anchor), and returns the first anchor that has an opponent
     * together with the nearest-rated one. Every step is an index probe, so the cost does not depend on the pool's size.
     */
    async findPair(voterId: string, pool: Pool, constraints: PairingConstraints): Promise<DishPair | undefined> {
        const {maxRatingGap, excludedDishIds} = constraints;
        // Ties are entered at a random id, so that concurrent voters do not all lock the same dish.
        const pivotId = randomUUID();
        const isCandidate = sql`${isEligibleForVoter('dish', voterId)} AND dish.id <> ALL (${excludedDishIds})`;
        // A scalar subquery, because the planner may turn NOT EXISTS into a join with the voter's whole history.
        const isOpponent = sql`${isCandidate} AND dish.owner_id <> anchor.owner_id AND (
            SELECT true FROM matchups
            WHERE voter_id = ${voterId}
                AND least(left_dish_id, right_dish_id) = least(anchor.id, dish.id)
                AND greatest(left_dish_id, right_dish_id) = greatest(anchor.id, dish.id)
        ) IS NOT TRUE`;
        const row = await this.database.queryOptionalRow<{anchorId: string; opponentId: string}>(sql`
            SELECT anchor.id AS anchor_id, opponent.id AS opponent_id
            FROM (
                (
                    SELECT dish.* FROM ${pool.dishes} dish
                    WHERE dish.serve_count = (SELECT serve_count FROM ${pool.dishes} dish ORDER BY serve_count, id LIMIT 1)
                        AND dish.id >= ${pivotId} AND ${isCandidate}
                    ORDER BY dish.id LIMIT 1
                )
                UNION ALL
                (SELECT dish.* FROM ${pool.dishes} dish WHERE ${isCandidate} ORDER BY dish.serve_count, dish.id ${UNKNOWN_LIMIT})
            ) anchor,
            LATERAL (
                SELECT id FROM (
                    (
                        SELECT dish.id, dish.rating FROM ${pool.dishes} dish
                        WHERE (dish.rating, dish.id) >= (anchor.rating, ${pivotId})
                            AND dish.rating <= anchor.rating + ${maxRatingGap} AND ${isOpponent}
                        ORDER BY dish.rating, dish.id LIMIT 1
                    )
                    UNION ALL
                    (
                        SELECT dish.id, dish.rating FROM ${pool.dishes} dish
                        WHERE (dish.rating, dish.id) < (anchor.rating, ${pivotId})
                            AND dish.rating >= anchor.rating - ${maxRatingGap} AND ${isOpponent}
                        ORDER BY dish.rating DESC, dish.id DESC LIMIT 1
                    )
                ) neighbors
                ORDER BY abs(rating - anchor.rating) LIMIT 1
            ) opponent
            LIMIT 1`);
        return row && [row.anchorId, row.opponentId];
    }

    async isPairInPool(voterId: string, pool: Pool, dishIds: DishPair): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            SELECT FROM ${pool.dishes} dish WHERE dish.id IN (${join(dishIds)}) AND ${isEligibleForVoter('dish', voterId)}`);
        return rowCount === 2;
    }
}
