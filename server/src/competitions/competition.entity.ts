import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

export const COMPETITION_SCOPES = ['worldwide', 'regional'] as const;
export type CompetitionScope = (typeof COMPETITION_SCOPES)[number];

/** Has no state column: the state follows from the dates and the clock. */
@Entity('competitions')
@Index('competitions_voting_ends_at_idx', ['votingEndsAt', 'id'])
export class Competition {
    @PrimaryGeneratedColumn('uuid')
    id: string;

    @Column('text')
    title: string;

    @Column('text')
    theme: string;

    @Column('text', {default: ''})
    rules: string;

    @Column('text')
    prizeText: string;

    @Column('enum', {enum: COMPETITION_SCOPES})
    scope: CompetitionScope;

    @Column('text', {array: true})
    regionIds: string[];

    @InstantColumn()
    opensAt: Date;

    @InstantColumn()
    votingEndsAt: Date;

    @Column('uuid')
    @ForeignKey('seasons')
    seasonId: string;

    /** When `competitionOpened` was emitted. */
    @InstantColumn({nullable: true})
    announcedAt: Date | null;

    /** When the entry ratings were frozen. Votes hold this row `FOR SHARE`, so setting it waits for them. */
    @InstantColumn({nullable: true})
    finalizedAt: Date | null;
}
