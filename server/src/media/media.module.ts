import {Module, type OnModuleInit} from '@nestjs/common';
import {HttpAdapterHost} from '@nestjs/core';
import type {FastifyInstance} from 'fastify';
import {Config} from '../config/config.js';
import {MediaCleanupService} from './media-cleanup.service.js';
import {MediaRepository} from './media.repository.js';
import {MediaService} from './media.service.js';
import {RenditionsController} from './serving/renditions.controller.js';
import {RenditionsService} from './serving/renditions.service.js';
import {createMediaStorage} from './storage/create-media-storage.js';
import {MediaStorage} from './storage/media-storage.js';
import {CHUNK_CONTENT_TYPE} from './uploads/read-chunk-body.js';
import {UploadsController} from './uploads/uploads.controller.js';
import {UploadsRepository} from './uploads/uploads.repository.js';
import {UploadsService} from './uploads/uploads.service.js';

@Module({
    controllers: [RenditionsController, UploadsController],
    providers: [
        {provide: MediaStorage, useFactory: createMediaStorage, inject: [Config]},
        MediaCleanupService,
        MediaRepository,
        MediaService,
        RenditionsService,
        UploadsRepository,
        UploadsService,
    ],
    exports: [MediaCleanupService, MediaService, UploadsService],
})
export class MediaModule implements OnModuleInit {
    constructor(private readonly adapterHost: HttpAdapterHost) {}

    onModuleInit(): void {
        // Leaves the body unread for `readChunkBody`.
        this.adapterHost.httpAdapter
            .getInstance<FastifyInstance>()
            .addContentTypeParser(CHUNK_CONTENT_TYPE, (_request, _payload, done) => done(null));
    }
}
