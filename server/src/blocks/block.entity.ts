import {Check, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

@Entity('blocks')
@Index('blocks_blocked_idx', ['blockedId', 'blockerId'])
@Check('blocks_distinct_users', 'blocker_id <> blocked_id')
export class Block {
    @PrimaryColumn('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    blockerId: string;

    @PrimaryColumn('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    blockedId: string;

    @InstantColumn()
    createdAt: Date;
}
