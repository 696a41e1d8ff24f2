import {Injectable} from '@nestjs/common';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {SeasonsRepository} from '../seasons/seasons.repository.js';
import {createRegionalLeague, createSeasonLeague, type League} from './league.js';
import {LeaguesRepository} from './leagues.repository.js';
import type {Leagues} from './rankings.schemas.js';

@Injectable()
export class LeaguesService {
    constructor(
        private readonly clock: Clock,
        private readonly leaguesRepository: LeaguesRepository,
        private readonly seasonsRepository: SeasonsRepository,
    ) {}

    async getLeagues(regionId: string | null): Promise<Leagues> {
        const now = this.clock.getNow();
        return {
            regional: regionId === null ? null : await this.leaguesRepository.getRegionalLeague(regionId),
            currentSeason: await this.seasonsRepository.findOrCreateSeason(now),
            pastSeasons: await this.seasonsRepository.listEndedSeasons(now),
        };
    }

    /** Undefined while the region has too few members. */
    async findRegionalLeague(regionId: string): Promise<League | undefined> {
        const {region, isActive} = await this.leaguesRepository.getRegionalLeague(regionId);
        return isActive ? createRegionalLeague(region) : undefined;
    }

    /** Without `seasonId`, the current season's league. */
    async getSeasonLeague(seasonId?: string): Promise<League> {
        const season = seasonId
            ? await this.seasonsRepository.findSeason(seasonId)
            : await this.seasonsRepository.findOrCreateSeason(this.clock.getNow());
        if (!season) {
            throw new ApiException('not_found', `season ${seasonId} does not exist`);
        }
        return createSeasonLeague(season);
    }
}
