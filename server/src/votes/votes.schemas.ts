import {z} from 'zod';
import {idSchema, instantOutputSchema, ratingOutputSchema} from '../common/schemas.js';
import {mediaSchema, userSummarySchema} from '../summaries/summaries.schemas.js';

export const sideSchema = z.enum(['left', 'right']).meta({id: 'Side'});
export type Side = z.infer<typeof sideSchema>;

export const nextMatchupQuerySchema = z.object({
    pool: z
        .union([z.enum(['worldwide', 'regional']), idSchema])
        .default('worldwide')
        .describe('`worldwide`, `regional` or a competition id'),
});
export type NextMatchupQuery = z.output<typeof nextMatchupQuerySchema>;

/** Everything that a voter may know before voting. The serializer removes any other field. */
export const blindDishSchema = z
    .object({title: z.string(), story: z.string(), media: mediaSchema})
    .meta({id: 'BlindDish'});

const matchupSchema = z.object({id: z.string(), left: blindDishSchema, right: blindDishSchema}).meta({id: 'Matchup'});
export type BlindMatchup = z.input<typeof matchupSchema>;

export const nextMatchupSchema = z
    .object({
        matchup: matchupSchema.nullable(),
        dailyLimit: z
            .object({
                answeredCount: z.int().describe("Today's matchups that the voter has decided or skipped"),
                maxCount: z.int(),
                isReached: z.boolean().describe('`matchup` is null because of the limit'),
                resetsAt: instantOutputSchema,
            })
            .meta({id: 'DailyLimit'}),
    })
    .meta({id: 'NextMatchup'});
export type NextMatchup = z.input<typeof nextMatchupSchema>;

export const voteRequestSchema = z.object({matchupId: idSchema, choice: z.enum(['left', 'right', 'skip'])});
export type VoteRequest = z.output<typeof voteRequestSchema>;

const revealedDishSchema = z
    .object({
        dishId: z.string(),
        owner: userSummarySchema,
        rating: ratingOutputSchema,
        ratingChange: z.int(),
        wins: z.int(),
        losses: z.int(),
        winRate: z.number().nullable().describe('From 0 to 1'),
    })
    .meta({id: 'RevealedDish'});
export type RevealedDish = z.input<typeof revealedDishSchema>;

const voteResultSchema = z
    .object({winner: sideSchema, left: revealedDishSchema, right: revealedDishSchema})
    .meta({id: 'VoteResult'});
export type VoteResult = z.input<typeof voteResultSchema>;

export const voteResponseSchema = z.object({result: voteResultSchema.nullable().describe('Null for a skip')});
export type VoteResponse = z.input<typeof voteResponseSchema>;
