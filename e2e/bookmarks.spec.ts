import {createPair, getRecipeItems} from './support/feedback';
import {expect, test} from './support/fixtures';
import {openFromProfile} from './support/navigation';
import {voteForDish} from './support/rankings';

const SAVE_LABEL = 'Save Shakshuka to Want to cook';
const REMOVE_LABEL = 'Remove Shakshuka from Want to cook';

test('takes the position of the corner button once the pair is revealed', async ({app, server}) => {
    await app.signInAs((await createPair(server)).voter);
    const cornerButtonBox = await app.getButton('View Shakshuka in full screen').boundingBox();
    await expect(app.getButton(/Want to cook$/)).toHaveCount(0);

    await app.getButton('Vote for Shakshuka').click();
    // Holding the card pauses the reveal.
    await app.page.mouse.down();

    expect(await app.getButton(SAVE_LABEL).boundingBox()).toEqual(cornerButtonBox);
});

test('saves a dish from the reveal, which still ends by itself', async ({app, server}) => {
    await app.signInAs((await createPair(server)).voter);
    await app.getButton('Vote for Lasagna').click();
    // Holding the card pauses the reveal until the button is there.
    await app.page.mouse.down();
    await app.getButton(SAVE_LABEL).waitFor();
    await app.page.mouse.up();

    await app.getButton(SAVE_LABEL).click();

    await expect(app.screen.getByText("You've judged everything for now")).toBeVisible();
    await openFromProfile(app, 'Want to cook');
    await expect(app.getButton('Shakshuka, Recipe, saffron')).toBeVisible();
});

test.describe('on Dish detail', () => {
    test.beforeEach(async ({app, server}) => {
        const {voter} = await createPair(server);
        await voteForDish(voter, 'Shakshuka');
        await app.signInAs(voter);
        await openFromProfile(app, 'Judging history');
        await app.getButton(/^Shakshuka by/).click();
    });

    test('saves the dish and says where it went', async ({app}) => {
        await app.getButton(SAVE_LABEL).click();

        await expect(app.overlay).toHaveText('Saved to Want to cook, in Profile.');
        await expect(app.getButton(REMOVE_LABEL)).toBeVisible();
    });

    test('reports a failed save and shows the dish as unsaved', async ({app}) => {
        await app.page.route('**/bookmark', route => route.abort());

        await app.getButton(SAVE_LABEL).click();

        await expect(app.overlay).toContainText("We couldn't reach Cloche");
        await expect(app.getButton(SAVE_LABEL)).toBeVisible();
    });

    test('is disabled offline', async ({app}) => {
        await expect(app.getButton(SAVE_LABEL)).toBeEnabled();

        await app.setOffline(true);

        await expect(app.getButton(SAVE_LABEL)).toBeDisabled();
    });
});

test.describe('with a dish that was saved on another device', () => {
    let pair: Awaited<ReturnType<typeof createPair>>;

    test.beforeEach(async ({app, server}) => {
        pair = await createPair(server);
        await pair.voter.api.PUT('/dishes/{id}/bookmark', {params: pair.params});
        await app.signInAs(pair.voter);
        await app.waitUntilStored('Simmer the tomatoes.');
    });

    test('opens its recipe after an offline restart without the query cache', async ({app}) => {
        await app.discardQueryCacheOnLaunch();
        await app.setOffline(true);
        await app.launch();

        await openFromProfile(app, 'Want to cook');
        await app.getButton(/^Shakshuka,/).click();

        await expect(getRecipeItems(app, 'Ingredients')).toHaveText(['•4 eggs', '•6 tomatoes']);
    });

    test('empties the list when the bookmark is removed', async ({app}) => {
        await openFromProfile(app, 'Want to cook');
        await app.getButton(/^Shakshuka,/).click();

        await app.getButton(REMOVE_LABEL).click();
        await app.getButton('Back').click();

        await expect(app.screen.getByText('Nothing saved yet')).toBeVisible();
    });

    test('drops it from the device once its owner has deleted it', async ({app}) => {
        await pair.owner.api.DELETE('/dishes/{id}', {params: pair.params});

        await openFromProfile(app, 'Want to cook');

        await expect(app.screen.getByText('Nothing saved yet')).toBeVisible();
        await expect.poll(async () => (await app.getStoredKeys()).join()).not.toContain(pair.params.path.id);
    });
});
