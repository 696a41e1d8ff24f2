import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';
import {INITIAL_RATING} from '../ratings/elo.js';

export const ENTRY_STATUSES = ['active', 'withdrawn', 'disqualified'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

@Entity('entries')
@Index('entries_owner_competition_key', ['ownerId', 'competitionId'], {unique: true})
@Index('entries_dish_idx', ['dishId'])
@Index('entries_rating_idx', ['competitionId', 'rating', 'dishId'])
@Index('entries_serve_count_idx', ['competitionId', 'serveCount', 'dishId'])
export class Entry {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('uuid')
    @ForeignKey('competitions', {onDelete: 'CASCADE'})
    competitionId: string;

    @Column('uuid')
    @ForeignKey('dishes', {onDelete: 'CASCADE'})
    dishId: string;

    @Column('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    ownerId: string;

    @Column('enum', {enum: ENTRY_STATUSES, default: 'active'})
    status: EntryStatus;

    @Column('float8', {default: INITIAL_RATING})
    rating: number;

    @Column('int', {default: 0})
    wins: number;

    @Column('int', {default: 0})
    losses: number;

    /** Matchups served with this entry from the competition's pool. */
    @Column('int', {default: 0})
    serveCount: number;

    @InstantColumn()
    createdAt: Date;
}
