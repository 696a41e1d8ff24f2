import {Controller, Delete, Get, Put, Query} from '@nestjs/common';
import {CurrentUser} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondEmpty, RespondWith} from '../common/http.decorators.js';
import {type NewestFirstQuery, newestFirstQuerySchema, type Page} from '../common/pagination.js';
import {type DishResponse, dishSchema} from '../dishes/dishes.schemas.js';
import {bookmarkPageSchema} from './bookmarks.schemas.js';
import {BookmarksService} from './bookmarks.service.js';

@Controller()
export class BookmarksController {
    constructor(private readonly bookmarksService: BookmarksService) {}

    @Put('dishes/:id/bookmark')
    @RespondWith(dishSchema)
    addBookmark(@CurrentUser() user: AuthenticatedUser, @IdParam() dishId: string): Promise<DishResponse> {
        return this.bookmarksService.addBookmark(user, dishId);
    }

    @Delete('dishes/:id/bookmark')
    @RespondEmpty()
    removeBookmark(@CurrentUser() user: AuthenticatedUser, @IdParam() dishId: string): Promise<void> {
        return this.bookmarksService.removeBookmark(user.id, dishId);
    }

    @Get('me/bookmarks')
    @RespondWith(bookmarkPageSchema)
    listBookmarkedDishes(
        @CurrentUser() user: AuthenticatedUser,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<Page<DishResponse>> {
        return this.bookmarksService.listBookmarkedDishes(user.id, query);
    }
}
