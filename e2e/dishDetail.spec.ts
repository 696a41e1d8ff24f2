import type {Dish} from '../src/entities/Dish';
import {expect, test} from './support/fixtures';
import {getDishLink} from './support/navigation';
import {fillDishForm, generatePhoto, generateVideo, overrideDishResponse} from './support/posting';
import type {TestApp} from './support/TestApp';

async function postDish(app: TestApp, changes: Partial<Dish> = {}, file = generatePhoto()) {
    await overrideDishResponse(app, changes);
    await fillDishForm(app, 'Laksa', file);
    await app.getButton('Post').click();
    await app.expectScreen('Dishes/DishDetail');
}

test.beforeEach(async ({app, server}) => app.signInAs(await server.createUser()));

test.afterEach(({page}) => page.unrouteAll({behavior: 'wait'}));

test('shows a dish from the cache after an offline restart', async ({app, server}) => {
    const dish = await server.createDish(await server.createUser(), {title: 'Laksa', story: 'Extra sambal.'});
    const link = getDishLink(dish.id);
    await app.launch({link});
    await app.waitUntilStored('Extra sambal.');

    await app.setOffline(true);
    await app.launch({link});
    await app.expectScreen('Dishes/DishDetail');

    await expect(app.screen.getByText(/^Offline/)).toBeVisible();
    await expect(app.screen.getByRole('heading', {name: 'Laksa'})).toBeVisible();
});

test('says that a deleted dish is unavailable, although it was cached', async ({app, server}) => {
    const owner = await server.createUser();
    const dish = await server.createDish(owner, {story: 'Extra sambal.'});
    const link = getDishLink(dish.id);
    await app.launch({link});
    await app.waitUntilStored('Extra sambal.');

    await owner.api.DELETE('/dishes/{id}', {params: {path: {id: dish.id}}});
    await app.launch({link});

    await expect(app.screen.getByText("This dish isn't available")).toBeVisible();
});

test('tells the owner that a video is processing', async ({app}) => {
    await postDish(app, {status: 'processing'}, generateVideo());

    await expect(app.screen.getByText('Processing your video')).toBeVisible();
});

test('leads from a failed video to its intact draft', async ({app}) => {
    await postDish(app, {status: 'failed', failureCode: 'media_corrupt'}, generateVideo());

    await app.getButton('Open draft').click();

    await expect(app.getField('Title')).toHaveValue('Laksa');
    await expect(app.screen.getByText('That file is damaged')).toBeVisible();
});

test('tells the owner that a reported dish is under review', async ({app}) => {
    await postDish(app, {status: 'hidden', isUnderReview: true});

    await expect(app.screen.getByText('Under review')).toBeVisible();
});
