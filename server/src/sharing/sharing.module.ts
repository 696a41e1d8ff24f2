import {Module} from '@nestjs/common';
import {SharingController} from './sharing.controller.js';
import {SharingRepository} from './sharing.repository.js';
import {SharingService} from './sharing.service.js';

@Module({controllers: [SharingController], providers: [SharingRepository, SharingService]})
export class SharingModule {}
