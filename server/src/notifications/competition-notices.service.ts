import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DomainEvents} from '../common/domain-events.js';
import {NIL_UUID} from '../common/pagination.js';
import {Jobs} from '../jobs/jobs.js';
import {AudiencesRepository} from './audiences.repository.js';
import {NotificationsService} from './notifications.service.js';

const JOB_NAME = 'send-competition-notices';

export const NOTICE_BATCH_SIZE = 1000;

interface CompetitionNotice {
    type: 'competition_opened' | 'competition_closed';
    competitionId: string;
}

/** A competition can concern every member, so a job notifies them in batches, outside the emitter's transaction. */
@Injectable()
export class CompetitionNoticesService implements OnModuleInit {
    constructor(
        private readonly events: DomainEvents,
        private readonly jobs: Jobs,
        private readonly audiencesRepository: AudiencesRepository,
        private readonly notificationsService: NotificationsService,
    ) {}

    onModuleInit(): void {
        this.jobs.registerJob({name: JOB_NAME, handle: (notice: CompetitionNotice) => this.sendNotices(notice)});
        this.events.addListener('competitionOpened', ({competitionId}) =>
            this.enqueueNotice({type: 'competition_opened', competitionId}),
        );
        this.events.addListener('competitionClosed', ({competitionId}) =>
            this.enqueueNotice({type: 'competition_closed', competitionId}),
        );
    }

    private enqueueNotice(notice: CompetitionNotice): Promise<void> {
        return this.jobs.enqueueJob(JOB_NAME, notice);
    }

    private async sendNotices({type, competitionId}: CompetitionNotice): Promise<void> {
        let afterUserId: string | undefined = NIL_UUID;
        while (afterUserId) {
            const batch = {competitionId, afterUserId, limit: NOTICE_BATCH_SIZE};
            const userIds: string[] =
                type === 'competition_opened'
                    ? await this.audiencesRepository.findEligibleUserIds(batch)
                    : await this.audiencesRepository.findEntrantIds(batch);
            await this.notificationsService.notifyUsers(userIds, {type, occurrenceKey: competitionId, competitionId});
            afterUserId = userIds[NOTICE_BATCH_SIZE - 1];
        }
    }
}
