import {Injectable} from '@nestjs/common';
import {ApiException, createNotFoundException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {Database, isUniqueViolation} from '../database/database.js';
import {MediaService} from '../media/media.service.js';
import {RatingsService} from '../ratings/ratings.service.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {UsersRepository} from './users.repository.js';
import type {Me, ProfileChanges} from './users.schemas.js';

@Injectable()
export class UsersService {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly events: DomainEvents,
        private readonly presenter: SummaryPresenter,
        private readonly mediaService: MediaService,
        private readonly ratingsService: RatingsService,
        private readonly usersRepository: UsersRepository,
    ) {}

    /** `email` must be verified and normalized. Creating the user records their acceptance of the community rules. */
    findOrCreateUser(email: string): Promise<string> {
        return this.database.runInTransaction(async () => {
            const isNew = await this.usersRepository.insertUser(email, this.clock.getNow());
            const userId = await this.usersRepository.getUserId(email);
            if (isNew) {
                await this.events.emit('userCreated', {userId, email});
            }
            return userId;
        });
    }

    async getMe(userId: string): Promise<Me> {
        const {avatarKey, isAvatarPublic, ...me} = await this.usersRepository.getMe(userId);
        return {...me, avatarUrl: this.presenter.toAvatarUrl({avatarKey, isAvatarPublic})};
    }

    async assertUserVisible(userId: string, viewerId: string): Promise<void> {
        if (!(await this.usersRepository.isUserVisible(userId, viewerId))) {
            throw createNotFoundException('user', userId);
        }
    }

    async updateProfile(userId: string, {displayName, bio, cityId, avatarUploadId}: ProfileChanges): Promise<Me> {
        const avatar = avatarUploadId ? await this.mediaService.importUpload(userId, avatarUploadId, 'avatar') : null;
        return this.ratingsService.changeListing(userId, async () => {
            if (displayName !== undefined) {
                await this.updateDisplayName(userId, displayName);
            }
            if (bio !== undefined) {
                await this.usersRepository.updateBio(userId, bio);
            }
            if (avatarUploadId !== undefined) {
                await this.usersRepository.updateAvatar(userId, avatar?.key ?? null);
            }
            if (cityId !== undefined) {
                await this.updateCity(userId, cityId);
            }
            await this.events.emit('profileUpdated', {userId});
            return this.getMe(userId);
        });
    }

    private async updateDisplayName(userId: string, displayName: string): Promise<void> {
        try {
            await this.usersRepository.updateDisplayName(userId, displayName);
        } catch (error) {
            if (isUniqueViolation(error, 'users_display_name_key')) {
                throw new ApiException('display_name_taken', 'displayName belongs to another user');
            }
            throw error;
        }
    }

    private async updateCity(userId: string, cityId: number | null): Promise<void> {
        if (cityId !== null && !(await this.usersRepository.hasCity(cityId))) {
            throw new ApiException('invalid_request', `cityId ${cityId} is not in the city list`, {
                fields: {cityId: 'invalid'},
            });
        }
        await this.usersRepository.updateCity(userId, cityId);
    }
}
