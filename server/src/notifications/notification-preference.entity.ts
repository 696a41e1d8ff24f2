import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

/** A user without a row has every toggle on. */
@Entity('notification_preferences')
@Index('notification_preferences_push_token_idx', ['pushToken'], {where: 'push_token IS NOT NULL'})
export class NotificationPreference {
    @PrimaryColumn('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    userId: string;

    @Column('boolean', {default: true})
    firstVote: boolean;

    @Column('boolean', {default: true})
    rankChange: boolean;

    @Column('boolean', {default: true})
    follower: boolean;

    @Column('boolean', {default: true})
    message: boolean;

    @Column('boolean', {default: true})
    competition: boolean;

    @Column('boolean', {default: true})
    updateReminder: boolean;

    @Column('text', {nullable: true})
    pushToken: string | null;

    /** The session that saved `pushToken`. Signing out on another device keeps the token. */
    @Column('uuid', {nullable: true})
    pushSessionId: string | null;
}
