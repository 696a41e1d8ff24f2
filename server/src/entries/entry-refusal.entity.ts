import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import type {RefusalCode} from './eligibility.js';

/** Why a dish was not entered in a competition that its owner chose when posting it. */
@Entity('entry_refusals')
export class EntryRefusal {
    @PrimaryColumn('uuid')
    @ForeignKey('dishes', {onDelete: 'CASCADE'})
    dishId: string;

    /** Has no foreign key, because the competition may have been canceled. */
    @PrimaryColumn('uuid')
    competitionId: string;

    @Column('text')
    code: RefusalCode;
}
