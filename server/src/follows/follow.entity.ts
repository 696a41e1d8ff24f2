import {Check, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

@Entity('follows')
@Index('follows_follower_idx', ['followerId', 'createdAt', 'followeeId'])
@Index('follows_followee_idx', ['followeeId', 'createdAt', 'followerId'])
@Check('follows_distinct_users', 'follower_id <> followee_id')
export class Follow {
    @PrimaryColumn('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    followerId: string;

    @PrimaryColumn('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    followeeId: string;

    @InstantColumn()
    createdAt: Date;
}
