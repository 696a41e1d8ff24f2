import {Injectable, type OnModuleInit} from '@nestjs/common';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {type DomainEvent, DomainEvents} from '../common/domain-events.js';
import {createPage, type NewestFirstQuery} from '../common/pagination.js';
import {Database} from '../database/database.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {UsersService} from '../users/users.service.js';
import {FollowsRepository} from './follows.repository.js';
import type {FollowDirection, FollowPage} from './follows.schemas.js';

/** Counts depend on the viewer's blocks, so they cannot be stored. The limit bounds their cost. */
const FOLLOW_COUNT_LIMIT = 1000;

interface FollowCounts {
    followerCount: number;
    followingCount: number;
    followCountLimit: number;
}

@Injectable()
export class FollowsService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly events: DomainEvents,
        private readonly presenter: SummaryPresenter,
        private readonly usersService: UsersService,
        private readonly followsRepository: FollowsRepository,
    ) {}

    onModuleInit(): void {
        this.events.addListener('blockChanged', event => this.removeBlockedFollows(event));
    }

    async followUser(followerId: string, followeeId: string): Promise<void> {
        if (followerId === followeeId) {
            throw new ApiException('invalid_request', `user ${followerId} cannot follow their own account`);
        }
        await this.database.runInTransaction(async () => {
            await this.followsRepository.lockPair(followerId, followeeId);
            await this.usersService.assertUserVisible(followeeId, followerId);
            if (await this.followsRepository.insertFollow(followerId, followeeId, this.clock.getNow())) {
                await this.events.emit('userFollowed', {followerId, followeeId});
            }
        });
    }

    unfollowUser(followerId: string, followeeId: string): Promise<void> {
        return this.followsRepository.deleteFollow(followerId, followeeId);
    }

    async getFollowCounts(userId: string, viewerId: string): Promise<FollowCounts> {
        return {
            followerCount: await this.followsRepository.countFollows(userId, 'followers', viewerId, FOLLOW_COUNT_LIMIT),
            followingCount: await this.followsRepository.countFollows(
                userId,
                'following',
                viewerId,
                FOLLOW_COUNT_LIMIT,
            ),
            followCountLimit: FOLLOW_COUNT_LIMIT,
        };
    }

    async listFollows(
        userId: string,
        direction: FollowDirection,
        viewerId: string,
        query: NewestFirstQuery,
    ): Promise<FollowPage> {
        await this.usersService.assertUserVisible(userId, viewerId);
        return createPage(
            await this.followsRepository.findFollows(userId, direction, viewerId, query),
            query.limit,
            ({createdAt, user}) => [createdAt, user.id],
            ({user, isFollowing}) => ({user: this.presenter.toUserSummary(user), isFollowing}),
        );
    }

    private async removeBlockedFollows({blockerId, blockedId}: DomainEvent<'blockChanged'>): Promise<void> {
        await this.followsRepository.lockPair(blockerId, blockedId);
        await this.followsRepository.deleteFollowIfBlocked(blockerId, blockedId);
        await this.followsRepository.deleteFollowIfBlocked(blockedId, blockerId);
    }
}
