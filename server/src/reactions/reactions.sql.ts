import sql, {raw, type Sql} from 'sql-template-tag';

/** The type of the voter's reaction to a dish, or null. */
export function selectOwnReaction(dishIdColumn: string, voterId: string): Sql {
    return sql`(SELECT type FROM reactions WHERE reactions.dish_id = ${raw(dishIdColumn)} AND reactions.voter_id = ${voterId})`;
}
