import {Injectable, type OnModuleInit} from '@nestjs/common';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {createPage, type NewestFirstQuery, type Page} from '../common/pagination.js';
import {Database} from '../database/database.js';
import type {DishResponse} from '../dishes/dishes.schemas.js';
import {DishesService} from '../dishes/dishes.service.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {BookmarksRepository} from './bookmarks.repository.js';

/** The app keeps the whole list on the device. Bookmarks that the user cannot see, and so cannot remove, do not count. */
export const MAX_BOOKMARK_COUNT = 200;

@Injectable()
export class BookmarksService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly events: DomainEvents,
        private readonly presenter: SummaryPresenter,
        private readonly bookmarksRepository: BookmarksRepository,
        private readonly dishesService: DishesService,
    ) {}

    onModuleInit(): void {
        this.events.addListener('dishDeleted', ({dishId}) => this.bookmarksRepository.deleteBookmarksOfDish(dishId));
    }

    addBookmark(user: AuthenticatedUser, dishId: string): Promise<DishResponse> {
        return this.database.runInTransaction(async () => {
            await this.bookmarksRepository.lockBookmarks(user.id);
            const dish = await this.dishesService.getDish(user, dishId);
            const bookmark = {dishId, userId: user.id, createdAt: this.clock.getNow()};
            const isInserted = await this.bookmarksRepository.insertBookmark(bookmark);
            if (isInserted && (await this.bookmarksRepository.countVisibleBookmarks(user.id)) > MAX_BOOKMARK_COUNT) {
                throw new ApiException('bookmark_limit_reached', `user ${user.id} has ${MAX_BOOKMARK_COUNT} bookmarks`);
            }
            return dish;
        });
    }

    removeBookmark(userId: string, dishId: string): Promise<void> {
        return this.bookmarksRepository.deleteBookmark(dishId, userId);
    }

    async listBookmarkedDishes(userId: string, query: NewestFirstQuery): Promise<Page<DishResponse>> {
        return createPage(
            await this.bookmarksRepository.findBookmarkedDishes(userId, query),
            query.limit,
            row => [row.bookmarkedAt, row.summary.id],
            row => ({...row, ...this.presenter.toDishSummary(row.summary)}),
        );
    }
}
