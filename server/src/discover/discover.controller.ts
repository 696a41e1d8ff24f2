import {Controller, Get, Query} from '@nestjs/common';
import {CurrentUser} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {RespondWith} from '../common/http.decorators.js';
import {type NewestFirstQuery, newestFirstQuerySchema, type Page} from '../common/pagination.js';
import {
    discoverPageSchema,
    type DiscoverResult,
    type NearbyQuery,
    nearbyQuerySchema,
    type SearchQuery,
    searchQuerySchema,
} from './discover.schemas.js';
import {DiscoverService} from './discover.service.js';

@Controller('discover')
export class DiscoverController {
    constructor(private readonly discoverService: DiscoverService) {}

    @Get()
    @RespondWith(discoverPageSchema)
    listNearby(
        @CurrentUser() viewer: AuthenticatedUser,
        @Query({schema: nearbyQuerySchema}) query: NearbyQuery,
    ): Promise<Page<DiscoverResult>> {
        return this.discoverService.listNearby(viewer, query);
    }

    @Get('search')
    @RespondWith(discoverPageSchema)
    searchByName(
        @CurrentUser() viewer: AuthenticatedUser,
        @Query({schema: searchQuerySchema}) query: SearchQuery,
    ): Promise<Page<DiscoverResult>> {
        return this.discoverService.searchByName(viewer.id, query);
    }

    @Get('following')
    @RespondWith(discoverPageSchema)
    listFollowedDishes(
        @CurrentUser() viewer: AuthenticatedUser,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<Page<DiscoverResult>> {
        return this.discoverService.listFollowedDishes(viewer.id, query);
    }
}
