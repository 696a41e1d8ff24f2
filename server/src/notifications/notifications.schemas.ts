import {z} from 'zod';
import {createPageSchema} from '../common/pagination.js';
import {instantInputSchema, instantOutputSchema} from '../common/schemas.js';
import {mediaSchema, userSummarySchema} from '../summaries/summaries.schemas.js';

const baseSchema = z.object({id: z.string(), isRead: z.boolean(), createdAt: instantOutputSchema});
const competition = z.object({id: z.string(), title: z.string()});
const dish = z.object({
    id: z.string(),
    title: z.string(),
    media: mediaSchema.nullable().describe('Null while the dish is not listed'),
});

export const notificationSchema = z
    .discriminatedUnion('type', [
        baseSchema.extend({type: z.enum(['first_vote', 'dish_under_review']), dish}),
        baseSchema.extend({type: z.enum(['new_follower', 'new_message']), actor: userSummarySchema}),
        baseSchema.extend({type: z.enum(['competition_opened', 'competition_closed']), competition}),
        baseSchema.extend({type: z.literal('entry_disqualified'), dish, competition}),
        baseSchema.extend({type: z.literal('rank_change'), dish, competition, rank: z.int(), previousRank: z.int()}),
    ])
    .meta({id: 'Notification'});
export type NotificationResponse = z.input<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema);

export const readRangeSchema = z.object({until: instantInputSchema});
export type ReadRange = z.output<typeof readRangeSchema>;

export const preferencesSchema = z
    .object({
        firstVote: z.boolean(),
        rankChange: z.boolean(),
        follower: z.boolean(),
        message: z.boolean(),
        competition: z.boolean(),
        updateReminder: z.boolean(),
        pushToken: z
            .string()
            .regex(/^[!-~]{1,512}$/)
            .nullable(),
    })
    .meta({id: 'NotificationPreferences'});
export type Preferences = z.input<typeof preferencesSchema>;

export const preferenceChangesSchema = preferencesSchema.partial();
export type PreferenceChanges = z.output<typeof preferenceChangesSchema>;
