import {Injectable} from '@nestjs/common';
import {assertHasLocation, type AuthenticatedUser} from '../auth/authenticated-user.js';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {MatchupsService} from '../votes/matchups.service.js';
import type {NextMatchup, Side} from '../votes/votes.schemas.js';
import {
    NearbyMatchupsRepository,
    type NearbyScope,
    type StoredNearbyDish,
    type StoredNearbyMatchup,
} from './nearby-matchups.repository.js';
import type {NearbyMatchup, NearbyMatchupPage} from './nearby-matchups.schemas.js';

function getSide({left}: StoredNearbyMatchup, dishId: string): Side {
    return dishId === left.id ? 'left' : 'right';
}

@Injectable()
export class NearbyMatchupsService {
    constructor(
        private readonly clock: Clock,
        private readonly presenter: SummaryPresenter,
        private readonly matchupsService: MatchupsService,
        private readonly nearbyMatchupsRepository: NearbyMatchupsRepository,
    ) {}

    async listMatchups(viewer: AuthenticatedUser): Promise<NearbyMatchupPage> {
        const matchups = await this.nearbyMatchupsRepository.findMatchups(this.getScope(viewer));
        return {items: matchups.map(matchup => this.toNearbyMatchup(matchup)), nextCursor: null};
    }

    async serveMatchup(viewer: AuthenticatedUser, nearbyMatchupId: string): Promise<NextMatchup> {
        const matchup = await this.nearbyMatchupsRepository.findMatchup(nearbyMatchupId, this.getScope(viewer));
        if (!matchup || matchup.isRevealed) {
            throw new ApiException(
                'matchup_unavailable',
                `nearby matchup ${nearbyMatchupId} is not open to the viewer`,
            );
        }
        return this.matchupsService.serveChosenMatchup(viewer, [matchup.left.id, matchup.right.id]);
    }

    private getScope(viewer: AuthenticatedUser): NearbyScope {
        assertHasLocation(viewer);
        return {viewerId: viewer.id, regionId: viewer.regionId, now: this.clock.getNow()};
    }

    private toNearbyMatchup(matchup: StoredNearbyMatchup): NearbyMatchup {
        return {
            id: matchup.id,
            decidedAt: matchup.decidedAt,
            left: this.toBlindDish(matchup.left),
            right: this.toBlindDish(matchup.right),
            result: matchup.isRevealed ? this.toResult(matchup) : null,
        };
    }

    private toBlindDish({title, story, media}: StoredNearbyDish): NearbyMatchup[Side] {
        return {title, story, media: this.presenter.toMedia(media)};
    }

    private toResult(matchup: StoredNearbyMatchup): NearbyMatchup['result'] {
        const {left, right, winnerDishId, viewerWinnerDishId} = matchup;
        return {
            winner: getSide(matchup, winnerDishId),
            viewerChoice: viewerWinnerDishId === null ? null : getSide(matchup, viewerWinnerDishId),
            left: {dishId: left.id, owner: this.presenter.toUserSummary(left.owner)},
            right: {dishId: right.id, owner: this.presenter.toUserSummary(right.owner)},
        };
    }
}
