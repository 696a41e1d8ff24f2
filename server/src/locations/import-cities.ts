import {readFile} from 'node:fs/promises';
import type {DataSource} from 'typeorm';

const CITY_LIST_URL = new URL('../../data/cities.json', import.meta.url);

/** Adds and updates regions and cities. None is removed, because a member may have saved it. */
export async function importCities(dataSource: DataSource): Promise<void> {
    const cityListJson = await readFile(CITY_LIST_URL, 'utf8');
    await dataSource.query(
        `INSERT INTO regions (id, name, country)
        SELECT region->>0, region->>1, region->>2 FROM json_array_elements($1::json->'regions') region
        ON CONFLICT (id) DO UPDATE SET name = excluded.name, country = excluded.country`,
        [cityListJson],
    );
    await dataSource.query(
        `INSERT INTO cities (id, name, region_id, lat, lng)
        SELECT (city->>0)::int, city->>1, city->>2, (city->>3)::float8, (city->>4)::float8
        FROM json_array_elements($1::json->'cities') city
        ON CONFLICT (id) DO UPDATE SET name = excluded.name, lat = excluded.lat, lng = excluded.lng`,
        [cityListJson],
    );
    await dataSource.query('ANALYZE regions, cities');
}
