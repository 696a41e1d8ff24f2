import {Injectable, type OnModuleInit} from '@nestjs/common';
import {Clock} from '../common/clock.js';
import {addMilliseconds, DAY_MS} from '../common/time.js';
import {Jobs} from '../jobs/jobs.js';
import {runBatches} from '../jobs/run-batches.js';
import {NotificationsRepository} from './notifications.repository.js';

const RETENTION_PERIOD_MS = 90 * DAY_MS;
export const DELETION_BATCH_SIZE = 5000;

@Injectable()
export class NotificationCleanupService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly jobs: Jobs,
        private readonly notificationsRepository: NotificationsRepository,
    ) {}

    onModuleInit(): void {
        this.jobs.registerJob({
            name: 'delete-old-notifications',
            cron: '37 * * * *',
            handle: () => this.deleteOldNotifications(),
        });
    }

    private deleteOldNotifications(): Promise<void> {
        const createdBefore = addMilliseconds(this.clock.getNow(), -RETENTION_PERIOD_MS);
        return runBatches(async () => {
            const deletedCount = await this.notificationsRepository.deleteOldNotifications(
                createdBefore,
                DELETION_BATCH_SIZE,
            );
            return deletedCount === DELETION_BATCH_SIZE;
        });
    }
}
