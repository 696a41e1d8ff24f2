import {Controller, Get, Query} from '@nestjs/common';
import {CurrentUser} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondWith} from '../common/http.decorators.js';
import type {Page} from '../common/pagination.js';
import {
    type HistoryPageQuery,
    historyPageQuerySchema,
    type MatchupHistoryItem,
    matchupHistoryPageSchema,
    type VoteHistoryItem,
    voteHistoryPageSchema,
} from './history.schemas.js';
import {HistoryService} from './history.service.js';

@Controller()
export class HistoryController {
    constructor(private readonly historyService: HistoryService) {}

    @Get('me/votes')
    @RespondWith(voteHistoryPageSchema)
    listVoteHistory(
        @CurrentUser() voter: AuthenticatedUser,
        @Query({schema: historyPageQuerySchema}) query: HistoryPageQuery,
    ): Promise<Page<VoteHistoryItem>> {
        return this.historyService.listVoteHistory(voter.id, query);
    }

    @Get('dishes/:id/matchups')
    @RespondWith(matchupHistoryPageSchema)
    listMatchupHistory(
        @CurrentUser() owner: AuthenticatedUser,
        @IdParam() dishId: string,
        @Query({schema: historyPageQuerySchema}) query: HistoryPageQuery,
    ): Promise<Page<MatchupHistoryItem>> {
        return this.historyService.listMatchupHistory(owner, dishId, query);
    }
}
