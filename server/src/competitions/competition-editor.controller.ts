import {Body, Controller, Delete, Get, Post, Put} from '@nestjs/common';
import {CurrentUser, RequireRole} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondEmpty, RespondWith} from '../common/http.decorators.js';
import {CompetitionEditorService} from './competition-editor.service.js';
import {
    type CompetitionDetail,
    competitionDetailSchema,
    type CompetitionInput,
    competitionInputSchema,
    type RegionList,
    regionListSchema,
} from './competitions.schemas.js';

@Controller('admin')
@RequireRole('admin')
export class CompetitionEditorController {
    constructor(private readonly editorService: CompetitionEditorService) {}

    @Get('regions')
    @RespondWith(regionListSchema)
    listRegions(): Promise<RegionList> {
        return this.editorService.listRegions();
    }

    @Post('competitions')
    @RespondWith(competitionDetailSchema, 201)
    createCompetition(
        @CurrentUser() admin: AuthenticatedUser,
        @Body({schema: competitionInputSchema}) input: CompetitionInput,
    ): Promise<CompetitionDetail> {
        return this.editorService.createCompetition(admin.id, input);
    }

    @Put('competitions/:id')
    @RespondWith(competitionDetailSchema)
    updateCompetition(
        @CurrentUser() admin: AuthenticatedUser,
        @IdParam() id: string,
        @Body({schema: competitionInputSchema}) input: CompetitionInput,
    ): Promise<CompetitionDetail> {
        return this.editorService.updateCompetition(admin.id, id, input);
    }

    @Delete('competitions/:id')
    @RespondEmpty()
    cancelCompetition(@IdParam() id: string): Promise<void> {
        return this.editorService.cancelCompetition(id);
    }
}
