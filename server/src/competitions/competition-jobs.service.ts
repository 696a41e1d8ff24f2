import {Injectable, type OnModuleInit} from '@nestjs/common';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {getUtcDayStart} from '../common/time.js';
import {Database} from '../database/database.js';
import {EntryRanksRepository} from '../entries/entry-ranks.repository.js';
import {Jobs} from '../jobs/jobs.js';
import {runBatches} from '../jobs/run-batches.js';
import {CompetitionsRepository} from './competitions.repository.js';

const MIN_ALERT_RANK_CHANGE = 3;
const ALERT_BATCH_SIZE = 200;

/** Each event commits together with the mark that prevents its repetition. */
@Injectable()
export class CompetitionJobsService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly events: DomainEvents,
        private readonly jobs: Jobs,
        private readonly competitionsRepository: CompetitionsRepository,
        private readonly entryRanksRepository: EntryRanksRepository,
    ) {}

    onModuleInit(): void {
        this.jobs.registerJob({
            name: 'advance-competitions',
            cron: '* * * * *',
            handle: () => this.advanceCompetitions(),
        });
        this.jobs.registerJob({name: 'send-rank-alerts', cron: '*/10 * * * *', handle: () => this.sendRankAlerts()});
    }

    private async advanceCompetitions(): Promise<void> {
        const now = this.clock.getNow();
        await this.emitForMarked('competitionClosed', () => this.competitionsRepository.markNextFinalized(now));
        await this.emitForMarked('competitionOpened', () => this.competitionsRepository.markNextAnnounced(now));
    }

    private emitForMarked(
        eventName: 'competitionOpened' | 'competitionClosed',
        markNext: () => Promise<{id: string} | undefined>,
    ): Promise<void> {
        return this.runBatchTransactions(async () => {
            const competition = await markNext();
            if (competition) {
                await this.events.emit(eventName, {competitionId: competition.id});
            }
            return competition !== undefined;
        });
    }

    private async sendRankAlerts(): Promise<void> {
        const now = this.clock.getNow();
        const dayStart = getUtcDayStart(now);
        const criteria = {minRankChange: MIN_ALERT_RANK_CHANGE, dayStart, limit: ALERT_BATCH_SIZE};
        for (const {id} of await this.competitionsRepository.findRunningCompetitions(now)) {
            await this.runBatchTransactions(async () => {
                const alerts = await this.entryRanksRepository.markRankAlerts(id, now, criteria);
                for (const alert of alerts) {
                    await this.events.emit('entryRankChanged', alert);
                }
                return alerts.length === ALERT_BATCH_SIZE;
            });
        }
    }

    private runBatchTransactions(runBatch: () => Promise<boolean>): Promise<void> {
        return runBatches(() => this.database.runInTransaction(runBatch));
    }
}
