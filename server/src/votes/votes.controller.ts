import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {CurrentUser, RejectSuspended} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {RespondWith} from '../common/http.decorators.js';
import {MatchupsService} from './matchups.service.js';
import {
    type NextMatchup,
    type NextMatchupQuery,
    nextMatchupQuerySchema,
    nextMatchupSchema,
    type VoteRequest,
    voteRequestSchema,
    type VoteResponse,
    voteResponseSchema,
} from './votes.schemas.js';
import {VotesService} from './votes.service.js';

@Controller()
@RejectSuspended()
export class VotesController {
    constructor(
        private readonly matchupsService: MatchupsService,
        private readonly votesService: VotesService,
    ) {}

    @Get('matchups/next')
    @RespondWith(nextMatchupSchema)
    serveNextMatchup(
        @CurrentUser() voter: AuthenticatedUser,
        @Query({schema: nextMatchupQuerySchema}) {pool}: NextMatchupQuery,
    ): Promise<NextMatchup> {
        return this.matchupsService.serveNextMatchup(voter, pool);
    }

    @Post('votes')
    @RespondWith(voteResponseSchema, 201)
    castVote(
        @CurrentUser() voter: AuthenticatedUser,
        @Body({schema: voteRequestSchema}) request: VoteRequest,
    ): Promise<VoteResponse> {
        return this.votesService.castVote(voter.id, request);
    }
}
