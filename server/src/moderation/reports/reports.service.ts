import {Injectable} from '@nestjs/common';
import {ApiException, createNotFoundException} from '../../common/api-error.js';
import {CasesService} from '../cases.service.js';
import {ReportTargetsRepository} from './report-targets.repository.js';
import type {NewReport} from './reports.schemas.js';

@Injectable()
export class ReportsService {
    constructor(
        private readonly casesService: CasesService,
        private readonly reportTargetsRepository: ReportTargetsRepository,
    ) {}

    /** A repeated report succeeds like the first: a refusal would identify a blind dish as one reported by id. */
    async createReport(reporterId: string, report: NewReport): Promise<void> {
        const {targetType, targetId, reason, note} = report;
        const target = await this.reportTargetsRepository.findTarget(reporterId, report);
        if (!target) {
            throw createNotFoundException(targetType, targetId);
        }
        if (target.ownerId === reporterId) {
            throw new ApiException('invalid_request', `${targetType} ${targetId} belongs to the reporter`);
        }
        await this.casesService.addReport(target, {reporterId, reason, note});
    }
}
