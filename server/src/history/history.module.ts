import {Module} from '@nestjs/common';
import {DishesModule} from '../dishes/dishes.module.js';
import {HistoryController} from './history.controller.js';
import {HistoryRepository} from './history.repository.js';
import {HistoryService} from './history.service.js';

@Module({imports: [DishesModule], controllers: [HistoryController], providers: [HistoryRepository, HistoryService]})
export class HistoryModule {}
