import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../../database/database.js';
import type {Report, ReportState} from './report.entity.js';

export type ReportContent = Pick<Report, 'reporterId' | 'reason' | 'note'> & {matchedDishId?: string};

@Injectable()
export class ReportsRepository {
    constructor(private readonly database: Database) {}

    /** Ignores a reporter's second report on a case, and a flag that repeats an earlier one. */
    async insertReport(caseId: string, report: ReportContent, now: Date): Promise<void> {
        const {reporterId, reason, note, matchedDishId = null} = report;
        await this.database.execute(sql`
            INSERT INTO reports (case_id, reporter_id, is_automatic, reason, note, matched_dish_id, created_at)
            VALUES (${caseId}, ${reporterId}, ${reporterId === null}, ${reason}, ${note}, ${matchedDishId}, ${now})
            ON CONFLICT DO NOTHING`);
    }

    async resolveOpenReports(caseId: string, actionId: string, state: ReportState): Promise<void> {
        await this.database.execute(sql`
            UPDATE reports SET state = ${state}, action_id = ${actionId} WHERE case_id = ${caseId} AND state = 'open'`);
    }

    async reopenReports(actionId: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE reports SET state = 'open', action_id = NULL WHERE action_id = ${actionId}`);
    }
}
