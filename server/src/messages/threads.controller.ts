import {Body, Controller, Get, Post, Put, Query} from '@nestjs/common';
import {CurrentUser, RequireProfile} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondEmpty, RespondWith} from '../common/http.decorators.js';
import {type NewestFirstQuery, newestFirstQuerySchema, type Page} from '../common/pagination.js';
import {type UnreadCount, unreadCountSchema} from '../notifications/unread-count.schemas.js';
import {RateLimit} from '../rate-limits/rate-limit.guard.js';
import {
    messagePageSchema,
    type MessageResponse,
    type MessagesQuery,
    messagesQuerySchema,
    type ReadPosition,
    readPositionSchema,
    threadPageSchema,
    type ThreadRequest,
    threadRequestSchema,
    type ThreadResponse,
    threadSchema,
    type ThreadSummary,
} from './messages.schemas.js';
import {MessagesService} from './messages.service.js';
import {ThreadsService} from './threads.service.js';

@Controller('threads')
export class ThreadsController {
    constructor(
        private readonly messagesService: MessagesService,
        private readonly threadsService: ThreadsService,
    ) {}

    @Get()
    @RespondWith(threadPageSchema)
    listThreads(
        @CurrentUser() user: AuthenticatedUser,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<Page<ThreadSummary>> {
        return this.threadsService.listThreads(user.id, query);
    }

    @Post()
    @RequireProfile()
    @RateLimit({name: 'thread-openings', maxRequestCount: 120, windowSeconds: 60})
    @RespondWith(threadSchema)
    openThread(
        @CurrentUser() user: AuthenticatedUser,
        @Body({schema: threadRequestSchema}) {peerId}: ThreadRequest,
    ): Promise<ThreadResponse> {
        return this.threadsService.openThread(user.id, peerId);
    }

    @Get('unread-count')
    @RespondWith(unreadCountSchema)
    countUnreadThreads(@CurrentUser() user: AuthenticatedUser): Promise<UnreadCount> {
        return this.threadsService.countUnreadThreads(user.id);
    }

    @Get(':id/messages')
    @RespondWith(messagePageSchema)
    listMessages(
        @CurrentUser() user: AuthenticatedUser,
        @IdParam() threadId: string,
        @Query({schema: messagesQuerySchema}) query: MessagesQuery,
    ): Promise<Page<MessageResponse>> {
        return this.messagesService.listMessages(user.id, threadId, query);
    }

    @Put(':id/read')
    @RespondEmpty()
    markThreadRead(
        @CurrentUser() user: AuthenticatedUser,
        @IdParam() threadId: string,
        @Body({schema: readPositionSchema}) {sequence}: ReadPosition,
    ): Promise<void> {
        return this.threadsService.markThreadRead(user.id, threadId, sequence);
    }
}
