import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DomainEvents} from '../common/domain-events.js';
import {NIL_UUID} from '../common/pagination.js';
import {Jobs} from '../jobs/jobs.js';
import {AudiencesRepository} from './audiences.repository.js';
import {NotificationsService} from './notifications.service.js';

const JOB_NAME = 'send-competition-notifications';

export const RECIPIENT_BATCH_SIZE = 1000;

interface CompetitionNotification {
    type: 'competition_opened' | 'competition_closed';
    competitionId: string;
}

/** A competition can concern every member, so a job notifies them in batches, outside the emitter's transaction. */
@Injectable()
export class CompetitionNotificationsService implements OnModuleInit {
    constructor(
        private readonly events: DomainEvents,
        private readonly jobs: Jobs,
        private readonly audiencesRepository: AudiencesRepository,
        private readonly notificationsService: NotificationsService,
    ) {}

    onModuleInit(): void {
        this.jobs.registerJob({
            name: JOB_NAME,
            handle: (notification: CompetitionNotification) => this.sendNotifications(notification),
        });
        this.events.addListener('competitionOpened', ({competitionId}) =>
            this.enqueueNotification({type: 'competition_opened', competitionId}),
        );
        this.events.addListener('competitionClosed', ({competitionId}) =>
            this.enqueueNotification({type: 'competition_closed', competitionId}),
        );
    }

    private enqueueNotification(notification: CompetitionNotification): Promise<void> {
        return this.jobs.enqueueJob(JOB_NAME, notification);
    }

    private async sendNotifications({type, competitionId}: CompetitionNotification): Promise<void> {
        let afterUserId: string | undefined = NIL_UUID;
        while (afterUserId) {
            const batch = {competitionId, afterUserId, limit: RECIPIENT_BATCH_SIZE};
            const userIds: string[] =
                type === 'competition_opened'
                    ? await this.audiencesRepository.findEligibleUserIds(batch)
                    : await this.audiencesRepository.findEntrantIds(batch);
            await this.notificationsService.notifyUsers(userIds, {type, occurrenceKey: competitionId, competitionId});
            afterUserId = userIds[RECIPIENT_BATCH_SIZE - 1];
        }
    }
}
