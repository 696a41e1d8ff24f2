import {Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';

/** The conversation of two users. Deleting either user deletes it with all its messages. */
@Entity('threads')
@Index('threads_users_key', ['firstUserId', 'secondUserId'], {unique: true})
@Index('threads_second_user_idx', ['secondUserId'])
@Check('threads_ordered_users', 'first_user_id < second_user_id')
export class Thread {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    firstUserId: string;

    @Column('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    secondUserId: string;

    /** A sender holds this row's lock until it commits, so messages become visible in sequence order. */
    @Column('int', {default: 0})
    lastSequence: number;
}
