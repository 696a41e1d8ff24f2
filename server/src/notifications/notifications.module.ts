import {Module} from '@nestjs/common';
import {AudiencesRepository} from './audiences.repository.js';
import {CompetitionNoticesService} from './competition-notices.service.js';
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
        CompetitionNoticesService,
        NotificationsRepository,
        NotificationsService,
        PreferencesRepository,
        PreferencesService,
    ],
    exports: [NotificationsService],
})
export class NotificationsModule {}
