import {z} from 'zod';
import {createPageQuerySchema, createPageSchema} from '../common/pagination.js';
import {createTextSchema, idSchema, instantInputSchema, instantOutputSchema} from '../common/schemas.js';
import {mediaSchema, userSummarySchema} from '../summaries/summaries.schemas.js';
import {ACTION_TYPES} from './moderation-action.entity.js';
import {TARGET_TYPES} from './moderation-case.entity.js';
import {FLAG_REASONS, REPORT_REASONS} from './reports/report.entity.js';

const moderatedDishSchema = z
    .object({
        id: z.string(),
        title: z.string(),
        story: z.string(),
        media: mediaSchema.nullable().describe('Null once the dish is deleted'),
        owner: userSummarySchema,
        isUnderReview: z.boolean(),
        createdAt: instantOutputSchema,
    })
    .meta({id: 'ModeratedDish'});
export type ModeratedDish = z.input<typeof moderatedDishSchema>;

const moderationTargetSchema = z
    .object({
        type: z.enum(TARGET_TYPES),
        owner: userSummarySchema.describe('Never masked'),
        text: z.string().describe('The story, the bio or the message'),
        dish: moderatedDishSchema.nullable(),
    })
    .meta({id: 'ModerationTarget'});
export type ModerationTarget = z.input<typeof moderationTargetSchema>;

const reasonSchema = z.enum([...REPORT_REASONS, ...FLAG_REASONS]);

const openCaseSchema = z
    .object({
        id: z.string(),
        target: moderationTargetSchema,
        openedAt: instantOutputSchema,
        reportCount: z.int().describe('Open reports by members, without automatic flags'),
        reasons: z.array(z.object({reason: reasonSchema, count: z.int()})),
        notes: z.array(z.object({id: z.string(), reason: reasonSchema, text: z.string()})).describe('The latest notes'),
        matchedDish: moderatedDishSchema.nullable().describe("Another chef's earlier dish with the same photo"),
        canSuspend: z.boolean(),
    })
    .meta({id: 'ModerationCase'});
export type OpenCase = z.input<typeof openCaseSchema>;

export const casePageQuerySchema = createPageQuerySchema(z.tuple([z.int32(), instantInputSchema, idSchema]));
export type CasePageQuery = z.output<typeof casePageQuerySchema>;

export const casePageSchema = createPageSchema(openCaseSchema);
export type CasePage = z.input<typeof casePageSchema>;

export const queueSummarySchema = z
    .object({openCaseCount: z.int(), countLimit: z.int().describe('`openCaseCount` stops at this value')})
    .meta({id: 'ModerationSummary'});
export type QueueSummary = z.input<typeof queueSummarySchema>;

const loggedActionSchema = z
    .object({
        id: z.string(),
        type: z.enum(ACTION_TYPES),
        target: moderationTargetSchema,
        moderatorName: z.string().nullable(),
        suspensionReason: z.string().nullable(),
        createdAt: instantOutputSchema,
        undoneByName: z.string().nullable(),
        undoneAt: instantOutputSchema.nullable(),
        canUndo: z.boolean(),
    })
    .meta({id: 'ModerationAction'});
export type LoggedAction = z.input<typeof loggedActionSchema>;

export const actionPageSchema = createPageSchema(loggedActionSchema);
export type ActionPage = z.input<typeof actionPageSchema>;

export const newActionSchema = z.discriminatedUnion('type', [
    z.object({type: z.enum(['hide', 'dismiss'])}),
    z.object({type: z.literal('suspend'), reason: createTextSchema({minLength: 1, maxLength: 200})}),
]);
export type NewAction = z.output<typeof newActionSchema>;
