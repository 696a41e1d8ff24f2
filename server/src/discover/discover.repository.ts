import {Injectable} from '@nestjs/common';
import sql, {type Sql} from 'sql-template-tag';
import {NIL_UUID} from '../common/pagination.js';
import type {SubjectType} from '../common/subject-types.js';
import {isDishVisible, isUserVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import type {SearchQuery} from './discover.schemas.js';
import {type RecencyKey, type ResultRow, selectNewestItems, selectResults} from './discover.sql.js';

const EARTH_RADIUS_KM = 6371;
const KM_PER_DEGREE_OF_LATITUDE = 111;

type DatedRow = ResultRow & {createdAt: Date};
type SearchRow = ResultRow & {tier: number; term: string};

interface RecencyPage {
    before: RecencyKey | undefined;
    limit: number;
}

/** A scalar subquery, which the planner cannot turn into a join that scans the whole table. */
function isDiscoverable(subjectType: SubjectType, idColumn: Sql, viewerId: string): Sql {
    return subjectType === 'dish'
        ? sql`(SELECT owner_id <> ${viewerId} AND ${isDishVisible('dishes', viewerId)} FROM dishes WHERE id = ${idColumn})`
        : sql`(
            SELECT id <> ${viewerId} AND NOT is_profile_hidden AND ${isUserVisible('users', viewerId)}
            FROM users WHERE id = ${idColumn}
        )`;
}

@Injectable()
export class DiscoverRepository {
    constructor(private readonly database: Database) {}

    /** Filters by latitude through its index, then by haversine, which also holds across the 180th meridian. */
    findCitiesWithin(originCityId: number, radiusKm: number): Promise<{id: number; distanceKm: number}[]> {
        const latitudeSpan = radiusKm / KM_PER_DEGREE_OF_LATITUDE;
        return this.database.queryRows(sql`
            SELECT city.id, distance_km
            FROM cities origin
            JOIN cities city ON city.lat BETWEEN origin.lat - ${latitudeSpan} AND origin.lat + ${latitudeSpan},
            LATERAL (
                SELECT ${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
                    sind((city.lat - origin.lat) / 2) ^ 2
                    + cosd(origin.lat) * cosd(city.lat) * sind((city.lng - origin.lng) / 2) ^ 2
                ))) AS distance_km
            ) haversine
            WHERE origin.id = ${originCityId} AND distance_km <= ${radiusKm}`);
    }

    findNewestInCities(
        viewerId: string,
        subjectType: SubjectType,
        cityIds: number[],
        page: RecencyPage,
    ): Promise<DatedRow[]> {
        const locatedItems =
            subjectType === 'dish'
                ? sql`SELECT dish_id AS id, city_id, created_at FROM dish_locations`
                : sql`SELECT id, city_id, created_at FROM users`;
        const items = sql`
            SELECT id, created_at FROM (${locatedItems}) located
            WHERE city_id = partition.id AND ${isDiscoverable(subjectType, sql`located.id`, viewerId)}`;
        const cities = sql`SELECT unnest(${cityIds}::int[]) AS id`;
        return this.findNewest(viewerId, subjectType, selectNewestItems(cities, items, page.before, page.limit));
    }

    findNewestFollowedDishes(viewerId: string, page: RecencyPage): Promise<DatedRow[]> {
        const followees = sql`SELECT followee_id AS id FROM follows WHERE follower_id = ${viewerId}`;
        const items = sql`SELECT id, created_at FROM dishes WHERE owner_id = partition.id AND ${isDishVisible('dishes', viewerId)}`;
        return this.findNewest(viewerId, 'dish', selectNewestItems(followees, items, page.before, page.limit));
    }

    /** A subject that matches at several positions is returned for the first of them in the sort order. */
    searchByName(viewerId: string, {q, subject, cursor}: SearchQuery, limit: number): Promise<SearchRow[]> {
        const prefix = sql`(SELECT nullif(fold_search_text(${q}), '') COLLATE "C")`;
        const prefixEnd = sql`(${prefix} || chr(1114111))`;
        const [cursorTier, cursorTerm, cursorId] = cursor ?? [0, '', NIL_UUID];
        // The lateral join yields the tiers in order. Sorting here would search tier 1 even when tier 0 fills the page.
        const matches = sql`
            SELECT found.* FROM generate_series(${cursorTier}::int, 1) current_tier, LATERAL (
                SELECT subject_id AS id, tier, term FROM search_terms candidate
                WHERE subject_type = ${subject} AND tier = current_tier
                    AND term >= greatest(${prefix}, CASE WHEN current_tier = ${cursorTier} THEN ${cursorTerm} END)
                    AND term < ${prefixEnd}
                    AND (current_tier > ${cursorTier} OR (term, subject_id) > (${cursorTerm}, ${cursorId}))
                    AND (
                        SELECT (tier, term) = (candidate.tier, candidate.term) FROM search_terms
                        WHERE subject_id = candidate.subject_id AND starts_with(term, ${prefix})
                        ORDER BY tier, term LIMIT 1
                    )
                    AND ${isDiscoverable(subject, sql`candidate.subject_id`, viewerId)}
                ORDER BY term, subject_id LIMIT ${limit}
            ) found
            LIMIT ${limit}`;
        return this.database.queryRows(sql`${selectResults(subject, matches, viewerId)} ORDER BY tier, term, match.id`);
    }

    private findNewest(viewerId: string, subjectType: SubjectType, matches: Sql): Promise<DatedRow[]> {
        return this.database.queryRows(sql`
            ${selectResults(subjectType, matches, viewerId)} ORDER BY match.created_at DESC, match.id DESC`);
    }
}
