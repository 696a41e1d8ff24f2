import {Module} from '@nestjs/common';
import {EntriesModule} from '../entries/entries.module.js';
import {RatingsModule} from '../ratings/ratings.module.js';
import {ActionsRepository} from './actions.repository.js';
import {ActionsService} from './actions.service.js';
import {CasesRepository} from './cases.repository.js';
import {CasesService} from './cases.service.js';
import {FlagsRepository} from './flags/flags.repository.js';
import {FlagsService} from './flags/flags.service.js';
import {ModerationController} from './moderation.controller.js';
import {QueueRepository} from './queue.repository.js';
import {QueueService} from './queue.service.js';
import {ReportTargetsRepository} from './reports/report-targets.repository.js';
import {ReportsController} from './reports/reports.controller.js';
import {ReportsRepository} from './reports/reports.repository.js';
import {ReportsService} from './reports/reports.service.js';
import {TargetsRepository} from './targets.repository.js';

@Module({
    imports: [EntriesModule, RatingsModule],
    controllers: [ModerationController, ReportsController],
    providers: [
        ActionsRepository,
        ActionsService,
        CasesRepository,
        CasesService,
        FlagsRepository,
        FlagsService,
        QueueRepository,
        QueueService,
        ReportsRepository,
        ReportsService,
        ReportTargetsRepository,
        TargetsRepository,
    ],
    exports: [ActionsService],
})
export class ModerationModule {}
