import {z} from 'zod';
import {RENDITION_NAMES} from '../media-urls.js';

export const renditionPathSchema = z.object({key: z.string().regex(/^[\w-]+$/), name: z.enum(RENDITION_NAMES)});
export type RenditionPath = z.output<typeof renditionPathSchema>;

export const renditionQuerySchema = z.object({signature: z.string().optional()});
export type RenditionQuery = z.output<typeof renditionQuerySchema>;
