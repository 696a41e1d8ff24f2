import {z} from 'zod';
import {REACTION_TYPES} from './reaction.entity.js';

export const reactionTypeSchema = z.enum(REACTION_TYPES).meta({id: 'ReactionType'});

export const reactionRequestSchema = z.object({type: reactionTypeSchema});
export type ReactionRequest = z.output<typeof reactionRequestSchema>;

export const dishReactionsSchema = z
    .object({
        totals: z.array(z.object({type: reactionTypeSchema, count: z.int()})).describe('One item per type'),
        ownReaction: reactionTypeSchema.nullable(),
        isPickedByViewer: z.boolean().describe('The viewer has voted for the dish, which a reaction requires'),
    })
    .meta({id: 'DishReactions'});
export type DishReactions = z.input<typeof dishReactionsSchema>;
