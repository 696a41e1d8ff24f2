import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

const MATCHUP_STATUSES = ['pending', 'answered', 'voided'] as const;
export type MatchupStatus = (typeof MATCHUP_STATUSES)[number];

/** A pair as served to one voter. The dish ids have no foreign key, because results outlive deleted dishes. */
@Entity('matchups')
@Index('matchups_voter_pair_key', {synchronize: false})
@Index('matchups_pending_key', ['voterId', 'poolKey'], {unique: true, where: `status = 'pending'`})
@Index('matchups_voter_idx', ['voterId', 'createdAt'])
@Index('matchups_competition_idx', ['competitionId'], {where: 'competition_id IS NOT NULL'})
export class Matchup {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('uuid', {nullable: true})
    @ForeignKey('users', {onDelete: 'SET NULL'})
    voterId: string | null;

    /** `worldwide`, `regional` or a competition id. Null when the voter chose the pair. */
    @Column('text', {nullable: true})
    poolKey: string | null;

    @Column('uuid', {nullable: true})
    @ForeignKey('competitions')
    competitionId: string | null;

    @Column('uuid')
    leftDishId: string;

    @Column('uuid')
    rightDishId: string;

    @Column('enum', {enum: MATCHUP_STATUSES, default: 'pending'})
    status: MatchupStatus;

    @InstantColumn()
    createdAt: Date;
}
