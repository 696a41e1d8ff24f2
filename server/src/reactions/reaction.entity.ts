import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

export const REACTION_TYPES = ['beautiful_plating', 'great_story', 'bold_idea', 'would_cook'] as const;
export type ReactionType = (typeof REACTION_TYPES)[number];

@Entity('reactions')
@Index('reactions_voter_idx', ['voterId'])
export class Reaction {
    @PrimaryColumn('uuid')
    @ForeignKey('dishes', {onDelete: 'CASCADE'})
    dishId: string;

    @PrimaryColumn('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    voterId: string;

    @Column('enum', {enum: REACTION_TYPES})
    type: ReactionType;
}
