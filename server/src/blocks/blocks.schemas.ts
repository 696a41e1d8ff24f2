import {z} from 'zod';
import {createPageQuerySchema, createPageSchema} from '../common/pagination.js';
import {instantOutputSchema} from '../common/schemas.js';
import {userSummarySchema} from '../summaries/summaries.schemas.js';

export const blockPageSchema = createPageSchema(userSummarySchema);
export type BlockPage = z.input<typeof blockPageSchema>;

export const blockedMessagePageQuerySchema = createPageQuerySchema(z.tuple([z.int32()]));
export type BlockedMessagePageQuery = z.output<typeof blockedMessagePageQuerySchema>;

export const blockedMessagePageSchema = createPageSchema(
    z.object({id: z.string(), body: z.string(), createdAt: instantOutputSchema}).meta({id: 'BlockedMessage'}),
);
export type BlockedMessagePage = z.input<typeof blockedMessagePageSchema>;
