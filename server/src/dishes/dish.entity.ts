import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import type {ErrorCode} from '../common/error-codes.js';
import {InstantColumn} from '../database/columns.js';
import {RatedEntity} from '../ratings/rated-entity.js';

export const DISH_STATUSES = ['processing', 'failed', 'live', 'hidden', 'deleted'] as const;
export type DishStatus = (typeof DISH_STATUSES)[number];

const IS_LISTED = `status = 'live' AND is_owner_active`;

// Every served and every decided matchup rewrites two rows, so each index here costs vote throughput.
@Entity('dishes')
@Index('dishes_owner_idx', ['ownerId', 'createdAt', 'id'])
@Index('dishes_media_idx', ['mediaKey'])
@Index('dishes_rating_idx', ['rating', 'id'], {where: IS_LISTED})
@Index('dishes_region_rating_idx', ['regionId', 'rating', 'id'], {where: IS_LISTED})
@Index('dishes_season_rating_idx', ['seasonId', 'rating', 'id'], {where: IS_LISTED})
@Index('dishes_serve_count_idx', ['serveCount', 'id'], {where: IS_LISTED})
@Index('dishes_region_serve_count_idx', ['regionId', 'serveCount', 'id'], {where: IS_LISTED})
export class Dish extends RatedEntity {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    ownerId: string;

    @Column('text')
    title: string;

    @Column('text')
    story: string;

    @Column('text', {array: true})
    tags: string[];

    /** Null once the dish is deleted. */
    @Column('text', {nullable: true})
    @ForeignKey('media')
    mediaKey: string | null;

    @Column('enum', {enum: DISH_STATUSES})
    status: DishStatus;

    /** Why the status is `failed`. */
    @Column('text', {nullable: true})
    failureCode: ErrorCode | null;

    /** The dish is hidden by reports, and no moderator has decided yet. */
    @Column('boolean', {default: false})
    isUnderReview: boolean;

    /** Copy of the owner's region for the partial indexes. `RatingsService.changeListing` maintains it. */
    @Column('text', {nullable: true})
    regionId: string | null;

    /** Copy of the owner's status for the partial indexes. `RatingsService.changeListing` maintains it. */
    @Column('boolean', {default: true})
    isOwnerActive: boolean;

    /** The season during which the dish was posted. */
    @Column('uuid')
    @ForeignKey('seasons')
    seasonId: string;

    @InstantColumn({nullable: true})
    firstVoteAt: Date | null;

    @InstantColumn()
    createdAt: Date;
}
