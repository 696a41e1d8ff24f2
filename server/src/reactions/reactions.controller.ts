import {Body, Controller, Delete, Get, Put} from '@nestjs/common';
import {CurrentUser, RejectSuspended} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondWith} from '../common/http.decorators.js';
import {
    type DishReactions,
    dishReactionsSchema,
    type ReactionRequest,
    reactionRequestSchema,
} from './reactions.schemas.js';
import {ReactionsService} from './reactions.service.js';

@Controller('dishes/:id')
export class ReactionsController {
    constructor(private readonly reactionsService: ReactionsService) {}

    @Get('reactions')
    @RespondWith(dishReactionsSchema)
    getReactions(@CurrentUser() viewer: AuthenticatedUser, @IdParam() dishId: string): Promise<DishReactions> {
        return this.reactionsService.getReactions(viewer, dishId);
    }

    @Put('reaction')
    @RejectSuspended()
    @RespondWith(dishReactionsSchema)
    setReaction(
        @CurrentUser() voter: AuthenticatedUser,
        @IdParam() dishId: string,
        @Body({schema: reactionRequestSchema}) {type}: ReactionRequest,
    ): Promise<DishReactions> {
        return this.reactionsService.setReaction(voter, dishId, type);
    }

    @Delete('reaction')
    @RespondWith(dishReactionsSchema)
    removeReaction(@CurrentUser() voter: AuthenticatedUser, @IdParam() dishId: string): Promise<DishReactions> {
        return this.reactionsService.removeReaction(voter, dishId);
    }
}
