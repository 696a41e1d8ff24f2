import {Module} from '@nestjs/common';
import {SeasonsModule} from '../seasons/seasons.module.js';
import {LeaguesRepository} from './leagues.repository.js';
import {LeaguesService} from './leagues.service.js';
import {RankingsController} from './rankings.controller.js';
import {RankingsService} from './rankings.service.js';
import {SnapshotsRepository} from './snapshots.repository.js';
import {SnapshotsService} from './snapshots.service.js';
import {StandingsRepository} from './standings.repository.js';

@Module({
    imports: [SeasonsModule],
    controllers: [RankingsController],
    providers: [
        LeaguesRepository,
        LeaguesService,
        RankingsService,
        SnapshotsRepository,
        SnapshotsService,
        StandingsRepository,
    ],
})
export class RankingsModule {}
