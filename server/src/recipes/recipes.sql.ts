import {raw, type Sql} from 'sql-template-tag';

/** A JSON value that matches `recipeSchema`, or null. It does not check visibility. */
export function selectRecipe(dishIdColumn: string): Sql {
    return raw(`(
        SELECT json_build_object('ingredients', ingredients, 'steps', steps)
        FROM recipes WHERE recipes.dish_id = ${dishIdColumn}
    )`);
}
