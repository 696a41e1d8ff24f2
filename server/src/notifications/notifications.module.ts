import {Module} from '@nestjs/common';
import {AudiencesRepository} from './audiences.repository.js';
import {CompetitionNotificationsService} from './competition-notifications.service.js';
import {NotificationCleanupService} from './notification-cleanup.service.js';
import {NotificationsController} from './notifications.controller.js';
import {NotificationsRepository} from './notifications.repository.js';
import {NotificationsService} from './notifications.service.js';
import {PreferencesController} from './preferences.controller.js';
import {PreferencesRepository} from './preferences.repository.js';
import {PreferencesService} from './preferences.service.js';

@Module({
    controllers: [NotificationsController, PreferencesController],
    providers: [
        AudiencesRepository,
        CompetitionNotificationsService,
        NotificationCleanupService,
        NotificationsRepository,
        NotificationsService,
        PreferencesRepository,
        PreferencesService,
    ],
    exports: [NotificationsService],
})
export class NotificationsModule {}
