import sharp from 'sharp';

import {unwrapData} from '../src/services/api/apiClient';
import {PORTLAND_CITY_ID, selectPortland} from './support/cities';
import {expect, test} from './support/fixtures';
import {openFromProfile} from './support/navigation';
import type {TestApp} from './support/TestApp';
import type {TestUser} from './support/TestServer';

async function completeSetup(app: TestApp) {
    await app.getButton('Start judging').click();
    await expect(app.screen.getByRole('tablist', {name: 'Main'})).toBeVisible();
}

async function selectAvatar(app: TestApp) {
    const image = sharp({create: {width: 600, height: 400, channels: 3, background: 'teal'}});
    const file = {name: 'avatar.png', mimeType: 'image/png', buffer: await image.png().toBuffer()};
    await app.getButton('Add a photo').click();
    await app.pickFile(app.getButton('Choose from library'), file);
    await expect(app.getButton('Change photo')).toBeVisible();
}

async function getAvatarUrl(user: TestUser) {
    return (await unwrapData(user.api.GET('/me'))).avatarUrl;
}

test.describe('Profile setup', () => {
    let user: TestUser;

    test.beforeEach(async ({app, server}) => {
        user = await server.createUser({displayName: null});
        await app.signInAs(user);
    });

    test('saves the name, bio and city', async ({app}) => {
        await app.getField('Display name').fill('  Zoë Bakes ');
        await app.getField('Bio').fill('Sourdough, mostly.');
        await app.getButton('Choose your city').click();
        await selectPortland(app);

        await completeSetup(app);

        expect(await unwrapData(user.api.GET('/me'))).toMatchObject({
            displayName: 'Zoë Bakes',
            bio: 'Sourdough, mostly.',
            region: {name: 'Oregon'},
        });
    });

    test('needs only a name', async ({app}) => {
        await app.getField('Display name').fill('ada');

        await completeSetup(app);

        expect(await unwrapData(user.api.GET('/me'))).toMatchObject({displayName: 'ada', cityId: null});
    });

    test('uploads the avatar', async ({app, request}) => {
        await selectAvatar(app);
        await app.getField('Display name').fill('ada');

        await completeSetup(app);

        await expect(await request.get(String(await getAvatarUrl(user)))).toBeOK();
    });

    test('keeps the avatar when the first name is refused', async ({app, server}) => {
        await server.createUser({displayName: 'socarrat'});
        await selectAvatar(app);
        await app.getField('Display name').fill('socarrat');
        await app.getButton('Start judging').click();
        await expect(app.screen.getByText('That name is taken')).toBeVisible();

        await app.getField('Display name').fill('ada');
        await completeSetup(app);

        expect(await getAvatarUrl(user)).not.toBeNull();
    });

    test('explains a name that is too short', async ({app}) => {
        await app.getField('Display name').fill('ab');

        await app.getButton('Start judging').click();

        await expect(app.screen.getByText('Use at least 3 characters.')).toBeVisible();
    });

    test('explains a taken name and keeps the input', async ({app, server}) => {
        await server.createUser({displayName: 'socarrat'});
        await app.getField('Display name').fill('Socarrat');
        await app.getField('Bio').fill('Rice and fire.');

        await app.getButton('Start judging').click();

        await expect(app.screen.getByText('That name is taken')).toBeVisible();
        await expect(app.getField('Bio')).toHaveValue('Rice and fire.');
    });
});

test.describe('Edit profile', () => {
    let user: TestUser;

    test.beforeEach(async ({app, server}) => {
        user = await server.createUser({displayName: 'ada_cooks', cityId: PORTLAND_CITY_ID});
        await app.signInAs(user);
        await openFromProfile(app, 'Edit profile');
    });

    test('shows the new name on the profile', async ({app}) => {
        await app.getField('Display name').fill('ada_bakes');

        await app.getButton('Save').click();

        await expect(app.screen.getByRole('heading', {name: 'ada_bakes'})).toBeVisible();
    });

    test('removes the location', async ({app}) => {
        await app.getButton('Remove location').click();

        await app.getButton('Save').click();

        await app.expectScreen('Profile/Profile');
        expect(await unwrapData(user.api.GET('/me'))).toMatchObject({cityId: null, region: null});
    });

    test('removes the avatar', async ({app}) => {
        await selectAvatar(app);
        await app.getButton('Save').click();
        await app.getButton('Edit profile').click();

        await app.getButton('Remove photo').click();
        await app.getButton('Save').click();

        await app.expectScreen('Profile/Profile');
        expect(await getAvatarUrl(user)).toBeNull();
    });

    test('closes without a question when nothing changed', async ({app}) => {
        await app.getButton('Close').click();

        await app.expectScreen('Profile/Profile');
    });

    test('keeps the input when the user declines to discard it', async ({app}) => {
        await app.getField('Bio').fill('Mostly soup.');

        await app.getButton('Close').click();
        await app.getButton('Keep editing').click();

        await expect(app.getField('Bio')).toHaveValue('Mostly soup.');
    });

    test('closes when the user discards the input', async ({app}) => {
        await app.getField('Bio').fill('Mostly soup.');

        await app.getButton('Close').click();
        await app.getButton('Discard').click();

        await app.expectScreen('Profile/Profile');
    });
});
