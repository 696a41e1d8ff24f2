import {Module} from '@nestjs/common';
import {NotificationsModule} from '../notifications/notifications.module.js';
import {MessagesRepository} from './messages.repository.js';
import {MessagesService} from './messages.service.js';
import {ThreadsController} from './threads.controller.js';
import {ThreadsRepository} from './threads.repository.js';
import {ThreadsService} from './threads.service.js';

@Module({
    imports: [NotificationsModule],
    controllers: [ThreadsController],
    providers: [MessagesRepository, MessagesService, ThreadsRepository, ThreadsService],
    exports: [MessagesService],
})
export class MessagesModule {}
