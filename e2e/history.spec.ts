import {createPair} from './support/feedback';
import {expect, test} from './support/fixtures';
import {openFromProfile} from './support/navigation';
import {voteForDish} from './support/rankings';

test.describe('Judging history', () => {
    test('shows a vote with both chefs revealed', async ({app, server}) => {
        await app.signInAs((await createPair(server)).voter);
        await app.getButton('Vote for Lasagna').click();
        await expect(app.screen.getByText('Lids off!')).toBeVisible();

        await openFromProfile(app, 'Judging history');

        await expect(app.getButton('Lasagna by nonna, your pick')).toBeVisible();
        await expect(app.getButton('Shakshuka by saffron')).toBeVisible();
    });

    test('leads from its empty state to Vote', async ({app, server}) => {
        await app.signInAs(await server.createUser());
        await openFromProfile(app, 'Judging history');

        await app.getButton('Start judging').click();

        await app.expectScreen('Vote/Vote');
    });

    test('loads with Retry after an error', async ({app, server}) => {
        await app.signInAs(await server.createUser());
        await app.page.route('**/me/votes', route => route.abort());
        await openFromProfile(app, 'Judging history');
        await expect(app.screen.getByText("That didn't load")).toBeVisible();
        await app.page.unroute('**/me/votes');

        await app.getButton('Retry').click();

        await expect(app.screen.getByText('No votes yet')).toBeVisible();
    });
});

test.describe('Duels', () => {
    test('shows the owner the opponent, result and rating change, but not the voter', async ({app, server}) => {
        const {owner, voter} = await createPair(server);
        await voteForDish(voter, 'Lasagna');
        await app.signInAs(owner);

        await openFromProfile(app, /^Shakshuka/);

        await expect(app.getButton(/^Lost against Lasagna by nonna, rating −16/)).toBeVisible();
        await expect(app.screen).not.toContainText(voter.displayName);
    });

    test('lists every duel under See all', async ({app, server}) => {
        const {owner} = await createPair(server);
        for (const title of ['Shakshuka', 'Shakshuka', 'Lasagna', 'Shakshuka']) {
            await voteForDish(await server.createUser(), title);
        }
        await app.signInAs(owner);
        await openFromProfile(app, /^Shakshuka/);

        await app.getButton('See all duels').click();

        await expect(app.getButton(/ against Lasagna/)).toHaveText([/Won/, /Lost/, /Won/, /Won/]);
    });

    test("is absent from another member's dish", async ({app, server}) => {
        const {voter} = await createPair(server);
        await voteForDish(voter, 'Shakshuka');
        await app.signInAs(voter);
        await openFromProfile(app, 'Judging history');

        await app.getButton(/^Shakshuka by/).click();

        await expect(app.screen.getByRole('heading', {name: 'Compliments'})).toBeVisible();
        await expect(app.screen.getByRole('heading', {name: 'Duels'})).toHaveCount(0);
    });
});
