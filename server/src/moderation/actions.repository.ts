import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import type {ModerationAction} from './moderation-action.entity.js';

export type ActionContent = Pick<ModerationAction, 'type' | 'moderatorId' | 'suspensionReason'>;

@Injectable()
export class ActionsRepository {
    constructor(private readonly database: Database) {}

    async insertAction(caseId: string, action: ActionContent, now: Date): Promise<string> {
        const {id} = await this.database.queryRow<{id: string}>(sql`
            INSERT INTO moderation_actions (case_id, type, moderator_id, suspension_reason, created_at)
            VALUES (${caseId}, ${action.type}, ${action.moderatorId}, ${action.suspensionReason}, ${now})
            RETURNING id`);
        return id;
    }

    findAction(actionId: string): Promise<Pick<ModerationAction, 'caseId' | 'type'> | undefined> {
        return this.database.queryOptionalRow(sql`SELECT case_id, type FROM moderation_actions WHERE id = ${actionId}`);
    }

    /** Returns false when the action was undone before. */
    async markActionUndone(actionId: string, moderatorId: string, now: Date): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            UPDATE moderation_actions SET undone_by_id = ${moderatorId}, undone_at = ${now}
            WHERE id = ${actionId} AND undone_at IS NULL`);
        return rowCount === 1;
    }

    /** The reason of the user's latest suspension in force. */
    async findSuspensionReason(userId: string): Promise<string | null> {
        const action = await this.database.queryOptionalRow<{suspensionReason: string}>(sql`
            SELECT suspension_reason
            FROM moderation_cases cases JOIN moderation_actions actions ON actions.case_id = cases.id
            WHERE cases.owner_id = ${userId} AND actions.type = 'suspend' AND actions.undone_at IS NULL
            ORDER BY actions.created_at DESC
            LIMIT 1`);
        return action?.suspensionReason ?? null;
    }
}
