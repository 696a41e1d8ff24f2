import {Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

@Entity('bookmarks')
@Index('bookmarks_user_idx', ['userId', 'createdAt', 'dishId'])
export class Bookmark {
    @PrimaryColumn('uuid')
    @ForeignKey('dishes', {onDelete: 'CASCADE'})
    dishId: string;

    @PrimaryColumn('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    userId: string;

    @InstantColumn()
    createdAt: Date;
}
