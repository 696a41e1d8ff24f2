import {execFileSync} from 'node:child_process';

import type {PermissionName, PermissionStatus} from '../src/platform/Permissions';
import {expect, test} from './support/fixtures';
import {generatePhoto} from './support/posting';
import type {TestApp} from './support/TestApp';

const photo = generatePhoto();

function writeVideo(durationSeconds: number): string {
    const path = test.info().outputPath('dish.webm');
    execFileSync('ffmpeg', [...`-v error -f lavfi -i color=size=64x64:rate=1 -t ${durationSeconds}`.split(' '), path]);
    return path;
}

async function setPermission(app: TestApp, name: PermissionName, status: PermissionStatus) {
    await app.page.evaluate(
        permission => window.previewControls!.platform.permissions.setStatus(permission.name, permission.status),
        {name, status},
    );
}

test.beforeEach(async ({app, server}) => {
    await app.signInAs(await server.createUser());
    await app.getButton('Post dish').click();
    await app.getButton('Add a photo or video').click();
});

for (const status of ['denied', 'blocked'] as const) {
    test(`explains ${status} camera access`, async ({app}) => {
        await setPermission(app, 'camera', status);

        await app.getButton('Take a photo or video').click();

        await expect(app.overlay.getByText('Camera access is off')).toBeVisible();
    });

    test(`explains ${status} photo access`, async ({app}) => {
        await setPermission(app, 'photoLibrary', status);

        await app.getButton('Choose from library').click();

        await expect(app.overlay.getByText('Photo access is off')).toBeVisible();
    });
}

for (const status of ['denied', 'blocked', 'limited'] as const) {
    test(`links to the system settings when photo access is ${status}`, async ({app}) => {
        await setPermission(app, 'photoLibrary', status);
        await app.getButton('Choose from library').click();

        await app.getButton('Open Settings').click();

        await expect
            .poll(() => app.page.evaluate(() => window.previewControls!.platform.permissions.openSettingsCount))
            .toBe(1);
    });
}

test('continues to the library with limited photo access', async ({app}) => {
    await setPermission(app, 'photoLibrary', 'limited');
    await app.getButton('Choose from library').click();

    await app.pickFile(app.getButton('Continue'), photo);

    await expect(app.getButton('Change photo')).toBeVisible();
});

test('resizes a photo to 1600 px on the long edge', async ({app}) => {
    await app.pickFile(app.getButton('Choose from library'), photo);

    await expect(app.screen.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 1600);
});

test('accepts a video of 30 seconds', async ({app}) => {
    await app.pickFile(app.getButton('Choose from library'), writeVideo(30));

    await expect(app.getButton('Change video')).toBeVisible();
});

test('refuses a video of 31 seconds', async ({app}) => {
    await app.pickFile(app.getButton('Choose from library'), writeVideo(31));

    await expect(app.overlay.getByText('Videos must be 30 seconds or shorter')).toBeVisible();
});

test('offers another choice after a corrupt photo', async ({app}) => {
    await app.pickFile(app.getButton('Choose from library'), {...photo, buffer: Buffer.from('not a JPEG')});

    await app.pickFile(app.getButton('Choose another'), photo);

    await expect(app.getButton('Change photo')).toBeVisible();
});
