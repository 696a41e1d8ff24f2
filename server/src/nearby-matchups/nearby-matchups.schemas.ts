import {z} from 'zod';
import {createPageSchema} from '../common/pagination.js';
import {instantOutputSchema} from '../common/schemas.js';
import {userSummarySchema} from '../summaries/summaries.schemas.js';
import {blindDishSchema, sideSchema} from '../votes/votes.schemas.js';

const dishIdentitySchema = z.object({dishId: z.string(), owner: userSummarySchema});

const nearbyResultSchema = z
    .object({
        winner: sideSchema.describe("The winner of the pair's latest regional matchup"),
        viewerChoice: sideSchema.nullable().describe('Null for a pair with a dish of the viewer'),
        left: dishIdentitySchema,
        right: dishIdentitySchema,
    })
    .meta({id: 'NearbyResult'});

const nearbyMatchupSchema = z
    .object({
        id: z.string(),
        decidedAt: instantOutputSchema,
        left: blindDishSchema,
        right: blindDishSchema,
        result: nearbyResultSchema.nullable().describe('Null until the viewer has voted on the pair'),
    })
    .meta({id: 'NearbyMatchup'});
export type NearbyMatchup = z.input<typeof nearbyMatchupSchema>;

export const nearbyMatchupPageSchema = createPageSchema(nearbyMatchupSchema);
export type NearbyMatchupPage = z.input<typeof nearbyMatchupPageSchema>;
