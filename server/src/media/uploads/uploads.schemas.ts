import {z} from 'zod';
import {MEDIA_TYPES} from '../media.entity.js';

export const UPLOAD_OFFSET_HEADER = 'Upload-Offset';

export const newUploadSchema = z.object({byteLength: z.int().min(1), mediaType: z.enum(MEDIA_TYPES)});
export type NewUpload = z.output<typeof newUploadSchema>;

export const createdUploadSchema = z.object({id: z.string()});
export type CreatedUpload = z.input<typeof createdUploadSchema>;

export const chunkQuerySchema = z.object({offset: z.coerce.number().int().min(0)});
export type ChunkQuery = z.output<typeof chunkQuerySchema>;
