import type {Region} from '../../entities/Competition';
import {foldSearchText} from '../../utils/foldSearchText';

const MAX_RESULT_COUNT = 60;

/** Returns a search function. Every word of its query must begin a word of the region's name or country. */
export function createRegionSearch(regions: Region[]): (query: string) => Region[] {
    const rows = regions.map(region => ({region, searchKey: ` ${foldSearchText(`${region.name} ${region.country}`)}`}));
    return query => {
        const foldedQuery = foldSearchText(query);
        const prefixes = foldedQuery.split(' ').map(word => ` ${word}`);
        const matches = rows.filter(({searchKey}) => prefixes.every(prefix => searchKey.includes(prefix)));
        const nameMatches = matches.filter(({searchKey}) => searchKey.startsWith(` ${foldedQuery}`));
        return [...new Set([...nameMatches, ...matches])].slice(0, MAX_RESULT_COUNT).map(({region}) => region);
    };
}
