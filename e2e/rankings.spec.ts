import {AxeBuilder} from '@axe-core/playwright';
import {DateTime} from 'luxon';

import {PORTLAND_CITY_ID, selectPortland} from './support/cities';
import {expect, test} from './support/fixtures';
import {
    createDecidedPair,
    createDishOfNewChef,
    getStanding,
    selectLeague,
    selectView,
    voteForDish,
} from './support/rankings';

test.describe('Acceptance check 7: Regional eligibility', () => {
    test.beforeEach(async ({server}) => {
        await createDishOfNewChef(server, 'ada_cooks', 'Soup');
        await Promise.all(Array.from({length: 17}, () => server.createUser({cityId: PORTLAND_CITY_ID})));
    });

    test('a region with 19 located members shows its progress and no league', async ({app, server}) => {
        await app.signInAs(await server.createUser({cityId: PORTLAND_CITY_ID}));

        await app.selectTab('Rankings');
        await selectLeague(app, 'Oregon');

        await expect(app.screen.getByText('19 of 20 cooks')).toBeVisible();
        await expect(getStanding(app, 1, 'Soup')).toHaveCount(0);
    });

    test('the regional league appears in Rankings when a 20th member saves that city', async ({app, server}) => {
        await server.createUser({cityId: PORTLAND_CITY_ID});
        await app.signInAs(await server.createUser());
        await app.selectTab('Rankings');
        await selectLeague(app, 'Regional');

        await app.getButton('Choose a city').click();
        await selectPortland(app);

        await expect(app.screen.getByRole('tab', {name: 'Oregon', selected: true})).toBeVisible();
        await expect(getStanding(app, 1, 'Soup')).toBeVisible();
    });
});

test.describe('standings', () => {
    test('show the movement since the snapshot', async ({app, server}) => {
        await createDishOfNewChef(server, 'ada_cooks', 'Soup');
        await createDishOfNewChef(server, 'bo_bakes', 'Stew');
        await server.runJob('take-snapshot');
        const voter = await server.createUser();
        await voteForDish(voter, 'Soup');
        await app.signInAs(voter);

        await app.selectTab('Rankings');

        await expect(app.getButton('Rank 2, Stew by bo_bakes, rating 1484, provisional, down 1')).toBeVisible();
    });

    test("pin the user's best dish", async ({app, server}) => {
        await app.signInAs((await createDecidedPair(server)).bo);

        await app.selectTab('Rankings');

        await expect(app.getButton(/^Your best dish: Rank 2, Stew/)).toBeVisible();
    });

    test('load further pages while scrolling', async ({app, server}) => {
        const {ada} = await createDecidedPair(server);
        await Promise.all(Array.from({length: 8}, (_, index) => server.createDish(ada, {title: `Pie ${index}`})));
        await app.page.route('**/rankings?*', route => route.continue({url: `${route.request().url()}&limit=4`}));
        await app.signInAs(await server.createUser());
        await app.selectTab('Rankings');
        await getStanding(app, 1, 'Soup').hover();

        await expect(async () => {
            await app.page.mouse.wheel(0, 1000);
            await expect(getStanding(app, 10, 'Stew')).toBeVisible({timeout: 500});
        }).toPass();
    });

    test('of a past season can be browsed', async ({app, server}) => {
        const lastQuarter = DateTime.utc().minus({quarters: 1});
        await server.setClock(lastQuarter.toJSDate());
        await createDecidedPair(server);
        await server.setClock(new Date());
        await server.runJob('finalize-seasons');
        await app.signInAs(await server.createUser());
        await app.selectTab('Rankings');
        await selectLeague(app, 'Season');

        await app.getButton(/^Season:/).click();
        await app.overlay.getByText(`Q${lastQuarter.quarter} ${lastQuarter.year}`).click();

        await expect(app.screen.getByText('Final standings')).toBeVisible();
        await expect(getStanding(app, 1, 'Soup')).toBeVisible();
    });

    test('have no accessibility violations', async ({app, server}) => {
        const {ada} = await createDecidedPair(server);
        await Promise.all([server.createDish(ada), server.createDish(ada)]);
        await app.signInAs(ada);
        await app.selectTab('Rankings');
        await expect(getStanding(app, 4, 'Stew')).toBeVisible();

        const {violations} = await new AxeBuilder({page: app.page}).withTags(['wcag2a', 'wcag2aa']).analyze();

        expect(violations).toEqual([]);
    });
});

test("Dish detail shows the dish's league rank and its chart", async ({app, server}) => {
    const {ada} = await createDecidedPair(server);
    await server.runJob('take-snapshot');
    await app.signInAs(ada);
    await app.selectTab('Rankings');

    await getStanding(app, 2, 'Stew').click();

    await expect(app.screen.getByLabel('Worldwide League: rank 2, no change')).toBeVisible();
    await expect(
        app.screen.getByRole('img', {name: /^Rank by week\. \w+ \d+: rank 2, This week: rank 2$/}),
    ).toBeVisible();
});

test.describe('Nearby matchups', () => {
    test.beforeEach(async ({app, server}) => {
        await createDecidedPair(server);
        await app.signInAs(await server.createUser({cityId: PORTLAND_CITY_ID}));
        await app.selectTab('Rankings');
        await selectView(app, 'Nearby matchups');
    });

    test('hide the chefs and the result of an unjudged pair', async ({app}) => {
        await expect(app.getButton(/^Vote to reveal/)).toBeVisible();

        await expect(app.screen.getByText(/ada_cooks|bo_bakes|Winner/)).toHaveCount(0);
    });

    test('reveal the result after a vote', async ({app}) => {
        await app.getButton(/^Vote to reveal/).click();

        await app.getButton('Vote for Stew').click();

        await expect(app.screen.getByText('Soup beat Stew')).toBeVisible();
        await expect(app.getButton('Stew by bo_bakes, your pick')).toBeVisible();
    });
});
