import {Module} from '@nestjs/common';
import {DishesModule} from '../dishes/dishes.module.js';
import {BookmarksController} from './bookmarks.controller.js';
import {BookmarksRepository} from './bookmarks.repository.js';
import {BookmarksService} from './bookmarks.service.js';

@Module({
    imports: [DishesModule],
    controllers: [BookmarksController],
    providers: [BookmarksRepository, BookmarksService],
})
export class BookmarksModule {}
