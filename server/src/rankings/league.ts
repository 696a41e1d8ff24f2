import sql, {type Sql} from 'sql-template-tag';
import type {Season} from '../seasons/season.entity.js';

export const LEAGUE_TYPES = ['worldwide', 'regional', 'season'] as const;

/** A view of the dishes' ratings. All leagues share the ranking code, and differ only in these fields. */
export interface League {
    type: (typeof LEAGUE_TYPES)[number];
    name: string;
    /** As in `rating_counts` and `chef_ratings`. */
    key: string;
    /** True for the rows of `dishes dish` that belong to the league. */
    dishCondition: Sql;
    /** The league's rank in a row of `weekly_standings`, or NULL if the subject was not in it that week. */
    snapshotRank: Sql;
    /** Set once the league is a season whose standings are frozen. */
    finalSeasonId: string | null;
}

export const WORLDWIDE_LEAGUE: League = {
    type: 'worldwide',
    name: 'Worldwide',
    key: 'worldwide',
    dishCondition: sql`true`,
    snapshotRank: sql`weekly_standings.worldwide_rank`,
    finalSeasonId: null,
};

export function createRegionalLeague({id, name}: {id: string; name: string}): League {
    return {
        type: 'regional',
        name,
        key: `region:${id}`,
        dishCondition: sql`dish.region_id = ${id}`,
        snapshotRank: sql`CASE WHEN weekly_standings.region_id = ${id} THEN weekly_standings.regional_rank END`,
        finalSeasonId: null,
    };
}

export function createSeasonLeague({id, name, isFinal}: Season): League {
    return {
        type: 'season',
        name,
        key: `season:${id}`,
        dishCondition: sql`dish.season_id = ${id}`,
        snapshotRank: sql`CASE WHEN weekly_standings.season_id = ${id} THEN weekly_standings.season_rank END`,
        finalSeasonId: isFinal ? id : null,
    };
}
