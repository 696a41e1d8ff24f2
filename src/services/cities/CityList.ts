/**
 * The contents of assets/data/cities.json, which `npm run codegen:cities` writes. Cities are in descending order of
 * population. A search key holds folded words with a space before each, so `key.includes(' por')` is a word prefix test.
 */
export interface CityList {
    regions: RegionRow[];
    cities: CityRow[];
}

export type RegionRow = [name: string, countryName: string, searchKey: string];
export type CityRow = [geonamesId: number, name: string, regionIndex: number, searchKey: string];
