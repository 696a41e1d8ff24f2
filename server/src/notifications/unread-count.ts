import sql, {type Sql} from 'sql-template-tag';
import {z} from 'zod';

const MAX_UNREAD_COUNT = 100;

export const unreadCountSchema = z.object({unreadCount: z.int().describe(`At most ${MAX_UNREAD_COUNT}`)});
export type UnreadCount = z.input<typeof unreadCountSchema>;

/** An expression that counts the rows of `query`, up to a limit that bounds its cost. */
export function selectUnreadCount(query: Sql): Sql {
    return sql`(SELECT count(*)::int FROM (${query} LIMIT ${MAX_UNREAD_COUNT}) unread_rows)`;
}
