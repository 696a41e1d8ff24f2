import {Controller, Get, Query} from '@nestjs/common';
import {CurrentUser} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondWith} from '../common/http.decorators.js';
import {LeaguesService} from './leagues.service.js';
import {
    type DishRankings,
    dishRankingsSchema,
    type Leagues,
    leaguesSchema,
    type RankingsPage,
    rankingsPageSchema,
    type RankingsQuery,
    rankingsQuerySchema,
} from './rankings.schemas.js';
import {RankingsService} from './rankings.service.js';

@Controller()
export class RankingsController {
    constructor(
        private readonly leaguesService: LeaguesService,
        private readonly rankingsService: RankingsService,
    ) {}

    @Get('leagues')
    @RespondWith(leaguesSchema)
    getLeagues(@CurrentUser() viewer: AuthenticatedUser): Promise<Leagues> {
        return this.leaguesService.getLeagues(viewer.regionId);
    }

    @Get('rankings')
    @RespondWith(rankingsPageSchema)
    listStandings(
        @CurrentUser() viewer: AuthenticatedUser,
        @Query({schema: rankingsQuerySchema}) query: RankingsQuery,
    ): Promise<RankingsPage> {
        return this.rankingsService.listStandings(viewer, query);
    }

    @Get('dishes/:id/rankings')
    @RespondWith(dishRankingsSchema)
    getDishRankings(@CurrentUser() viewer: AuthenticatedUser, @IdParam() dishId: string): Promise<DishRankings> {
        return this.rankingsService.getDishRankings(dishId, viewer.id);
    }
}
