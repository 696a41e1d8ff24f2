import {z} from 'zod';

/** Takes any text, so that a mistake is explained on the page and not in a JSON error. */
export const deletionFormSchema = z.object({email: z.string().default(''), code: z.string().default('')});
export type DeletionForm = z.output<typeof deletionFormSchema>;
