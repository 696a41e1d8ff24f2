import {raw, type Sql} from 'sql-template-tag';

/** All ingredients and steps as lines of one text, or null. Moderation checks and shows it with the story. */
export function selectRecipeText(dishIdColumn: string): Sql {
    return raw(
        `(SELECT array_to_string(ingredients || steps, chr(10)) FROM recipes WHERE recipes.dish_id = ${dishIdColumn})`,
    );
}

/** A JSON value that matches `recipeSchema`, or null. It does not check visibility. */
export function selectRecipe(dishIdColumn: string): Sql {
    return raw(`(
        SELECT json_build_object('ingredients', ingredients, 'steps', steps)
        FROM recipes WHERE recipes.dish_id = ${dishIdColumn}
    )`);
}
