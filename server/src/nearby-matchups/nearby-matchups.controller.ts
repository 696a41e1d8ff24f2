import {Controller, Get, Post} from '@nestjs/common';
import {CurrentUser, RejectSuspended} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondWith} from '../common/http.decorators.js';
import {type NextMatchup, nextMatchupSchema} from '../votes/votes.schemas.js';
import {type NearbyMatchupPage, nearbyMatchupPageSchema} from './nearby-matchups.schemas.js';
import {NearbyMatchupsService} from './nearby-matchups.service.js';

@Controller('matchups/nearby')
export class NearbyMatchupsController {
    constructor(private readonly nearbyMatchupsService: NearbyMatchupsService) {}

    @Get()
    @RespondWith(nearbyMatchupPageSchema)
    listMatchups(@CurrentUser() viewer: AuthenticatedUser): Promise<NearbyMatchupPage> {
        return this.nearbyMatchupsService.listMatchups(viewer);
    }

    /** Serves the listed pair as the viewer's own matchup, to be answered with `POST /votes`. */
    @Post(':id/serve')
    @RejectSuspended()
    @RespondWith(nextMatchupSchema)
    serveMatchup(@CurrentUser() viewer: AuthenticatedUser, @IdParam() nearbyMatchupId: string): Promise<NextMatchup> {
        return this.nearbyMatchupsService.serveMatchup(viewer, nearbyMatchupId);
    }
}
