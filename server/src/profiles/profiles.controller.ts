import {Controller, Get, Query} from '@nestjs/common';
import {CurrentUser} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondWith} from '../common/http.decorators.js';
import {
    type Profile,
    type ProfileDishPage,
    type ProfileDishPageQuery,
    profileDishPageQuerySchema,
    profileDishPageSchema,
    profileSchema,
} from './profiles.schemas.js';
import {ProfilesService} from './profiles.service.js';

@Controller('users/:id')
export class ProfilesController {
    constructor(private readonly profilesService: ProfilesService) {}

    @Get()
    @RespondWith(profileSchema)
    getProfile(@CurrentUser() viewer: AuthenticatedUser, @IdParam() userId: string): Promise<Profile> {
        return this.profilesService.getProfile(userId, viewer.id);
    }

    @Get('dishes')
    @RespondWith(profileDishPageSchema)
    listDishes(
        @CurrentUser() viewer: AuthenticatedUser,
        @IdParam() userId: string,
        @Query({schema: profileDishPageQuerySchema}) query: ProfileDishPageQuery,
    ): Promise<ProfileDishPage> {
        return this.profilesService.listDishes(userId, viewer.id, query);
    }
}
