import {Controller, Get, Query} from '@nestjs/common';
import {CurrentUser} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondWith} from '../common/http.decorators.js';
import type {Page} from '../common/pagination.js';
import {
    type CompetitionDetail,
    competitionDetailSchema,
    type CompetitionPageQuery,
    competitionPageQuerySchema,
    competitionPageSchema,
    type CompetitionResponse,
} from './competitions.schemas.js';
import {CompetitionsService} from './competitions.service.js';

@Controller('competitions')
export class CompetitionsController {
    constructor(private readonly competitionsService: CompetitionsService) {}

    @Get()
    @RespondWith(competitionPageSchema)
    listCompetitions(
        @CurrentUser() viewer: AuthenticatedUser,
        @Query({schema: competitionPageQuerySchema}) query: CompetitionPageQuery,
    ): Promise<Page<CompetitionResponse>> {
        return this.competitionsService.listCompetitions(viewer.id, query);
    }

    @Get(':id')
    @RespondWith(competitionDetailSchema)
    getCompetition(@CurrentUser() viewer: AuthenticatedUser, @IdParam() id: string): Promise<CompetitionDetail> {
        return this.competitionsService.getCompetition(viewer.id, id);
    }
}
