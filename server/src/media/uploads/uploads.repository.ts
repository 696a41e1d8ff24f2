import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import type {ErrorCode} from '../../common/error-codes.js';
import {Database} from '../../database/database.js';
import type {Upload, UploadPurpose} from './upload.entity.js';
import type {CreatedUpload, NewUpload} from './uploads.schemas.js';

const IS_UNFINISHED = sql`media_key IS NULL AND refusal_code IS NULL`;

@Injectable()
export class UploadsRepository {
    constructor(private readonly database: Database) {}

    /** Serializes the owner's new uploads, so that the limit on unfinished ones holds. */
    async lockUploads(ownerId: string): Promise<void> {
        await this.database.acquireLocks([`uploads:${ownerId}`]);
    }

    async countUnfinishedUploads(ownerId: string, now: Date): Promise<number> {
        const {count} = await this.database.queryRow<{count: number}>(sql`
            SELECT count(*)::int FROM uploads WHERE owner_id = ${ownerId} AND ${IS_UNFINISHED} AND expires_at > ${now}`);
        return count;
    }

    findOldestUnfinishedUpload(ownerId: string, now: Date): Promise<Pick<Upload, 'id' | 'expiresAt'> | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT id, expires_at FROM uploads WHERE owner_id = ${ownerId} AND ${IS_UNFINISHED} AND expires_at > ${now}
            ORDER BY expires_at LIMIT 1`);
    }

    insertUpload(ownerId: string, {mediaType, byteLength}: NewUpload, expiresAt: Date): Promise<CreatedUpload> {
        return this.database.queryRow(sql`
            INSERT INTO uploads (owner_id, media_type, byte_length, expires_at)
            VALUES (${ownerId}, ${mediaType}, ${byteLength}, ${expiresAt})
            RETURNING id`);
    }

    findUpload(ownerId: string, uploadId: string, now: Date): Promise<Upload | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT id, owner_id, media_type, byte_length, stored_offset, chunk_ids, media_key, purpose, refusal_code, expires_at
            FROM uploads WHERE id = ${uploadId} AND owner_id = ${ownerId} AND expires_at > ${now}`);
    }

    /** Returns false when the upload has changed since `upload` was read. */
    async appendChunk(upload: Upload, chunkId: string, chunkLength: number): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            UPDATE uploads SET stored_offset = stored_offset + ${chunkLength}, chunk_ids = array_append(chunk_ids, ${chunkId})
            WHERE id = ${upload.id} AND stored_offset = ${upload.storedOffset} AND expires_at = ${upload.expiresAt}`);
        return rowCount === 1;
    }

    /** Keeps the media of a parallel request that finished first. */
    async attachMedia(uploadId: string, mediaKey: string, purpose: UploadPurpose, expiresAt: Date): Promise<void> {
        await this.database.execute(sql`
            UPDATE uploads SET media_key = ${mediaKey}, purpose = ${purpose}, expires_at = ${expiresAt}
            WHERE id = ${uploadId} AND ${IS_UNFINISHED}`);
    }

    /** Returns false when the upload is already finished. */
    async refuseUpload(uploadId: string, refusalCode: ErrorCode): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            UPDATE uploads SET refusal_code = ${refusalCode} WHERE id = ${uploadId} AND ${IS_UNFINISHED}`);
        return rowCount === 1;
    }

    /** Returns false when the upload is already finished. */
    async cancelUpload(uploadId: string, now: Date): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            UPDATE uploads SET refusal_code = 'upload_not_found', expires_at = ${now}
            WHERE id = ${uploadId} AND ${IS_UNFINISHED}`);
        return rowCount === 1;
    }

    findExpiredUploads(now: Date, limit: number): Promise<Pick<Upload, 'id'>[]> {
        return this.database.queryRows(
            sql`SELECT id FROM uploads WHERE expires_at <= ${now} ORDER BY expires_at LIMIT ${limit}`,
        );
    }

    findUploadsOfOwner(ownerId: string): Promise<Pick<Upload, 'id'>[]> {
        return this.database.queryRows(sql`SELECT id FROM uploads WHERE owner_id = ${ownerId}`);
    }

    findUploadsOfMedia(mediaKey: string): Promise<Pick<Upload, 'id'>[]> {
        return this.database.queryRows(sql`SELECT id FROM uploads WHERE media_key = ${mediaKey}`);
    }

    async deleteUpload(uploadId: string): Promise<void> {
        await this.database.execute(sql`DELETE FROM uploads WHERE id = ${uploadId}`);
    }
}
