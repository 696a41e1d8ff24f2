import {Body, Controller, Delete, Get, Put, Query} from '@nestjs/common';
import {RequireRole} from '../auth/access.decorators.js';
import {IdParam, RespondEmpty, RespondWith} from '../common/http.decorators.js';
import type {Page} from '../common/pagination.js';
import {
    type AdminEntryPageQuery,
    adminEntryPageQuerySchema,
    type Disqualification,
    disqualificationSchema,
    entryPageSchema,
    type EntryResponse,
} from './entries.schemas.js';
import {EntryListsService} from './entry-lists.service.js';
import {EntryStatusService} from './entry-status.service.js';

@Controller('admin')
@RequireRole('admin')
export class EntriesAdminController {
    constructor(
        private readonly entryListsService: EntryListsService,
        private readonly entryStatusService: EntryStatusService,
    ) {}

    @Get('competitions/:id/entries')
    @RespondWith(entryPageSchema)
    listEntries(
        @IdParam() competitionId: string,
        @Query({schema: adminEntryPageQuerySchema}) query: AdminEntryPageQuery,
    ): Promise<Page<EntryResponse>> {
        return this.entryListsService.listEntriesForAdmin(competitionId, query);
    }

    @Put('entries/:id/disqualification')
    @RespondEmpty()
    disqualifyEntry(
        @IdParam() entryId: string,
        @Body({schema: disqualificationSchema}) {reason}: Disqualification,
    ): Promise<void> {
        return this.entryStatusService.setDisqualificationReason(entryId, reason);
    }

    @Delete('entries/:id/disqualification')
    @RespondEmpty()
    reinstateEntry(@IdParam() entryId: string): Promise<void> {
        return this.entryStatusService.setDisqualificationReason(entryId, null);
    }
}
