import {Body, Controller, Post} from '@nestjs/common';
import {CurrentUser} from '../../auth/access.decorators.js';
import type {AuthenticatedUser} from '../../auth/authenticated-user.js';
import {RespondEmpty} from '../../common/http.decorators.js';
import {RateLimit} from '../../rate-limits/rate-limit.guard.js';
import {type NewReport, newReportSchema} from './reports.schemas.js';
import {ReportsService} from './reports.service.js';

@Controller('reports')
export class ReportsController {
    constructor(private readonly reportsService: ReportsService) {}

    @Post()
    @RateLimit({name: 'reports', maxRequestCount: 60, windowSeconds: 3600})
    @RespondEmpty()
    createReport(
        @CurrentUser() reporter: AuthenticatedUser,
        @Body({schema: newReportSchema}) report: NewReport,
    ): Promise<void> {
        return this.reportsService.createReport(reporter.id, report);
    }
}
