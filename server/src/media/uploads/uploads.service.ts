import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {Injectable} from '@nestjs/common';
import {noop} from 'es-toolkit';
import {ApiException} from '../../common/api-error.js';
import {Clock} from '../../common/clock.js';
import type {ErrorCode} from '../../common/error-codes.js';
import {addMilliseconds} from '../../common/time.js';
import {Database} from '../../database/database.js';
import {
    MAX_CHUNK_COUNT,
    MAX_UNFINISHED_UPLOAD_COUNT,
    MAX_UPLOAD_BYTES,
    MIN_EVICTED_UPLOAD_AGE_MS,
    UPLOAD_LIFETIME_MS,
} from '../media-limits.js';
import {MediaStorage} from '../storage/media-storage.js';
import {runStorageOperation} from '../storage/run-storage-operation.js';
import {getChunkKey, getUploadPrefix} from '../storage/storage-keys.js';
import type {Upload, UploadPurpose} from './upload.entity.js';
import {UploadsRepository} from './uploads.repository.js';
import {type CreatedUpload, type NewUpload, UPLOAD_OFFSET_HEADER} from './uploads.schemas.js';

function createOffsetMismatchException({id, storedOffset}: Upload, offset: number): ApiException {
    return new ApiException(
        'upload_offset_mismatch',
        `offset ${offset} does not match stored offset ${storedOffset} for upload ${id}`,
        undefined,
        {[UPLOAD_OFFSET_HEADER]: String(storedOffset)},
    );
}

function assertChunkFits({id, storedOffset, byteLength, chunkIds}: Upload, chunk: Buffer): void {
    if (chunk.length === 0) {
        throw new ApiException('invalid_request', 'chunk is empty');
    }
    if (storedOffset + chunk.length > byteLength) {
        throw new ApiException('payload_too_large', `chunk ends after byteLength ${byteLength} of upload ${id}`);
    }
    if (chunkIds.length >= MAX_CHUNK_COUNT) {
        throw new ApiException('invalid_request', `upload ${id} has reached the limit of ${MAX_CHUNK_COUNT} chunks`);
    }
}

/** Keeps no state in the process, so any instance can take the next chunk. */
@Injectable()
export class UploadsService {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly storage: MediaStorage,
        private readonly uploadsRepository: UploadsRepository,
    ) {}

    async createUpload(ownerId: string, upload: NewUpload): Promise<CreatedUpload> {
        const {mediaType, byteLength} = upload;
        if (byteLength > MAX_UPLOAD_BYTES[mediaType]) {
            throw new ApiException(
                `${mediaType}_too_large`,
                `byteLength ${byteLength} exceeds ${MAX_UPLOAD_BYTES[mediaType]}`,
            );
        }
        return this.database.runInTransaction(async () => {
            await this.uploadsRepository.lockUploads(ownerId);
            const unfinishedCount = await this.uploadsRepository.countUnfinishedUploads(ownerId, this.clock.getNow());
            if (unfinishedCount >= MAX_UNFINISHED_UPLOAD_COUNT && !(await this.evictOldestUpload(ownerId))) {
                throw new ApiException(
                    'upload_limit_reached',
                    `user ${ownerId} has ${unfinishedCount} unfinished uploads`,
                );
            }
            return this.uploadsRepository.insertUpload(ownerId, upload, this.calculateExpiry());
        });
    }

    async getUpload(ownerId: string, uploadId: string): Promise<Upload> {
        const upload = await this.uploadsRepository.findUpload(ownerId, uploadId, this.clock.getNow());
        if (!upload) {
            throw new ApiException('upload_not_found', `upload ${uploadId} does not exist or has expired`);
        }
        return upload;
    }

    /** Returns the new stored offset. */
    async appendChunk(ownerId: string, uploadId: string, offset: number, chunk: Buffer): Promise<number> {
        const upload = await this.getUpload(ownerId, uploadId);
        if (offset !== upload.storedOffset) {
            throw createOffsetMismatchException(upload, offset);
        }
        assertChunkFits(upload, chunk);

        // Parallel writers store separate objects. The conditional update decides which of them joins the upload.
        const chunkId = randomUUID();
        await this.storage.writeObject(getChunkKey(uploadId, chunkId), chunk);
        if (!(await this.uploadsRepository.appendChunk(upload, chunkId, chunk.length))) {
            await this.storage.deleteObject(getChunkKey(uploadId, chunkId));
            throw createOffsetMismatchException(await this.getUpload(ownerId, uploadId), offset);
        }
        return offset + chunk.length;
    }

    /** Ignores a finished upload: a video's chunks are still needed for transcoding. */
    async cancelUpload(ownerId: string, uploadId: string): Promise<void> {
        const upload = await this.getUpload(ownerId, uploadId);
        if (await this.uploadsRepository.cancelUpload(upload.id, this.clock.getNow())) {
            await this.discardChunks(upload.id);
        }
    }

    /** Renews the expiry, so that the chunks of a video remain until it is transcoded. */
    attachMedia(uploadId: string, mediaKey: string, purpose: UploadPurpose): Promise<void> {
        return this.uploadsRepository.attachMedia(uploadId, mediaKey, purpose, this.calculateExpiry());
    }

    async refuseUpload(uploadId: string, refusalCode: ErrorCode): Promise<void> {
        if (await this.uploadsRepository.refuseUpload(uploadId, refusalCode)) {
            await this.discardChunks(uploadId);
        }
    }

    /** Never rejects: the storage logs a failure, and the clean-up job deletes the chunks when the upload expires. */
    async discardChunks(uploadId: string): Promise<void> {
        await this.storage.deletePrefix(getUploadPrefix(uploadId)).catch(noop);
    }

    readContent(upload: Upload): Promise<Buffer> {
        return runStorageOperation('read', () => buffer(this.streamContent(upload)));
    }

    /** Streams the content into a temporary directory, which exists until `work` settles. */
    async runWithLocalFile<Result>(upload: Upload, work: (path: string) => Promise<Result>): Promise<Result> {
        const directory = await runStorageOperation('download', () => mkdtemp(join(tmpdir(), 'cloche-video-')));
        try {
            const path = join(directory, 'original');
            await runStorageOperation('download', () => pipeline(this.streamContent(upload), createWriteStream(path)));
            return await work(path);
        } finally {
            await rm(directory, {recursive: true, force: true});
        }
    }

    /**
     * A sign-out or a reinstall leaves uploads that no draft refers to, and that the user therefore cannot cancel.
     * An evicted upload that still has a draft starts again from the device's copy.
     */
    private async evictOldestUpload(ownerId: string): Promise<boolean> {
        const now = this.clock.getNow();
        const latestExpiry = addMilliseconds(this.calculateExpiry(), -MIN_EVICTED_UPLOAD_AGE_MS);
        const upload = await this.uploadsRepository.findOldestUnfinishedUpload(ownerId, now);
        return (
            upload !== undefined &&
            upload.expiresAt <= latestExpiry &&
            this.uploadsRepository.cancelUpload(upload.id, now)
        );
    }

    private async *streamContent({id, chunkIds}: Upload): AsyncGenerator<Buffer> {
        for (const chunkId of chunkIds) {
            yield* await this.storage.readObject(getChunkKey(id, chunkId));
        }
    }

    private calculateExpiry(): Date {
        return addMilliseconds(this.clock.getNow(), UPLOAD_LIFETIME_MS);
    }
}
