import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

/** The city of each dish's owner. Triggers maintain it, apart from `dishes` so that votes do not update its index. */
@Entity('dish_locations')
@Index('dish_locations_city_idx', ['cityId', 'createdAt', 'dishId'])
export class DishLocation {
    @PrimaryColumn('uuid')
    @ForeignKey('dishes', {onDelete: 'CASCADE'})
    dishId: string;

    @Column('int', {nullable: true})
    cityId: number | null;

    @InstantColumn()
    createdAt: Date;
}
