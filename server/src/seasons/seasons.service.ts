import {Injectable, type OnModuleInit} from '@nestjs/common';
import {Clock} from '../common/clock.js';
import {Jobs} from '../jobs/jobs.js';
import {SeasonsRepository} from './seasons.repository.js';

export const FINALIZE_SEASONS_JOB = 'finalize-seasons';

@Injectable()
export class SeasonsService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly jobs: Jobs,
        private readonly seasonsRepository: SeasonsRepository,
    ) {}

    onModuleInit(): void {
        // Hourly, so that a run that was missed at the end of a quarter is made up without a restart.
        this.jobs.registerJob({name: FINALIZE_SEASONS_JOB, cron: '0 * * * *', handle: () => this.finalizeSeasons()});
    }

    private async finalizeSeasons(): Promise<void> {
        const endedSeasons = await this.seasonsRepository.findEndedSeasons(this.clock.getNow());
        for (const season of endedSeasons.filter(({isFinal}) => !isFinal)) {
            await this.seasonsRepository.finalizeSeason(season.id);
        }
    }
}
