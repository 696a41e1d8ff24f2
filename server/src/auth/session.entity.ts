import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

/** One signed-in device. Deleting the row revokes its tokens. */
@Entity('sessions')
@Index('sessions_user_idx', ['userId'])
export class Session {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    userId: string;

    @InstantColumn()
    expiresAt: Date;
}
