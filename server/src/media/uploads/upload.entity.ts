import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import type {ErrorCode} from '../../common/error-codes.js';
import {InstantColumn} from '../../database/columns.js';
import {MEDIA_TYPES, type MediaType} from '../media.entity.js';

const UPLOAD_PURPOSES = ['dish', 'avatar'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

/** An original file, stored as one object per chunk. It is unfinished until it has a `mediaKey` or a `refusalCode`. */
@Entity('uploads')
@Index('uploads_owner_idx', ['ownerId'])
@Index('uploads_expiry_idx', ['expiresAt'])
@Index('uploads_media_idx', ['mediaKey'])
export class Upload {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    /** No foreign key: the row must outlive its owner until the chunks are removed. */
    @Column('uuid')
    ownerId: string;

    @Column('enum', {enum: MEDIA_TYPES})
    mediaType: MediaType;

    @Column('int')
    byteLength: number;

    /** Total length of the chunks in `chunkIds`, each of which was durable before it was added. */
    @Column('int', {default: 0})
    storedOffset: number;

    @Column('uuid', {array: true, default: '{}'})
    chunkIds: string[];

    @Column('text', {nullable: true})
    @ForeignKey('media')
    mediaKey: string | null;

    /** A dish and an avatar never share media, because its URL would name the chef of a blind dish. */
    @Column('enum', {enum: UPLOAD_PURPOSES, nullable: true})
    purpose: UploadPurpose | null;

    @Column('text', {nullable: true})
    refusalCode: ErrorCode | null;

    @InstantColumn()
    expiresAt: Date;
}
