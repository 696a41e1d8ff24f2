import {createPair} from './support/feedback';
import {expect, test} from './support/fixtures';
import {openFromProfile} from './support/navigation';
import {voteForDish} from './support/rankings';

let pair: Awaited<ReturnType<typeof createPair>>;

test.beforeEach(async ({app, server}) => {
    pair = await createPair(server);
    await voteForDish(pair.voter, 'Shakshuka');
    await app.signInAs(pair.voter);
    await openFromProfile(app, 'Judging history');
});

test('shows the owner the total of a compliment given from the history', async ({app, secondApp}) => {
    await app.getButton('Give a compliment to Shakshuka').click();
    await app.getButton('Bold idea').click();
    await expect(app.getButton('Your compliment for Shakshuka: Bold idea')).toBeVisible();

    await secondApp.signInAs(pair.owner);
    await openFromProfile(secondApp, /^Shakshuka/);

    await expect(secondApp.screen.getByRole('group', {name: 'Bold idea: 1'})).toBeVisible();
    await expect(secondApp.screen).not.toContainText(pair.voter.displayName);
});

test('moves the one compliment on Dish detail', async ({app}) => {
    await app.getButton(/^Shakshuka by/).click();
    await app.screen.getByRole('checkbox', {name: 'Great story: 0'}).click();

    await app.screen.getByRole('checkbox', {name: "I'd cook this: 0"}).click();

    await expect(app.screen.getByRole('checkbox', {name: "I'd cook this: 1"})).toBeChecked();
    await expect(app.screen.getByRole('checkbox', {name: 'Great story: 0'})).not.toBeChecked();
});

test('takes a compliment back', async ({app}) => {
    await app.getButton('Give a compliment to Shakshuka').click();
    await app.getButton('Bold idea').click();

    await app.getButton(/^Your compliment/).click();
    await app.getButton('Take it back').click();

    await expect(app.getButton('Give a compliment to Shakshuka')).toBeEnabled();
});

test('offers no compliment for the dish that was not picked', async ({app}) => {
    await app.getButton(/^Lasagna by/).click();

    await expect(app.screen.getByText('None yet. Pick this dish in a duel to give the first.')).toBeVisible();
    await expect(app.screen.getByRole('checkbox')).toHaveCount(0);
});

test('reports a failed compliment and restores the total', async ({app}) => {
    await app.getButton(/^Shakshuka by/).click();
    await app.page.route('**/reaction', route => route.abort());

    await app.screen.getByRole('checkbox', {name: 'Bold idea: 0'}).click();

    await expect(app.overlay).toContainText("We couldn't reach Cloche");
    await expect(app.screen.getByRole('checkbox', {name: 'Bold idea: 0'})).not.toBeChecked();
});

test('is disabled offline', async ({app}) => {
    await expect(app.getButton(/^Give a compliment/)).toBeEnabled();

    await app.setOffline(true);

    await expect(app.getButton(/^Give a compliment/)).toBeDisabled();
});
