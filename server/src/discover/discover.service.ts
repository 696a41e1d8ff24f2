import {Injectable} from '@nestjs/common';
import {groupBy} from 'es-toolkit';
import {assertHasLocation, type AuthenticatedUser} from '../auth/authenticated-user.js';
import {createPage, type NewestFirstQuery, type Page} from '../common/pagination.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {DiscoverRepository} from './discover.repository.js';
import {type DiscoverResult, DISTANCE_BANDS_KM, type NearbyQuery, type SearchQuery} from './discover.schemas.js';
import type {RecencyKey, ResultRow} from './discover.sql.js';
import {SearchRepository} from './search.repository.js';

function getDistanceBand(distanceKm: number): number {
    return Math.min(...DISTANCE_BANDS_KM.filter(bandKm => distanceKm <= bandKm));
}

@Injectable()
export class DiscoverService {
    constructor(
        private readonly presenter: SummaryPresenter,
        private readonly discoverRepository: DiscoverRepository,
        private readonly searchRepository: SearchRepository,
    ) {}

    /** Sorted by distance band, then newest first. A finer order would reveal more than the band. */
    async listNearby(
        viewer: AuthenticatedUser,
        {km, subject, cursor, limit}: NearbyQuery,
    ): Promise<Page<DiscoverResult>> {
        assertHasLocation(viewer);
        const cities = await this.discoverRepository.findCitiesWithin(viewer.cityId, km);
        const citiesByBand = groupBy(cities, city => getDistanceBand(city.distanceKm));
        const rows: (ResultRow & {createdAt: Date; withinKm: number})[] = [];
        for (const withinKm of DISTANCE_BANDS_KM.filter(bandKm => bandKm >= (cursor?.[0] ?? 0))) {
            const cityIds = citiesByBand[withinKm]?.map(city => city.id);
            if (cityIds && rows.length <= limit) {
                const before: RecencyKey | undefined = cursor?.[0] === withinKm ? [cursor[1], cursor[2]] : undefined;
                const page = {before, limit: limit + 1 - rows.length};
                const bandRows = await this.discoverRepository.findNewestInCities(viewer.id, subject, cityIds, page);
                rows.push(...bandRows.map(row => ({...row, withinKm})));
            }
        }
        return createPage(
            rows,
            limit,
            row => [row.withinKm, row.createdAt, row.id],
            row => this.toResult(row, row.withinKm),
        );
    }

    async searchByName(viewerId: string, query: SearchQuery): Promise<Page<DiscoverResult>> {
        const rows = await this.searchRepository.findPhraseMatches(viewerId, query, query.limit + 1);
        if (query.subject === 'dish' && rows.length <= query.limit) {
            rows.push(...(await this.searchRepository.findWordMatches(viewerId, query, query.limit + 1 - rows.length)));
        }
        return createPage(
            rows,
            query.limit,
            row => [row.tier, row.term, row.id],
            row => this.toResult(row, null),
        );
    }

    async listFollowedDishes(viewerId: string, {cursor, limit}: NewestFirstQuery): Promise<Page<DiscoverResult>> {
        const rows = await this.discoverRepository.findNewestFollowedDishes(viewerId, {
            before: cursor,
            limit: limit + 1,
        });
        return createPage(
            rows,
            limit,
            row => [row.createdAt, row.id],
            row => this.toResult(row, null),
        );
    }

    private toResult(row: ResultRow, withinKm: number | null): DiscoverResult {
        return {
            ...row,
            chef: this.presenter.toUserSummary(row.chef),
            dish: row.dish && this.presenter.toDishSummary(row.dish),
            withinKm,
        };
    }
}
