import {Injectable} from '@nestjs/common';
import {ApiException, createNotFoundException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {createPage, type NewestFirstQuery} from '../common/pagination.js';
import {Database} from '../database/database.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {BlocksRepository} from './blocks.repository.js';
import type {BlockedMessagePage, BlockedMessagePageQuery, BlockPage} from './blocks.schemas.js';

@Injectable()
export class BlocksService {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly events: DomainEvents,
        private readonly presenter: SummaryPresenter,
        private readonly blocksRepository: BlocksRepository,
    ) {}

    async blockUser(blockerId: string, blockedId: string): Promise<void> {
        if (blockerId === blockedId) {
            throw new ApiException('invalid_request', `user ${blockerId} cannot block their own account`);
        }
        await this.database.runInTransaction(async () => {
            if (!(await this.blocksRepository.insertBlock(blockerId, blockedId, this.clock.getNow()))) {
                throw createNotFoundException('user', blockedId);
            }
            await this.events.emit('blockChanged', {blockerId, blockedId});
        });
    }

    unblockUser(blockerId: string, blockedId: string): Promise<void> {
        return this.database.runInTransaction(async () => {
            if (await this.blocksRepository.deleteBlock(blockerId, blockedId)) {
                await this.events.emit('blockChanged', {blockerId, blockedId});
            }
        });
    }

    async listBlockedUsers(blockerId: string, query: NewestFirstQuery): Promise<BlockPage> {
        return createPage(
            await this.blocksRepository.findBlocks(blockerId, query),
            query.limit,
            ({createdAt, user}) => [createdAt, user.id],
            ({user}) => this.presenter.toUserSummary(user),
        );
    }

    /** Lets the blocker report messages although the thread is gone. Empty for a user who is not on their list. */
    async listReceivedMessages(
        blockerId: string,
        blockedId: string,
        query: BlockedMessagePageQuery,
    ): Promise<BlockedMessagePage> {
        return createPage(
            await this.blocksRepository.findReceivedMessages(blockerId, blockedId, query),
            query.limit,
            ({sequence}) => [sequence],
            message => message,
        );
    }
}
