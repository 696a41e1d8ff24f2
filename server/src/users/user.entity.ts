import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

/** In order of increasing privilege. */
export const USER_ROLES = ['member', 'moderator', 'admin'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const USER_STATUSES = ['active', 'suspended', 'deleted'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

@Entity('users')
@Index('users_email_key', ['email'], {unique: true})
@Index('users_display_name_key', ['normalizedDisplayName'], {unique: true})
@Index('users_active_region_idx', ['regionId'], {where: `status = 'active'`})
@Index('users_city_idx', ['cityId', 'createdAt', 'id'])
@Index('users_avatar_idx', ['avatarKey'], {where: 'avatar_key IS NOT NULL'})
export class User {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    /** Trimmed and lower-cased. Null once the account is deleted. */
    @Column('text', {nullable: true})
    email: string | null;

    /** Null until profile setup. */
    @Column('text', {nullable: true})
    displayName: string | null;

    @Column('text', {nullable: true})
    normalizedDisplayName: string | null;

    @Column('text', {default: ''})
    bio: string;

    @Column('text', {nullable: true})
    @ForeignKey('media', {onDelete: 'SET NULL'})
    avatarKey: string | null;

    @Column('int', {nullable: true})
    @ForeignKey('cities')
    cityId: number | null;

    @Column('text', {nullable: true})
    @ForeignKey('regions')
    regionId: string | null;

    @Column('enum', {enum: USER_ROLES, default: 'member'})
    role: UserRole;

    @Column('enum', {enum: USER_STATUSES, default: 'active'})
    status: UserStatus;

    @Column('text', {nullable: true})
    suspensionReason: string | null;

    /** A moderator has masked the name, avatar and bio. */
    @Column('boolean', {default: false})
    isProfileHidden: boolean;

    /** Incremented when the user's devices may hold responses that the user can no longer see. */
    @Column('int', {default: 0})
    cacheVersion: number;

    @InstantColumn()
    rulesAcceptedAt: Date;

    @InstantColumn()
    createdAt: Date;
}
