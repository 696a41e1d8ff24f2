import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';
import {RatedEntity} from '../ratings/rated-entity.js';

/** Only an `active` entry is paired, ranked and counted. A `pending` one waits for its video to go live. */
export const ENTRY_STATUSES = ['pending', 'active', 'withdrawn', 'disqualified'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

/** Outlives its dish and its owner, so that removing either does not change the final ranks of other entries. */
@Entity('entries')
@Index('entries_owner_competition_key', ['ownerId', 'competitionId'], {unique: true})
@Index('entries_dish_idx', ['dishId'])
@Index('entries_rating_idx', ['competitionId', 'rating', 'dishId'])
@Index('entries_serve_count_idx', ['competitionId', 'serveCount', 'dishId'])
@Index('entries_created_at_idx', ['competitionId', 'status', 'createdAt', 'id'])
@Index('entries_rank_idx', {synchronize: false})
@Index('entries_vote_count_idx', {synchronize: false})
export class Entry extends RatedEntity {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('uuid')
    @ForeignKey('competitions', {onDelete: 'CASCADE'})
    competitionId: string;

    @Column('uuid', {nullable: true})
    @ForeignKey('dishes', {onDelete: 'SET NULL'})
    dishId: string | null;

    @Column('uuid', {nullable: true})
    @ForeignKey('users', {onDelete: 'SET NULL'})
    ownerId: string | null;

    /** The owner's region at the time of entry. */
    @Column('text', {nullable: true})
    regionId: string | null;

    @Column('enum', {enum: ENTRY_STATUSES, default: 'active'})
    status: EntryStatus;

    /** Set by an admin. A disqualified entry without it follows from a hidden dish or a suspended owner. */
    @Column('text', {nullable: true})
    disqualificationReason: string | null;

    /** The rank at the previous alert, or at entry. */
    @Column('int', {nullable: true})
    previousRank: number | null;

    @InstantColumn({nullable: true})
    rankAlertedAt: Date | null;

    @InstantColumn()
    createdAt: Date;
}
