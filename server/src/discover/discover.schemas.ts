import {z} from 'zod';
import {createPageQuerySchema, createPageSchema} from '../common/pagination.js';
import {createTextSchema, idSchema, instantInputSchema, ratingOutputSchema} from '../common/schemas.js';
import {SUBJECT_TYPES} from '../common/subject-types.js';
import {dishSummarySchema, userSummarySchema} from '../summaries/summaries.schemas.js';

export const DISTANCE_BANDS_KM = [10, 50, 200] as const;

const subjectSchema = z.enum(SUBJECT_TYPES).default('chef');
const distanceBandSchema = z.literal(DISTANCE_BANDS_KM);

export const nearbyQuerySchema = createPageQuerySchema(
    z.tuple([distanceBandSchema, instantInputSchema, idSchema]),
).extend({
    km: z.coerce.number().pipe(distanceBandSchema).default(50).describe('10, 50 or 200'),
    subject: subjectSchema,
});
export type NearbyQuery = z.output<typeof nearbyQuerySchema>;

const termSchema = z.string().refine(term => !term.includes('\0'));

export const searchQuerySchema = createPageQuerySchema(z.tuple([z.literal([0, 1, 2]), termSchema, idSchema])).extend({
    q: createTextSchema({minLength: 1, maxLength: 60}),
    subject: subjectSchema,
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

const discoverResultSchema = z
    .object({
        chef: userSummarySchema,
        chefRating: ratingOutputSchema.nullable(),
        regionName: z.string().nullable(),
        isFollowing: z.boolean(),
        dish: dishSummarySchema.nullable().describe('Null when the subject is the chef'),
        withinKm: z.int().nullable().describe('The distance band. Null outside nearby results'),
    })
    .meta({id: 'DiscoverResult'});
export type DiscoverResult = z.input<typeof discoverResultSchema>;

export const discoverPageSchema = createPageSchema(discoverResultSchema);
