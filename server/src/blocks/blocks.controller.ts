import {Controller, Delete, Get, Put, Query} from '@nestjs/common';
import {CurrentUser} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondEmpty, RespondWith} from '../common/http.decorators.js';
import {type NewestFirstQuery, newestFirstQuerySchema} from '../common/pagination.js';
import {RateLimit} from '../rate-limits/rate-limit.guard.js';
import {
    type BlockedMessagePage,
    type BlockedMessagePageQuery,
    blockedMessagePageQuerySchema,
    blockedMessagePageSchema,
    type BlockPage,
    blockPageSchema,
} from './blocks.schemas.js';
import {BlocksService} from './blocks.service.js';

@Controller()
export class BlocksController {
    constructor(private readonly blocksService: BlocksService) {}

    @Put('users/:id/block')
    @RateLimit({name: 'blocks', maxRequestCount: 200, windowSeconds: 3600})
    @RespondEmpty()
    blockUser(@CurrentUser() viewer: AuthenticatedUser, @IdParam() userId: string): Promise<void> {
        return this.blocksService.blockUser(viewer.id, userId);
    }

    @Delete('users/:id/block')
    @RespondEmpty()
    unblockUser(@CurrentUser() viewer: AuthenticatedUser, @IdParam() userId: string): Promise<void> {
        return this.blocksService.unblockUser(viewer.id, userId);
    }

    @Get('me/blocks')
    @RespondWith(blockPageSchema)
    listBlockedUsers(
        @CurrentUser() viewer: AuthenticatedUser,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<BlockPage> {
        return this.blocksService.listBlockedUsers(viewer.id, query);
    }

    @Get('me/blocks/:id/messages')
    @RespondWith(blockedMessagePageSchema)
    listReceivedMessages(
        @CurrentUser() viewer: AuthenticatedUser,
        @IdParam() userId: string,
        @Query({schema: blockedMessagePageQuerySchema}) query: BlockedMessagePageQuery,
    ): Promise<BlockedMessagePage> {
        return this.blocksService.listReceivedMessages(viewer.id, userId, query);
    }
}
