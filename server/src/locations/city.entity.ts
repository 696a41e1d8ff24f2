import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

@Entity('cities')
@Index('cities_lat_idx', ['lat'])
export class City {
    /** GeoNames id. */
    @PrimaryColumn('int')
    id: number;

    @Column('text')
    name: string;

    @Column('text')
    @ForeignKey('regions')
    regionId: string;

    @Column('float8')
    lat: number;

    @Column('float8')
    lng: number;
}
