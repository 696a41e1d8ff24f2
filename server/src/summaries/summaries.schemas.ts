import {z} from 'zod';
import {ratingOutputSchema} from '../common/schemas.js';
import {DISH_STATUSES} from '../dishes/dish.entity.js';
import {MEDIA_TYPES} from '../media/media.entity.js';

export const mediaSchema = z
    .object({
        type: z.enum(MEDIA_TYPES),
        url: z.string().describe('The full-size JPEG of a photo, or the MP4 of a video'),
        posterUrl: z.string().describe('The full-size JPEG of a photo or of a video frame'),
        cardUrl: z.string(),
        thumbnailUrl: z.string(),
        width: z.int(),
        height: z.int(),
        dominantColor: z.string(),
        durationSec: z.int().nullable(),
    })
    .meta({id: 'Media'});
export type MediaResponse = z.input<typeof mediaSchema>;

export const userSummarySchema = z
    .object({id: z.string(), displayName: z.string(), avatarUrl: z.string().nullable()})
    .meta({id: 'UserSummary'});
export type UserSummary = z.input<typeof userSummarySchema>;

export const dishSummarySchema = z
    .object({
        id: z.string(),
        title: z.string(),
        status: z.enum(DISH_STATUSES).meta({id: 'DishStatus'}),
        rating: ratingOutputSchema,
        wins: z.int(),
        losses: z.int(),
        media: mediaSchema,
        owner: userSummarySchema,
    })
    .meta({id: 'DishSummary'});
export type DishSummary = z.input<typeof dishSummarySchema>;
