import {Injectable} from '@nestjs/common';
import {createNotFoundException} from '../common/api-error.js';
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
            pastSeasons: await this.seasonsRepository.findEndedSeasons(now),
        };
    }

    /** Undefined while the region has too few members. */
    async findRegionalLeague(regionId: string): Promise<League | undefined> {
        const {region, isActive} = await this.leaguesRepository.getRegionalLeague(regionId);
        return isActive ? createRegionalLeague(region) : undefined;
    }

    /** Without `seasonId`, the current season's league. */
    async getSeasonLeague(seasonId?: string): Promise<League> {
        if (seasonId === undefined) {
            return createSeasonLeague(await this.seasonsRepository.findOrCreateSeason(this.clock.getNow()));
        }
        const season = await this.seasonsRepository.findSeason(seasonId);
        if (!season) {
            throw createNotFoundException('season', seasonId);
        }
        return createSeasonLeague(season);
    }
}
