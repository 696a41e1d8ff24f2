import {Injectable} from '@nestjs/common';
import {type AuthenticatedUser, hasRole} from '../auth/authenticated-user.js';
import {ApiException, createNotFoundException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {createPage, type NewestFirstQuery, type Page} from '../common/pagination.js';
import {MediaCleanupService} from '../media/media-cleanup.service.js';
import {MediaService} from '../media/media.service.js';
import {RatingsService} from '../ratings/ratings.service.js';
import {RecipesService} from '../recipes/recipes.service.js';
import {SeasonsRepository} from '../seasons/seasons.repository.js';
import type {DishSummary} from '../summaries/summaries.schemas.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {UsersService} from '../users/users.service.js';
import {DishVideosService} from './dish-videos.service.js';
import {DishesRepository, type DishListRow, type DishRow} from './dishes.repository.js';
import type {DishChanges, DishResponse, NewDish} from './dishes.schemas.js';

type Viewer = Pick<AuthenticatedUser, 'id' | 'role' | 'status'>;

@Injectable()
export class DishesService {
    constructor(
        private readonly clock: Clock,
        private readonly events: DomainEvents,
        private readonly presenter: SummaryPresenter,
        private readonly dishesRepository: DishesRepository,
        private readonly dishVideosService: DishVideosService,
        private readonly mediaService: MediaService,
        private readonly mediaCleanupService: MediaCleanupService,
        private readonly ratingsService: RatingsService,
        private readonly recipesService: RecipesService,
        private readonly seasonsRepository: SeasonsRepository,
        private readonly usersService: UsersService,
    ) {}

    /** A dish takes the id of its upload, so a repeated request finds it, even after the upload has expired. */
    async createDish(owner: Viewer, newDish: NewDish): Promise<DishResponse> {
        if (!(await this.dishesRepository.hasDish(owner.id, newDish.uploadId))) {
            await this.insertDish(owner.id, newDish);
        }
        return this.getDish(owner, newDish.uploadId);
    }

    async getDish(viewer: Viewer, dishId: string): Promise<DishResponse> {
        const row = await this.getVisibleDish(viewer, dishId);
        return {...row, ...this.toSummary(row)};
    }

    async listDishesOfOwner(viewer: Viewer, ownerId: string, query: NewestFirstQuery): Promise<Page<DishSummary>> {
        // A viewer without a profile is not visible, but can list their own dishes.
        if (ownerId !== viewer.id) {
            await this.usersService.assertUserVisible(ownerId, viewer.id);
        }
        const rows = await this.dishesRepository.findDishesOfOwner(ownerId, viewer.id, query);
        return createPage(
            rows,
            query.limit,
            row => [row.createdAt, row.summary.id],
            row => this.toSummary(row),
        );
    }

    updateDish(owner: Viewer, dishId: string, {story, recipe}: DishChanges): Promise<DishResponse> {
        return this.ratingsService.changeListing(owner.id, async () => {
            await this.getOwnDish(owner, dishId);
            if (story !== undefined) {
                await this.dishesRepository.updateStory(dishId, story);
            }
            if (recipe) {
                await this.recipesService.saveRecipe(dishId, recipe);
            }
            await this.events.emit('dishEdited', {dishId, ownerId: owner.id});
            return this.getDish(owner, dishId);
        });
    }

    deleteDish(owner: Viewer, dishId: string): Promise<void> {
        return this.ratingsService.changeListing(owner.id, async () => {
            const {summary} = await this.getOwnDish(owner, dishId);
            await this.dishesRepository.markDishDeleted(dishId);
            await this.mediaCleanupService.scheduleMediaDeletion(summary.media.key);
            await this.events.emit('dishDeleted', {dishId, ownerId: owner.id});
        });
    }

    async getVisibleDish(viewer: Viewer, dishId: string): Promise<DishRow> {
        const row = await this.dishesRepository.findDish(dishId, viewer.id, hasRole(viewer, 'moderator'));
        if (!row) {
            throw createNotFoundException('dish', dishId);
        }
        return row;
    }

    async getOwnDish(owner: Viewer, dishId: string): Promise<DishRow> {
        const row = await this.getVisibleDish(owner, dishId);
        if (row.summary.owner.id !== owner.id) {
            throw new ApiException('forbidden', `dish ${dishId} belongs to another user`);
        }
        return row;
    }

    private async insertDish(
        ownerId: string,
        {uploadId: dishId, title, story, tags, recipe, competitionIds}: NewDish,
    ): Promise<void> {
        const createdAt = this.clock.getNow();
        const media = await this.mediaService.importUpload(ownerId, dishId, 'dish');
        const season = await this.seasonsRepository.findOrCreateSeason(createdAt);
        const status = media.type === 'video' ? 'processing' : 'live';
        await this.ratingsService.changeListing(ownerId, async () => {
            const isInserted = await this.dishesRepository.insertDish({
                id: dishId,
                ownerId,
                title,
                story,
                tags,
                mediaKey: media.key,
                status,
                seasonId: season.id,
                createdAt,
            });
            if (!isInserted) {
                return;
            }
            if (recipe) {
                await this.recipesService.saveRecipe(dishId, recipe);
            }
            await this.events.emit('dishPosted', {dishId, ownerId, competitionIds});
            if (status === 'processing') {
                await this.dishVideosService.scheduleTranscoding(dishId);
            } else {
                await this.events.emit('dishPublished', {dishId, ownerId});
            }
        });
    }

    /** Only its owner and moderators receive a dish that is not listed. */
    private toSummary({summary, isListed}: DishListRow): DishSummary {
        const dish = this.presenter.toDishSummary(summary);
        return isListed ? dish : {...dish, media: this.presenter.toSignedMedia(summary.media)};
    }
}
