import {Injectable, type OnModuleInit} from '@nestjs/common';
import {Jobs} from '../jobs/jobs.js';
import {MediaCleanupService} from '../media/media-cleanup.service.js';
import {RatingsService} from '../ratings/ratings.service.js';
import {AccountDeletionRepository} from './account-deletion.repository.js';

const PURGE_USER_JOB = 'purge-user';

/** Removes the rows and files of deleted accounts. */
@Injectable()
export class PurgeService implements OnModuleInit {
    constructor(
        private readonly jobs: Jobs,
        private readonly mediaCleanupService: MediaCleanupService,
        private readonly ratingsService: RatingsService,
        private readonly accountDeletionRepository: AccountDeletionRepository,
    ) {}

    onModuleInit(): void {
        this.jobs.registerJob<{userId: string}>({name: PURGE_USER_JOB, handle: ({userId}) => this.purgeUser(userId)});
        // Covers an outage that outlasts the retries of a purge.
        this.jobs.registerJob({name: 'reschedule-purges', cron: '41 4 * * *', handle: () => this.reschedulePurges()});
    }

    schedulePurge(userId: string): Promise<void> {
        return this.jobs.enqueueJob(PURGE_USER_JOB, {userId});
    }

    private async reschedulePurges(): Promise<void> {
        for (const {id} of await this.accountDeletionRepository.findDeletedUsers()) {
            await this.schedulePurge(id);
        }
    }

    /** The user's row goes last, because it marks the purge as unfinished. */
    private async purgeUser(userId: string): Promise<void> {
        // Again, for a report that was in flight during the deletion.
        await this.accountDeletionRepository.clearReportNotes(userId);
        await this.ratingsService.changeListing(userId, () => this.accountDeletionRepository.deleteDishes(userId));
        await this.accountDeletionRepository.clearDisqualificationReasons(userId);
        await this.mediaCleanupService.deleteFilesOfOwner(userId);
        await this.accountDeletionRepository.deleteUser(userId);
    }
}
