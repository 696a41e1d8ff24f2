import {Module} from '@nestjs/common';
import {EntriesModule} from '../entries/entries.module.js';
import {SeasonsModule} from '../seasons/seasons.module.js';
import {CompetitionEditorController} from './competition-editor.controller.js';
import {CompetitionEditorRepository} from './competition-editor.repository.js';
import {CompetitionEditorService} from './competition-editor.service.js';
import {CompetitionJobsService} from './competition-jobs.service.js';
import {CompetitionsController} from './competitions.controller.js';
import {CompetitionsRepository} from './competitions.repository.js';
import {CompetitionsService} from './competitions.service.js';

@Module({
    imports: [EntriesModule, SeasonsModule],
    controllers: [CompetitionsController, CompetitionEditorController],
    providers: [
        CompetitionEditorRepository,
        CompetitionEditorService,
        CompetitionJobsService,
        CompetitionsRepository,
        CompetitionsService,
    ],
})
export class CompetitionsModule {}
