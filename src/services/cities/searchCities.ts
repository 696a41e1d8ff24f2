import Fuse from 'fuse.js';

import {foldSearchText} from '../../utils/foldSearchText';
import type {CityList, CityRow} from './CityList';

export interface City {
    /** The GeoNames id. */
    id: number;
    name: string;
    regionName: string;
    countryName: string;
}

const MAX_RESULT_COUNT = 30;
const MAX_QUERY_WORD_COUNT = 8;
const MIN_TYPO_QUERY_LENGTH = 4;
const MAX_TYPO_QUERY_LENGTH = 24;
/** fuse.js needs hundreds of milliseconds for the whole list on a phone, so it gets only the largest likely cities. */
const MAX_TYPO_CANDIDATE_COUNT = 150;

// The loops over all rows read columns by index, because destructuring an array allocates an iterator.
const CITY_REGION_COLUMN = 2;
const CITY_KEY_COLUMN = 3;
const REGION_KEY_COLUMN = 2;

function takeMatchingRows(rows: CityRow[], limit: number, isMatch: (row: CityRow) => boolean): CityRow[] {
    const matches: CityRow[] = [];
    for (let index = 0; index < rows.length && matches.length < limit; index++) {
        if (isMatch(rows[index])) {
            matches.push(rows[index]);
        }
    }
    return matches;
}

/** The first word must begin a word of the city's name; the others may also begin a word of its region or country. */
function findByPrefixes({cities, regions}: CityList, words: string[]): CityRow[] {
    const [firstPrefix, ...otherPrefixes] = words.map(word => ` ${word}`);
    return takeMatchingRows(
        cities,
        MAX_RESULT_COUNT,
        row =>
            row[CITY_KEY_COLUMN].includes(firstPrefix) &&
            otherPrefixes.every(
                prefix =>
                    row[CITY_KEY_COLUMN].includes(prefix) ||
                    regions[row[CITY_REGION_COLUMN]][REGION_KEY_COLUMN].includes(prefix),
            ),
    );
}

function findByTypo({cities}: CityList, foldedName: string): CityRow[] {
    if (foldedName.length < MIN_TYPO_QUERY_LENGTH || foldedName.length > MAX_TYPO_QUERY_LENGTH) {
        return [];
    }
    const prefix = ` ${foldedName.slice(0, 2)}`;
    const candidates = takeMatchingRows(cities, MAX_TYPO_CANDIDATE_COUNT, row =>
        row[CITY_KEY_COLUMN].startsWith(prefix),
    );
    const fuse = new Fuse(
        candidates.map(row => row[CITY_KEY_COLUMN].trimStart()),
        {threshold: 0.3, ignoreFieldNorm: true},
    );
    return fuse.search(foldedName, {limit: MAX_RESULT_COUNT}).map(({refIndex}) => candidates[refIndex]);
}

/** Returns the most populous cities that match `query`, or similar names when none does. */
export function searchCities(cityList: CityList, query: string): City[] {
    const foldedQuery = foldSearchText(query);
    if (foldedQuery === '') {
        return [];
    }
    const prefixMatches = findByPrefixes(cityList, foldedQuery.split(' ', MAX_QUERY_WORD_COUNT));
    const rows = prefixMatches.length > 0 ? prefixMatches : findByTypo(cityList, foldSearchText(query.split(',')[0]));
    return rows.map(([id, name, regionIndex]) => {
        const [regionName, countryName] = cityList.regions[regionIndex];
        return {id, name, regionName, countryName};
    });
}
