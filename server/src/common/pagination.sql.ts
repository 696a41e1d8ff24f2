import sql, {empty, join, raw, type Sql} from 'sql-template-tag';
import type {PageQuery} from './pagination.js';

function paginateByKey(direction: 'ASC' | 'DESC', keyColumns: string[], {cursor, limit}: PageQuery<unknown[]>): Sql {
    const operator = raw(direction === 'ASC' ? '>' : '<');
    return sql`
        ${cursor ? sql`AND (${raw(keyColumns.join(', '))}) ${operator} (${join(cursor)})` : empty}
        ORDER BY ${raw(keyColumns.map(column => `${column} ${direction}`).join(', '))}
        LIMIT ${limit + 1}`;
}

/** Continues a WHERE clause with the cursor's condition, the order, and the limit that `createPage` expects. */
export function paginateDescending(keyColumns: string[], query: PageQuery<unknown[]>): Sql {
    return paginateByKey('DESC', keyColumns, query);
}

/** Like `paginateDescending`, with the lowest key first. */
export function paginateAscending(keyColumns: string[], query: PageQuery<unknown[]>): Sql {
    return paginateByKey('ASC', keyColumns, query);
}

/** An expression that counts the rows of `query`, up to a `limit` that bounds its cost. */
export function selectBoundedCount(query: Sql, limit: number): Sql {
    return sql`(SELECT count(*)::int FROM (${query} LIMIT ${limit}) counted_rows)`;
}
