import sql, {type Sql} from 'sql-template-tag';
import {assertHasLocation, type AuthenticatedUser} from '../auth/authenticated-user.js';
import {isDishListed} from '../common/visibility.js';
import {isCompetitionRunning} from '../competitions/competitions.sql.js';

/** A set of dishes to pair. All pools share the pairing code, and differ only in `dishes`. */
export interface Pool {
    key: string;
    competitionId: string | null;
    /** A subquery with the columns `id`, `owner_id`, `rating` and `serve_count`. */
    dishes: Sql;
}

const LISTED_DISHES = sql`SELECT id, owner_id, rating, serve_count FROM dishes WHERE ${isDishListed('dishes')}`;

export function createPool(key: string, voter: AuthenticatedUser, now: Date): Pool {
    if (key === 'worldwide') {
        return {key, competitionId: null, dishes: sql`(${LISTED_DISHES})`};
    }
    if (key === 'regional') {
        assertHasLocation(voter);
        return {key, competitionId: null, dishes: sql`(${LISTED_DISHES} AND region_id = ${voter.regionId})`};
    }
    const dishes = sql`(
        SELECT entry.dish_id AS id, entry.owner_id, entry.rating, entry.serve_count
        FROM entries entry
        WHERE entry.competition_id = ${key} AND entry.status = 'active'
            AND (SELECT ${isDishListed('dishes')} FROM dishes WHERE dishes.id = entry.dish_id)
            AND EXISTS (SELECT FROM competitions WHERE id = ${key} AND ${isCompetitionRunning('competitions', now)})
    )`;
    return {key, competitionId: key, dishes};
}
