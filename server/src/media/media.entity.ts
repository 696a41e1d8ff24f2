import {Column, Entity, Index, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

export const MEDIA_TYPES = ['photo', 'video'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

/** A processed photo or video, whose renditions are in the media store under `key`. */
@Entity('media')
@Index('media_owner_idx', ['ownerId'])
@Index('media_hash_segments_idx', {synchronize: false})
export class Media {
    /** Random, and unrelated to the ids of the dish and its owner. */
    @PrimaryColumn('text')
    key: string;

    /** No foreign key: the row must outlive its owner until the files are removed. */
    @Column('uuid')
    ownerId: string;

    @Column('enum', {enum: MEDIA_TYPES})
    type: MediaType;

    @Column('int')
    width: number;

    @Column('int')
    height: number;

    @Column('text')
    dominantColor: string;

    @Column('int', {nullable: true})
    durationSec: number | null;

    @Column('bigint', {nullable: true})
    perceptualHash: string | null;

    @InstantColumn()
    createdAt: Date;
}
