import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

const NOTIFICATION_TYPES = [
    'first_vote',
    'rank_change',
    'new_follower',
    'new_message',
    'competition_opened',
    'competition_closed',
    'entry_disqualified',
    'dish_under_review',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** Holds references and no text, so it shows current names and disappears with its subject. */
@Entity('notifications')
@Index('notifications_occurrence_key', ['userId', 'type', 'occurrenceKey'], {unique: true})
@Index('notifications_recent_idx', ['userId', 'createdAt', 'id'])
@Index('notifications_created_at_idx', ['createdAt'], {where: `type <> 'new_follower'`})
@Index('notifications_unread_idx', ['userId'], {where: 'NOT is_read'})
@Index('notifications_actor_idx', ['actorId'], {where: 'actor_id IS NOT NULL'})
@Index('notifications_dish_idx', ['dishId'], {where: 'dish_id IS NOT NULL'})
@Index('notifications_competition_idx', ['competitionId'], {where: 'competition_id IS NOT NULL'})
export class Notification {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    userId: string;

    @Column('enum', {enum: NOTIFICATION_TYPES})
    type: NotificationType;

    /** Names the occurrence, so that a repeated event or a retried job notifies once. */
    @Column('text')
    occurrenceKey: string;

    /** The follower or the sender. Never a voter. */
    @Column('uuid', {nullable: true})
    @ForeignKey('users', {onDelete: 'CASCADE'})
    actorId: string | null;

    /** Always a dish of the notified user. */
    @Column('uuid', {nullable: true})
    @ForeignKey('dishes', {onDelete: 'CASCADE'})
    dishId: string | null;

    @Column('uuid', {nullable: true})
    @ForeignKey('competitions', {onDelete: 'CASCADE'})
    competitionId: string | null;

    @Column('int', {nullable: true})
    rank: number | null;

    @Column('int', {nullable: true})
    previousRank: number | null;

    @Column('boolean', {default: false})
    isRead: boolean;

    @InstantColumn()
    createdAt: Date;
}
