import {unwrapData} from '../src/services/api/apiClient';
import {createCompetition} from './support/competitions';
import {expect, test} from './support/fixtures';
import {signInAndConnect} from './support/messaging';
import type {TestServer} from './support/TestServer';

async function createOwner(server: TestServer) {
    const owner = await server.createUser();
    await server.createDish(owner, {title: 'Miso Short Rib'});
    await server.createDish(await server.createUser());
    return owner;
}

async function voteAsNewUser(server: TestServer) {
    const {api} = await server.createUser();
    const {matchup} = await unwrapData(api.GET('/matchups/next', {params: {query: {pool: 'worldwide'}}}));
    await api.POST('/votes', {body: {matchupId: matchup!.id, choice: 'left'}});
}

test.describe('Acceptance check 5: First-vote alert', () => {
    test('the owner receives one notification', async ({app, secondApp, server}) => {
        await signInAndConnect(app, await createOwner(server));
        await secondApp.signInAs(await server.createUser());

        await secondApp.getButton(/^Vote for Miso Short Rib/).click();

        await expect(app.screen.getByRole('alert')).toContainText('Miso Short Rib got its first vote');
        await app.getButton('Notifications, unread').click();
        await app.expectScreen('Notifications/Notifications');
        await expect(app.getButton(/Miso Short Rib got its first vote/)).toHaveCount(1);
    });

    test('the next vote sends no second one', async ({app, server}) => {
        const owner = await createOwner(server);
        await voteAsNewUser(server);
        await owner.api.PUT('/notifications/read', {body: {until: new Date().toISOString()}});

        await voteAsNewUser(server);

        await app.signInAs(owner);
        await app.getButton('Notifications').click();
        await expect(app.getButton(/^Miso Short Rib got its first vote/)).toHaveCount(1);
        await expect(app.getButton(/^New\./)).toHaveCount(0);
    });
});

test('an item opens its dish', async ({app, server}) => {
    const owner = await createOwner(server);
    await voteAsNewUser(server);
    await app.signInAs(owner);
    await app.getButton('Notifications, unread').click();

    await app.getButton(/got its first vote/).click();

    await app.expectScreen('Dishes/DishDetail');
});

test('opening the list clears the indicator, and keeps the new items marked', async ({app, server}) => {
    const owner = await createOwner(server);
    await voteAsNewUser(server);
    await app.signInAs(owner);

    await app.getButton('Notifications, unread').click();

    await expect.poll(async () => (await owner.api.GET('/notifications/unread-count')).data?.unreadCount).toBe(0);
    await expect(app.getButton(/^New\. Miso Short Rib/)).toBeVisible();
    await app.getButton('Back').click();
    await expect(app.getButton('Notifications')).toBeVisible();
});

test('the banner of a message opens its thread', async ({app, server}) => {
    const ada = await server.createUser();
    const ben = await server.createUser({displayName: 'Ben'});
    await signInAndConnect(app, ada);

    await server.sendMessages(ben, ada, ['Hello']);
    await app.getButton(/^Ben sent you a message/).click();

    await app.expectScreen('Messages/Thread');
    await expect(app.screen.getByText('Hello', {exact: true})).toBeVisible();
});

test('the push token is saved to the preferences', async ({app, server}) => {
    const user = await server.createUser();

    await app.signInAs(user);

    await expect
        .poll(async () => (await user.api.GET('/me/notification-preferences')).data?.pushToken)
        .toEqual(expect.any(String));
});

test('without the permission there is no banner, and the list still works', async ({app, server}) => {
    const owner = await createOwner(server);
    await app.launch();
    await app.denyPermissions('notifications');
    await app.signInAs(owner);

    await voteAsNewUser(server);

    await expect(app.getButton('Notifications, unread')).toBeVisible();
    expect(await app.screen.getByRole('alert').count()).toBe(0);
    await app.getButton('Notifications, unread').click();
    await expect(app.getButton(/got its first vote/)).toBeVisible();
});

test("a competition's notice opens the competition", async ({app, server}) => {
    const user = await server.createUser();
    await createCompetition(server, {opensAt: new Date().toISOString()});
    await server.runJob('advance-competitions');
    await app.signInAs(user);
    await app.getButton('Notifications, unread').click();

    await app.getButton(/^New\. Soup Week has started/).click();

    await app.expectScreen('Competitions/CompetitionDetail');
});
