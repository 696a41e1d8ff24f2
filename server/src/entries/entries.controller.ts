import {Body, Controller, Delete, Get, Post, Query} from '@nestjs/common';
import {CurrentUser, RejectSuspended, RequireProfile} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondEmpty, RespondWith} from '../common/http.decorators.js';
import {type NewestFirstQuery, newestFirstQuerySchema, type Page} from '../common/pagination.js';
import {
    type DishEntries,
    dishEntriesSchema,
    type EntryCandidate,
    entryCandidatePageSchema,
    type EntryPageQuery,
    entryPageQuerySchema,
    entryPageSchema,
    type EntryResponse,
    type EntryWithCompetition,
    entryWithCompetitionPageSchema,
    entryWithCompetitionSchema,
    type NewEntryRequest,
    newEntrySchema,
} from './entries.schemas.js';
import {EntryListsService} from './entry-lists.service.js';
import {EntryStatusService} from './entry-status.service.js';
import {EntrySubmissionService} from './entry-submission.service.js';

@Controller()
export class EntriesController {
    constructor(
        private readonly entryListsService: EntryListsService,
        private readonly entryStatusService: EntryStatusService,
        private readonly entrySubmissionService: EntrySubmissionService,
    ) {}

    @Get('competitions/:id/entries')
    @RespondWith(entryPageSchema)
    listEntries(
        @CurrentUser() viewer: AuthenticatedUser,
        @IdParam() competitionId: string,
        @Query({schema: entryPageQuerySchema}) query: EntryPageQuery,
    ): Promise<Page<EntryResponse>> {
        return this.entryListsService.listEntries(viewer.id, competitionId, query);
    }

    @Get('competitions/:id/candidates')
    @RespondWith(entryCandidatePageSchema)
    listCandidates(
        @CurrentUser() owner: AuthenticatedUser,
        @IdParam() competitionId: string,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<Page<EntryCandidate>> {
        return this.entryListsService.listCandidates(owner.id, competitionId, query);
    }

    @Post('competitions/:id/entries')
    @RejectSuspended()
    @RequireProfile()
    @RespondWith(entryWithCompetitionSchema, 201)
    enterDish(
        @CurrentUser() owner: AuthenticatedUser,
        @IdParam() competitionId: string,
        @Body({schema: newEntrySchema}) {dishId}: NewEntryRequest,
    ): Promise<EntryWithCompetition> {
        return this.entrySubmissionService.enterDish(owner.id, competitionId, dishId);
    }

    @Delete('entries/:id')
    @RespondEmpty()
    withdrawEntry(@CurrentUser() owner: AuthenticatedUser, @IdParam() entryId: string): Promise<void> {
        return this.entryStatusService.withdrawEntry(owner.id, entryId);
    }

    @Get('me/entries')
    @RespondWith(entryWithCompetitionPageSchema)
    listRecentEntries(
        @CurrentUser() owner: AuthenticatedUser,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<Page<EntryWithCompetition>> {
        return this.entryListsService.listRecentEntries(owner.id, query);
    }

    @Get('users/:id/awards')
    @RespondWith(entryWithCompetitionPageSchema)
    listAwards(
        @CurrentUser() viewer: AuthenticatedUser,
        @IdParam() ownerId: string,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<Page<EntryWithCompetition>> {
        return this.entryListsService.listAwards(viewer.id, ownerId, query);
    }

    @Get('dishes/:id/entries')
    @RespondWith(dishEntriesSchema)
    listEntriesOfDish(@CurrentUser() viewer: AuthenticatedUser, @IdParam() dishId: string): Promise<DishEntries> {
        return this.entryListsService.listEntriesOfDish(viewer, dishId);
    }
}
