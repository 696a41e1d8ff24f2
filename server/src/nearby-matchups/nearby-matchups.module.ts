import {Module} from '@nestjs/common';
import {VotesModule} from '../votes/votes.module.js';
import {NearbyMatchupsController} from './nearby-matchups.controller.js';
import {NearbyMatchupsRepository} from './nearby-matchups.repository.js';
import {NearbyMatchupsService} from './nearby-matchups.service.js';

@Module({
    imports: [VotesModule],
    controllers: [NearbyMatchupsController],
    providers: [NearbyMatchupsRepository, NearbyMatchupsService],
})
export class NearbyMatchupsModule {}
