import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {BURLINGTON_VERMONT, PORTLAND_OREGON, SALEM_OREGON} from '../support/cities.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();
const BEAVERTON_OREGON = 5713376;

function createViewer(cityId = PORTLAND_OREGON) {
    return server.createUserWithClient({cityId});
}

async function createChefWithDish(name, cityId) {
    const chef = await server.factories.createUser({displayName: name, cityId});
    await server.factories.createDish({ownerId: chef.id, title: name});
    server.clock.advanceTime(1000);
    return chef;
}

async function listChefDistances(api, km) {
    const {body} = await api.get(`/discover?km=${km}`);
    return body.items.map(item => [item.chef.displayName, item.withinKm]);
}

describe('nearby results', () => {
    it('include a member of the same city, within 10 km', async () => {
        await createChefWithDish('neighbor', PORTLAND_OREGON);

        expect(await listChefDistances((await createViewer()).api, 10)).toEqual([['neighbor', 10]]);
    });

    it.each([
        [10, []],
        [50, [['beaverton', 50]]],
        [
            200,
            [
                ['beaverton', 50],
                ['salem', 200],
            ],
        ],
    ])('stop at %i km', async (km, expectedResults) => {
        await createChefWithDish('beaverton', BEAVERTON_OREGON);
        await createChefWithDish('salem', SALEM_OREGON);
        await createChefWithDish('vermont', BURLINGTON_VERMONT);

        expect(await listChefDistances((await createViewer()).api, km)).toEqual(expectedResults);
    });

    it('reach across the 180th meridian', async () => {
        await server.database.execute(sql`
            INSERT INTO cities (id, name, region_id, lat, lng)
            VALUES (1, 'West', 'US.OR', -16.8, 179.9), (2, 'East', 'US.OR', -16.8, -179.9)`);
        await createChefWithDish('eastern', 2);

        expect(await listChefDistances((await createViewer(1)).api, 50)).toEqual([['eastern', 50]]);
    });

    it('do not name the city', async () => {
        await createChefWithDish('neighbor', SALEM_OREGON);

        const {body} = await (await createViewer()).api.get('/discover?km=200&subject=dish');

        expect(body.items).toHaveLength(1);
        expect(JSON.stringify(body)).not.toMatch(new RegExp(`Salem|${SALEM_OREGON}`));
    });

    it('include the dishes of a member who moved in', async () => {
        const mover = await createChefWithDish('Chowder', BURLINGTON_VERMONT);

        await server.getClient(mover).patch('/me', {cityId: PORTLAND_OREGON});

        const {body} = await (await createViewer()).api.get('/discover?km=10&subject=dish');
        expect(body.items).toMatchObject([{dish: {title: 'Chowder'}}]);
    });

    it.each(['chef', 'dish'])('page through every %s by band, newest first', async subject => {
        const cityIds = [SALEM_OREGON, PORTLAND_OREGON, BEAVERTON_OREGON];
        for (let index = 0; index < 7; index++) {
            await createChefWithDish(`cook${index}`, cityIds[index % 3]);
        }

        const items = await (await createViewer()).api.getAllItems(`/discover?km=200&subject=${subject}&limit=2`);

        expect(items.map(item => item.chef.displayName)).toEqual([
            'cook4',
            'cook1',
            'cook5',
            'cook2',
            'cook6',
            'cook3',
            'cook0',
        ]);
    });

    it('return 409 without a saved location', async () => {
        expect((await (await createViewer(null)).api.get('/discover?km=50')).body.code).toBe('location_required');
    });

    it('return 400 for a radius that is not a band', async () => {
        expect((await (await createViewer()).api.get('/discover?km=11')).status).toBe(400);
    });
});

it('lists the dishes of followed chefs only, newest first', async () => {
    const {id: viewerId, api} = await createViewer();
    const chefs = [await createChefWithDish('first', null), await createChefWithDish('second', null)];
    await createChefWithDish('stranger', null);
    await server.factories.createDish({ownerId: chefs[0].id, title: 'third'});
    await server.database.execute(sql`
        INSERT INTO follows (follower_id, followee_id, created_at)
        SELECT ${viewerId}, unnest(${chefs.map(chef => chef.id)}::uuid[]), ${server.clock.getNow()}`);

    const items = await api.getAllItems('/discover/following?limit=1');

    expect(items.map(item => item.dish.title)).toEqual(['third', 'second', 'first']);
});
