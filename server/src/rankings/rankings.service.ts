import {Injectable, type OnModuleInit} from '@nestjs/common';
import {assertHasLocation, type AuthenticatedUser} from '../auth/authenticated-user.js';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {createPage} from '../common/pagination.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {type League, WORLDWIDE_LEAGUE} from './league.js';
import {LeaguesRepository} from './leagues.repository.js';
import {LeaguesService} from './leagues.service.js';
import type {DishRankings, LeagueRank, RankingsPage, RankingsQuery, Standing} from './rankings.schemas.js';
import {StandingsRepository, type StoredStanding} from './standings.repository.js';
import {getHistoryWeeks} from './weeks.js';

const MIN_ESTABLISHED_MATCHUP_COUNT = 5;

function isProvisional({wins, losses}: {wins: number; losses: number}): boolean {
    return wins + losses < MIN_ESTABLISHED_MATCHUP_COUNT;
}

function toRank(league: League, {rank, previousRank}: StoredStanding): Pick<Standing, 'rank' | 'movement' | 'isFinal'> {
    return {rank, movement: previousRank === null ? null : previousRank - rank, isFinal: league.finalSeasonId !== null};
}

@Injectable()
export class RankingsService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly events: DomainEvents,
        private readonly presenter: SummaryPresenter,
        private readonly leaguesService: LeaguesService,
        private readonly leaguesRepository: LeaguesRepository,
        private readonly standingsRepository: StandingsRepository,
    ) {}

    onModuleInit(): void {
        this.events.addListener('userDeleted', ({userId}) => this.standingsRepository.deleteStoredStandings(userId));
    }

    async listStandings(viewer: AuthenticatedUser, query: RankingsQuery): Promise<RankingsPage> {
        const league = await this.findLeague(viewer, query);
        if (!league) {
            return {items: [], nextCursor: null, ownStanding: null};
        }
        const page = createPage(
            await this.standingsRepository.findStandings(league, query.subject, viewer.id, query),
            query.limit,
            ({rating, id}) => [rating, id],
            standing => this.toStanding(league, standing),
        );
        const ownStanding = query.cursor
            ? undefined
            : await this.standingsRepository.findBestStanding(league, query.subject, viewer.id);
        return {...page, ownStanding: ownStanding ? this.toStanding(league, ownStanding) : null};
    }

    async getDishRankings(dishId: string, viewerId: string): Promise<DishRankings> {
        const dish = await this.leaguesRepository.findVisibleDish(dishId, viewerId);
        if (!dish) {
            throw new ApiException('not_found', `dish ${dishId} is not ranked`);
        }
        const leagues = [
            WORLDWIDE_LEAGUE,
            dish.regionId === null ? undefined : await this.leaguesService.findRegionalLeague(dish.regionId),
            await this.leaguesService.getSeasonLeague(dish.seasonId),
        ];
        const ranks = await Promise.all(
            leagues.filter(league => league !== undefined).map(league => this.findLeagueRank(league, dishId)),
        );
        return {leagues: ranks.filter(rank => rank !== undefined), isProvisional: isProvisional(dish)};
    }

    private async findLeague(
        viewer: AuthenticatedUser,
        {league, seasonId}: RankingsQuery,
    ): Promise<League | undefined> {
        if (league === 'worldwide') {
            return WORLDWIDE_LEAGUE;
        }
        if (league === 'season') {
            return this.leaguesService.getSeasonLeague(seasonId);
        }
        assertHasLocation(viewer);
        return this.leaguesService.findRegionalLeague(viewer.regionId);
    }

    /** Undefined for a dish that was not listed when its season was frozen. */
    private async findLeagueRank(league: League, dishId: string): Promise<LeagueRank | undefined> {
        const standing = await this.standingsRepository.findDishStanding(league, dishId);
        if (!standing) {
            return undefined;
        }
        const history = league.finalSeasonId
            ? []
            : await this.standingsRepository.getRankHistory(league, dishId, getHistoryWeeks(this.clock.getNow()));
        return {...toRank(league, standing), league: league.type, name: league.name, history};
    }

    private toStanding(league: League, standing: StoredStanding): Standing {
        const dish = standing.dish && this.presenter.toDishSummary({...standing.dish, ...standing.finalRecord});
        return {
            ...toRank(league, standing),
            rating: standing.rating,
            isProvisional: dish !== null && isProvisional(dish),
            chef: this.presenter.toUserSummary(standing.chef),
            dish,
        };
    }
}
