import {Injectable} from '@nestjs/common';
import sql, {type Sql} from 'sql-template-tag';
import {NIL_UUID} from '../common/pagination.js';
import {Database} from '../database/database.js';
import type {SearchQuery} from './discover.schemas.js';
import {isDiscoverable, type ResultRow, selectResults} from './discover.sql.js';

/** Word matches follow the two tiers of `search_terms`. */
const WORD_MATCH_TIER = 2;
/** The word index has no order, so its matches have to be sorted. */
const MAX_WORD_MATCH_COUNT = 100;

type SearchRow = ResultRow & {tier: number; term: string};

function selectFoldedQuery(query: string): Sql {
    return sql`(SELECT nullif(fold_search_text(${query}), '') COLLATE "C")`;
}

@Injectable()
export class SearchRepository {
    constructor(private readonly database: Database) {}

    /** A subject that matches at several positions is returned for the first of them in the sort order. */
    findPhraseMatches(viewerId: string, {q, subject, cursor}: SearchQuery, limit: number): Promise<SearchRow[]> {
        const prefix = selectFoldedQuery(q);
        const prefixEnd = sql`(${prefix} || chr(1114111))`;
        const [cursorTier, cursorTerm, cursorId] = cursor ?? [0, '', NIL_UUID];
        // The lateral join yields the tiers in order. Sorting here would search tier 1 even when tier 0 fills the page.
        const matches = sql`
            SELECT found.* FROM generate_series(${cursorTier}::int, 1) current_tier, LATERAL (
                SELECT subject_id AS id, tier, term FROM search_terms candidate
                WHERE subject_type = ${subject} AND tier = current_tier
                    AND term >= greatest(${prefix}, CASE WHEN current_tier = ${cursorTier} THEN ${cursorTerm} END)
                    AND term < ${prefixEnd}
                    AND (current_tier > ${cursorTier} OR (term, subject_id) > (${cursorTerm}, ${cursorId}))
                    AND (
                        SELECT (tier, term) = (candidate.tier, candidate.term) FROM search_terms
                        WHERE subject_id = candidate.subject_id AND starts_with(term, ${prefix})
                        ORDER BY tier, term LIMIT 1
                    )
                    AND ${isDiscoverable(subject, sql`candidate.subject_id`, viewerId)}
                ORDER BY term, subject_id LIMIT ${limit}
            ) found
            LIMIT ${limit}`;
        return this.database.queryRows(sql`${selectResults(subject, matches, viewerId)} ORDER BY tier, term, match.id`);
    }

    /** Dishes whose title has every word of the query, but not as the phrase that `findPhraseMatches` finds. */
    findWordMatches(viewerId: string, {q, cursor}: SearchQuery, limit: number): Promise<SearchRow[]> {
        const phrase = selectFoldedQuery(q);
        const [cursorTier, cursorTerm, cursorId] = cursor ?? [0, '', NIL_UUID];
        // MATERIALIZED hides the LIMIT from the planner, which would otherwise scan the table for the first matches.
        const matches = sql`
            WITH titles AS MATERIALIZED (
                SELECT subject_id, term FROM search_terms
                WHERE subject_type = 'dish' AND tier = 0 AND strpos(${phrase}, ' ') > 0
                    AND get_word_prefixes(term) @> string_to_array(${phrase}, ' ')
            )
            SELECT * FROM (
                SELECT subject_id AS id, ${WORD_MATCH_TIER}::int AS tier, term FROM titles
                WHERE NOT (SELECT bool_or(starts_with(term, ${phrase})) FROM search_terms WHERE subject_id = titles.subject_id)
                LIMIT ${MAX_WORD_MATCH_COUNT}
            ) candidate
            WHERE (tier, term, id) > (${cursorTier}, ${cursorTerm}, ${cursorId})
                AND ${isDiscoverable('dish', sql`candidate.id`, viewerId)}
            ORDER BY term, id LIMIT ${limit}`;
        return this.database.queryRows(sql`${selectResults('dish', matches, viewerId)} ORDER BY term, match.id`);
    }
}
