import {z} from 'zod';
import {createTextSchema} from '../common/schemas.js';

export const recipeTextSchema = z
    .object({
        ingredients: createTextSchema({maxLength: 2000, isMultiline: true}),
        method: createTextSchema({maxLength: 4000, isMultiline: true}),
    })
    .meta({id: 'RecipeText', description: 'One item per line. Two empty texts mean that the dish has no recipe'});
export type RecipeText = z.output<typeof recipeTextSchema>;

export const recipeSchema = z
    .object({ingredients: z.array(z.string()), steps: z.array(z.string())})
    .meta({id: 'Recipe'});
