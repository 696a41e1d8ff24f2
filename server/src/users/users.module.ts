import {Module} from '@nestjs/common';
import {MediaModule} from '../media/media.module.js';
import {RatingsModule} from '../ratings/ratings.module.js';
import {CacheVersionsService} from './cache-versions.service.js';
import {MeController} from './me.controller.js';
import {UsersRepository} from './users.repository.js';
import {UsersService} from './users.service.js';

@Module({
    imports: [MediaModule, RatingsModule],
    controllers: [MeController],
    providers: [CacheVersionsService, UsersRepository, UsersService],
    exports: [UsersService],
})
export class UsersModule {}
