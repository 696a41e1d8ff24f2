import {expect, test} from './support/fixtures';
import {openFromProfile} from './support/navigation';
import {createDecidedPair, getStanding, selectView} from './support/rankings';

test.describe('a public profile', () => {
    test.beforeEach(async ({app, server}) => {
        await app.signInAs((await createDecidedPair(server)).bo);
        await app.selectTab('Rankings');
        await selectView(app, 'Chefs');
        await getStanding(app, 1, 'ada_cooks').click();
    });

    test('shows the region, chef rating, rank and dishes', async ({app}) => {
        await expect(app.screen.getByText('Oregon, United States')).toBeVisible();
        await expect(app.screen.getByLabel('Chef rating: 1516')).toBeVisible();
        await expect(app.screen.getByLabel('Worldwide: #1')).toBeVisible();
        await expect(app.getButton('Soup, 1516, 1-0 · 100%')).toBeVisible();
    });

    test('lists a new follower', async ({app}) => {
        await app.getButton('Follow ada_cooks').click();

        await app.getButton('1 follower').click();

        await expect(app.getButton('bo_bakes')).toBeVisible();
    });

    test("shares the follow with the chef's dish", async ({app}) => {
        await app.getButton('Follow ada_cooks').click();

        await app.getButton(/^Soup,/).click();

        await app.expectScreen('Dishes/DishDetail');
        await expect(app.getButton('Following ada_cooks')).toBeVisible();
    });

    test('reverts a follow that fails, and says why', async ({app}) => {
        await app.page.route('**/users/*/follow', route => route.abort());

        await app.getButton('Follow ada_cooks').click();

        await expect(app.overlay.getByText(/connection/i)).toBeVisible();
        await expect(app.getButton('Follow ada_cooks')).toBeVisible();
    });
});

test('the Profile tab shows a user without dishes as unranked', async ({app, server}) => {
    await app.signInAs(await server.createUser());

    await app.selectTab('Profile');

    await expect(app.screen.getByText('Unranked')).toBeVisible();
});

test("a member's empty Following list leads to the rankings", async ({app, server}) => {
    await app.signInAs(await server.createUser());
    await openFromProfile(app, '0 following');

    await app.getButton('See the rankings').click();

    await app.expectScreen('Rankings/Rankings');
});
