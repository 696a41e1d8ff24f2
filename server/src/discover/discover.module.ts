import {Module} from '@nestjs/common';
import {DiscoverController} from './discover.controller.js';
import {DiscoverRepository} from './discover.repository.js';
import {DiscoverService} from './discover.service.js';
import {SearchRepository} from './search.repository.js';

@Module({controllers: [DiscoverController], providers: [DiscoverRepository, DiscoverService, SearchRepository]})
export class DiscoverModule {}
