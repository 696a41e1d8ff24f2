import {Module} from '@nestjs/common';
import {SeasonsRepository} from './seasons.repository.js';
import {SeasonsService} from './seasons.service.js';

@Module({providers: [SeasonsRepository, SeasonsService], exports: [SeasonsRepository]})
export class SeasonsModule {}
