import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

@Entity('messages')
@Index('messages_thread_sequence_key', ['threadId', 'sequence'], {unique: true})
@Index('messages_sender_client_key', ['senderId', 'clientId'], {unique: true})
export class Message {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('uuid')
    @ForeignKey('threads', {onDelete: 'CASCADE'})
    threadId: string;

    /** Counts from 1 within the thread, without gaps. */
    @Column('int')
    sequence: number;

    @Column('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    senderId: string;

    /** Chosen by the sending device, so that a repeated send stores nothing. */
    @Column('uuid')
    clientId: string;

    @Column('text')
    body: string;

    /** Hidden by a moderator. The members receive the message without its body. */
    @Column('boolean', {default: false})
    isHidden: boolean;

    @InstantColumn()
    createdAt: Date;
}
