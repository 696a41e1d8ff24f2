import {Injectable} from '@nestjs/common';
import sql, {type Sql} from 'sql-template-tag';
import {isUserKnown} from '../../blocks/blocks.sql.js';
import {isDishVisible} from '../../common/visibility.js';
import {Database} from '../../database/database.js';
import type {CaseTarget} from '../moderation-case.entity.js';
import type {NewReport} from './reports.schemas.js';

function selectTarget(reporterId: string, report: NewReport): Sql {
    switch (report.targetType) {
        case 'dish':
            return sql`
                SELECT 'dish' AS target_type, id AS target_id, owner_id FROM dishes
                WHERE id = ${report.targetId} AND ${isDishVisible('dishes', reporterId)}`;
        case 'matchup':
            // Ignores blocks and hiding. Otherwise blocking a suspected chef would confirm the guess with a 404.
            return sql`
                SELECT 'dish' AS target_type, dish.id AS target_id, dish.owner_id
                FROM matchups
                JOIN dishes dish ON dish.id = CASE WHEN ${report.side} = 'left' THEN left_dish_id ELSE right_dish_id END
                WHERE matchups.id = ${report.targetId} AND matchups.voter_id = ${reporterId}`;
        case 'user':
            return sql`
                SELECT 'user' AS target_type, id AS target_id, id AS owner_id FROM users
                WHERE id = ${report.targetId} AND ${isUserKnown('users', reporterId)}`;
        case 'message':
            // Ignores blocks, so that a sender cannot escape a report by blocking the recipient.
            return sql`
                SELECT 'message' AS target_type, messages.id AS target_id, sender_id AS owner_id, body AS message_body
                FROM messages
                JOIN thread_members member ON member.thread_id = messages.thread_id AND member.user_id = ${reporterId}
                JOIN users sender ON sender.id = messages.sender_id AND sender.status <> 'deleted'
                WHERE messages.id = ${report.targetId}`;
    }
}

@Injectable()
export class ReportTargetsRepository {
    constructor(private readonly database: Database) {}

    findTarget(reporterId: string, report: NewReport): Promise<CaseTarget | undefined> {
        return this.database.queryOptionalRow(selectTarget(reporterId, report));
    }
}
