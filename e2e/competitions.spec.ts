import {AxeBuilder} from '@axe-core/playwright';

import {createCompetition, createEntrant, openCompetition} from './support/competitions';
import {expect, test} from './support/fixtures';
import {chooseMedia, fillDishForm, generatePhoto} from './support/posting';
import {getTimeInDays} from './support/time';

const ENTRY_LIMIT_MESSAGE = "You already have a dish in this competition. It's one dish per cook.";

test.describe('Acceptance check 6: Competition entry limit', () => {
    test('explains that a second dish cannot enter', async ({app, server}) => {
        const {id} = await createCompetition(server);
        const user = await createEntrant(server, id, 'Pho');
        await server.createDish(user, {title: 'Borscht'});
        await app.signInAs(user);
        await openCompetition(app);

        await app.getButton('Enter a dish').click();

        await expect(app.screen.getByText(ENTRY_LIMIT_MESSAGE)).toBeVisible();
        await expect(app.screen.getByText('Not eligible')).toBeVisible();
        await expect(app.getButton('Enter Borscht')).toHaveCount(0);
    });

    test('refuses a second dish with the explanation when the first came from another device', async ({
        app,
        server,
    }) => {
        const {id} = await createCompetition(server);
        const user = await server.createUser();
        const firstDish = await server.createDish(user, {title: 'Pho'});
        await server.createDish(user, {title: 'Borscht'});
        await app.signInAs(user);
        await openCompetition(app);
        await app.getButton('Enter a dish').click();
        await app.getButton('Enter Borscht').click();
        await user.api.POST('/competitions/{id}/entries', {params: {path: {id}}, body: {dishId: firstDish.id}});

        await app.getButton('Enter dish').click();

        await expect(app.overlay.getByText(ENTRY_LIMIT_MESSAGE)).toBeVisible();
    });
});

test.describe('Entering', () => {
    test('enters a new dish through its checkbox in Post dish', async ({app, server}) => {
        await createCompetition(server);
        await createCompetition(server, {title: 'Maple Week', scope: 'regional', regionIds: ['US.VT']});
        await app.signInAs(await server.createUser());
        await fillDishForm(app, 'Pho', generatePhoto());

        await app.screen.getByRole('checkbox', {name: 'Enter Soup Week'}).click();
        await expect(app.screen.getByText('Maple Week')).toHaveCount(0);
        await app.getButton('Post').click();

        await expect(app.screen.getByText('#1 of 1 · 0-0')).toBeVisible();
    });

    test('posts the dish and says why when entries closed in the meantime', async ({app, server}) => {
        await createCompetition(server);
        await app.signInAs(await server.createUser());
        await openCompetition(app);
        await app.getButton('Enter a dish').click();
        await app.getButton('Post a new dish').click();
        await chooseMedia(app, generatePhoto());
        await app.getField('Title').fill('Pho');
        await server.setClock(getTimeInDays(5));

        await app.getButton('Post').click();

        await expect(app.screen.getByText('Posted, but not entered in Soup Week')).toBeVisible();
        await expect(app.screen.getByText('Entries for this competition have closed.')).toBeVisible();
    });

    test('says why an earlier dish is not eligible', async ({app, server}) => {
        const user = await server.createUser();
        await server.createDish(user);
        await createCompetition(server, {opensAt: new Date().toISOString()});
        await app.signInAs(user);
        await openCompetition(app);

        await app.getButton('Enter a dish').click();

        await expect(app.screen.getByText('This dish was posted before the competition opened.')).toBeVisible();
    });

    test('withdraws from Dish detail', async ({app, server}) => {
        const {id} = await createCompetition(server);
        await app.signInAs(await createEntrant(server, id, 'Pho'));
        await app.selectTab('Competitions');
        await app.getButton('My entry in Soup Week, #1 of 1 · 0-0').click();
        await app.getButton(/^Pho, #1/).click();

        await app.getButton('Withdraw from Soup Week').click();
        await app.getButton('Withdraw').click();

        await expect(app.overlay.getByText('Entry withdrawn.')).toBeVisible();
        await app.getButton('Back').click();
        await expect(app.screen.getByText('No entries')).toBeVisible();
    });
});

test.describe('Browsing', () => {
    test('sorts the entries', async ({app, server}) => {
        const {id} = await createCompetition(server);
        await createEntrant(server, id, 'Pho');
        await app.signInAs(await createEntrant(server, id, 'Borscht'));
        await openCompetition(app);
        const tiles = app.getButton(/, #\d, /);
        await expect(tiles.first()).toContainText('Pho');

        await app.screen.getByRole('radio', {name: 'Newest'}).click();

        await expect(tiles.first()).toContainText('Borscht');
    });

    test("shows the admin's rules with the standard ones", async ({app, server}) => {
        await createCompetition(server, {rules: 'No stock cubes.'});
        await app.signInAs(await server.createUser());
        await openCompetition(app);

        await app.getButton('Show the rules').click();

        await expect(app.screen.getByText('No stock cubes.')).toBeVisible();
        await expect(app.screen.getByText('Apple and Google are not sponsors')).toBeVisible();
    });

    test('moves an upcoming competition to open when its countdown ends', async ({app, server}) => {
        await createCompetition(server, {opensAt: getTimeInDays(1).toISOString()});
        await app.page.clock.install();
        await app.signInAs(await server.createUser());
        await app.selectTab('Competitions');
        await expect(app.screen.getByText('Opens in 23 hours')).toBeVisible();

        await server.setClock(getTimeInDays(1.5));
        await app.page.clock.fastForward('36:00:00');

        await expect(app.screen.getByText('Entries close in 2 days')).toBeVisible();
    });

    test('judges only the entries after choosing a competition in the Vote filter', async ({app, server}) => {
        const {id} = await createCompetition(server);
        await createEntrant(server, id, 'Pho');
        await server.createDish(await server.createUser(), {title: 'Tacos'});
        await app.signInAs(await server.createUser());
        await expect(app.getButton('Vote for Tacos')).toBeVisible();

        await app.screen.getByRole('radio', {name: 'Competition'}).click();
        await app.overlay.getByRole('button', {name: 'Soup Week'}).click();

        await expect(app.screen.getByText("You've judged everything for now")).toBeVisible();
    });

    test('has no accessibility violations on the detail screen', async ({app, server}) => {
        const {id} = await createCompetition(server);
        await app.signInAs(await createEntrant(server, id, 'Pho'));
        await openCompetition(app);
        await expect(app.getButton(/^Pho, #1/)).toBeVisible();

        const {violations} = await new AxeBuilder({page: app.page})
            .withTags(['wcag2a', 'wcag2aa'])
            .include('[data-testid="visible-screen"]')
            .analyze();

        expect(violations).toEqual([]);
    });
});

test('tells a judge that the competition closed during their vote', async ({app, server}) => {
    const {id} = await createCompetition(server);
    await createEntrant(server, id, 'Pho');
    await createEntrant(server, id, 'Borscht');
    await app.signInAs(await server.createUser());
    await openCompetition(app);
    const matchupResponse = app.page.waitForResponse(
        response => response.url().endsWith(`pool=${id}`) && response.request().method() === 'GET',
    );
    await app.getButton('Judge').click();
    await matchupResponse;
    await server.setClock(getTimeInDays(7));

    await app.getButton('Vote for Pho').click();

    await expect(app.screen.getByText('Voting has ended')).toBeVisible();
});
