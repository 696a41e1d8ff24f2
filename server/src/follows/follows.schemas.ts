import {z} from 'zod';
import {createPageQuerySchema, createPageSchema} from '../common/pagination.js';
import {idSchema, instantInputSchema} from '../common/schemas.js';
import {userSummarySchema} from '../summaries/summaries.schemas.js';

export type FollowDirection = 'followers' | 'following';

export const followPageQuerySchema = createPageQuerySchema(z.tuple([instantInputSchema, idSchema]));
export type FollowPageQuery = z.output<typeof followPageQuerySchema>;

const followListItemSchema = z
    .object({user: userSummarySchema, isFollowing: z.boolean().describe('The viewer follows this user')})
    .meta({id: 'FollowListItem'});

export const followPageSchema = createPageSchema(followListItemSchema);
export type FollowPage = z.input<typeof followPageSchema>;
