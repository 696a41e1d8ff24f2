import {Column, Entity, PrimaryColumn} from 'typeorm';

/** A state or province. */
@Entity('regions')
export class Region {
    /** Country code and GeoNames division code, such as `US.OR`. */
    @PrimaryColumn('text')
    id: string;

    @Column('text')
    name: string;

    @Column('text')
    country: string;

    /** Active members that the regional league needs. */
    @Column('int', {default: 20})
    minMembers: number;
}
