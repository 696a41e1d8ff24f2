import {Injectable, type OnModuleInit} from '@nestjs/common';
import {Clock} from '../common/clock.js';
import {addMilliseconds, HOUR_MS} from '../common/time.js';
import {Jobs} from '../jobs/jobs.js';
import {runBatches} from '../jobs/run-batches.js';
import {MediaRepository} from './media.repository.js';
import {MediaStorage} from './storage/media-storage.js';
import {getMediaPrefix, getUploadPrefix} from './storage/storage-keys.js';
import {UploadsRepository} from './uploads/uploads.repository.js';

const DELETE_MEDIA_JOB = 'delete-media';
const BATCH_SIZE = 500;
/** Media is unreferenced for a moment while a request is still storing it. */
const UNREFERENCED_GRACE_MS = HOUR_MS;

/** Deletes files before their rows, so that an interrupted deletion is found and repeated. */
@Injectable()
export class MediaCleanupService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly jobs: Jobs,
        private readonly storage: MediaStorage,
        private readonly mediaRepository: MediaRepository,
        private readonly uploadsRepository: UploadsRepository,
    ) {}

    onModuleInit(): void {
        this.jobs.registerJob<{mediaKey: string}>({
            name: DELETE_MEDIA_JOB,
            handle: ({mediaKey}) => this.deleteMedia(mediaKey),
        });
        this.jobs.registerJob({
            name: 'clean-up-media',
            cron: '23 * * * *',
            handle: async () => {
                await this.deleteExpiredUploads();
                await this.deleteUnreferencedMedia();
            },
        });
    }

    /** Call it in the transaction that removes the last reference to the media. */
    scheduleMediaDeletion(mediaKey: string): Promise<void> {
        return this.jobs.enqueueJob(DELETE_MEDIA_JOB, {mediaKey});
    }

    /** Deletes all of a user's uploads and media. No dish may refer to them any more. */
    async deleteFilesOfOwner(ownerId: string): Promise<void> {
        await this.deleteUploads(await this.uploadsRepository.findUploadsOfOwner(ownerId));
        for (const {key} of await this.mediaRepository.findMediaOfOwner(ownerId)) {
            await this.deleteMedia(key);
        }
    }

    private deleteExpiredUploads(): Promise<void> {
        return runBatches(async () => {
            const uploads = await this.uploadsRepository.findExpiredUploads(this.clock.getNow(), BATCH_SIZE);
            await this.deleteUploads(uploads);
            return uploads.length === BATCH_SIZE;
        });
    }

    private async deleteUnreferencedMedia(): Promise<void> {
        const createdBefore = addMilliseconds(this.clock.getNow(), -UNREFERENCED_GRACE_MS);
        for (const {key} of await this.mediaRepository.findUnreferencedMedia(createdBefore)) {
            await this.deleteMedia(key);
        }
    }

    private async deleteUploads(uploads: {id: string}[]): Promise<void> {
        for (const {id} of uploads) {
            await this.storage.deletePrefix(getUploadPrefix(id));
            await this.uploadsRepository.deleteUpload(id);
        }
    }

    private async deleteMedia(mediaKey: string): Promise<void> {
        await this.deleteUploads(await this.uploadsRepository.findUploadsOfMedia(mediaKey));
        await this.storage.deletePrefix(getMediaPrefix(mediaKey));
        await this.mediaRepository.deleteMedia(mediaKey);
    }
}
