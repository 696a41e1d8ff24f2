import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';

/** Separate from `dishes`, whose rows every vote rewrites. A dish without a recipe has no row. */
@Entity('recipes')
export class Recipe {
    @PrimaryColumn('uuid')
    @ForeignKey('dishes', {onDelete: 'CASCADE'})
    dishId: string;

    @Column('text', {array: true})
    ingredients: string[];

    @Column('text', {array: true})
    steps: string[];
}
