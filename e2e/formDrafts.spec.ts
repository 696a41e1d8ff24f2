import {openCompetitionEditor} from './support/competitions';
import {createPair} from './support/feedback';
import {expect, test} from './support/fixtures';
import {confirmDialog, openFromProfile} from './support/navigation';
import type {TestApp} from './support/TestApp';
import type {TestUser} from './support/TestServer';

async function openRecipeEditor(app: TestApp) {
    await openFromProfile(app, /^Shakshuka/);
    await app.getButton('Edit recipe').click();
}

test.describe('an edited recipe', () => {
    let owner: TestUser;

    test.beforeEach(async ({app, server}) => {
        ({owner} = await createPair(server));
        await app.signInAs(owner);
        await openRecipeEditor(app);
        await app.getField('Method').fill('Simmer for an hour.');
        await app.waitUntilStored('Simmer for an hour.');
    });

    test('returns after a restart', async ({app}) => {
        await app.launch();
        await openRecipeEditor(app);

        await expect(app.getField('Method')).toHaveValue('Simmer for an hour.');
    });

    test('returns after the session has ended', async ({app, server}) => {
        await owner.api.DELETE('/auth/sessions/current');
        await app.expectScreen('Auth/SignIn');

        await app.signInAs(await server.createSession(owner.email));
        await openRecipeEditor(app);

        await expect(app.getField('Method')).toHaveValue('Simmer for an hour.');
    });

    test('does not return after Discard', async ({app}) => {
        await app.getButton('Close').click();
        await confirmDialog(app, /Discard changes/, 'Discard');
        await app.expectScreen('Dishes/DishDetail');

        await app.launch();
        await openRecipeEditor(app);

        await expect(app.getField('Method')).not.toHaveValue('Simmer for an hour.');
    });
});

test('a restored profile form keeps a field that changed on another phone', async ({app, server}) => {
    const user = await server.createUser({displayName: 'ada_cooks'});
    await app.signInAs(user);
    await openFromProfile(app, 'Edit profile');
    await app.getField('Bio').fill('Soup, mostly.');
    await app.waitUntilStored('Soup, mostly.');

    await user.api.PATCH('/me', {body: {displayName: 'ada_bakes'}});
    await app.launch();
    await openFromProfile(app, 'Edit profile');

    await expect(app.getField('Bio')).toHaveValue('Soup, mostly.');
    await expect(app.getField('Display name')).toHaveValue('ada_bakes');
});

test('a new competition can be finished after a restart', async ({app, server}) => {
    await app.signInAs(await server.createUser({role: 'admin'}));
    await openCompetitionEditor(app);
    await app.getButton('New competition').click();
    await app.getField('Title').fill('Soup Week');
    await app.getField('Theme').fill('Anything in a bowl.');
    await app.waitUntilStored('Anything in a bowl.');

    await app.launch();
    await openCompetitionEditor(app);
    await app.getButton('New competition').click();
    await app.getField('Prize').fill('A ladle');
    await app.getButton('Create competition').click();

    await expect(app.screen.getByRole('button', {name: 'Soup Week'})).toBeVisible();
});
