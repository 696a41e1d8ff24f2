import {z} from 'zod';
import {createPageQuerySchema, createPageSchema} from '../common/pagination.js';
import {
    createTextSchema,
    idSchema,
    instantInputSchema,
    instantOutputSchema,
    ratingOutputSchema,
} from '../common/schemas.js';
import {COMPETITION_STATES} from '../competitions/competition-state.js';
import {dishSummarySchema, userSummarySchema} from '../summaries/summaries.schemas.js';
import {REFUSAL_CODES} from './eligibility.js';
import {ENTRY_STATUSES} from './entry.entity.js';

export const refusalCodeSchema = z.enum(REFUSAL_CODES).meta({id: 'EntryRefusalCode'});
export const competitionStateSchema = z.enum(COMPETITION_STATES).meta({id: 'CompetitionState'});

export const entrySchema = z
    .object({
        id: z.string(),
        status: z.enum(ENTRY_STATUSES),
        rank: z.int().nullable().describe('Null unless the status is active'),
        awardRank: z.int().nullable().describe('1 to 3 for a trophy'),
        rating: ratingOutputSchema,
        wins: z.int(),
        losses: z.int(),
        disqualificationReason: z.string().nullable(),
        isUnderReview: z.boolean(),
        dish: dishSummarySchema
            .pick({id: true, title: true, media: true})
            .nullable()
            .describe('Null unless the dish is listed'),
        owner: userSummarySchema,
        createdAt: instantOutputSchema,
    })
    .meta({id: 'Entry'});
export type EntryResponse = z.input<typeof entrySchema>;
export const entryPageSchema = createPageSchema(entrySchema);

export const entryWithCompetitionSchema = entrySchema
    .extend({
        competition: z.object({id: z.string(), title: z.string(), state: competitionStateSchema, entryCount: z.int()}),
    })
    .meta({id: 'EntryWithCompetition'});
export type EntryWithCompetition = z.input<typeof entryWithCompetitionSchema>;
export const entryWithCompetitionPageSchema = createPageSchema(entryWithCompetitionSchema);

export const dishEntriesSchema = z
    .object({
        entries: z.array(entryWithCompetitionSchema),
        refusals: z
            .array(
                z.object({competitionId: z.string(), competitionTitle: z.string().nullable(), code: refusalCodeSchema}),
            )
            .describe('For the owner of a recent dish: the competitions that refused it when it was posted'),
    })
    .meta({id: 'DishEntries'});
export type DishEntries = z.input<typeof dishEntriesSchema>;

const entryCandidateSchema = z
    .object({dish: dishSummarySchema, refusalCode: refusalCodeSchema.nullable()})
    .meta({id: 'EntryCandidate'});
export type EntryCandidate = z.input<typeof entryCandidateSchema>;
export const entryCandidatePageSchema = createPageSchema(entryCandidateSchema);

export const newEntrySchema = z.object({dishId: idSchema});
export type NewEntryRequest = z.output<typeof newEntrySchema>;

export const disqualificationSchema = z.object({
    reason: createTextSchema({minLength: 1, maxLength: 300, isMultiline: true}),
});
export type Disqualification = z.output<typeof disqualificationSchema>;

/** The rating, wins, losses, entry time and id, of which each sort order uses a part. */
const entryCursorSchema = z.tuple([
    z.number(),
    z.int().min(0).max(1e9),
    z.int().min(0).max(1e9),
    instantInputSchema,
    idSchema,
]);

export const entryPageQuerySchema = createPageQuerySchema(entryCursorSchema).extend({
    sort: z.enum(['rank', 'newest', 'votes']).default('rank').meta({id: 'EntrySort'}),
});
export type EntryPageQuery = z.output<typeof entryPageQuerySchema>;

export const adminEntryPageQuerySchema = createPageQuerySchema(entryCursorSchema).extend({
    status: z.enum(['active', 'disqualified']).default('active'),
});
export type AdminEntryPageQuery = z.output<typeof adminEntryPageQuerySchema>;
