import {Injectable, type OnModuleInit} from '@nestjs/common';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {type DomainEvent, DomainEvents} from '../common/domain-events.js';
import {Database} from '../database/database.js';
import {RatingsRepository} from '../ratings/ratings.repository.js';
import {type CandidateDish, findRefusal, type RefusalCode} from './eligibility.js';
import {EntriesRepository} from './entries.repository.js';
import type {EntryWithCompetition} from './entries.schemas.js';
import {EntryListsService} from './entry-lists.service.js';
import {EntryRanksRepository} from './entry-ranks.repository.js';

type Submission = {entryId: string} | {refusalCode: RefusalCode};

@Injectable()
export class EntrySubmissionService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly events: DomainEvents,
        private readonly entriesRepository: EntriesRepository,
        private readonly entryListsService: EntryListsService,
        private readonly entryRanksRepository: EntryRanksRepository,
        private readonly ratingsRepository: RatingsRepository,
    ) {}

    onModuleInit(): void {
        this.events.addListener('dishPosted', event => this.enterPostedDish(event));
    }

    enterDish(ownerId: string, competitionId: string, dishId: string): Promise<EntryWithCompetition> {
        return this.database.runInTransaction(async () => {
            const submission = await this.submitDish(ownerId, competitionId, await this.lockDish(ownerId, dishId));
            if ('refusalCode' in submission) {
                throw new ApiException(
                    submission.refusalCode,
                    `dish ${dishId} cannot enter competition ${competitionId}`,
                );
            }
            return this.entryListsService.getEntry(submission.entryId);
        });
    }

    /** Stores refusals instead of throwing, so that the dish is posted in any case and its owner can read why. */
    private async enterPostedDish({dishId, ownerId, competitionIds}: DomainEvent<'dishPosted'>): Promise<void> {
        for (const competitionId of competitionIds.toSorted()) {
            const submission = await this.submitDish(ownerId, competitionId, await this.lockDish(ownerId, dishId));
            if ('refusalCode' in submission) {
                await this.entriesRepository.insertRefusal({dishId, competitionId, code: submission.refusalCode});
            }
        }
    }

    private async lockDish(ownerId: string, dishId: string): Promise<CandidateDish> {
        await this.ratingsRepository.lockChefs([ownerId]);
        const dish = await this.entriesRepository.findOwnDish(dishId, ownerId);
        if (!dish) {
            throw new ApiException('not_found', `user ${ownerId} has no dish ${dishId}`);
        }
        return dish;
    }

    private async submitDish(ownerId: string, competitionId: string, dish: CandidateDish): Promise<Submission> {
        const context = await this.entriesRepository.lockEligibilityContext(competitionId, ownerId);
        if (!context) {
            return {refusalCode: 'competition_unavailable'};
        }
        const now = this.clock.getNow();
        const refusalCode = findRefusal(context, now, dish);
        if (refusalCode) {
            return {refusalCode};
        }
        const entryId = await this.entriesRepository.saveEntry({
            competitionId,
            dishId: dish.id,
            ownerId,
            regionId: context.ownerRegionId,
            status: dish.status === 'processing' ? 'pending' : 'active',
            createdAt: now,
        });
        await this.entryRanksRepository.resetPreviousRank(entryId);
        return {entryId};
    }
}
