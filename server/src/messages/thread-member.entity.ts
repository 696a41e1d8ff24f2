import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

/** One user's view of a thread. */
@Entity('thread_members')
@Index('thread_members_recent_idx', ['userId', 'lastMessageAt', 'threadId'])
@Index('thread_members_unread_idx', ['userId'], {where: 'last_received_sequence > last_read_sequence'})
export class ThreadMember {
    @PrimaryColumn('uuid')
    @ForeignKey('threads', {onDelete: 'CASCADE'})
    threadId: string;

    @PrimaryColumn('uuid')
    userId: string;

    @Column('uuid')
    peerId: string;

    /** Null until the first message. */
    @InstantColumn({nullable: true})
    lastMessageAt: Date | null;

    @Column('int', {default: 0})
    lastReceivedSequence: number;

    @Column('int', {default: 0})
    lastReadSequence: number;
}
