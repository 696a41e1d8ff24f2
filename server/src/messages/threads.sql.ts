import sql, {type Sql} from 'sql-template-tag';
import {isUserVisible} from '../common/visibility.js';

/** A FROM item with the viewer's rows of `thread_members`, as `member`, whose peer the viewer may see. */
export function selectVisibleMemberships(viewerId: string): Sql {
    return sql`thread_members member JOIN users peer
        ON peer.id = member.peer_id AND member.user_id = ${viewerId} AND ${isUserVisible('peer', viewerId)}`;
}
