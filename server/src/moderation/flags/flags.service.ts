import {Injectable, type OnModuleInit} from '@nestjs/common';
import {type DomainEvent, DomainEvents} from '../../common/domain-events.js';
import {Jobs} from '../../jobs/jobs.js';
import {CasesService} from '../cases.service.js';
import type {CaseTarget} from '../moderation-case.entity.js';
import {findAbusiveTerms} from './abusive-terms.js';
import {FlagsRepository} from './flags.repository.js';

const DUPLICATE_PHOTO_JOB = 'flag-duplicate-photo';

/** Puts suspicious content in the moderation queue. A flag hides nothing. */
@Injectable()
export class FlagsService implements OnModuleInit {
    constructor(
        private readonly events: DomainEvents,
        private readonly jobs: Jobs,
        private readonly casesService: CasesService,
        private readonly flagsRepository: FlagsRepository,
    ) {}

    onModuleInit(): void {
        this.events.addListener('profileUpdated', ({userId}) => this.checkProfileText(userId));
        this.events.addListener('dishEdited', event => this.checkDishText(event));
        this.events.addListener('dishPublished', async event => {
            await this.checkDishText(event);
            await this.jobs.enqueueJob(DUPLICATE_PHOTO_JOB, {dishId: event.dishId});
        });
        this.jobs.registerJob<{dishId: string}>({
            name: DUPLICATE_PHOTO_JOB,
            handle: ({dishId}) => this.checkDishPhoto(dishId),
        });
    }

    private async checkProfileText(userId: string): Promise<void> {
        const text = await this.flagsRepository.getProfileText(userId);
        await this.checkText({targetType: 'user', targetId: userId, ownerId: userId}, text);
    }

    private async checkDishText({dishId, ownerId}: DomainEvent<'dishEdited'>): Promise<void> {
        const text = await this.flagsRepository.getDishText(dishId);
        await this.checkText({targetType: 'dish', targetId: dishId, ownerId}, text);
    }

    private async checkText(target: CaseTarget, text: string): Promise<void> {
        const terms = findAbusiveTerms(text);
        if (terms.length > 0) {
            await this.casesService.addReport(target, {
                reporterId: null,
                reason: 'abusive_text',
                note: terms.join(', '),
            });
        }
    }

    private async checkDishPhoto(dishId: string): Promise<void> {
        const dish = await this.flagsRepository.findHashedDish(dishId);
        const matchedDishId = dish && (await this.flagsRepository.findOriginalDishId(dish));
        if (dish && matchedDishId) {
            await this.casesService.addReport(
                {targetType: 'dish', targetId: dishId, ownerId: dish.ownerId},
                {reporterId: null, reason: 'duplicate_photo', note: '', matchedDishId},
            );
        }
    }
}
