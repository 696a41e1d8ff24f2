import {Injectable} from '@nestjs/common';
import sql, {type Sql} from 'sql-template-tag';
import type {SubjectType} from '../common/subject-types.js';
import {isDishVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import {isDiscoverable, type RecencyKey, type ResultRow, selectNewestItems, selectResults} from './discover.sql.js';

const EARTH_RADIUS_KM = 6371;
const KM_PER_DEGREE_OF_LATITUDE = 111;

type DatedRow = ResultRow & {createdAt: Date};

interface RecencyPage {
    before: RecencyKey | undefined;
    limit: number;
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

    private findNewest(viewerId: string, subjectType: SubjectType, matches: Sql): Promise<DatedRow[]> {
        return this.database.queryRows(sql`
            ${selectResults(subjectType, matches, viewerId)} ORDER BY match.created_at DESC, match.id DESC`);
    }
}
