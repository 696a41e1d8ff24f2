import {expect, test} from './support/fixtures';
import {openFromProfile} from './support/navigation';
import {chooseMedia, fillDishForm, generatePhoto, generateVideo} from './support/posting';
import type {TestUser} from './support/TestServer';

const photo = generatePhoto();
let user: TestUser;

test.beforeEach(async ({app, server}) => {
    user = await server.createUser({displayName: 'wok_hei'});
    await app.signInAs(user);
    await fillDishForm(app, 'Miso Short Rib', photo);
});

test.describe('Acceptance check 2: Post a dish', () => {
    test.beforeEach(async ({app}) => {
        await app.getButton('Post').click();
        await app.expectScreen('Dishes/DishDetail');
    });

    test('Dish detail shows the title', async ({app}) => {
        await expect(app.screen.getByRole('heading', {name: 'Miso Short Rib'})).toBeVisible();
    });

    test('Dish detail shows record 0-0', async ({app}) => {
        await expect(app.screen.getByRole('group', {name: 'Record: 0-0'})).toBeVisible();
    });

    test('Dish detail shows win rate "–"', async ({app}) => {
        await expect(app.screen.getByRole('group', {name: 'Win rate: –'})).toBeVisible();
    });

    test('Dish detail shows rating 1500', async ({app}) => {
        await expect(app.screen.getByRole('group', {name: 'Rating: 1500'})).toBeVisible();
    });
});

test('posts the story and up to three tags', async ({app}) => {
    await app.getField('Story').fill('Braised overnight.');
    await app.getButton('More…').click();
    for (const name of ['Japanese', 'Comfort', 'Korean']) {
        await app.screen.getByRole('checkbox', {name}).click();
    }
    await expect(app.screen.getByRole('checkbox', {name: 'Thai'})).toBeDisabled();
    await app.getButton('Post').click();

    await expect(app.screen.getByText('Japanese · Comfort · Korean')).toBeVisible();
    await expect(app.screen.getByText('Braised overnight.')).toBeVisible();
});

test('warns about the display name without blocking the post', async ({app}) => {
    await app.getField('Story').fill('A Wok Hei original.');
    await expect(app.screen.getByText('This mentions your name')).toBeVisible();

    await app.getButton('Post').click();

    await app.expectScreen('Dishes/DishDetail');
});

test('shows the error of a long title under the field and keeps the text', async ({app}) => {
    await app.getField('Title').fill('a'.repeat(61));
    await app.getButton('Post').click();

    await expect(app.screen.getByText('Keep it to 60 characters or fewer.')).toBeVisible();
    await expect(app.getField('Title')).toHaveValue('a'.repeat(61));
});

test('names the cause of a refused video and keeps the text', async ({app}) => {
    const video = generateVideo();
    video.buffer.fill(0, video.buffer.indexOf('mdat') + 4);
    await chooseMedia(app, video);
    await app.getButton('Post').click();

    await expect(app.screen.getByText('That file is damaged')).toBeVisible();
    await expect(app.getField('Title')).toHaveValue('Miso Short Rib');
});

test('disables posting while offline', async ({app}) => {
    await app.setOffline(true);

    await expect(app.getButton('Post')).toBeDisabled();
});

test.describe('an unposted form', () => {
    test.beforeEach(({app}) => app.getButton('Close').click());

    test('opens again as a draft after a restart', async ({app}) => {
        await app.launch();
        await openFromProfile(app, 'Edit Miso Short Rib');

        await expect(app.getField('Title')).toHaveValue('Miso Short Rib');
        await expect(app.getButton('Change photo')).toBeVisible();
    });

    test('can be discarded', async ({app}) => {
        await openFromProfile(app, 'Discard Miso Short Rib');
        await app.getButton('Discard').click();

        await expect(app.screen.getByRole('heading', {name: 'Drafts'})).toBeHidden();
    });

    test('is invisible to the next account on the device', async ({app, server}) => {
        await app.signInAs(await server.createUser());
        await app.selectTab('Profile');

        await expect(app.getButton('Edit profile')).toBeVisible();
        await expect(app.screen.getByText('Miso Short Rib')).toBeHidden();
    });
});

test.describe('the owner of a dish', () => {
    test.beforeEach(async ({app}) => {
        await app.getButton('Post').click();
        await app.getButton('More actions').click();
    });

    test('edits the story', async ({app}) => {
        await app.getButton('Edit story').click();
        await app.getField('Story').fill('Now with more miso.');
        await app.getButton('Save').click();

        await app.expectScreen('Dishes/DishDetail');
        await expect(app.screen.getByText('Now with more miso.')).toBeVisible();
    });

    test('deletes it after a confirmation', async ({app}) => {
        await app.getButton('Delete dish').click();
        await app.getButton('Delete').click();

        await app.expectScreen('Vote/Vote');
        const {data} = await user.api.GET('/users/{id}/dishes', {params: {path: {id: user.id}}});
        expect(data?.items).toEqual([]);
    });
});
