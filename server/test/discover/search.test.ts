import {expect, it} from 'vitest';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();

async function searchNames(subject, query, limit = 30) {
    const api = await server.createClient();
    const items = await api.getAllItems(
        `/discover/search?subject=${subject}&limit=${limit}&q=${encodeURIComponent(query)}`,
    );
    return items.map(item => item.dish?.title ?? item.chef.displayName);
}

async function createDishes(titles) {
    for (const title of titles) {
        await server.factories.createDish({title});
    }
}

it.each([
    ['creme brulee', 'Crème Brûlée'],
    ['CRÈME', 'Creme Caramel'],
    ['cre\u0300me', 'Crème Brûlée'],
    ['pho', 'Oxtail Phở'],
    ['lodz', 'Łódź Cheesecake'],
    ['cast iron', 'Cast-Iron Pizza'],
    ['nonnas', 'Nonna’s Ragù'],
    ['  short   rib ', 'Miso Short Rib'],
    ['miso rib', 'Miso Short Rib'],
    ['chicken butt', 'Butter Chicken'],
    ['brulee, CREME', 'Crème Brûlée'],
    ['100%', '100% Rye'],
    ['豆腐', '麻婆豆腐'],
    ['борщ', 'Холодный Борщ'],
])('finds with %j the dish %j', async (query, title) => {
    await createDishes([title, 'Toast']);

    expect(await searchNames('dish', query)).toEqual([title]);
});

it.each(['%', '_', 'T_ast', 'T%st', '\\'])('does not treat %j as a pattern', async query => {
    await createDishes(['Toast']);

    expect(await searchNames('dish', query)).toEqual([]);
});

it('finds a chef by any part of the name', async () => {
    await server.factories.createUser({displayName: 'saffronandsalt'});

    expect(await searchNames('chef', 'salt')).toEqual(['saffronandsalt']);
});

it('finds a chef whose name has an underscore', async () => {
    await server.factories.createUser({displayName: 'wok_hei'});

    expect(await searchNames('chef', 'wok_h')).toEqual(['wok_hei']);
});

it('does not find a chef by a former name', async () => {
    const chef = await server.factories.createUser({displayName: 'socarrat'});

    await server.getClient(chef).patch('/me', {displayName: 'paprikash'});

    expect(await searchNames('chef', 'socarrat')).toEqual([]);
});

it('pages through each match once, titles that start with the query first', async () => {
    await createDishes(['Fried Rice', 'Rice Pudding', 'Rice and More Rice', 'Rice Pudding', 'Toast']);

    expect(await searchNames('dish', 'rice', 1)).toEqual([
        'Rice and More Rice',
        'Rice Pudding',
        'Rice Pudding',
        'Fried Rice',
    ]);
});

it('does not find a title that lacks one word of the query', async () => {
    await createDishes(['Miso Soup', 'Short Rib']);

    expect(await searchNames('dish', 'miso rib')).toEqual([]);
});

it('pages through titles with the phrase before those with its words apart', async () => {
    await createDishes(['Rice, Fried', 'Fried Egg Rice', 'Kimchi Fried Rice', 'Fried Egg Rice', 'Fried Rice']);

    expect(await searchNames('dish', 'fried rice', 1)).toEqual([
        'Fried Rice',
        'Kimchi Fried Rice',
        'Fried Egg Rice',
        'Fried Egg Rice',
        'Rice, Fried',
    ]);
});

it('does not find the dish of a blocked member by words that are apart', async () => {
    const [owner, api] = [await server.factories.createUser(), await server.createClient()];
    await server.factories.createDish({title: 'Miso Short Rib', ownerId: owner.id});

    await api.put(`/users/${owner.id}/block`);

    expect(await api.getAllItems('/discover/search?subject=dish&q=miso+rib')).toEqual([]);
});
