import {expect, test} from './support/fixtures';
import {chooseMenuAction, confirmDialog, openChefProfile, openSettingsRow} from './support/navigation';
import {blockUser, sendReport} from './support/safety';
import type {TestApp} from './support/TestApp';
import type {TestUser} from './support/TestServer';

let ada: TestUser;
let ben: TestUser;

async function blockFromMenu(app: TestApp) {
    await chooseMenuAction(app, 'Block');
    await confirmDialog(app, /Block ben_bakes\?/, 'Block');
    await expect(app.overlay.getByText('Member blocked.')).toBeVisible();
}

async function blockBen(app: TestApp) {
    await app.signInAs(ada);
    await openChefProfile(app, 'ben_bakes');
    await blockFromMenu(app);
}

test.beforeEach(async ({server}) => {
    ada = await server.createUser({displayName: 'ada_cooks'});
    ben = await server.createUser({displayName: 'ben_bakes'});
});

test.describe('Acceptance check 8: Blocking', () => {
    test("A's profile is unavailable to B", async ({app, secondApp}) => {
        await secondApp.signInAs(ben);
        await openChefProfile(secondApp, 'ada_cooks');
        await expect(secondApp.screen.getByRole('heading', {name: 'ada_cooks'})).toBeVisible();

        await blockBen(app);

        await expect(secondApp.screen.getByText("This profile isn't available")).toBeVisible();
    });

    test('B cannot message A', async ({app, secondApp}) => {
        await secondApp.signInAs(ben);
        await openChefProfile(secondApp, 'ada_cooks');
        await secondApp.getButton(/^Message( ada_cooks)?$/).click();
        await expect(secondApp.getField('Message')).toBeVisible();

        await blockBen(app);

        await expect(secondApp.screen.getByText("You can't message this member.")).toBeVisible();
        await expect(secondApp.getField('Message')).toBeHidden();
    });

    test("A's dishes are never paired for B", async ({app, secondApp, server}) => {
        await server.createDish(ada, {title: 'Laksa'});
        await server.createDish(await server.createUser(), {title: 'Paella'});
        await server.createDish(await server.createUser(), {title: 'Shakshuka'});
        await blockBen(app);

        await secondApp.signInAs(ben);

        await expect(secondApp.getButton(/^Vote for (Paella|Shakshuka)$/)).toHaveCount(2);
        await secondApp.getButton('Skip').click();
        await expect(secondApp.screen.getByText("You've judged everything for now")).toBeVisible();
    });
});

test('removes a blocked member from the stored cache', async ({app, server}) => {
    await server.createDish(ben, {title: 'Laksa'});
    await app.signInAs(ada);
    await app.selectTab('Rankings');
    await app.waitUntilStored('Laksa');
    await openChefProfile(app, 'ben_bakes');

    await blockFromMenu(app);

    await expect.poll(() => app.page.evaluate(() => Object.values(localStorage).join())).not.toMatch(/ben_bakes|Laksa/);
});

test('removes the blocker from the stored cache of a phone that was offline during the block', async ({app}) => {
    await app.signInAs(ben);
    await openChefProfile(app, 'ada_cooks');
    await app.waitUntilStored('ada_cooks');
    await app.setOffline(true);
    await blockUser(ada, ben);
    await app.launch();

    await app.setOffline(false);

    await expect.poll(() => app.page.evaluate(() => Object.values(localStorage).join())).not.toContain('ada_cooks');
});

test('blocks from a thread, and leaves it', async ({app}) => {
    await app.signInAs(ada);
    await openChefProfile(app, 'ben_bakes');
    await app.getButton(/^Message( ben_bakes)?$/).click();
    await app.expectScreen('Messages/Thread');

    await blockFromMenu(app);

    await expect(app.screen.getByText("This profile isn't available")).toBeVisible();
});

test('unblocks from the blocked list', async ({app}) => {
    await blockUser(ada, ben);
    await app.signInAs(ada);
    await openSettingsRow(app, 'Blocked members');

    await app.getButton('Unblock ben_bakes').click();
    await confirmDialog(app, /Unblock ben_bakes\?/, 'Unblock');

    await expect(app.screen.getByText("You haven't blocked anyone")).toBeVisible();
});

test('reports a message from a member who is already blocked', async ({app, server}) => {
    await server.sendMessages(ben, ada, ['Buy my knives']);
    await blockUser(ada, ben);
    await app.signInAs(ada);
    await openSettingsRow(app, 'Blocked members');

    await app.getButton(/^ben_bakes/).click();
    await app.getButton(/^Buy my knives/).click();
    await sendReport(app, /Spam/);

    const {api} = await server.createUser({role: 'moderator'});
    expect((await api.GET('/moderation/cases')).data?.items).toMatchObject([{target: {text: 'Buy my knives'}}]);
});
