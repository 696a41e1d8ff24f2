import {expect, test} from './support/fixtures';
import type {TestApp} from './support/TestApp';

async function openCamera(app: TestApp) {
    await app.getButton('Add a photo or video').click();
    await app.getButton('Take a photo or video').click();
}

async function startRecording(app: TestApp) {
    await app.screen.getByRole('tab', {name: 'Video'}).click();
    await app.getButton('Start recording').click();
}

async function expectRemainingTime(app: TestApp, time: RegExp) {
    await expect(app.screen.getByRole('timer')).toHaveText(time);
}

async function postDish(app: TestApp) {
    await app.getField('Title').fill('Tomato Soup');
    await app.getButton('Post').click();
    await app.expectScreen('Dishes/DishDetail');
}

test.beforeEach(async ({app, server}) => {
    await app.page.clock.install();
    await app.signInAs(await server.createUser());
    await app.getButton('Post dish').click();
    await openCamera(app);
});

test('posts a photo from the camera', async ({app}) => {
    await app.getButton('Take photo').click();
    await app.getButton('Use photo').click();
    await postDish(app);

    await expect(app.screen.getByRole('heading', {name: 'Tomato Soup'})).toBeVisible();
});

test('disables Post while the photo is being converted', async ({app}) => {
    await app.getButton('Take photo').click();
    await app.getButton('Use photo').waitFor();
    await app.page.evaluate(() => {
        window.previewControls!.platform.imageResizer.convertToJpeg = () => new Promise(() => undefined);
    });

    await app.getButton('Use photo').click();

    await expect(app.getButton('Post')).toBeDisabled();
});

test('enables Post again when the camera is closed', async ({app}) => {
    await app.expectScreen('Dishes/Camera');

    await app.getButton('Close').click();

    await expect(app.getButton('Post')).toBeEnabled();
});

test('posts a video recorded without microphone access', async ({app}) => {
    await app.denyPermissions('microphone');
    await startRecording(app);
    await expectRemainingTime(app, /0:2\d/);
    await app.getButton('Stop recording').click();
    await app.getButton('Use video').click();
    await postDish(app);

    await expect(app.getButton('Pause video')).toBeVisible();
});

test('says that a video has no sound without microphone access', async ({app}) => {
    await app.denyPermissions('microphone');

    await app.screen.getByRole('tab', {name: 'Video'}).click();

    await expect(app.screen.getByText('your video will have no sound')).toBeVisible();
});

test('counts down while recording', async ({app}) => {
    await startRecording(app);

    await app.page.clock.fastForward(10_000);

    await expectRemainingTime(app, /0:(20|1\d)/);
});

test('stops recording at 30 seconds', async ({app}) => {
    await startRecording(app);

    await app.page.clock.fastForward(30_000);

    await expect(app.getButton('Use video')).toBeVisible();
});

test('waits for Play in the review with Reduce Motion', async ({app}) => {
    await app.page.emulateMedia({reducedMotion: 'reduce'});
    await startRecording(app);
    await expectRemainingTime(app, /0:2\d/);

    await app.getButton('Stop recording').click();

    await expect(app.getButton('Play video')).toBeVisible();
    await expect(app.screen.locator('video')).toHaveJSProperty('paused', true);
});

test('keeps the flash setting after Retake', async ({app}) => {
    await app.getButton('Turn flash on').click();
    await app.getButton('Take photo').click();

    await app.getButton('Retake').click();

    await expect(app.getButton('Turn flash off')).toBeEnabled();
});

test('disables the flash for a camera that has none', async ({app}) => {
    await app.getButton('Use front camera').click();

    await expect(app.getButton('Turn flash on')).toBeDisabled();
});

test('asks before discarding a capture', async ({app}) => {
    await app.getButton('Take photo').click();
    await app.getButton('Use photo').waitFor();

    await app.getButton('Close').click();

    await expect(app.overlay.getByText("This photo won't be saved.")).toBeVisible();
});

test('opens again after it was closed without a capture', async ({app}) => {
    await app.expectScreen('Dishes/Camera');
    await app.getButton('Close').click();

    await openCamera(app);

    await expect(app.getButton('Take photo')).toBeEnabled();
});
