import {uniq} from 'es-toolkit';
import {z} from 'zod';
import {errorCodeSchema} from '../common/api-error.js';
import {createPageSchema} from '../common/pagination.js';
import {createTextSchema, idSchema, instantOutputSchema} from '../common/schemas.js';
import {recipeSchema, recipeTextSchema} from '../recipes/recipes.schemas.js';
import {dishSummarySchema} from '../summaries/summaries.schemas.js';
import {cuisineTagSchema} from './cuisine-tags.js';

const MAX_TAG_COUNT = 3;
const MAX_COMPETITION_COUNT = 20;

const storySchema = createTextSchema({maxLength: 500, isMultiline: true});
const tagInputSchema = z.preprocess(
    tag => (typeof tag === 'string' ? tag.trim().toLowerCase().replace(' ', '_') : tag),
    cuisineTagSchema,
);

export const newDishSchema = z
    .object({
        uploadId: idSchema,
        title: createTextSchema({minLength: 1, maxLength: 60}),
        story: storySchema.default(''),
        tags: z.array(tagInputSchema).overwrite(uniq).max(MAX_TAG_COUNT).default([]),
        recipe: recipeTextSchema.optional(),
        competitionIds: z.array(idSchema).overwrite(uniq).max(MAX_COMPETITION_COUNT).default([]),
    })
    .meta({id: 'NewDish'});
export type NewDish = z.output<typeof newDishSchema>;

export const dishChangesSchema = z
    .object({story: storySchema.optional(), recipe: recipeTextSchema.optional()})
    .refine(({story, recipe}) => story !== undefined || recipe !== undefined, 'story or recipe is required');
export type DishChanges = z.output<typeof dishChangesSchema>;

export const dishSchema = dishSummarySchema
    .extend({
        story: z.string(),
        tags: z.array(cuisineTagSchema),
        recipe: recipeSchema.nullable(),
        regionName: z.string().nullable(),
        isUnderReview: z.boolean().describe('Hidden by reports until a moderator decides'),
        failureCode: errorCodeSchema.nullable().describe('Why the video could not be processed'),
        createdAt: instantOutputSchema,
    })
    .meta({id: 'Dish'});
export type DishResponse = z.input<typeof dishSchema>;

export const dishPageSchema = createPageSchema(dishSummarySchema);
