import {Module} from '@nestjs/common';
import {DishesModule} from '../dishes/dishes.module.js';
import {RatingsModule} from '../ratings/ratings.module.js';
import {UsersModule} from '../users/users.module.js';
import {EntriesAdminController} from './entries-admin.controller.js';
import {EntriesController} from './entries.controller.js';
import {EntriesRepository} from './entries.repository.js';
import {EntryListsRepository} from './entry-lists.repository.js';
import {EntryListsService} from './entry-lists.service.js';
import {EntryRanksRepository} from './entry-ranks.repository.js';
import {EntryStatusService} from './entry-status.service.js';
import {EntrySubmissionService} from './entry-submission.service.js';

@Module({
    imports: [DishesModule, RatingsModule, UsersModule],
    controllers: [EntriesController, EntriesAdminController],
    providers: [
        EntriesRepository,
        EntryListsRepository,
        EntryListsService,
        EntryRanksRepository,
        EntryStatusService,
        EntrySubmissionService,
    ],
    exports: [EntryListsService, EntryRanksRepository, EntryStatusService],
})
export class EntriesModule {}
