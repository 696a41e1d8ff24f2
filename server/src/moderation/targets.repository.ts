import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import type {Dish} from '../dishes/dish.entity.js';

/** Writes the outcome of moderation to dishes, users and messages. */
@Injectable()
export class TargetsRepository {
    constructor(private readonly database: Database) {}

    findPublishedDish(dishId: string): Promise<Pick<Dish, 'isUnderReview'> | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT is_under_review FROM dishes WHERE id = ${dishId} AND status IN ('live', 'hidden')`);
    }

    async updateDish(dishId: string, {status, isUnderReview}: Pick<Dish, 'status' | 'isUnderReview'>): Promise<void> {
        await this.database.execute(sql`
            UPDATE dishes SET status = ${status}, is_under_review = ${isUnderReview} WHERE id = ${dishId}`);
    }

    async updateProfile(userId: string, isHidden: boolean): Promise<void> {
        await this.database.execute(sql`UPDATE users SET is_profile_hidden = ${isHidden} WHERE id = ${userId}`);
    }

    async updateMessage(messageId: string, isHidden: boolean): Promise<void> {
        await this.database.execute(sql`UPDATE messages SET is_hidden = ${isHidden} WHERE id = ${messageId}`);
    }

    /** A null `reason` lifts the suspension. */
    async updateSuspension(userId: string, reason: string | null): Promise<void> {
        await this.database.execute(sql`
            UPDATE users SET status = ${reason === null ? 'active' : 'suspended'}, suspension_reason = ${reason}
            WHERE id = ${userId} AND status <> 'deleted'`);
    }
}
