import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

export const TARGET_TYPES = ['dish', 'user', 'message'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export type CaseTarget = Pick<ModerationCase, 'targetType' | 'targetId' | 'ownerId'> & {messageBody?: string};

/** Groups all reports and actions about one dish, user or message. */
@Entity('moderation_cases')
@Index('moderation_cases_target_key', ['targetType', 'targetId'], {unique: true})
@Index('moderation_cases_owner_idx', ['ownerId'])
@Index('moderation_cases_queue_idx', ['priority', 'openedAt', 'id'], {where: 'opened_at IS NOT NULL'})
export class ModerationCase {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('enum', {enum: TARGET_TYPES})
    targetType: TargetType;

    @Column('uuid')
    targetId: string;

    /** The dish's owner, the reported user or the message's sender. */
    @Column('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    ownerId: string;

    /** A copy, because the thread disappears when its recipient deletes their account. */
    @Column('text', {nullable: true})
    messageBody: string | null;

    /** Time of the oldest open report. Null while the case is not in the queue. */
    @InstantColumn({nullable: true})
    openedAt: Date | null;

    /** 0 for an auto-hidden dish, whose owner waits for the decision, and 1 for any other target. */
    @Column('int', {default: 1})
    priority: number;
}
