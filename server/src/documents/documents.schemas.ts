import {z} from 'zod';

export const documentSchema = z
    .object({title: z.string(), sections: z.array(z.object({heading: z.string(), body: z.string()}))})
    .meta({id: 'Document'});
export type Document = z.input<typeof documentSchema>;
