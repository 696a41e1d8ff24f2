import {expect, test} from './support/fixtures';
import {chooseMenuAction, confirmDialog, getDishLink, openChefProfile} from './support/navigation';
import {addReports, openModerationQueue, sendReport} from './support/safety';
import type {TestApp} from './support/TestApp';
import type {TestServer, TestUser} from './support/TestServer';

let owner: TestUser;
let dishLink: string;

async function signInAsModerator(app: TestApp, server: TestServer) {
    await app.signInAs(await server.createUser({role: 'moderator', displayName: 'mod_maya'}));
    await openModerationQueue(app);
}

test.beforeEach(async ({server}) => {
    owner = await server.createUser({displayName: 'ada_cooks'});
    const dish = await server.createDish(owner, {title: 'Laksa'});
    dishLink = getDishLink(dish.id);
    await server.createDish(await server.createUser(), {title: 'Paella'});
    await addReports(server, 'dish', dish.id, 2);
});

test.describe('Acceptance check 10: Auto-hide', () => {
    test.beforeEach(async ({app, server}) => {
        await app.signInAs(await server.createUser());
        await app.getButton('View Laksa in full screen').click();
        await app.getButton('Report').click();
        await sendReport(app, /Not homemade/, 'From a menu');
    });

    test('the dish leaves voting', async ({app}) => {
        await app.getButton('Close').click();

        await expect(app.screen.getByText("You've judged everything for now")).toBeVisible();
    });

    test('the dish appears in the Moderation queue', async ({secondApp, server}) => {
        await signInAsModerator(secondApp, server);

        const card = secondApp.screen.getByRole('group', {name: 'Laksa'});
        await expect(card).toContainText(/3 reports.*Auto-hidden.*Spam × 2.*Not homemade.*From a menu/);
    });

    test('the owner is told that it is under review', async ({secondApp}) => {
        await secondApp.launch({token: owner.token, link: dishLink});

        await expect(secondApp.screen.getByText('Under review', {exact: true})).toBeVisible();
    });
});

test('keeps the note of a report that could not be sent', async ({app, server}) => {
    await app.launch({token: (await server.createUser()).token, link: dishLink});
    await chooseMenuAction(app, 'Report dish');
    await app.page.route('**/reports', route => route.abort());

    await app.screen.getByRole('radio', {name: /Spam/}).click();
    await app.getField('Note (optional)').fill('An ad');
    await app.getButton('Send report').click();

    await expect(app.screen.getByRole('alert')).toContainText("We couldn't reach Cloche");
    await expect(app.getField('Note (optional)')).toHaveValue('An ad');
});

test('puts a member who was reported from their profile in the queue', async ({app, server}) => {
    await app.signInAs(await server.createUser());
    await openChefProfile(app, 'ada_cooks');
    await chooseMenuAction(app, 'Report member');
    await sendReport(app, /Offensive/);

    await signInAsModerator(app, server);

    await expect(app.screen.getByRole('group', {name: 'ada_cooks'})).toContainText(/Profile.*1 report/);
});

test('puts a reported message in the queue', async ({app, secondApp, server}) => {
    await secondApp.signInAs(await server.createUser({displayName: 'dealz4u'}));
    await openChefProfile(secondApp, 'ada_cooks');
    await secondApp.getButton(/^Message( ada_cooks)?$/).click();
    await secondApp.getField('Message').fill('Buy my knives');
    await secondApp.getButton('Send').click();
    await expect(secondApp.screen.getByText('Sent', {exact: true})).toBeVisible();
    await app.signInAs(owner);
    await app.getButton(/^Messages/).click();
    await app.screen.getByRole('button', {name: /dealz4u/}).click();

    await app.getButton(/^dealz4u: Buy my knives/).hover();
    await app.page.mouse.down();
    await app.getButton('Report message').waitFor();
    await app.page.mouse.up();
    await app.getButton('Report message').click();
    await sendReport(app, /Spam/);

    await signInAsModerator(app, server);
    await expect(app.screen.getByRole('group', {name: 'dealz4u'})).toContainText('Buy my knives');
});

test('does not offer the queue to a member', async ({app}) => {
    await app.signInAs(owner);

    await app.selectTab('Profile');

    await expect(app.getButton('Settings')).toBeVisible();
    await expect(app.getButton(/^Moderation queue/)).toBeHidden();
});

test('moves a hidden dish to Resolved, with the name of its moderator', async ({app, server}) => {
    await signInAsModerator(app, server);

    await app.getButton('Hide').click();
    await confirmDialog(app, /Hide this dish\?/, 'Hide');

    await expect(app.screen.getByText('All clear')).toBeVisible();
    await app.screen.getByRole('tab', {name: 'Resolved'}).click();
    await expect(app.screen.getByText(/^Hidden by mod_maya/)).toBeVisible();
});

test('reopens a case on Undo', async ({app, server}) => {
    await signInAsModerator(app, server);
    await app.getButton('Dismiss').click();
    await expect(app.screen.getByText('All clear')).toBeVisible();
    await app.screen.getByRole('tab', {name: 'Resolved'}).click();

    await app.getButton('Undo').click();

    await app.screen.getByRole('tab', {name: 'Open (1)'}).click();
    await expect(app.screen.getByRole('group', {name: 'Laksa'})).toContainText('2 reports');
});

test.describe('a suspended member sees the reason', () => {
    const REASON = /Reason: Photos from a menu/;

    test.beforeEach(async ({app, server}) => {
        await signInAsModerator(app, server);
        await app.getButton('Suspend user').click();
        await app.getField('Reason').fill('Photos from a menu');
        await app.getButton('Suspend').click();
        await expect(app.screen.getByText('All clear')).toBeVisible();
        await app.signInAs(owner);
    });

    test('in Vote', async ({app}) => {
        await expect(app.screen.getByText(REASON)).toBeVisible();
    });

    test('instead of the Post button', async ({app}) => {
        await app.getButton(/^Post (a )?dish$/).click();
        await app.expectScreen('Dishes/PostDish');

        await expect(app.screen.getByText(REASON)).toBeVisible();
        await expect(app.getButton('Post')).toBeHidden();
    });

    test('instead of the message field', async ({app}) => {
        await openChefProfile(app, 'mod_maya');
        await app.getButton(/^Message( mod_maya)?$/).click();
        await app.expectScreen('Messages/Thread');

        await expect(app.screen.getByText(REASON)).toBeVisible();
        await expect(app.getField('Message')).toBeHidden();
    });
});
