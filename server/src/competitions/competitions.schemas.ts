import {uniq} from 'es-toolkit';
import {z} from 'zod';
import {createPageQuerySchema, createPageSchema} from '../common/pagination.js';
import {createTextSchema, idSchema, instantInputSchema, instantOutputSchema} from '../common/schemas.js';
import {competitionStateSchema, entrySchema, refusalCodeSchema} from '../entries/entries.schemas.js';
import {regionSchema} from '../locations/locations.schemas.js';
import {mediaSchema} from '../summaries/summaries.schemas.js';
import {COMPETITION_SCOPES} from './competition.entity.js';

const MAX_REGION_COUNT = 100;

const scopeSchema = z.enum(COMPETITION_SCOPES).meta({id: 'CompetitionScope'});

export const competitionInputSchema = z
    .object({
        title: createTextSchema({minLength: 1, maxLength: 60}),
        theme: createTextSchema({minLength: 1, maxLength: 200, isMultiline: true}),
        rules: createTextSchema({maxLength: 1000, isMultiline: true}).default(''),
        prizeText: createTextSchema({minLength: 1, maxLength: 120}),
        scope: scopeSchema,
        regionIds: z
            .array(createTextSchema({maxLength: 20}))
            .overwrite(uniq)
            .max(MAX_REGION_COUNT)
            .default([]),
        opensAt: instantInputSchema,
        votingEndsAt: instantInputSchema,
    })
    .refine(({scope, regionIds}) => (scope === 'regional') === regionIds.length > 0, {
        path: ['regionIds'],
        error: 'must be empty for scope worldwide, and not empty for scope regional',
    })
    .meta({id: 'CompetitionInput'});
export type CompetitionInput = z.output<typeof competitionInputSchema>;

export const regionListSchema = z.object({regions: z.array(regionSchema)});
export type RegionList = z.input<typeof regionListSchema>;

const competitionSchema = z
    .object({
        id: z.string(),
        title: z.string(),
        theme: z.string(),
        rules: z.string(),
        prizeText: z.string(),
        scope: scopeSchema,
        regions: z.array(regionSchema),
        state: competitionStateSchema,
        opensAt: instantOutputSchema,
        entriesCloseAt: instantOutputSchema,
        votingEndsAt: instantOutputSchema,
        entryCount: z.int(),
        cover: mediaSchema.nullable(),
        refusalCode: refusalCodeSchema.nullable().describe('Why the viewer cannot enter a dish posted now'),
    })
    .meta({id: 'Competition'});
export type CompetitionResponse = z.input<typeof competitionSchema>;
export const competitionPageSchema = createPageSchema(competitionSchema);

export const competitionDetailSchema = competitionSchema
    .extend({ownEntry: entrySchema.nullable(), podium: z.array(entrySchema).describe('Empty until closed')})
    .meta({id: 'CompetitionDetail'});
export type CompetitionDetail = z.input<typeof competitionDetailSchema>;

export const competitionPageQuerySchema = createPageQuerySchema(
    z.tuple([z.boolean(), instantInputSchema, idSchema]),
).extend({
    filter: z.enum(['all', 'open', 'voting', 'running', 'closed']).default('all').meta({
        id: 'CompetitionFilter',
        description: '`open` lists upcoming competitions last. `running` is open or voting.',
    }),
});
export type CompetitionPageQuery = z.output<typeof competitionPageQuerySchema>;
