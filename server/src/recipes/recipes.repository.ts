import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import type {Recipe} from './recipe.entity.js';

@Injectable()
export class RecipesRepository {
    constructor(private readonly database: Database) {}

    async upsertRecipe({dishId, ingredients, steps}: Recipe): Promise<void> {
        await this.database.execute(sql`
            INSERT INTO recipes (dish_id, ingredients, steps) VALUES (${dishId}, ${ingredients}, ${steps})
            ON CONFLICT (dish_id) DO UPDATE SET ingredients = excluded.ingredients, steps = excluded.steps`);
    }

    async deleteRecipe(dishId: string): Promise<void> {
        await this.database.execute(sql`DELETE FROM recipes WHERE dish_id = ${dishId}`);
    }
}
