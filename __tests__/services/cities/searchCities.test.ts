import type {CityList} from '../../../src/services/cities/CityList';
import {loadCityList} from '../../../src/services/cities/loadCityList';
import {searchCities} from '../../../src/services/cities/searchCities';

let cityList: CityList;

beforeAll(async () => {
    cityList = await loadCityList();
});

function findLabels(query: string) {
    return searchCities(cityList, query).map(city => `${city.name}, ${city.regionName}`);
}

test('returns the GeoNames id, region and country of a city', () => {
    expect(searchCities(cityList, 'Portland')[0]).toEqual({
        id: 5746545,
        name: 'Portland',
        regionName: 'Oregon',
        countryName: 'United States',
    });
});

test('sorts cities of one name by population', () => {
    expect(findLabels('portland').slice(0, 2)).toEqual(['Portland, Oregon', 'Portland, Maine']);
});

test.each([
    ['sao paulo', 'São Paulo'],
    ['Tromso', 'Tromsø'],
    ['lodz', 'Łódź'],
    ['İSTANBUL', 'Istanbul'],
    ['Pórtland', 'Portland'],
])('folds case and diacritics, so %s finds %s', (query, expectedName) => {
    expect(searchCities(cityList, query)[0].name).toBe(expectedName);
});

test.each([
    ['portland maine', 'Portland, Maine'],
    ['Portland, ME', 'Portland, Maine'],
    ['paris texas', 'Paris, Texas'],
    ['London, Canada', 'London, Ontario'],
    ['birmingham usa', 'Birmingham, Alabama'],
])('narrows by region or country, so %s finds %s', (query, expectedLabel) => {
    expect(findLabels(query)[0]).toBe(expectedLabel);
});

test('omits cities outside the named country', () => {
    const countryNames = searchCities(cityList, 'Paris, France').map(city => city.countryName);

    expect(new Set(countryNames)).toEqual(new Set(['France']));
});

test('matches a later word of the name', () => {
    expect(findLabels('york')[0]).toBe('New York City, New York');
});

test.each(['  winston-salem ', 'winston   salem'])('ignores spacing and punctuation in "%s"', query => {
    expect(findLabels(query)[0]).toBe('Winston-Salem, North Carolina');
});

test.each(['st louis missouri', 'saint louis missouri'])('treats St. and Saint alike in "%s"', query => {
    expect(findLabels(query)[0]).toBe('St. Louis, Missouri');
});

test.each([
    ['portlnad', 'Portland'],
    ['san fransisco', 'San Francisco'],
    ['Chicgo, Illinois', 'Chicago'],
])('tolerates a typo, so %s finds %s', (query, expectedName) => {
    expect(searchCities(cityList, query)[0].name).toBe(expectedName);
});

test('limits a broad query to 30 cities', () => {
    expect(findLabels('s')).toHaveLength(30);
});

test.each(['', ' , ', '.*', 'qqqqqq'])('finds nothing for "%s"', query => {
    expect(findLabels(query)).toEqual([]);
});
