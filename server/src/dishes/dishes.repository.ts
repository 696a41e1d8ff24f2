import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import type {ErrorCode} from '../common/error-codes.js';
import type {NewestFirstQuery} from '../common/pagination.js';
import {paginateDescending} from '../common/pagination.sql.js';
import {isDishListed, isDishVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import type {StoredDishSummary} from '../summaries/summaries.sql.js';
import type {Dish} from './dish.entity.js';
import type {DishResponse} from './dishes.schemas.js';
import {DISH_COLUMNS, DISH_LIST_COLUMNS} from './dishes.sql.js';

export interface DishListRow {
    summary: StoredDishSummary;
    isListed: boolean;
    createdAt: Date;
}

export type DishRow = DishListRow &
    Pick<DishResponse, 'story' | 'tags' | 'recipe' | 'regionName' | 'isUnderReview' | 'failureCode'>;

export type ProcessingDish = Pick<Dish, 'id' | 'ownerId' | 'createdAt'> & {mediaKey: string};

type InsertedDish = Pick<
    Dish,
    'id' | 'ownerId' | 'title' | 'story' | 'tags' | 'mediaKey' | 'status' | 'seasonId' | 'createdAt'
>;

@Injectable()
export class DishesRepository {
    constructor(private readonly database: Database) {}

    /** Deleted dishes count too. */
    async hasDish(ownerId: string, dishId: string): Promise<boolean> {
        return (
            (await this.database.execute(sql`SELECT FROM dishes WHERE id = ${dishId} AND owner_id = ${ownerId}`)) === 1
        );
    }

    /** Returns false once the dish is deleted or purged. */
    async hasMedia(dishId: string): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            SELECT FROM dishes WHERE id = ${dishId} AND media_key IS NOT NULL`);
        return rowCount === 1;
    }

    /** Returns false when a dish with this id exists. */
    async insertDish(dish: InsertedDish): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            INSERT INTO dishes (id, owner_id, title, story, tags, media_key, status, season_id, created_at)
            VALUES (${dish.id}, ${dish.ownerId}, ${dish.title}, ${dish.story}, ${dish.tags}, ${dish.mediaKey},
                ${dish.status}, ${dish.seasonId}, ${dish.createdAt})
            ON CONFLICT (id) DO NOTHING`);
        return rowCount === 1;
    }

    findDish(dishId: string, viewerId: string, isModerator: boolean): Promise<DishRow | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT ${DISH_COLUMNS}
            FROM dishes dish
            JOIN users owner ON owner.id = dish.owner_id
            WHERE dish.id = ${dishId} AND dish.status <> 'deleted' AND owner.status <> 'deleted' AND (
                ${isDishVisible('dish', viewerId)}
                OR dish.owner_id = ${viewerId}
                OR (${isModerator} AND dish.status IN ('live', 'hidden') AND NOT ${isDishListed('dish')})
            )`);
    }

    findDishesOfOwner(ownerId: string, viewerId: string, query: NewestFirstQuery): Promise<DishListRow[]> {
        const isShown =
            ownerId === viewerId
                ? sql`dish.status IN ('processing', 'live', 'hidden')`
                : isDishVisible('dish', viewerId);
        return this.database.queryRows(sql`
            SELECT ${DISH_LIST_COLUMNS} FROM dishes dish
            WHERE dish.owner_id = ${ownerId} AND ${isShown}
                ${paginateDescending(['dish.created_at', 'dish.id'], query)}`);
    }

    findProcessingDish(dishId: string): Promise<ProcessingDish | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT id, owner_id, media_key, created_at FROM dishes WHERE id = ${dishId} AND status = 'processing'`);
    }

    /** Returns false when the dish is no longer processing. */
    async finishProcessing(dishId: string, failureCode: ErrorCode | null): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            UPDATE dishes SET status = ${failureCode === null ? 'live' : 'failed'}, failure_code = ${failureCode}
            WHERE id = ${dishId} AND status = 'processing'`);
        return rowCount === 1;
    }

    async updateStory(dishId: string, story: string): Promise<void> {
        await this.database.execute(sql`UPDATE dishes SET story = ${story} WHERE id = ${dishId}`);
    }

    async markDishDeleted(dishId: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE dishes SET status = 'deleted', story = '', media_key = NULL, is_under_review = false WHERE id = ${dishId}`);
    }
}
