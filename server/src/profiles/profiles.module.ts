import {Module} from '@nestjs/common';
import {FollowsModule} from '../follows/follows.module.js';
import {ProfilesController} from './profiles.controller.js';
import {ProfilesRepository} from './profiles.repository.js';
import {ProfilesService} from './profiles.service.js';

@Module({imports: [FollowsModule], controllers: [ProfilesController], providers: [ProfilesRepository, ProfilesService]})
export class ProfilesModule {}
