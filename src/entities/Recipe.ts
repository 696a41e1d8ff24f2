import type {Schemas} from './ApiTypes';
import {validateLength} from './TextValidation';

export type Recipe = Schemas['Recipe'];
/** What the user types, one item per line. The server turns it into a `Recipe`. */
export type RecipeText = Schemas['RecipeText'];

export const MAX_RECIPE_LENGTHS: Record<keyof RecipeText, number> = {ingredients: 2000, method: 4000};

export function formatRecipeText(recipe: Recipe | null): RecipeText {
    return {
        ingredients: recipe?.ingredients.join('\n') ?? '',
        method: recipe?.steps.join('\n') ?? '',
    };
}

export function validateRecipeField(text: RecipeText, field: keyof RecipeText): string | undefined {
    return validateLength(text[field], MAX_RECIPE_LENGTHS[field]);
}

export function isRecipeTooLong(text: RecipeText): boolean {
    return (validateRecipeField(text, 'ingredients') ?? validateRecipeField(text, 'method')) !== undefined;
}
