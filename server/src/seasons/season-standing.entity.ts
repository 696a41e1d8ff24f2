import {Column, Entity, Index, PrimaryColumn} from 'typeorm';
import type {SubjectType} from '../common/subject-types.js';

/** The final standing of a dish or chef. A foreign key would make freezing a season lock its dishes. */
@Entity('season_standings')
@Index('season_standings_rating_idx', ['seasonId', 'subjectType', 'rating', 'subjectId'])
export class SeasonStanding {
    @PrimaryColumn('uuid')
    seasonId: string;

    /** A dish id or a user id. */
    @PrimaryColumn('uuid')
    subjectId: string;

    @Column('text')
    subjectType: SubjectType;

    @Column('int')
    rank: number;

    @Column('float8')
    rating: number;

    /** Null for a chef. */
    @Column('int', {nullable: true})
    wins: number | null;

    /** Null for a chef. */
    @Column('int', {nullable: true})
    losses: number | null;
}
