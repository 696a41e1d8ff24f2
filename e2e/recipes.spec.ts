import {createPair, getRecipeItems} from './support/feedback';
import {expect, test} from './support/fixtures';
import {openFromProfile} from './support/navigation';
import {fillDishForm, generatePhoto} from './support/posting';

test.describe('in Post dish', () => {
    test.beforeEach(async ({app, server}) => {
        await app.signInAs(await server.createUser());
        await fillDishForm(app, 'Omelet', generatePhoto());
    });

    test('is collapsed at first', async ({app}) => {
        await expect(app.getButton(/^Add a recipe/)).toHaveAttribute('aria-expanded', 'false');
        await expect(app.getField('Ingredients')).toHaveCount(0);
    });

    test('turns pasted text into clean lists on Dish detail', async ({app}) => {
        await app.getButton(/^Add a recipe/).click();
        await app.getField('Ingredients').fill('Ingredients:\n- 3 eggs\n\n* 1.5 tbsp butter\n');
        await app.getField('Method').fill('Step 1: Whisk.\n\n\n2) Fold.');

        await app.getButton('Post').click();

        await expect(getRecipeItems(app, 'Ingredients')).toHaveText(['•3 eggs', '•1.5 tbsp butter']);
        await expect(getRecipeItems(app, 'Method')).toHaveText(['1Whisk.', '2Fold.']);
    });

    test('stays in the draft across a restart', async ({app}) => {
        await app.getButton(/^Add a recipe/).click();
        await app.getField('Method').fill('Whisk gently.');
        await app.waitUntilStored('Whisk gently.');

        await app.launch();
        await openFromProfile(app, /Omelet/);

        await expect(app.getField('Method')).toHaveValue('Whisk gently.');
    });

    test('explains a recipe that is too long, also while collapsed', async ({app}) => {
        await app.getButton(/^Add a recipe/).click();
        await app.getField('Ingredients').fill('a'.repeat(2001));
        await app.getButton(/^Your recipe/).click();

        await app.getButton('Post').click();

        await expect(app.screen.getByRole('alert')).toHaveText('The recipe is too long. Shorten it to post.');
    });
});

test.describe('in the editor', () => {
    test.beforeEach(async ({app, server}) => {
        await app.signInAs((await createPair(server)).owner);
        await openFromProfile(app, /^Shakshuka/);
        await app.getButton('Edit recipe').click();
    });

    test('replaces one list and keeps the other', async ({app}) => {
        await app.getField('Ingredients').fill('• 5 eggs');

        await app.getButton('Save').click();

        await expect(getRecipeItems(app, 'Ingredients')).toHaveText(['•5 eggs']);
        await expect(getRecipeItems(app, 'Method')).toHaveCount(2);
    });

    test('is removed by clearing both fields', async ({app}) => {
        await app.getField('Ingredients').clear();
        await app.getField('Method').clear();

        await app.getButton('Save').click();

        await expect(app.getButton('Add a recipe')).toBeVisible();
    });

    test('keeps the text when saving fails', async ({app}) => {
        await app.page.route('**/dishes/*', route => route.abort());
        await app.getField('Ingredients').fill('5 eggs');

        await app.getButton('Save').click();

        await expect(app.screen.getByRole('alert')).toContainText("We couldn't reach Cloche");
        await expect(app.getField('Ingredients')).toHaveValue('5 eggs');
    });
});
