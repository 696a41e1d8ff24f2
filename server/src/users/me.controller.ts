import {Body, Controller, Get, Patch} from '@nestjs/common';
import {CurrentUser} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {RespondWith} from '../common/http.decorators.js';
import {RateLimit} from '../rate-limits/rate-limit.guard.js';
import {type Me, meSchema, type ProfileChanges, profileChangesSchema} from './users.schemas.js';
import {UsersService} from './users.service.js';

@Controller('me')
export class MeController {
    constructor(private readonly usersService: UsersService) {}

    @Get()
    @RespondWith(meSchema)
    getMe(@CurrentUser() user: AuthenticatedUser): Promise<Me> {
        return this.usersService.getMe(user.id);
    }

    @Patch()
    @RateLimit({name: 'profile-updates', maxRequestCount: 60, windowSeconds: 3600})
    @RespondWith(meSchema)
    updateProfile(
        @CurrentUser() user: AuthenticatedUser,
        @Body({schema: profileChangesSchema}) changes: ProfileChanges,
    ): Promise<Me> {
        return this.usersService.updateProfile(user.id, changes);
    }
}
