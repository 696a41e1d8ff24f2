import {z} from 'zod';

export const MAX_UNREAD_COUNT = 100;

export const unreadCountSchema = z.object({unreadCount: z.int().describe(`At most ${MAX_UNREAD_COUNT}`)});
export type UnreadCount = z.input<typeof unreadCountSchema>;
