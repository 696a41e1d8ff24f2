import {PORTLAND_CITY_ID, SALEM_CITY_ID} from './support/cities';
import {expect, test} from './support/fixtures';
import type {TestApp} from './support/TestApp';

async function openDiscover(app: TestApp, user: {token: string}) {
    await app.signInAs(user);
    await app.selectTab('Discover');
}

test('shows a chef of the same city within 10 km', async ({app, server}) => {
    await server.createUser({displayName: 'wok_hei', cityId: PORTLAND_CITY_ID});

    await openDiscover(app, await server.createUser({cityId: PORTLAND_CITY_ID}));

    await expect(app.getButton(/^wok_hei/)).toContainText('Within 10 km');
});

test('finds more chefs at a wider distance', async ({app, server}) => {
    await server.createUser({displayName: 'socarrat', cityId: SALEM_CITY_ID});
    await openDiscover(app, await server.createUser({cityId: PORTLAND_CITY_ID}));
    await expect(app.screen.getByText('No chefs within 50 km yet')).toBeVisible();

    await app.screen.getByText('200 km').click();

    await expect(app.getButton(/^socarrat/)).toContainText('Within 200 km');
});

test('prompts for a city without a saved location', async ({app, server}) => {
    await openDiscover(app, await server.createUser());

    await app.getButton('Choose a city').click();

    await app.expectScreen('Profile/CityPicker');
});

test('searches dishes without a saved location', async ({app, server}) => {
    await server.createDish(await server.createUser(), {title: 'Crème Brûlée'});
    await openDiscover(app, await server.createUser());

    await app.screen.getByRole('searchbox').fill('creme');
    await app.screen.getByText('Dishes', {exact: true}).click();

    await expect(app.getButton('Crème Brûlée')).toBeVisible();
});

test('lists the dishes of a chef after Follow on a search result', async ({app, server}) => {
    await server.createDish(await server.createUser({displayName: 'socarrat'}), {title: 'Backyard Paella'});
    await openDiscover(app, await server.createUser());
    await app.screen.getByRole('searchbox').fill('socarr');

    await app.getButton('Follow socarrat').click();
    await app.getButton('Clear search').click();

    await expect(app.getButton('Backyard Paella')).toBeVisible();
});
