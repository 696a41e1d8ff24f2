import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {Injectable} from '@nestjs/common';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {STATUS_BY_ERROR_CODE} from '../common/error-codes.js';
import type {RenditionName} from './media-urls.js';
import type {Media} from './media.entity.js';
import {MediaRepository} from './media.repository.js';
import {probeVideo} from './processing/probe-video.js';
import {type RenderedPhoto, renderPhoto} from './processing/render-photo.js';
import {extractPoster, transcodeVideo} from './processing/transcode-video.js';
import {MediaStorage} from './storage/media-storage.js';
import {getRenditionKey} from './storage/storage-keys.js';
import type {Upload, UploadPurpose} from './uploads/upload.entity.js';
import {UploadsService} from './uploads/uploads.service.js';

type ImportedMedia = Pick<Media, 'key' | 'type'>;

/** True when the file is invalid, so that repeating the operation cannot help. */
export function isRefusal(error: unknown): error is ApiException {
    return error instanceof ApiException && STATUS_BY_ERROR_CODE[error.code] < 500;
}

function assertImportable(
    {id, mediaType, storedOffset, byteLength, refusalCode}: Upload,
    purpose: UploadPurpose,
): void {
    if (refusalCode !== null) {
        throw new ApiException(refusalCode, `upload ${id} was refused earlier`);
    }
    if (storedOffset < byteLength) {
        throw new ApiException('upload_incomplete', `upload ${id} has ${storedOffset} of ${byteLength} bytes`);
    }
    if (purpose === 'avatar' && mediaType !== 'photo') {
        throw new ApiException('media_unsupported', `avatar upload ${id} must be a photo`);
    }
}

/** Turns uploads into media. Its methods are slow: call them outside a transaction. */
@Injectable()
export class MediaService {
    constructor(
        private readonly clock: Clock,
        private readonly storage: MediaStorage,
        private readonly mediaRepository: MediaRepository,
        private readonly uploadsService: UploadsService,
    ) {}

    /**
     * Validates the upload and stores its JPEG renditions. A video also needs `storeVideoRendition`.
     * Repeated and parallel calls return the same media.
     */
    async importUpload(ownerId: string, uploadId: string, purpose: UploadPurpose): Promise<ImportedMedia> {
        let upload = await this.uploadsService.getUpload(ownerId, uploadId);
        if (upload.mediaKey === null) {
            assertImportable(upload, purpose);
            await this.processUpload(upload, purpose);
            upload = await this.uploadsService.getUpload(ownerId, uploadId);
        }
        if (upload.mediaKey === null || upload.purpose !== purpose) {
            throw new ApiException('upload_already_used', `upload ${uploadId} cannot be used for purpose ${purpose}`);
        }
        return {key: upload.mediaKey, type: upload.mediaType};
    }

    async storeVideoRendition(ownerId: string, uploadId: string, mediaKey: string): Promise<void> {
        const upload = await this.uploadsService.getUpload(ownerId, uploadId);
        await this.uploadsService.runWithLocalFile(upload, async path => {
            const outputPath = `${path}.mp4`;
            await transcodeVideo(await probeVideo(path), outputPath);
            // The bit rate limit keeps the output under 15 MB, whatever the size of the original.
            await this.storage.writeObject(getRenditionKey(mediaKey, 'video.mp4'), await readFile(outputPath));
        });
    }

    private async processUpload(upload: Upload, purpose: UploadPurpose): Promise<void> {
        try {
            const mediaKey =
                upload.mediaType === 'photo' ? await this.storePhoto(upload) : await this.storePoster(upload);
            await this.uploadsService.attachMedia(upload.id, mediaKey, purpose);
        } catch (error) {
            if (isRefusal(error)) {
                await this.uploadsService.refuseUpload(upload.id, error.code);
                throw error;
            }
            // A parallel request that finishes first deletes the chunks that this one is reading.
            if ((await this.uploadsService.getUpload(upload.ownerId, upload.id)).mediaKey === null) {
                throw error;
            }
        }
        if (upload.mediaType === 'photo') {
            await this.uploadsService.discardChunks(upload.id);
        }
    }

    private async storePhoto(upload: Upload): Promise<string> {
        return this.storeMedia(upload, await renderPhoto(await this.uploadsService.readContent(upload)), null);
    }

    private storePoster(upload: Upload): Promise<string> {
        return this.uploadsService.runWithLocalFile(upload, async path => {
            const source = await probeVideo(path);
            const poster = await renderPhoto(await extractPoster(source));
            return this.storeMedia(upload, poster, Math.max(1, Math.round(source.durationSec)));
        });
    }

    private async storeMedia(
        upload: Upload,
        {files, perceptualHash, ...attributes}: RenderedPhoto,
        durationSec: number | null,
    ): Promise<string> {
        const key = randomBytes(16).toString('hex');
        // The row comes first, so that the clean-up job can find the files after a crash.
        await this.mediaRepository.insertMedia({
            ...attributes,
            key,
            ownerId: upload.ownerId,
            type: upload.mediaType,
            durationSec,
            perceptualHash: perceptualHash.toString(),
            createdAt: this.clock.getNow(),
        });
        await Promise.all(
            Object.entries(files).map(([name, content]) =>
                this.storage.writeObject(getRenditionKey(key, name as RenditionName), content),
            ),
        );
        return key;
    }
}
