import {z} from 'zod';
import {createPageQuerySchema, createPageSchema} from '../common/pagination.js';
import {idSchema, instantInputSchema} from '../common/schemas.js';
import {userSummarySchema} from '../summaries/summaries.schemas.js';

export const blockPageQuerySchema = createPageQuerySchema(z.tuple([instantInputSchema, idSchema]));
export type BlockPageQuery = z.output<typeof blockPageQuerySchema>;

export const blockPageSchema = createPageSchema(userSummarySchema);
export type BlockPage = z.input<typeof blockPageSchema>;
