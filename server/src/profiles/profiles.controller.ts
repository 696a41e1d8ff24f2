import {Controller, Get} from '@nestjs/common';
import {CurrentUser} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondWith} from '../common/http.decorators.js';
import {type Profile, profileSchema} from './profiles.schemas.js';
import {ProfilesService} from './profiles.service.js';

@Controller('users/:id')
export class ProfilesController {
    constructor(private readonly profilesService: ProfilesService) {}

    @Get()
    @RespondWith(profileSchema)
    getProfile(@CurrentUser() viewer: AuthenticatedUser, @IdParam() userId: string): Promise<Profile> {
        return this.profilesService.getProfile(userId, viewer.id);
    }
}
