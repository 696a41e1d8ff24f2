import {Injectable} from '@nestjs/common';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {createPage, type Page} from '../common/pagination.js';
import {DishesService} from '../dishes/dishes.service.js';
import {calculateRatingChange} from '../ratings/elo.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {HistoryRepository} from './history.repository.js';
import type {HistoryPageQuery, MatchupHistoryItem, VoteHistoryItem} from './history.schemas.js';

@Injectable()
export class HistoryService {
    constructor(
        private readonly presenter: SummaryPresenter,
        private readonly dishesService: DishesService,
        private readonly historyRepository: HistoryRepository,
    ) {}

    async listVoteHistory(voterId: string, query: HistoryPageQuery): Promise<Page<VoteHistoryItem>> {
        return createPage(
            await this.historyRepository.findVotesOfVoter(voterId, query),
            query.limit,
            row => [row.matchupId],
            row => ({
                ...row,
                winner: this.presenter.toDishSummary(row.winner),
                loser: this.presenter.toDishSummary(row.loser),
            }),
        );
    }

    async listMatchupHistory(
        owner: AuthenticatedUser,
        dishId: string,
        query: HistoryPageQuery,
    ): Promise<Page<MatchupHistoryItem>> {
        await this.dishesService.getOwnDish(owner, dishId);
        return createPage(
            await this.historyRepository.findMatchupsOfDish(dishId, owner.id, query),
            query.limit,
            row => [row.matchupId],
            ({opponent, ratingDelta, ...row}) => ({
                ...row,
                opponent: this.presenter.toDishSummary(opponent),
                ratingChange: calculateRatingChange(ratingDelta, row.isWin),
            }),
        );
    }
}
