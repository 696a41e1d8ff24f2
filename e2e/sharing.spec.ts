import {expect, test} from './support/fixtures';
import {getDishLink} from './support/navigation';
import type {TestUser} from './support/TestServer';

let dish: {id: string};
let viewer: TestUser;

test.beforeEach(async ({server}) => {
    dish = await server.createDish(await server.createUser(), {title: 'Miso Short Rib'});
    viewer = await server.createUser();
});

test('the public page shows the picture of the dish', async ({page, server}) => {
    await page.goto(`${server.apiUrl.replace('127.0.0.1', 'localhost')}/share/dishes/${dish.id}`);

    await expect(page.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('Share passes the address of the public page to the share sheet', async ({app, server}) => {
    await app.launch({token: viewer.token, link: getDishLink(dish.id)});

    await app.getButton('Share').click();

    await expect
        .poll(() => app.page.evaluate(() => window.previewControls!.platform.sharing.sharedLinks))
        .toMatchObject([{url: `${server.apiUrl}/share/dishes/${dish.id}`}]);
});

test('a link opens the dish while the app runs', async ({app}) => {
    await app.signInAs(viewer);

    await app.page.evaluate(url => window.previewControls!.platform.links.emitUrl(url), getDishLink(dish.id));

    await expect(app.screen.getByRole('heading', {name: 'Miso Short Rib'})).toBeVisible();
});

test('a link opens the dish at a cold start', async ({app}) => {
    await app.launch({token: viewer.token, link: getDishLink(dish.id)});

    await expect(app.screen.getByRole('heading', {name: 'Miso Short Rib'})).toBeVisible();
});

test('a link opens the dish after signing in', async ({app, server}) => {
    await app.launch({link: getDishLink(dish.id)});

    await app.getField('Email address').fill(viewer.email);
    await app.getButton('Email me a code').click();
    await app.expectScreen('Auth/CodeEntry');
    await app.screen.getByRole('textbox').fill(await server.getLatestCode(viewer.email));

    await expect(app.screen.getByRole('heading', {name: 'Miso Short Rib'})).toBeVisible();
});

test('deleting a dish that a link opened returns to the tabs', async ({app, server}) => {
    const ownDish = await server.createDish(viewer);
    await app.launch({token: viewer.token, link: getDishLink(ownDish.id)});

    await app.getButton('More actions').click();
    await app.getButton('Delete dish').click();
    await app.getButton('Delete').click();

    await app.expectScreen('Vote/Vote');
});
