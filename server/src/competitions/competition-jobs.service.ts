import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DateTime} from 'luxon';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {Database} from '../database/database.js';
import {EntryRanksRepository} from '../entries/entry-ranks.repository.js';
import {Jobs} from '../jobs/jobs.js';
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
        await this.runTransactionsWhile(async () => {
            const competition = await this.competitionsRepository.markNextFinalized(now);
            if (competition) {
                await this.events.emit('competitionClosed', {competitionId: competition.id});
            }
            return competition !== undefined;
        });
        await this.runTransactionsWhile(async () => {
            const competition = await this.competitionsRepository.markNextAnnounced(now);
            if (competition) {
                await this.events.emit('competitionOpened', {competitionId: competition.id});
            }
            return competition !== undefined;
        });
    }

    private async sendRankAlerts(): Promise<void> {
        const now = this.clock.getNow();
        const dayStart = DateTime.fromJSDate(now, {zone: 'utc'}).startOf('day').toJSDate();
        const criteria = {minRankChange: MIN_ALERT_RANK_CHANGE, dayStart, limit: ALERT_BATCH_SIZE};
        for (const {id} of await this.competitionsRepository.findRunningCompetitions(now)) {
            await this.runTransactionsWhile(async () => {
                const alerts = await this.entryRanksRepository.markRankAlerts(id, now, criteria);
                for (const alert of alerts) {
                    await this.events.emit('entryRankChanged', alert);
                }
                return alerts.length === ALERT_BATCH_SIZE;
            });
        }
    }

    /** Runs `step` in one transaction after another, for as long as it returns true. */
    private async runTransactionsWhile(step: () => Promise<boolean>): Promise<void> {
        let hasMoreWork = true;
        while (hasMoreWork) {
            hasMoreWork = await this.database.runInTransaction(step);
        }
    }
}
