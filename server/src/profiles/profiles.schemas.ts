import {z} from 'zod';
import {ratingOutputSchema} from '../common/schemas.js';
import {regionSchema} from '../locations/locations.schemas.js';
import {userSummarySchema} from '../summaries/summaries.schemas.js';

export const profileSchema = z
    .object({
        ...userSummarySchema.shape,
        bio: z.string(),
        region: regionSchema.nullable(),
        chefRating: ratingOutputSchema.nullable().describe('Null for a chef without a listed dish'),
        worldwideRank: z.int().nullable(),
        regionalRank: z.int().nullable().describe('Also null while the region has no league'),
        followerCount: z.int(),
        followingCount: z.int(),
        followCountLimit: z.int().describe('A count equal to this value means "at least"'),
        isFollowing: z.boolean().describe('The viewer follows this user'),
    })
    .meta({id: 'Profile'});
export type Profile = z.input<typeof profileSchema>;
