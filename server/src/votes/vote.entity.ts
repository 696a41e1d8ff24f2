import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

export interface DishRecord {
    rating: number;
    wins: number;
    losses: number;
}

/** The outcome of a decided matchup. A skipped matchup is `answered` and has no vote. */
@Entity('votes')
@Index('votes_voter_idx', ['voterId', 'createdAt', 'matchupId'])
@Index('votes_voter_winner_idx', ['voterId', 'winnerDishId'])
@Index('votes_winner_idx', ['winnerDishId', 'createdAt', 'matchupId'])
@Index('votes_loser_idx', ['loserDishId', 'createdAt', 'matchupId'])
@Index('votes_region_idx', ['regionId', 'createdAt'], {where: 'region_id IS NOT NULL'})
export class Vote {
    @PrimaryColumn('uuid')
    @ForeignKey('matchups')
    matchupId: string;

    /** Null once the voter's account is purged. */
    @Column('uuid', {nullable: true})
    @ForeignKey('users', {onDelete: 'SET NULL'})
    voterId: string | null;

    @Column('uuid')
    winnerDishId: string;

    @Column('uuid')
    loserDishId: string;

    /** The region that both dishes were in. Null if they differed, or if the voter chose the pair. */
    @Column('text', {nullable: true})
    regionId: string | null;

    /** Points that moved from the loser to the winner. */
    @Column('float8')
    ratingDelta: number;

    /** The records right after the vote, which a repeated request returns again. */
    @Column('json')
    winnerRecord: DishRecord;

    @Column('json')
    loserRecord: DishRecord;

    @InstantColumn()
    createdAt: Date;
}
