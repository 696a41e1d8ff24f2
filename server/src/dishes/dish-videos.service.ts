import {Injectable, Logger, type OnModuleInit} from '@nestjs/common';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import type {ErrorCode} from '../common/error-codes.js';
import {MINUTE_MS} from '../common/time.js';
import {Jobs} from '../jobs/jobs.js';
import {MediaCleanupService} from '../media/media-cleanup.service.js';
import {isRefusal, MediaService} from '../media/media.service.js';
import {UploadsService} from '../media/uploads/uploads.service.js';
import {RatingsService} from '../ratings/ratings.service.js';
import {DishesRepository, type ProcessingDish} from './dishes.repository.js';

const TRANSCODE_JOB = 'transcode-dish-video';
/** Ends before the job's retries do, so that the last failure reaches the owner. */
const RETRY_PERIOD_MS = 30 * MINUTE_MS;

/** Takes a video dish from `processing` to `live` or `failed`. */
@Injectable()
export class DishVideosService implements OnModuleInit {
    private readonly logger = new Logger(DishVideosService.name);

    constructor(
        private readonly clock: Clock,
        private readonly events: DomainEvents,
        private readonly jobs: Jobs,
        private readonly dishesRepository: DishesRepository,
        private readonly mediaService: MediaService,
        private readonly mediaCleanupService: MediaCleanupService,
        private readonly ratingsService: RatingsService,
        private readonly uploadsService: UploadsService,
    ) {}

    onModuleInit(): void {
        this.jobs.registerJob<{dishId: string}>({name: TRANSCODE_JOB, handle: ({dishId}) => this.processDish(dishId)});
    }

    scheduleTranscoding(dishId: string): Promise<void> {
        return this.jobs.enqueueJob(TRANSCODE_JOB, {dishId});
    }

    private async processDish(dishId: string): Promise<void> {
        const dish = await this.dishesRepository.findProcessingDish(dishId);
        if (!dish) {
            return;
        }
        const failureCode = await this.transcodeVideo(dish);
        await this.ratingsService.changeListing(dish.ownerId, async () => {
            if (await this.dishesRepository.finishProcessing(dishId, failureCode)) {
                await this.events.emit(failureCode === null ? 'dishPublished' : 'dishFailed', {
                    dishId,
                    ownerId: dish.ownerId,
                });
            } else if (!(await this.dishesRepository.hasMedia(dishId))) {
                // The dish was deleted during the transcoding, and its files may have gone before the video was stored.
                await this.mediaCleanupService.scheduleMediaDeletion(dish.mediaKey);
            }
        });
        await this.uploadsService.discardChunks(dishId);
    }

    /** Returns the code of a final failure, or null on success. Throws when the job should be retried. */
    private async transcodeVideo({id, ownerId, mediaKey, createdAt}: ProcessingDish): Promise<ErrorCode | null> {
        try {
            await this.mediaService.storeVideoRendition(ownerId, id, mediaKey);
            return null;
        } catch (error) {
            if (isRefusal(error)) {
                return error.code;
            }
            if (this.clock.getNow().getTime() - createdAt.getTime() < RETRY_PERIOD_MS) {
                throw error;
            }
            this.logger.error({err: error, dishId: id}, 'transcoding failed after the retry period');
            return 'video_unavailable';
        }
    }
}
