import {Column, Entity, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

/** A calendar quarter in UTC. */
@Entity('seasons')
@Index('seasons_starts_at_key', ['startsAt'], {unique: true})
export class Season {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('text')
    name: string;

    @InstantColumn()
    startsAt: Date;

    /** Exclusive. */
    @InstantColumn()
    endsAt: Date;

    /** The season has ended, and its standings are in `season_standings`. */
    @Column('boolean', {default: false})
    isFinal: boolean;
}
