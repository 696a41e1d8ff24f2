import {Injectable} from '@nestjs/common';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {createPage, type NewestFirstQuery} from '../common/pagination.js';
import type {UserSummary} from '../summaries/summaries.schemas.js';
import type {StoredUserSummary} from '../summaries/summaries.sql.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import type {
    ActionPage,
    CasePage,
    CasePageQuery,
    ModeratedDish,
    ModerationTarget,
    QueueSummary,
} from './moderation.schemas.js';
import {QueueRepository, type StoredDish, type TargetColumns} from './queue.repository.js';
import {canSuspend} from './suspension-permission.js';

const OPEN_CASE_COUNT_LIMIT = 100;

@Injectable()
export class QueueService {
    constructor(
        private readonly presenter: SummaryPresenter,
        private readonly queueRepository: QueueRepository,
    ) {}

    async getSummary(moderator: AuthenticatedUser): Promise<QueueSummary> {
        const openCaseCount = await this.queueRepository.countOpenCases(moderator.id, OPEN_CASE_COUNT_LIMIT);
        return {openCaseCount, countLimit: OPEN_CASE_COUNT_LIMIT};
    }

    async listOpenCases(moderator: AuthenticatedUser, query: CasePageQuery): Promise<CasePage> {
        return createPage(
            await this.queueRepository.findOpenCases(moderator.id, query),
            query.limit,
            row => [row.priority, row.openedAt, row.id],
            row => ({
                ...row,
                target: this.toTarget(row),
                matchedDish: row.matchedDish && this.toDish(row.matchedDish),
                canSuspend: canSuspend(moderator.role, row.ownerRole),
            }),
        );
    }

    async listActions(moderator: AuthenticatedUser, query: NewestFirstQuery): Promise<ActionPage> {
        return createPage(
            await this.queueRepository.findActions(moderator.id, query),
            query.limit,
            row => [row.createdAt, row.id],
            row => ({
                ...row,
                target: this.toTarget(row),
                canUndo: row.undoneAt === null && (row.type !== 'suspend' || canSuspend(moderator.role, row.ownerRole)),
            }),
        );
    }

    private toTarget({targetType, owner, text, dish}: TargetColumns): ModerationTarget {
        return {type: targetType, owner: this.toUnmaskedUser(owner), text, dish: dish && this.toDish(dish)};
    }

    private toDish({media, owner, createdAt, ...attributes}: StoredDish): ModeratedDish {
        return {
            ...attributes,
            media: media && this.presenter.toSignedMedia(media),
            owner: this.toUnmaskedUser(owner),
            createdAt: new Date(createdAt),
        };
    }

    private toUnmaskedUser(user: StoredUserSummary): UserSummary {
        // A suspension that was carried over from a deleted account precedes profile setup.
        const name: string | null = user.displayName;
        return {id: user.id, displayName: name ?? 'New member', avatarUrl: this.presenter.toAvatarUrl(user)};
    }
}
