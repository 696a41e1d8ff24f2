import {createRegionSearch} from '../../../src/services/competitions/createRegionSearch';

const searchRegions = createRegionSearch([
    {id: 'GE.04', name: 'Adjara', country: 'Georgia'},
    {id: 'US.GA', name: 'Georgia', country: 'United States'},
    {id: 'US.NY', name: 'New York', country: 'United States'},
    {id: 'CA.10', name: 'Québec', country: 'Canada'},
]);

test.each([
    ['ignores case and diacritics', ' QUEBEC ', ['CA.10']],
    ['matches a later word', 'york', ['US.NY']],
    ['narrows by country', 'Georgia, United', ['US.GA']],
    ['lists name matches before country matches', 'georgia', ['US.GA', 'GE.04']],
])('%s', (_title, query, expectedIds) => {
    expect(searchRegions(query).map(({id}) => id)).toEqual(expectedIds);
});
