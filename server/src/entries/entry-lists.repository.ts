import {Injectable} from '@nestjs/common';
import sql, {empty, type Sql} from 'sql-template-tag';
import type {NewestFirstQuery} from '../common/pagination.js';
import {paginateDescending} from '../common/pagination.sql.js';
import {isDishListed} from '../common/visibility.js';
import type {CompetitionSchedule} from '../competitions/competition-state.js';
import {isCompetitionClosed} from '../competitions/competitions.sql.js';
import {Database} from '../database/database.js';
import {
    selectDishSummary,
    selectUserSummary,
    type StoredDishSummary,
    type StoredUserSummary,
} from '../summaries/summaries.sql.js';
import type {AdminEntryPageQuery, DishEntries, EntryPageQuery} from './entries.schemas.js';
import {isEntryVisible, isOnPodium, listRankKey, selectEntryCount, selectPodiumIds} from './entries.sql.js';
import type {Entry} from './entry.entity.js';

export interface EntryRow
    extends
        CompetitionSchedule,
        Pick<Entry, 'id' | 'status' | 'rating' | 'wins' | 'losses' | 'disqualificationReason' | 'createdAt'> {
    isUnderReview: boolean;
    dish: StoredDishSummary | null;
    owner: StoredUserSummary;
}

export interface EntryWithCompetitionRow extends EntryRow {
    competition: {id: string; title: string; entryCount: number};
}

interface CandidateRow {
    dish: StoredDishSummary;
    createdAt: Date;
}

const ENTRY_COLUMNS = sql`
    entry.id, entry.status, entry.rating, entry.wins, entry.losses, entry.disqualification_reason, entry.created_at,
    competition.opens_at, competition.voting_ends_at, competition.finalized_at,
    dish.status = 'hidden' AND dish.is_under_review AS is_under_review,
    CASE WHEN ${isDishListed('dish')} THEN ${selectDishSummary('dish')} END AS dish,
    ${selectUserSummary('entry.owner_id')} AS owner`;

const ENTRY_TABLES = sql`
    entries entry
    JOIN competitions competition ON competition.id = entry.competition_id
    JOIN dishes dish ON dish.id = entry.dish_id`;

const SELECT_ENTRIES = sql`SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES}`;

const SELECT_ENTRIES_WITH_COMPETITION = sql`
    SELECT ${ENTRY_COLUMNS}, json_build_object(
        'id', competition.id, 'title', competition.title, 'entryCount', ${selectEntryCount('competition.id')}
    ) AS competition
    FROM ${ENTRY_TABLES}`;

function paginateEntries({sort, cursor, limit}: EntryPageQuery): Sql {
    const [rating = 0, wins = 0, losses = 0, createdAt, id] = cursor ?? [];
    switch (sort) {
        case 'rank':
            return sql`
                ${cursor ? sql`AND (${listRankKey('entry')}) > (${-rating}, ${-wins}, ${createdAt}, ${id})` : empty}
                ORDER BY ${listRankKey('entry')} LIMIT ${limit + 1}`;
        case 'votes':
            return paginateDescending(['entry.wins + entry.losses', 'entry.id'], {
                cursor: cursor && [wins + losses, id],
                limit,
            });
        case 'newest':
            return paginateDescending(['entry.created_at', 'entry.id'], {cursor: cursor && [createdAt, id], limit});
    }
}

@Injectable()
export class EntryListsRepository {
    constructor(private readonly database: Database) {}

    findVisibleEntries(competitionId: string, viewerId: string, query: EntryPageQuery): Promise<EntryRow[]> {
        return this.database.queryRows(sql`
            ${SELECT_ENTRIES}
            WHERE entry.competition_id = ${competitionId} AND ${isEntryVisible(viewerId)} ${paginateEntries(query)}`);
    }

    /** Ignores blocks, so that a member cannot avoid disqualification by blocking the admin. */
    findEntriesForAdmin(competitionId: string, {status, ...page}: AdminEntryPageQuery): Promise<EntryRow[]> {
        const condition =
            status === 'active'
                ? sql`entry.status = 'active' ${paginateEntries({...page, sort: 'rank'})}`
                : sql`entry.status = 'disqualified' ${paginateEntries({...page, sort: 'newest'})}`;
        return this.database.queryRows(sql`
            ${SELECT_ENTRIES} JOIN users owner ON owner.id = entry.owner_id
            WHERE entry.competition_id = ${competitionId} AND owner.status <> 'deleted' AND ${condition}`);
    }

    findPodium(competitionId: string, viewerId: string): Promise<EntryRow[]> {
        return this.database.queryRows(sql`
            ${SELECT_ENTRIES}
            WHERE entry.id = ANY (${selectPodiumIds(sql`${competitionId}`)}) AND entry.wins > 0 AND ${isEntryVisible(viewerId)}
            ORDER BY ${listRankKey('entry')}`);
    }

    findOwnEntry(competitionId: string, ownerId: string): Promise<EntryRow | undefined> {
        return this.database.queryOptionalRow(sql`
            ${SELECT_ENTRIES}
            WHERE entry.owner_id = ${ownerId} AND entry.competition_id = ${competitionId} AND entry.status <> 'withdrawn'`);
    }

    getEntry(entryId: string): Promise<EntryWithCompetitionRow> {
        return this.database.queryRow(sql`${SELECT_ENTRIES_WITH_COMPETITION} WHERE entry.id = ${entryId}`);
    }

    findRecentEntries(ownerId: string, endedAfter: Date, query: NewestFirstQuery): Promise<EntryWithCompetitionRow[]> {
        return this.database.queryRows(sql`
            ${SELECT_ENTRIES_WITH_COMPETITION}
            WHERE entry.owner_id = ${ownerId} AND entry.status <> 'withdrawn' AND dish.status <> 'deleted'
                AND competition.voting_ends_at > ${endedAfter} ${paginateDescending(['entry.created_at', 'entry.id'], query)}`);
    }

    findAwards(
        ownerId: string,
        viewerId: string,
        now: Date,
        query: NewestFirstQuery,
    ): Promise<EntryWithCompetitionRow[]> {
        return this.database.queryRows(sql`
            ${SELECT_ENTRIES_WITH_COMPETITION}
            WHERE entry.owner_id = ${ownerId} AND ${isCompetitionClosed('competition', now)}
                AND ${isEntryVisible(viewerId)} AND ${isOnPodium('entry')} ${paginateDescending(['entry.created_at', 'entry.id'], query)}`);
    }

    findEntriesOfDish(dishId: string, viewerId: string): Promise<EntryWithCompetitionRow[]> {
        return this.database.queryRows(sql`
            ${SELECT_ENTRIES_WITH_COMPETITION}
            WHERE entry.dish_id = ${dishId}
                AND (entry.status = 'active' OR (entry.owner_id = ${viewerId} AND entry.status <> 'withdrawn'))
            ORDER BY competition.voting_ends_at DESC, competition.id`);
    }

    /** Omits a refusal once the dish has entered that competition after all. */
    findRefusals(dishId: string, ownerId: string, postedAfter: Date): Promise<DishEntries['refusals']> {
        return this.database.queryRows(sql`
            SELECT refusal.competition_id, competition.title AS competition_title, refusal.code
            FROM entry_refusals refusal
            JOIN dishes dish ON dish.id = refusal.dish_id
            LEFT JOIN competitions competition ON competition.id = refusal.competition_id
            WHERE dish.id = ${dishId} AND dish.owner_id = ${ownerId} AND dish.created_at > ${postedAfter}
                AND NOT EXISTS (SELECT FROM entries WHERE dish_id = dish.id AND competition_id = refusal.competition_id)
            ORDER BY refusal.competition_id`);
    }

    findCandidates(ownerId: string, query: NewestFirstQuery): Promise<CandidateRow[]> {
        return this.database.queryRows(sql`
            SELECT ${selectDishSummary('dish')} AS dish, dish.created_at FROM dishes dish
            WHERE dish.owner_id = ${ownerId} AND ${isDishListed('dish')} ${paginateDescending(['dish.created_at', 'dish.id'], query)}`);
    }
}
