import {Column, Entity, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

/** The ranks of one dish or chef in one snapshot. A foreign key would make the snapshot lock every dish. */
@Entity('weekly_standings')
export class WeeklyStanding {
    @InstantColumn({primary: true})
    weekOf: Date;

    /** A dish id or a user id. */
    @PrimaryColumn('uuid')
    subjectId: string;

    @Column('int')
    worldwideRank: number;

    @Column('text', {nullable: true})
    regionId: string | null;

    @Column('int', {nullable: true})
    regionalRank: number | null;

    @Column('uuid', {nullable: true})
    seasonId: string | null;

    @Column('int', {nullable: true})
    seasonRank: number | null;
}
