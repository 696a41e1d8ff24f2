import {expect, test} from './support/fixtures';
import {openFromProfile} from './support/navigation';
import {fillDishForm, generatePhoto, generateVideo, interruptUpload} from './support/posting';
import type {TestUser} from './support/TestServer';

const PROCESSING_TIMEOUT_MS = 45_000;

const video = generateVideo();
let user: TestUser;
let sentOffsets: number[];

async function waitUntilLive() {
    const listStatuses = async () => {
        const {data} = await user.api.GET('/users/{id}/dishes', {params: {path: {id: user.id}}});
        return data?.items.map(dish => dish.status);
    };
    await expect.poll(listStatuses, {timeout: PROCESSING_TIMEOUT_MS}).toEqual(['live']);
}

function countRepeatedChunks() {
    return sentOffsets.length - new Set(sentOffsets).size;
}

test.describe('Acceptance check 9: Upload recovery', () => {
    test.beforeEach(async ({app, server}) => {
        user = await server.createUser();
        await app.signInAs(user);
        await fillDishForm(app, 'Hand-Pulled Noodles', video);
        sentOffsets = await interruptUpload(app, video);
    });

    test('the upload pauses at about 50%, with Resume disabled while offline', async ({app}) => {
        await expect(app.screen.getByText(/^Upload paused at 5\d%$/)).toBeVisible();
        await expect(app.getButton('Resume')).toBeDisabled();
    });

    test.describe('after Resume', () => {
        test.beforeEach(async ({app}) => {
            await app.setOffline(false);
            await app.getButton('Resume').click();
            await app.expectScreen('Dishes/DishDetail');
        });

        test('the dish goes live without re-picking the media', async ({app}) => {
            await waitUntilLive();

            await expect(app.getButton('Turn sound on')).toBeVisible();
        });

        test('at most one chunk is sent twice', () => {
            expect(countRepeatedChunks()).toBeLessThanOrEqual(1);
        });
    });

    test.describe('after a restart and Resume', () => {
        test.beforeEach(async ({app}) => {
            await app.setOffline(false);
            await app.launch();
            await openFromProfile(app, 'Resume Hand-Pulled Noodles');
            await waitUntilLive();
        });

        test('the live dish replaces the draft', async ({app}) => {
            await expect(app.screen.getByRole('heading', {name: 'Drafts'})).toBeHidden();
        });

        test('at most one chunk is sent twice', () => {
            expect(countRepeatedChunks()).toBeLessThanOrEqual(1);
        });
    });
});

test('disables Resume while a replacement photo is being converted', async ({app, server}) => {
    const photo = generatePhoto();
    await app.signInAs(await server.createUser());
    await fillDishForm(app, 'Laksa', photo);
    await app.page.route('**/media/uploads', route => route.abort());
    await app.getButton('Post').click();
    await expect(app.getButton('Resume')).toBeEnabled();
    await app.page.evaluate(() => {
        window.previewControls!.platform.imageResizer.convertToJpeg = () => new Promise(() => undefined);
    });

    await app.getButton('Change photo').click();
    await app.pickFile(app.getButton('Choose from library'), photo);

    await expect(app.getButton('Resume')).toBeDisabled();
});

test.describe('when the response to Post is lost', () => {
    test.beforeEach(async ({app, server}) => {
        await app.signInAs(await server.createUser());
        await fillDishForm(app, 'Laksa', generatePhoto());
        await app.page.route('**/dishes', async route => {
            await route.fetch();
            await app.setOffline(true);
            await route.abort();
        });
        await app.getButton('Post').click();
        await expect(app.screen.getByText('Upload paused at 100%')).toBeVisible();
    });

    test('the form accepts no edit, which the posted dish would lack', async ({app}) => {
        await expect(app.getField('Title')).toBeHidden();
        await expect(app.getButton('Change photo')).toBeHidden();
    });

    test('the dish opens on reconnection', async ({app}) => {
        await app.setOffline(false);

        await expect(app.screen.getByRole('heading', {name: 'Laksa'})).toBeVisible();
    });
});
