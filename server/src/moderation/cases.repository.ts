import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import type {UserRole} from '../users/user.entity.js';
import type {CaseTarget, ModerationCase, TargetType} from './moderation-case.entity.js';

export interface CaseRow extends CaseTarget, Pick<ModerationCase, 'id' | 'openedAt'> {
    ownerRole: UserRole;
}

export interface CaseFacts {
    oldestOpenReportAt: Date | null;
    /** Flags and reporters who deleted their account do not count. */
    openReporterCount: number;
    isHiddenByModerator: boolean;
}

@Injectable()
export class CasesRepository {
    constructor(private readonly database: Database) {}

    async upsertCase({targetType, targetId, ownerId, messageBody}: CaseTarget): Promise<string> {
        const {id} = await this.database.queryRow<{id: string}>(sql`
            INSERT INTO moderation_cases (target_type, target_id, owner_id, message_body)
            VALUES (${targetType}, ${targetId}, ${ownerId}, ${messageBody ?? null})
            ON CONFLICT (target_type, target_id) DO UPDATE SET message_body = excluded.message_body
            RETURNING id`);
        return id;
    }

    findCase(caseId: string): Promise<CaseRow | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT cases.id, target_type, target_id, owner_id, opened_at, owner.role AS owner_role
            FROM moderation_cases cases JOIN users owner ON owner.id = cases.owner_id
            WHERE cases.id = ${caseId} AND owner.status <> 'deleted'`);
    }

    getFacts(caseId: string): Promise<CaseFacts> {
        return this.database.queryRow(sql`
            SELECT min(reports.created_at) AS oldest_open_report_at,
                count(reporter.id)::int AS open_reporter_count,
                EXISTS (
                    SELECT FROM moderation_actions WHERE case_id = ${caseId} AND type <> 'dismiss' AND undone_at IS NULL
                ) AS is_hidden_by_moderator
            FROM reports LEFT JOIN users reporter ON reporter.id = reports.reporter_id AND reporter.status <> 'deleted'
            WHERE reports.case_id = ${caseId} AND reports.state = 'open'`);
    }

    async updateQueuePosition(
        targetType: TargetType,
        targetId: string,
        openedAt: Date | null,
        isUrgent = false,
    ): Promise<void> {
        await this.database.execute(sql`
            UPDATE moderation_cases SET opened_at = ${openedAt}, priority = ${isUrgent ? 0 : 1}
            WHERE target_type = ${targetType} AND target_id = ${targetId}`);
    }
}
