import {Injectable} from '@nestjs/common';
import {createNotFoundException} from '../common/api-error.js';
import {FollowsService} from '../follows/follows.service.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {ProfilesRepository} from './profiles.repository.js';
import type {Profile} from './profiles.schemas.js';

@Injectable()
export class ProfilesService {
    constructor(
        private readonly presenter: SummaryPresenter,
        private readonly followsService: FollowsService,
        private readonly profilesRepository: ProfilesRepository,
    ) {}

    async getProfile(userId: string, viewerId: string): Promise<Profile> {
        const profile = await this.profilesRepository.findProfile(userId, viewerId);
        if (!profile) {
            throw createNotFoundException('user', userId);
        }
        const {user, ...attributes} = profile;
        return {
            ...this.presenter.toUserSummary(user),
            ...attributes,
            ...(await this.followsService.getFollowCounts(userId, viewerId)),
        };
    }
}
