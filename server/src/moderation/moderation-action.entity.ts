import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

export const ACTION_TYPES = ['hide', 'dismiss', 'suspend'] as const;
export type ActionType = (typeof ACTION_TYPES)[number];

/** The moderation log. An action is in force until it is undone. */
@Entity('moderation_actions')
@Index('moderation_actions_recent_idx', ['createdAt', 'id'])
@Index('moderation_actions_case_idx', ['caseId'])
@Index('moderation_actions_moderator_idx', ['moderatorId'])
@Index('moderation_actions_undone_by_idx', ['undoneById'])
export class ModerationAction {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('uuid')
    @ForeignKey('moderation_cases', {onDelete: 'CASCADE'})
    caseId: string;

    @Column('enum', {enum: ACTION_TYPES})
    type: ActionType;

    /** Null for a suspension that was carried over from a deleted account, and after the moderator's own deletion. */
    @Column('uuid', {nullable: true})
    @ForeignKey('users', {onDelete: 'SET NULL'})
    moderatorId: string | null;

    @Column('text', {nullable: true})
    suspensionReason: string | null;

    @InstantColumn()
    createdAt: Date;

    @Column('uuid', {nullable: true})
    @ForeignKey('users', {onDelete: 'SET NULL'})
    undoneById: string | null;

    @InstantColumn({nullable: true})
    undoneAt: Date | null;
}
