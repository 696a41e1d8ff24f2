import sql, {type Sql} from 'sql-template-tag';

export const SOCKET_EVENT_CHANNEL = 'socket_events';

/** Carries ids only, because a NOTIFY payload holds at most 8000 bytes. `sync` tells the user's devices to reload. */
export type SocketEvent =
    {type: 'message' | 'notification'; userId: string; subjectId: string} | {type: 'sync'; userId: string};

/**
 * An expression that publishes one event per row to every instance, when the transaction commits.
 * `userId` and `subjectId` are SQL expressions.
 */
export function publishSocketEvent(type: SocketEvent['type'], userId: Sql, subjectId: Sql = sql`NULL`): Sql {
    return sql`pg_notify(
        ${SOCKET_EVENT_CHANNEL},
        json_build_object('type', ${type}::text, 'userId', ${userId}, 'subjectId', ${subjectId})::text
    )`;
}
