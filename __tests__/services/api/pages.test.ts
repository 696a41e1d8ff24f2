import {fetchAllPages} from '../../../src/services/api/pages';

test('fetchAllPages follows the cursors to the last page', async () => {
    const fetchPage = async (cursor: string | undefined) =>
        cursor === 'page-2' ? {items: ['c'], nextCursor: null} : {items: ['a', 'b'], nextCursor: 'page-2'};

    expect(await fetchAllPages(fetchPage)).toEqual(['a', 'b', 'c']);
});
