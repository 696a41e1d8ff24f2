import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import type {ReactionType} from './reaction.entity.js';

/** A trigger on `reactions` maintains these rows, so they also follow cascading deletes. */
@Entity('reaction_counts')
export class ReactionCount {
    @PrimaryColumn('uuid')
    @ForeignKey('dishes', {onDelete: 'CASCADE'})
    dishId: string;

    @PrimaryColumn('text')
    type: ReactionType;

    @Column('int')
    count: number;
}
