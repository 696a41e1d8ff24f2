import {test} from '../support/screenshots';

test.beforeEach(async ({app, server}) => {
    await app.signInAs(await server.createUser());
    await app.getButton('Post dish').click();
    await app.getButton('Add a photo or video').click();
});

test('camera', async ({app, screenshots}) => {
    await screenshots.captureScreen('media-source');

    await app.getButton('Take a photo or video').click();
    await screenshots.captureScreen('camera-photo');

    await app.getButton('Take photo').click();
    await screenshots.captureScreen('camera-review');

    await app.getButton('Retake').click();
    await app.denyPermissions('microphone');
    await app.screen.getByRole('tab', {name: 'Video'}).click();
    await screenshots.captureScreen('camera-video-without-microphone');

    await app.getButton('Start recording').click();
    await screenshots.captureScreen('camera-recording');

    await app.getButton('Stop recording').click();
    await app.getButton('Play video').waitFor();
    await screenshots.captureScreen('camera-video-review');
});

test('camera permission', async ({app, screenshots}) => {
    await app.denyPermissions('camera');
    await app.getButton('Take a photo or video').click();
    await app.getButton('Open Settings').waitFor();
    await screenshots.captureScreen('camera-permission');
});
