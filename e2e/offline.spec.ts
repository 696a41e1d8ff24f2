import {PORTLAND_CITY_ID} from './support/cities';
import {expect, test} from './support/fixtures';
import {createDecidedPair, getStanding, selectView, voteForDish} from './support/rankings';
import type {TestApp} from './support/TestApp';

function getBanner(app: TestApp) {
    return app.screen.getByRole('status').filter({hasText: 'Offline'});
}

test.beforeEach(async ({app, server}) => {
    await createDecidedPair(server);
    await app.signInAs(await server.createUser({cityId: PORTLAND_CITY_ID}));
    await expect(app.getButton('Vote for Soup')).toBeEnabled();
    await app.selectTab('Rankings');
    await expect(getStanding(app, 1, 'Soup')).toBeVisible();
});

test.describe('Acceptance check 12: Offline banner', () => {
    test('reopened Rankings shows the cached standings with the banner', async ({app}) => {
        await app.selectTab('Vote');

        await app.setOffline(true);
        await app.selectTab('Rankings');

        await expect(getBanner(app)).toContainText('standings from');
        await expect(getStanding(app, 1, 'Soup')).toBeVisible();
    });

    test('the vote buttons are disabled', async ({app}) => {
        await app.setOffline(true);

        await app.selectTab('Vote');

        await expect(app.getButton('Vote for Soup')).toBeDisabled();
        await expect(app.getButton('Vote for Stew')).toBeDisabled();
        await expect(app.getButton('Skip')).toBeDisabled();
    });

    test('the cached standings show with the banner after a restart while offline', async ({app}) => {
        await app.waitUntilStored('ownStanding');
        await app.setOffline(true);

        await app.launch();
        await app.selectTab('Rankings');

        await expect(getBanner(app)).toContainText('standings from');
        await expect(getStanding(app, 1, 'Soup')).toBeVisible();
    });

    test('no vote can be cast after a restart while offline', async ({app}) => {
        await selectView(app, 'Nearby matchups');
        await app.waitUntilStored('decidedAt');
        await app.setOffline(true);

        await app.launch();

        await expect(getBanner(app)).toContainText('voting is paused');
        await expect(app.getButton(/^Vote for/)).toHaveCount(0);
        await app.selectTab('Rankings');
        await selectView(app, 'Nearby matchups');
        await expect(app.getButton(/^Vote to reveal/)).toBeDisabled();
    });
});

test('a visited profile is readable after a restart while offline', async ({app}) => {
    await selectView(app, 'Chefs');
    await getStanding(app, 1, 'ada_cooks').click();
    await app.waitUntilStored('followerCount');
    await app.waitUntilStored('"dishes"]');
    await app.setOffline(true);

    await app.launch();
    await app.selectTab('Rankings');
    await selectView(app, 'Chefs');
    await getStanding(app, 1, 'ada_cooks').click();

    await expect(app.screen.getByLabel('Chef rating: 1516')).toBeVisible();
    await expect(app.getButton(/^Soup, 1516/)).toBeVisible();
    await expect(app.getButton('Follow ada_cooks')).toBeDisabled();
});

test('standings refresh on reconnection', async ({app, server}) => {
    await app.setOffline(true);
    await expect(getBanner(app)).toBeVisible();
    await voteForDish(await server.createUser(), 'Stew');

    await app.setOffline(false);

    await expect(getStanding(app, 1, 'Stew')).toBeVisible();
    await expect(getBanner(app)).toHaveCount(0);
});
