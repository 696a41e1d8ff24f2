import {Module} from '@nestjs/common';
import {RatingsModule} from '../ratings/ratings.module.js';
import {MatchupsRepository} from './matchups.repository.js';
import {MatchupsService} from './matchups.service.js';
import {PairingRepository} from './pairing.repository.js';
import {VotesController} from './votes.controller.js';
import {VotesRepository} from './votes.repository.js';
import {VotesService} from './votes.service.js';

@Module({
    imports: [RatingsModule],
    controllers: [VotesController],
    providers: [MatchupsRepository, MatchupsService, PairingRepository, VotesRepository, VotesService],
    exports: [MatchupsService],
})
export class VotesModule {}
