import {unwrapData} from '../src/services/api/apiClient';
import {expect, test} from './support/fixtures';
import type {TestApp} from './support/TestApp';
import type {TestUser} from './support/TestServer';

async function selectTromso(app: TestApp) {
    await app.screen.getByLabel('Search for a city').fill('Tromso');
    await app.screen.getByRole('button', {name: /^Tromsø, .*Norway$/}).click();
}

test.describe('City picker', () => {
    let user: TestUser;

    test.beforeEach(async ({app, server}) => {
        user = await server.createUser();
        await app.signInAs(user);
        await app.screen.getByText('My region').click();
        await app.getButton('Choose a city').click();
    });

    test('saves the chosen city', async ({app, page}) => {
        await selectTromso(app);

        await expect(page.getByText('Location set to Tromsø')).toBeVisible();
        expect(await unwrapData(user.api.GET('/me'))).toMatchObject({cityName: 'Tromsø'});
    });

    test('saves the same city on Retry after a failed request', async ({app, page}) => {
        await page.route('**/me', route => (route.request().method() === 'PATCH' ? route.abort() : route.continue()));
        await selectTromso(app);
        await expect(page.getByText("Couldn't save your location")).toBeVisible();
        await page.unrouteAll();

        await app.getButton('Retry').click();

        await expect(page.getByText('Location set to Tromsø')).toBeVisible();
    });

    test('says so when no city matches', async ({app}) => {
        await app.screen.getByLabel('Search for a city').fill('qqqq');

        await expect(app.screen.getByText('No city found')).toBeVisible();
    });
});
