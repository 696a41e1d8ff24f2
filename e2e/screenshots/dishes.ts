import {PORTLAND_CITY_ID} from '../support/cities';
import {expect} from '../support/fixtures';
import {getDishLink} from '../support/navigation';
import {chooseMedia, fillDishForm, generateVideo, interruptUpload, overrideDishResponse} from '../support/posting';
import {test} from '../support/screenshots';
import type {TestServer, TestUser} from '../support/TestServer';

const LONGEST_TITLE = 'Slow-Roasted Pomegranate Lamb Shoulder with Saffron Couscous';

async function findSeededDish(server: TestServer) {
    const {api} = await server.createSession('cook@cloche.test');
    const {data: me} = await api.GET('/me');
    const {data: page} = await api.GET('/users/{id}/dishes', {params: {path: {id: me!.id}}});
    return page!.items.findLast(dish => dish.media.type === 'photo')!;
}

async function downloadSeededPhoto(server: TestServer) {
    const response = await fetch((await findSeededDish(server)).media.url);
    return {name: 'dish.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(await response.arrayBuffer())};
}

let user: TestUser;

test.beforeEach(async ({app, server}) => {
    user = await server.createUser({displayName: 'sunday_roast', cityId: PORTLAND_CITY_ID});
    await app.signInAs(user);
});

// The other areas share this server, and must not show the dishes posted here.
test.afterEach(async ({page}) => {
    await page.unrouteAll({behavior: 'wait'});
    await user.api.DELETE('/me');
});

test('post dish', async ({app, server, screenshots}) => {
    await app.getButton('Post dish').click();
    await screenshots.captureScreen('post-dish-empty');
    await app.getButton('Post').click();
    await screenshots.captureScreen('post-dish-invalid');

    await chooseMedia(app, await downloadSeededPhoto(server));
    await app.getField('Title').fill(LONGEST_TITLE);
    await app
        .getField('Story')
        .fill('Three days from start to finish, in a pan older than I am. Everyone had seconds.');
    await app.screen.getByRole('checkbox', {name: 'Comfort'}).click();
    await screenshots.captureScreen('post-dish-filled');

    await app.getButton('Post').click();
    await app.expectScreen('Dishes/DishDetail');
    await screenshots.captureScreen('dish-detail-new');

    await app.getButton('More actions').click();
    await app.getButton('Delete dish').click();
    await screenshots.captureScreen('dish-detail-delete');
    await app.getButton('Cancel').click();

    await overrideDishResponse(app, {status: 'hidden', isUnderReview: true});
    await app.getButton('More actions').click();
    await app.getButton('Edit story').click();
    await screenshots.captureScreen('edit-story');
    await app.getButton('Close').click();
    await expect(app.screen.getByText('Under review')).toBeVisible();
    await screenshots.captureScreen('dish-detail-under-review');
});

test('dish detail', async ({app, server, screenshots}) => {
    const {id} = await findSeededDish(server);
    await screenshots.captureStates('dish-detail', {
        openScreen: () => app.launch({link: getDishLink(id)}),
        requestPath: `/dishes/${id}`,
    });
});

test('drafts', async ({app, server, screenshots}) => {
    await fillDishForm(app, LONGEST_TITLE, await downloadSeededPhoto(server));
    await app.getButton('Close').click();
    await app.launch();

    const video = generateVideo();
    await fillDishForm(app, 'Hand-Pulled Noodles', video);
    await interruptUpload(app, video);
    await app.setOffline(false);
    await screenshots.captureScreen('post-dish-paused');

    await app.launch();
    await app.selectTab('Profile');
    await screenshots.captureScreen('drafts-section');
    await app.getButton('See all drafts').click();
    await screenshots.captureScreen('drafts');

    await overrideDishResponse(app, {status: 'processing'});
    await app.getButton('Resume Hand-Pulled Noodles').click();
    await app.getButton(/Processing your video/).click();
    await screenshots.captureScreen('dish-detail-processing');
});
