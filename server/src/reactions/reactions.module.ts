import {Module} from '@nestjs/common';
import {DishesModule} from '../dishes/dishes.module.js';
import {ReactionsController} from './reactions.controller.js';
import {ReactionsRepository} from './reactions.repository.js';
import {ReactionsService} from './reactions.service.js';

@Module({
    imports: [DishesModule],
    controllers: [ReactionsController],
    providers: [ReactionsRepository, ReactionsService],
})
export class ReactionsModule {}
