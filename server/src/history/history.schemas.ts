import {z} from 'zod';
import {createPageQuerySchema, createPageSchema} from '../common/pagination.js';
import {idSchema, instantOutputSchema} from '../common/schemas.js';
import {reactionTypeSchema} from '../reactions/reactions.schemas.js';
import {dishSummarySchema} from '../summaries/summaries.schemas.js';

/** A cursor holds only the matchup id. Clients can decode cursors, and the time of a vote could identify its voter. */
export const historyPageQuerySchema = createPageQuerySchema(z.tuple([idSchema]));
export type HistoryPageQuery = z.output<typeof historyPageQuerySchema>;

const voteHistoryItemSchema = z
    .object({
        matchupId: z.string(),
        votedAt: instantOutputSchema,
        winner: dishSummarySchema,
        loser: dishSummarySchema,
        ownReaction: reactionTypeSchema.nullable().describe("The voter's reaction to the winner"),
    })
    .meta({id: 'VoteHistoryItem'});
export type VoteHistoryItem = z.input<typeof voteHistoryItemSchema>;

export const voteHistoryPageSchema = createPageSchema(voteHistoryItemSchema);

const matchupHistoryItemSchema = z
    .object({
        matchupId: z.string(),
        decidedOn: z.iso.date().describe('The UTC day. The exact time could identify the voter'),
        opponent: dishSummarySchema,
        isWin: z.boolean(),
        ratingChange: z.int(),
    })
    .meta({id: 'MatchupHistoryItem'});
export type MatchupHistoryItem = z.input<typeof matchupHistoryItemSchema>;

export const matchupHistoryPageSchema = createPageSchema(matchupHistoryItemSchema);
