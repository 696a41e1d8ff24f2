import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentUser, RequireRole} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondEmpty, RespondWith} from '../common/http.decorators.js';
import {type NewestFirstQuery, newestFirstQuerySchema} from '../common/pagination.js';
import {ActionsService} from './actions.service.js';
import {
    type ActionPage,
    actionPageSchema,
    type CasePage,
    type CasePageQuery,
    casePageQuerySchema,
    casePageSchema,
    type NewAction,
    newActionSchema,
    type QueueSummary,
    queueSummarySchema,
} from './moderation.schemas.js';
import {QueueService} from './queue.service.js';

@Controller('moderation')
@RequireRole('moderator')
export class ModerationController {
    constructor(
        private readonly actionsService: ActionsService,
        private readonly queueService: QueueService,
    ) {}

    @Get('summary')
    @RespondWith(queueSummarySchema)
    getSummary(@CurrentUser() moderator: AuthenticatedUser): Promise<QueueSummary> {
        return this.queueService.getSummary(moderator);
    }

    @Get('cases')
    @RespondWith(casePageSchema)
    listOpenCases(
        @CurrentUser() moderator: AuthenticatedUser,
        @Query({schema: casePageQuerySchema}) query: CasePageQuery,
    ): Promise<CasePage> {
        return this.queueService.listOpenCases(moderator, query);
    }

    @Post('cases/:id/actions')
    @RespondEmpty()
    resolveCase(
        @CurrentUser() moderator: AuthenticatedUser,
        @IdParam() caseId: string,
        @Body({schema: newActionSchema}) action: NewAction,
    ): Promise<void> {
        return this.actionsService.resolveCase(moderator, caseId, action);
    }

    @Get('actions')
    @RespondWith(actionPageSchema)
    listActions(
        @CurrentUser() moderator: AuthenticatedUser,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<ActionPage> {
        return this.queueService.listActions(moderator, query);
    }

    @Post('actions/:id/undo')
    @RespondEmpty()
    undoAction(@CurrentUser() moderator: AuthenticatedUser, @IdParam() actionId: string): Promise<void> {
        return this.actionsService.undoAction(moderator, actionId);
    }
}
