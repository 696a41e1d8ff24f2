import {Controller, Delete, Get, Put, Query} from '@nestjs/common';
import {CurrentUser, RejectSuspended, RequireProfile} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondEmpty, RespondWith} from '../common/http.decorators.js';
import {type NewestFirstQuery, newestFirstQuerySchema} from '../common/pagination.js';
import {type FollowPage, followPageSchema} from './follows.schemas.js';
import {FollowsService} from './follows.service.js';

@Controller('users/:id')
export class FollowsController {
    constructor(private readonly followsService: FollowsService) {}

    @Put('follow')
    @RejectSuspended()
    @RequireProfile()
    @RespondEmpty()
    followUser(@CurrentUser() viewer: AuthenticatedUser, @IdParam() userId: string): Promise<void> {
        return this.followsService.followUser(viewer.id, userId);
    }

    @Delete('follow')
    @RespondEmpty()
    unfollowUser(@CurrentUser() viewer: AuthenticatedUser, @IdParam() userId: string): Promise<void> {
        return this.followsService.unfollowUser(viewer.id, userId);
    }

    @Get('followers')
    @RespondWith(followPageSchema)
    listFollowers(
        @CurrentUser() viewer: AuthenticatedUser,
        @IdParam() userId: string,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<FollowPage> {
        return this.followsService.listFollows(userId, 'followers', viewer.id, query);
    }

    @Get('following')
    @RespondWith(followPageSchema)
    listFollowing(
        @CurrentUser() viewer: AuthenticatedUser,
        @IdParam() userId: string,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<FollowPage> {
        return this.followsService.listFollows(userId, 'following', viewer.id, query);
    }
}
