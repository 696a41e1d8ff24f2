import {Module} from '@nestjs/common';
import {UsersModule} from '../users/users.module.js';
import {FollowsController} from './follows.controller.js';
import {FollowsRepository} from './follows.repository.js';
import {FollowsService} from './follows.service.js';

@Module({
    imports: [UsersModule],
    controllers: [FollowsController],
    providers: [FollowsRepository, FollowsService],
    exports: [FollowsService],
})
export class FollowsModule {}
