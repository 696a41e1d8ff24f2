import {Injectable} from '@nestjs/common';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {NewestFirstQuery} from '../common/pagination.js';
import {paginateAscending, paginateDescending, selectBoundedCount} from '../common/pagination.sql.js';
import {Database} from '../database/database.js';
import {selectRecipeText} from '../recipes/recipes.sql.js';
import {selectMedia, selectUserSummary, type StoredMedia, type StoredUserSummary} from '../summaries/summaries.sql.js';
import type {UserRole} from '../users/user.entity.js';
import type {TargetType} from './moderation-case.entity.js';
import type {CasePageQuery, LoggedAction, ModeratedDish, OpenCase} from './moderation.schemas.js';

const MAX_NOTE_COUNT = 10;

export interface StoredDish extends Omit<ModeratedDish, 'media' | 'owner' | 'createdAt'> {
    media: StoredMedia | null;
    owner: StoredUserSummary;
    createdAt: string;
}

export interface TargetColumns {
    targetType: TargetType;
    owner: StoredUserSummary;
    ownerRole: UserRole;
    text: string;
    dish: StoredDish | null;
}

interface OpenCaseRow extends TargetColumns, Omit<OpenCase, 'target' | 'matchedDish' | 'canSuspend'> {
    priority: number;
    matchedDish: StoredDish | null;
}

type ActionRow = TargetColumns & Omit<LoggedAction, 'target' | 'canUndo'>;

function selectDish(dishIdColumn: string): Sql {
    return sql`(
        SELECT json_build_object(
            'id', dish.id, 'title', dish.title, 'story', dish.story, 'media', ${selectMedia('dish.media_key')},
            'owner', ${selectUserSummary('dish.owner_id')}, 'isUnderReview', dish.is_under_review, 'createdAt', dish.created_at
        )
        FROM dishes dish JOIN users dish_owner ON dish_owner.id = dish.owner_id AND dish_owner.status <> 'deleted'
        WHERE dish.id = ${raw(dishIdColumn)}
    )`;
}

const TARGET_COLUMNS = sql`
    cases.target_type, ${selectUserSummary('cases.owner_id')} AS owner, owner.role AS owner_role,
    ${selectDish('cases.target_id')} AS dish,
    CASE cases.target_type
        WHEN 'dish' THEN (
            SELECT concat_ws(E'\n\n', nullif(story, ''), ${selectRecipeText('dishes.id')})
            FROM dishes WHERE id = cases.target_id
        )
        WHEN 'user' THEN owner.bio
        ELSE cases.message_body
    END AS text`;

const CASE_TABLES = sql`moderation_cases cases JOIN users owner ON owner.id = cases.owner_id`;
const OPEN_REPORTS = sql`reports WHERE reports.case_id = cases.id AND reports.state = 'open'`;

/** Blocks do not apply here. Moderators do not see cases about themselves, whose notes could identify a reporter. */
function isCaseVisible(moderatorId: string): Sql {
    return sql`(owner.status <> 'deleted' AND owner.id <> ${moderatorId})`;
}

@Injectable()
export class QueueRepository {
    constructor(private readonly database: Database) {}

    findOpenCases(moderatorId: string, query: CasePageQuery): Promise<OpenCaseRow[]> {
        return this.database.queryRows(sql`
            SELECT cases.id, cases.priority, cases.opened_at, ${TARGET_COLUMNS},
                (SELECT count(*)::int FROM ${OPEN_REPORTS} AND NOT is_automatic) AS report_count,
                ARRAY(
                    SELECT json_build_object('reason', reason, 'count', count(*)) FROM ${OPEN_REPORTS}
                    GROUP BY reason ORDER BY count(*) DESC, reason
                ) AS reasons,
                ARRAY(
                    SELECT json_build_object('id', id, 'reason', reason, 'text', note) FROM ${OPEN_REPORTS} AND note <> ''
                    ORDER BY created_at DESC, id LIMIT ${MAX_NOTE_COUNT}
                ) AS notes,
                (
                    SELECT ${selectDish('reports.matched_dish_id')} FROM ${OPEN_REPORTS} AND reason = 'duplicate_photo'
                ) AS matched_dish
            FROM ${CASE_TABLES}
            WHERE cases.opened_at IS NOT NULL AND ${isCaseVisible(moderatorId)}
                ${paginateAscending(['cases.priority', 'cases.opened_at', 'cases.id'], query)}`);
    }

    async countOpenCases(moderatorId: string, countLimit: number): Promise<number> {
        const openCases = sql`
            SELECT FROM ${CASE_TABLES} WHERE cases.opened_at IS NOT NULL AND ${isCaseVisible(moderatorId)}`;
        const {count} = await this.database.queryRow<{count: number}>(sql`
            SELECT ${selectBoundedCount(openCases, countLimit)} AS count`);
        return count;
    }

    findActions(moderatorId: string, query: NewestFirstQuery): Promise<ActionRow[]> {
        return this.database.queryRows(sql`
            SELECT actions.id, actions.type, actions.suspension_reason, actions.created_at, actions.undone_at,
                (SELECT display_name FROM users WHERE id = actions.moderator_id) AS moderator_name,
                (SELECT display_name FROM users WHERE id = actions.undone_by_id) AS undone_by_name,
                ${TARGET_COLUMNS}
            FROM moderation_actions actions JOIN (${CASE_TABLES}) ON cases.id = actions.case_id
            WHERE ${isCaseVisible(moderatorId)}
            ${paginateDescending(['actions.created_at', 'actions.id'], query)}`);
    }
}
