import {Injectable, type OnModuleInit} from '@nestjs/common';
import {Clock} from '../common/clock.js';
import {Database} from '../database/database.js';
import {Jobs} from '../jobs/jobs.js';
import {SeasonsRepository} from '../seasons/seasons.repository.js';
import {SnapshotsRepository} from './snapshots.repository.js';
import {getHistoryWeeks, getWeekStart} from './weeks.js';

export const TAKE_SNAPSHOT_JOB = 'take-snapshot';

@Injectable()
export class SnapshotsService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly jobs: Jobs,
        private readonly seasonsRepository: SeasonsRepository,
        private readonly snapshotsRepository: SnapshotsRepository,
    ) {}

    onModuleInit(): void {
        // Hourly, so that a missed Monday is made up without a restart. Later runs of the week store nothing.
        this.jobs.registerJob({name: TAKE_SNAPSHOT_JOB, cron: '0 * * * *', handle: () => this.takeSnapshot()});
    }

    private async takeSnapshot(): Promise<void> {
        const now = this.clock.getNow();
        const weekOf = getWeekStart(now);
        const [oldestWeek = weekOf] = getHistoryWeeks(now);
        const season = await this.seasonsRepository.findOrCreateSeason(now);
        await this.database.runInTransaction(async () => {
            if (await this.snapshotsRepository.claimWeek(weekOf)) {
                await this.snapshotsRepository.insertStandings(weekOf, season.id);
                await this.snapshotsRepository.deleteSnapshotsBefore(oldestWeek);
            }
        });
    }
}
