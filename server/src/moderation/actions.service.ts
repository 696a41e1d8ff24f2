import {Injectable} from '@nestjs/common';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {ApiException, createNotFoundException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {EntryStatusService} from '../entries/entry-status.service.js';
import {RatingsService} from '../ratings/ratings.service.js';
import {type ActionContent, ActionsRepository} from './actions.repository.js';
import {type CaseRow, CasesRepository} from './cases.repository.js';
import {CasesService} from './cases.service.js';
import type {ActionType} from './moderation-action.entity.js';
import type {CaseTarget} from './moderation-case.entity.js';
import type {NewAction} from './moderation.schemas.js';
import {ReportsRepository} from './reports/reports.repository.js';
import {canSuspend} from './suspension-permission.js';
import {TargetsRepository} from './targets.repository.js';

type Moderator = Pick<AuthenticatedUser, 'id' | 'role'>;

function assertPermitted(moderator: Moderator, {ownerId, ownerRole}: CaseRow, actionType: ActionType): void {
    if (ownerId === moderator.id) {
        throw new ApiException('forbidden', `user ${ownerId} cannot resolve reports about their own account`);
    }
    if (actionType === 'suspend' && !canSuspend(moderator.role, ownerRole)) {
        throw new ApiException('forbidden', `role ${moderator.role} cannot change the suspension of role ${ownerRole}`);
    }
}

@Injectable()
export class ActionsService {
    constructor(
        private readonly clock: Clock,
        private readonly events: DomainEvents,
        private readonly casesService: CasesService,
        private readonly entryStatusService: EntryStatusService,
        private readonly ratingsService: RatingsService,
        private readonly actionsRepository: ActionsRepository,
        private readonly casesRepository: CasesRepository,
        private readonly reportsRepository: ReportsRepository,
        private readonly targetsRepository: TargetsRepository,
    ) {}

    async resolveCase(moderator: Moderator, caseId: string, action: NewAction): Promise<void> {
        const target = await this.getCase(caseId);
        assertPermitted(moderator, target, action.type);
        await this.ratingsService.changeListing(target.ownerId, async () => {
            // Read again under the lock, because another moderator may have decided first.
            if ((await this.getCase(caseId)).openedAt === null) {
                throw new ApiException('case_already_resolved', `case ${caseId} has no open reports`);
            }
            const suspensionReason = action.type === 'suspend' ? action.reason : null;
            await this.recordAction(caseId, target, {type: action.type, moderatorId: moderator.id, suspensionReason});
        });
    }

    /** Reverts the action's effects and returns its reports to the queue. A repeated call changes nothing. */
    async undoAction(moderator: Moderator, actionId: string): Promise<void> {
        const action = await this.actionsRepository.findAction(actionId);
        if (!action) {
            throw createNotFoundException('action', actionId);
        }
        const target = await this.getCase(action.caseId);
        assertPermitted(moderator, target, action.type);
        await this.ratingsService.changeListing(target.ownerId, async () => {
            if (await this.actionsRepository.markActionUndone(actionId, moderator.id, this.clock.getNow())) {
                await this.reportsRepository.reopenReports(actionId);
                await this.applyEffects(action.caseId, target, action.type);
            }
        });
    }

    /** Suspends without a report. The suspension is logged, so that a moderator can undo it. */
    suspendUser(userId: string, suspensionReason: string): Promise<void> {
        const target: CaseTarget = {targetType: 'user', targetId: userId, ownerId: userId};
        return this.ratingsService.changeListing(userId, async () => {
            const caseId = await this.casesRepository.upsertCase(target);
            await this.recordAction(caseId, target, {type: 'suspend', moderatorId: null, suspensionReason});
        });
    }

    private async getCase(caseId: string): Promise<CaseRow> {
        const row = await this.casesRepository.findCase(caseId);
        if (!row) {
            throw createNotFoundException('case', caseId);
        }
        return row;
    }

    private async recordAction(caseId: string, target: CaseTarget, action: ActionContent): Promise<void> {
        const actionId = await this.actionsRepository.insertAction(caseId, action, this.clock.getNow());
        const reportState = action.type === 'dismiss' ? 'dismissed' : 'actioned';
        await this.reportsRepository.resolveOpenReports(caseId, actionId, reportState);
        await this.applyEffects(caseId, target, action.type);
    }

    private async applyEffects(caseId: string, target: CaseTarget, actionType: ActionType): Promise<void> {
        const {ownerId: userId} = target;
        await this.casesService.syncCase(caseId, target);
        if (actionType === 'suspend') {
            const reason = await this.actionsRepository.findSuspensionReason(userId);
            await this.targetsRepository.updateSuspension(userId, reason);
        }
        await this.entryStatusService.syncEntriesOfOwner(userId);
        if (actionType !== 'dismiss') {
            await this.events.emit('userModerated', {userId});
        }
    }
}
