import {Injectable, type OnModuleInit} from '@nestjs/common';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {RatingsService} from '../ratings/ratings.service.js';
import {type CaseFacts, CasesRepository} from './cases.repository.js';
import type {CaseTarget} from './moderation-case.entity.js';
import {type ReportContent, ReportsRepository} from './reports/reports.repository.js';
import {TargetsRepository} from './targets.repository.js';

const AUTO_HIDE_REPORTER_COUNT = 3;

/** Every change to a case runs inside `changeListing` for the target's owner, which serializes parallel changes. */
@Injectable()
export class CasesService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly events: DomainEvents,
        private readonly ratingsService: RatingsService,
        private readonly casesRepository: CasesRepository,
        private readonly reportsRepository: ReportsRepository,
        private readonly targetsRepository: TargetsRepository,
    ) {}

    onModuleInit(): void {
        this.events.addListener('dishDeleted', ({dishId}) =>
            this.casesRepository.updateQueuePosition('dish', dishId, null),
        );
    }

    addReport(target: CaseTarget, report: ReportContent): Promise<void> {
        return this.ratingsService.changeListing(target.ownerId, async () => {
            const caseId = await this.casesRepository.upsertCase(target);
            await this.reportsRepository.insertReport(caseId, report, this.clock.getNow());
            await this.syncCase(caseId, target);
        });
    }

    /**
     * Derives the target's visibility and the case's queue position from the open reports and the actions in force.
     * Actions can therefore be undone in any order.
     */
    async syncCase(caseId: string, target: CaseTarget): Promise<void> {
        const {targetType, targetId} = target;
        const facts = await this.casesRepository.getFacts(caseId);
        if (targetType === 'dish') {
            await this.syncDishCase(target, facts);
            return;
        }
        if (targetType === 'user') {
            await this.targetsRepository.updateProfile(targetId, facts.isHiddenByModerator);
        } else {
            await this.targetsRepository.updateMessage(targetId, facts.isHiddenByModerator);
        }
        await this.casesRepository.updateQueuePosition(targetType, targetId, facts.oldestOpenReportAt);
    }

    private async syncDishCase({targetId: dishId, ownerId}: CaseTarget, facts: CaseFacts): Promise<void> {
        const dish = await this.targetsRepository.findPublishedDish(dishId);
        if (!dish) {
            return;
        }
        const {oldestOpenReportAt, openReporterCount, isHiddenByModerator} = facts;
        // Only a moderator ends a review, even when a reporter has deleted their account since.
        const isAwaitingDecision = dish.isUnderReview && oldestOpenReportAt !== null;
        const isUnderReview =
            !isHiddenByModerator && (isAwaitingDecision || openReporterCount >= AUTO_HIDE_REPORTER_COUNT);
        const status = isHiddenByModerator || isUnderReview ? 'hidden' : 'live';
        await this.targetsRepository.updateDish(dishId, {status, isUnderReview});
        await this.casesRepository.updateQueuePosition('dish', dishId, oldestOpenReportAt, isUnderReview);
        if (isUnderReview && !dish.isUnderReview) {
            await this.events.emit('dishAutoHidden', {dishId, ownerId});
        }
    }
}
