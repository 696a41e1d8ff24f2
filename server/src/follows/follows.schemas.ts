import {z} from 'zod';
import {createPageSchema} from '../common/pagination.js';
import {userSummarySchema} from '../summaries/summaries.schemas.js';

export type FollowDirection = 'followers' | 'following';

const followListItemSchema = z
    .object({user: userSummarySchema, isFollowing: z.boolean().describe('The viewer follows this user')})
    .meta({id: 'FollowListItem'});

export const followPageSchema = createPageSchema(followListItemSchema);
export type FollowPage = z.input<typeof followPageSchema>;
