import {Column, Entity, PrimaryColumn} from 'typeorm';

/**
 * How many listed dishes or ranked chefs of a league, or active entries of a competition, have one rounded rating: the
 * sum of `count` over all shards. Triggers on `dishes`, `chef_ratings` and `entries` maintain it.
 * A rank is 1 plus the counts of all higher ratings.
 */
@Entity('rating_counts')
export class RatingCount {
    /** `entry_total` counts a competition's active entries again, all under rating 0, so that the total is cheap. */
    @PrimaryColumn('text')
    subjectType: 'dish' | 'chef' | 'entry' | 'entry_total';

    @PrimaryColumn('text')
    leagueKey: string;

    @PrimaryColumn('int')
    roundedRating: number;

    /** Each transaction writes a shard that no other holds, so votes never wait for each other here. */
    @PrimaryColumn('int')
    shard: number;

    @Column('int')
    count: number;
}
