import {Body, Controller, Delete, Get, Patch, Post, Query} from '@nestjs/common';
import {CurrentUser, RejectSuspended, RequireProfile} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondEmpty, RespondWith} from '../common/http.decorators.js';
import {type NewestFirstQuery, newestFirstQuerySchema, type Page} from '../common/pagination.js';
import {RateLimit} from '../rate-limits/rate-limit.guard.js';
import type {DishSummary} from '../summaries/summaries.schemas.js';
import {
    type DishChanges,
    dishChangesSchema,
    dishPageSchema,
    type DishResponse,
    dishSchema,
    type NewDish,
    newDishSchema,
} from './dishes.schemas.js';
import {DishesService} from './dishes.service.js';

@Controller()
export class DishesController {
    constructor(private readonly dishesService: DishesService) {}

    @Post('dishes')
    @RejectSuspended()
    @RequireProfile()
    @RateLimit({name: 'dish-posts', maxRequestCount: 120, windowSeconds: 3600})
    @RespondWith(dishSchema, 201)
    createDish(
        @CurrentUser() user: AuthenticatedUser,
        @Body({schema: newDishSchema}) newDish: NewDish,
    ): Promise<DishResponse> {
        return this.dishesService.createDish(user, newDish);
    }

    @Get('dishes/:id')
    @RespondWith(dishSchema)
    getDish(@CurrentUser() user: AuthenticatedUser, @IdParam() dishId: string): Promise<DishResponse> {
        return this.dishesService.getDish(user, dishId);
    }

    @Patch('dishes/:id')
    @RejectSuspended()
    @RateLimit({name: 'dish-edits', maxRequestCount: 120, windowSeconds: 3600})
    @RespondWith(dishSchema)
    updateDish(
        @CurrentUser() user: AuthenticatedUser,
        @IdParam() dishId: string,
        @Body({schema: dishChangesSchema}) changes: DishChanges,
    ): Promise<DishResponse> {
        return this.dishesService.updateDish(user, dishId, changes);
    }

    @Delete('dishes/:id')
    @RespondEmpty()
    deleteDish(@CurrentUser() user: AuthenticatedUser, @IdParam() dishId: string): Promise<void> {
        return this.dishesService.deleteDish(user, dishId);
    }

    @Get('users/:id/dishes')
    @RespondWith(dishPageSchema)
    listDishesOfOwner(
        @CurrentUser() user: AuthenticatedUser,
        @IdParam() ownerId: string,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<Page<DishSummary>> {
        return this.dishesService.listDishesOfOwner(user, ownerId, query);
    }
}
