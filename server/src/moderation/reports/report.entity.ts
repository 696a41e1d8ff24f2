import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../../database/columns.js';

export const REPORT_REASONS = ['spam', 'offensive', 'not_homemade', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const REPORT_STATES = ['open', 'actioned', 'dismissed'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

export const FLAG_REASONS = ['abusive_text', 'duplicate_photo'] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

/** A member's report, or an automatic flag. */
@Entity('reports')
@Index('reports_reporter_case_key', ['reporterId', 'caseId'], {unique: true})
@Index('reports_flag_key', ['caseId', 'reason', 'note'], {unique: true, where: 'is_automatic'})
@Index('reports_case_idx', ['caseId', 'state', 'createdAt'])
@Index('reports_action_idx', ['actionId'])
@Index('reports_matched_dish_idx', ['matchedDishId'], {where: 'matched_dish_id IS NOT NULL'})
export class Report {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('uuid')
    @ForeignKey('moderation_cases', {onDelete: 'CASCADE'})
    caseId: string;

    /** Null for a flag, and once the reporter's account is purged. */
    @Column('uuid', {nullable: true})
    @ForeignKey('users', {onDelete: 'SET NULL'})
    reporterId: string | null;

    @Column('boolean', {default: false})
    isAutomatic: boolean;

    @Column('enum', {enum: [...REPORT_REASONS, ...FLAG_REASONS]})
    reason: ReportReason | FlagReason;

    /** The reporter's words, or the listed terms that an `abusive_text` flag found. */
    @Column('text')
    note: string;

    /** The earlier dish of a `duplicate_photo` flag. */
    @Column('uuid', {nullable: true})
    @ForeignKey('dishes', {onDelete: 'SET NULL'})
    matchedDishId: string | null;

    @Column('enum', {enum: REPORT_STATES, default: 'open'})
    state: ReportState;

    /** The action that resolved the report. */
    @Column('uuid', {nullable: true})
    @ForeignKey('moderation_actions', {onDelete: 'CASCADE'})
    actionId: string | null;

    @InstantColumn()
    createdAt: Date;
}
