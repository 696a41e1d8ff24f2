import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {CompetitionFactories} from '../../dev/competition-factories.js';
import {DomainEvents} from '../../src/common/domain-events.js';
import {DAY_MS} from '../../src/common/time.js';
import {RECIPIENT_BATCH_SIZE} from '../../src/notifications/competition-notifications.service.js';
import {BURLINGTON_VERMONT, PORTLAND_OREGON} from '../support/cities.js';
import {createMessagingPair} from '../support/messaging.js';
import {connectSocket} from '../support/socket-client.js';
import {setUpTestServer} from '../support/test-server.js';
import {castVote, getMatchup, voteOnNextMatchup} from '../support/voting.js';

const server = setUpTestServer();

const emitEvent: DomainEvents['emit'] = async (name, event) => {
    await server.app.get(DomainEvents).emit(name, event);
    await server.runQueuedJobs();
};

async function listNotifications(user) {
    return (await server.getClient(user).get('/notifications')).body.items;
}

/** A member in Oregon with a dish in a competition that only Oregon can enter. */
async function createEntrant() {
    const user = await server.factories.createUser({cityId: PORTLAND_OREGON});
    const dish = await server.factories.createDish({ownerId: user.id, title: 'Soup'});
    const api = server.getClient(user);
    const factories = new CompetitionFactories(server.app);
    const regionIds = [(await api.get('/me')).body.region.id];
    const {id: competitionId} = await factories.createCompetition({title: 'Soup Week', regionIds});
    await factories.createEntry({competitionId, dish});
    return {user, dish, api, entry: {competitionId, dishId: dish.id, ownerId: user.id}};
}

type Entrant = Awaited<ReturnType<typeof createEntrant>>;

const TRIGGER_BY_TYPE = {
    first_vote: ({entry}: Entrant) => emitEvent('dishFirstVoted', entry),
    rank_change: ({entry}: Entrant) => emitEvent('entryRankChanged', {...entry, previousRank: 7, rank: 2}),
    competition_opened: ({entry}: Entrant) => emitEvent('competitionOpened', entry),
    competition_closed: ({entry}: Entrant) => emitEvent('competitionClosed', entry),
    entry_disqualified: ({entry}: Entrant) => emitEvent('entryDisqualified', entry),
    dish_under_review: ({entry}: Entrant) => emitEvent('dishAutoHidden', entry),
    new_follower: async ({user}: Entrant) => (await server.createClient()).put(`/users/${user.id}/follow`),
    new_message: async ({user}: Entrant) =>
        (await connectSocket(server, await server.factories.createUser())).sendMessage(user, 'Hi'),
};

describe('a notification', () => {
    it.each(Object.keys(TRIGGER_BY_TYPE))('of type %s is listed and sent over the socket', async type => {
        const entrant = await createEntrant();
        const socket = await connectSocket(server, entrant.user);

        await TRIGGER_BY_TYPE[type](entrant);

        const [{notification}] = await socket.waitForFrames('notification.new');
        expect(notification).toMatchObject({type, isRead: false});
        expect(await listNotifications(entrant.user)).toEqual([notification]);
    });

    it.each([
        ['first_vote', 'firstVote'],
        ['rank_change', 'rankChange'],
        ['new_follower', 'follower'],
        ['new_message', 'message'],
        ['competition_opened', 'competition'],
        ['competition_closed', 'competition'],
    ])('of type %s is neither listed nor sent while %s is off', async (type, toggle) => {
        const entrant = await createEntrant();
        const socket = await connectSocket(server, entrant.user);
        await entrant.api.patch('/me/notification-preferences', {[toggle]: false});

        await TRIGGER_BY_TYPE[type](entrant);
        await TRIGGER_BY_TYPE.dish_under_review(entrant);

        const frames = await socket.waitForFrames('notification.new');
        expect(frames).toMatchObject([{notification: {type: 'dish_under_review'}}]);
        expect(await listNotifications(entrant.user)).toMatchObject([{type: 'dish_under_review'}]);
    });

    it('does not exist when its transaction rolls back', async () => {
        const {user, entry} = await createEntrant();

        const transaction = server.database.runInTransaction(async () => {
            await server.app.get(DomainEvents).emit('dishFirstVoted', entry);
            throw new Error('rollback');
        });

        await expect(transaction).rejects.toThrow('rollback');
        expect(await listNotifications(user)).toEqual([]);
    });

    it('disappears with its deleted dish', async () => {
        const entrant = await createEntrant();
        await TRIGGER_BY_TYPE.first_vote(entrant);

        await server.factories.setDishStatus(entrant.dish, 'deleted');

        expect(await listNotifications(entrant.user)).toEqual([]);
    });
});

describe('the first-vote notification', () => {
    it('is created once by 20 parallel votes', async () => {
        const {user} = await createEntrant();
        await server.factories.createDish();
        const voters = await Promise.all(range(20).map(() => server.factories.createUser()));
        const clients = voters.map(voter => server.getClient(voter));
        const matchups = await Promise.all(clients.map(api => getMatchup(api)));

        const responses = await Promise.all(clients.map((api, index) => castVote(api, matchups[index])));

        expect(responses.map(response => response.status)).toEqual(range(20).map(() => 201));
        expect(await listNotifications(user)).toMatchObject([{type: 'first_vote', dish: {title: 'Soup'}}]);
    });

    it('reaches the loser too, and does not name the voter', async () => {
        const {user} = await createEntrant();
        await server.factories.createDish({title: 'Stew'});

        await voteOnNextMatchup(await server.createClient(), 'Stew');

        const [notification] = await listNotifications(user);
        expect(Object.keys(notification).toSorted()).toEqual(['createdAt', 'dish', 'id', 'isRead', 'type']);
    });
});

describe('repeated events', () => {
    it('notify once of a member who follows, unfollows and follows again', async () => {
        const {user} = await createEntrant();
        const api = await server.createClient({displayName: 'Ada'});

        await api.put(`/users/${user.id}/follow`);
        await api.delete(`/users/${user.id}/follow`);
        await api.put(`/users/${user.id}/follow`);

        expect(await listNotifications(user)).toMatchObject([{actor: {displayName: 'Ada'}}]);
    });

    it('notify of a rank change once per UTC day', async () => {
        const {user, entry} = await createEntrant();

        await emitEvent('entryRankChanged', {...entry, previousRank: 12, rank: 9});
        await emitEvent('entryRankChanged', {...entry, previousRank: 9, rank: 5});
        server.clock.advanceTime(DAY_MS / 2);
        await emitEvent('entryRankChanged', {...entry, previousRank: 9, rank: 1});

        expect(await listNotifications(user)).toMatchObject([{rank: 1}, {rank: 9}]);
    });

    it('renew the one notification of a thread', async () => {
        const {socket, recipient, recipientApi} = await createMessagingPair(server);
        await socket.sendMessage(recipient, 'One');
        await recipientApi.put('/notifications/read', {until: server.clock.getNow()});

        await socket.sendMessage(recipient, 'Two');

        expect(await listNotifications(recipient)).toMatchObject([{type: 'new_message', isRead: false}]);
    });
});

describe('competition notifications', () => {
    it('follow from the scheduled job, once at the start and once at the end', async () => {
        const {user} = await createEntrant();

        for (const dayCount of [0, 1, 7, 1]) {
            server.clock.advanceTime(dayCount * DAY_MS);
            await server.runJob('advance-competitions');
            await server.runQueuedJobs();
        }

        expect(await listNotifications(user)).toMatchObject([
            {type: 'competition_closed'},
            {type: 'competition_opened'},
        ]);
    });

    it('announce the start only in the eligible regions', async () => {
        const {entry} = await createEntrant();
        const neighbor = await server.factories.createUser({cityId: PORTLAND_OREGON});
        const outsider = await server.factories.createUser({cityId: BURLINGTON_VERMONT});

        await emitEvent('competitionOpened', entry);

        expect(await listNotifications(neighbor)).toMatchObject([{competition: {title: 'Soup Week'}}]);
        expect(await listNotifications(outsider)).toEqual([]);
    });

    it('announce the end only to entrants', async () => {
        const {entry} = await createEntrant();
        const neighbor = await server.factories.createUser({cityId: PORTLAND_OREGON});

        await emitEvent('competitionClosed', entry);

        expect(await listNotifications(neighbor)).toEqual([]);
    });

    it('reach every member once across batches, when the job runs twice', async () => {
        const {entry} = await createEntrant();
        await server.database.execute(sql`UPDATE competitions SET scope = 'worldwide'`);
        await server.database.execute(sql`
            INSERT INTO users (display_name, rules_accepted_at, created_at)
            SELECT 'cook_' || number, '2030-01-01', '2030-01-01' FROM generate_series(1, ${RECIPIENT_BATCH_SIZE}::int) number`);

        await emitEvent('competitionOpened', entry);
        await emitEvent('competitionOpened', entry);

        expect(await server.database.execute(sql`SELECT FROM notifications`)).toBe(RECIPIENT_BATCH_SIZE + 1);
    });
});

describe('marking notifications read', () => {
    it('leaves those after `until` unread', async () => {
        const entrant = await createEntrant();
        await TRIGGER_BY_TYPE.first_vote(entrant);
        const [{createdAt}] = await listNotifications(entrant.user);
        server.clock.advanceTime(1000);
        await TRIGGER_BY_TYPE.rank_change(entrant);

        await entrant.api.put('/notifications/read', {until: createdAt});

        expect(await listNotifications(entrant.user)).toMatchObject([{isRead: false}, {isRead: true}]);
    });

    it('works by id, for the notified member only', async () => {
        const entrant = await createEntrant();
        await TRIGGER_BY_TYPE.first_vote(entrant);
        const [{id}] = await listNotifications(entrant.user);

        await (await server.createClient()).put(`/notifications/${id}/read`);
        expect((await entrant.api.get('/notifications/unread-count')).body.unreadCount).toBe(1);

        await entrant.api.put(`/notifications/${id}/read`);
        expect((await entrant.api.get('/notifications/unread-count')).body.unreadCount).toBe(0);
    });
});
