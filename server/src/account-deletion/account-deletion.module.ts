import {Module} from '@nestjs/common';
import {AuthModule} from '../auth/auth.module.js';
import {MediaModule} from '../media/media.module.js';
import {ModerationModule} from '../moderation/moderation.module.js';
import {RatingsModule} from '../ratings/ratings.module.js';
import {AccountDeletionController} from './account-deletion.controller.js';
import {AccountDeletionRepository} from './account-deletion.repository.js';
import {AccountDeletionService} from './account-deletion.service.js';
import {DeletionPageService} from './deletion-page.service.js';
import {PurgeService} from './purge.service.js';

@Module({
    imports: [AuthModule, MediaModule, ModerationModule, RatingsModule],
    controllers: [AccountDeletionController],
    providers: [AccountDeletionRepository, AccountDeletionService, DeletionPageService, PurgeService],
})
export class AccountDeletionModule {}
