import sql, {raw, type Sql} from 'sql-template-tag';
import {isUserVisible} from '../common/visibility.js';

/** The users whom a viewer can block or report: the visible ones, and those on the viewer's own blocked list. */
export function isUserKnown(alias: string, viewerId: string): Sql {
    const user = raw(alias);
    return sql`(${user}.status <> 'deleted' AND (
        ${isUserVisible(alias, viewerId)}
        OR EXISTS (SELECT FROM blocks WHERE blocks.blocker_id = ${viewerId} AND blocks.blocked_id = ${user}.id)
    ))`;
}
