import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

/** The mean rating of a chef's five best listed dishes in one league. An unranked chef has no row. */
@Entity('chef_ratings')
@Index('chef_ratings_league_idx', ['leagueKey', 'rating', 'userId'])
export class ChefRating {
    @PrimaryColumn('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    userId: string;

    /** `worldwide`, `region:<region id>` or `season:<season id>`, from the SQL function `get_league_keys`. */
    @PrimaryColumn('text')
    leagueKey: string;

    @Column('float8')
    rating: number;
}
