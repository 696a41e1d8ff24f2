import {z} from 'zod';
import {createTextSchema, idSchema} from '../../common/schemas.js';
import {TARGET_TYPES} from '../moderation-case.entity.js';
import {REPORT_REASONS} from './report.entity.js';

const commonFields = {
    targetId: idSchema,
    reason: z.enum(REPORT_REASONS),
    note: createTextSchema({maxLength: 500, isMultiline: true}).default(''),
};

export const newReportSchema = z.discriminatedUnion('targetType', [
    z.object({targetType: z.enum(TARGET_TYPES), ...commonFields}),
    z
        .object({targetType: z.literal('matchup'), side: z.enum(['left', 'right']), ...commonFields})
        .describe("Reports the dish on one side of the reporter's matchup"),
]);
export type NewReport = z.output<typeof newReportSchema>;
