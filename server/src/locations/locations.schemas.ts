import {z} from 'zod';

export const regionSchema = z.object({id: z.string(), name: z.string(), country: z.string()}).meta({id: 'Region'});
