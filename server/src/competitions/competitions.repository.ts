import {Injectable} from '@nestjs/common';
import sql, {empty, type Sql} from 'sql-template-tag';
import {paginateDescending} from '../common/pagination.sql.js';
import {addMilliseconds} from '../common/time.js';
import {isDishVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import type {EligibilityContext} from '../entries/eligibility.js';
import {listRankKey, selectEligibilityContext, selectEntryCount} from '../entries/entries.sql.js';
import {selectMedia, type StoredMedia} from '../summaries/summaries.sql.js';
import {VOTING_PERIOD_MS} from './competition-state.js';
import type {CompetitionPageQuery, CompetitionResponse} from './competitions.schemas.js';
import {isCompetitionClosed, isCompetitionRunning} from './competitions.sql.js';

export interface CompetitionRow
    extends
        EligibilityContext,
        Pick<CompetitionResponse, 'id' | 'title' | 'theme' | 'rules' | 'prizeText' | 'regions' | 'entryCount'> {
    cover: StoredMedia | null;
}

function selectCompetitions(viewerId: string): Sql {
    return sql`
        SELECT id, title, theme, rules, prize_text, ${selectEligibilityContext(viewerId)},
            ${selectEntryCount('competition.id')} AS entry_count,
            array(
                SELECT json_build_object('id', id, 'name', name, 'country', country)
                FROM regions WHERE id = ANY (competition.region_ids) ORDER BY name
            ) AS regions,
            (
                SELECT ${selectMedia('dish.media_key')} FROM entries entry JOIN dishes dish ON dish.id = entry.dish_id
                WHERE entry.competition_id = competition.id AND entry.status = 'active' AND ${isDishVisible('dish', viewerId)}
                ORDER BY ${listRankKey('entry')} LIMIT 1
            ) AS cover
        FROM competitions competition`;
}

function matchesFilter(filter: CompetitionPageQuery['filter'], now: Date): Sql {
    const isRunning = isCompetitionRunning('competition', now);
    const isBeforeEntryDeadline = sql`voting_ends_at > ${addMilliseconds(now, VOTING_PERIOD_MS)}`;
    return {
        all: sql`true`,
        open: isBeforeEntryDeadline,
        voting: sql`${isRunning} AND NOT ${isBeforeEntryDeadline}`,
        running: isRunning,
        closed: isCompetitionClosed('competition', now),
    }[filter];
}

@Injectable()
export class CompetitionsRepository {
    constructor(private readonly database: Database) {}

    findCompetition(competitionId: string, viewerId: string): Promise<CompetitionRow | undefined> {
        return this.database.queryOptionalRow(sql`${selectCompetitions(viewerId)} WHERE id = ${competitionId}`);
    }

    /** Lists that include closed competitions start with the latest end, and the others with the nearest deadline. */
    findCompetitions(
        viewerId: string,
        now: Date,
        {filter, cursor, limit}: CompetitionPageQuery,
    ): Promise<CompetitionRow[]> {
        const pagination =
            filter === 'all' || filter === 'closed'
                ? paginateDescending(['voting_ends_at', 'id'], {cursor: cursor?.slice(1), limit})
                : sql`
                    ${cursor ? sql`AND (opens_at > ${now}, voting_ends_at, id) > (${cursor[0]}, ${cursor[1]}, ${cursor[2]})` : empty}
                    ORDER BY opens_at > ${now}, voting_ends_at, id
                    LIMIT ${limit + 1}`;
        return this.database.queryRows(sql`
            ${selectCompetitions(viewerId)} WHERE ${matchesFilter(filter, now)} ${pagination}`);
    }

    findRunningCompetitions(now: Date): Promise<{id: string}[]> {
        return this.database.queryRows(
            sql`SELECT id FROM competitions WHERE ${isCompetitionRunning('competitions', now)}`,
        );
    }

    /** Marks one running competition that has not been announced. */
    markNextAnnounced(now: Date): Promise<{id: string} | undefined> {
        return this.database.queryOptionalRow(sql`
            UPDATE competitions SET announced_at = ${now}
            WHERE id = (
                SELECT id FROM competitions WHERE announced_at IS NULL AND ${isCompetitionRunning('competitions', now)}
                ORDER BY opens_at LIMIT 1 FOR NO KEY UPDATE
            )
            RETURNING id`);
    }

    /** Marks one competition that has ended, after waiting for the votes that hold it. */
    markNextFinalized(now: Date): Promise<{id: string} | undefined> {
        return this.database.queryOptionalRow(sql`
            UPDATE competitions SET finalized_at = ${now}
            WHERE id = (
                SELECT id FROM competitions WHERE finalized_at IS NULL AND voting_ends_at <= ${now}
                ORDER BY voting_ends_at LIMIT 1 FOR NO KEY UPDATE
            )
            RETURNING id`);
    }
}
