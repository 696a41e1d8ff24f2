import {Module} from '@nestjs/common';
import {MediaModule} from '../media/media.module.js';
import {RatingsModule} from '../ratings/ratings.module.js';
import {RecipesModule} from '../recipes/recipes.module.js';
import {SeasonsModule} from '../seasons/seasons.module.js';
import {UsersModule} from '../users/users.module.js';
import {DishVideosService} from './dish-videos.service.js';
import {DishesController} from './dishes.controller.js';
import {DishesRepository} from './dishes.repository.js';
import {DishesService} from './dishes.service.js';

@Module({
    imports: [MediaModule, RatingsModule, RecipesModule, SeasonsModule, UsersModule],
    controllers: [DishesController],
    providers: [DishesRepository, DishesService, DishVideosService],
    exports: [DishesService],
})
export class DishesModule {}
